import { countOf } from '@amberline/rules/words';
import sumBy from 'lodash/sumBy';
import { packsQuery } from '../../api/packs';
import useList from '../../hooks/data/useList';
import usePane from '../../hooks/screen/usePane';
import Notice from '../feedback/Notice';

const LIKE_A_LOT = /^(?=.*\d)\S{3,}$/;

/** Says so if a search's text is the lot or serial of something that the store received. */
const PackMatch = ({ text }) => {
  const pane = usePane();
  const { items } = useList(LIKE_A_LOT.test(text) ? packsQuery(text) : null);
  return (
    items?.length > 0 && (
      <Notice
        tone="info"
        icon="data-matrix-scan"
        title={`You received ${countOf(sumBy(items, 'qty'), 'pack')} with this lot or serial`}
        action={{
          label: 'View record',
          onPress: () => pane.open('Packs', { text }),
        }}
      />
    )
  );
};

export default PackMatch;
