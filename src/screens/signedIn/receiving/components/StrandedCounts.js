import { totalCounted } from '@amberline/rules/toteCount';
import { countOf } from '@amberline/rules/words';
import { shallowEqual, useSelector } from 'react-redux';
import { shippedTotesQuery } from '../../../../api/receiving';
import Notice from '../../../../components/feedback/Notice';
import useSaved from '../../../../hooks/data/useSaved';
import usePane from '../../../../hooks/screen/usePane';
import { selectStrandedCounts } from '../../../../redux/slices/countsSlice';

/** Tells of each count on this device that can no longer become a receipt in the usual way. */
const StrandedCounts = () => {
  const pane = usePane();
  useSaved(shippedTotesQuery());
  const stranded = useSelector(selectStrandedCounts, shallowEqual);

  return stranded.map(({ toteIds: [id], barcode = 'A tote', ...count }) => (
    <Notice
      key={id}
      tone="warning"
      title={`${barcode} was closed without your count`}
      detail={`This device has ${countOf(totalCounted(count), 'item')} counted in it, on no receipt.`}
      action={{ label: 'Review', onPress: () => pane.open('Tote', { id }) }}
    />
  ));
};

export default StrandedCounts;
