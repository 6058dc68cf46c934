import { recallOfPack } from '@amberline/rules/recalls';
import { countOf } from '@amberline/rules/words';
import { useSelector } from 'react-redux';
import Notice from '../../../../components/feedback/Notice';
import { REFRIGERATED } from '../../../../components/totes/handling';
import { selectOpenRecalls } from '../../../../redux/slices/copiesSlice';

const NAMED = 3;

const About = ({ lines, words, ...look }) => {
  const names = lines.slice(0, NAMED).map(line => line.product.name);
  const more = lines.length > NAMED ? [`and ${lines.length - NAMED} more`] : [];
  return (
    lines.length > 0 && (
      <Notice
        {...look}
        title={`${countOf(lines.length, 'line')} ${words}`}
        detail={[...names, ...more].join('\n')}
      />
    )
  );
};

/** What a clerk should know before taking a container in unopened. */
const HandlingNotices = ({ lines }) => {
  const openRecalls = useSelector(selectOpenRecalls);
  return (
    <>
      <About
        tone="danger"
        words="under recall: check the lots"
        lines={lines.filter(
          line => recallOfPack(openRecalls, line.productId, null)?.recall,
        )}
      />
      <About
        {...REFRIGERATED}
        words="to refrigerate"
        lines={lines.filter(line => line.product.refrigerated)}
      />
    </>
  );
};

export default HandlingNotices;
