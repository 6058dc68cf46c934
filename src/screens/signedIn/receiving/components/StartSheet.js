import { recallOfPack } from '@amberline/rules/recalls';
import { countOf } from '@amberline/rules/words';
import { useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import Sheet from '../../../../components/sheets/Sheet';
import { REFRIGERATED } from '../../../../components/totes/handling';
import { selectOpenRecalls } from '../../../../redux/slices/copiesSlice';
import { invoicesOf, nameOf } from './containerWords';
import OthersCounting from './OthersCounting';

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

/** In 'container' mode the whole container is the main choice. In 'ask' mode the two are even. */
const StartSheet = ({ container, mode, onReceiveAll, onClose }) => (
  <Sheet
    title={`Receive ${nameOf(container)}`}
    onClose={onClose}
    passesScans
    actions={
      <>
        <Button
          kind={mode === 'container' ? 'main' : 'outline'}
          label="Receive entire container"
          onPress={onReceiveAll}
        />
        <Button
          kind={mode === 'container' ? 'quiet' : 'outline'}
          label="Count item by item"
          onPress={onClose}
        />
      </>
    }
  >
    <OthersCounting container={container} />
    <HandlingNotices lines={container.lines} />
    <Text>
      {`${invoicesOf(container)}: ${countOf(container.lines.length, 'line')}. Scanning each item also checks its lot and expiry.`}
    </Text>
  </Sheet>
);

export default StartSheet;
