import { formatDate } from '@amberline/rules/calendar';
import {
  isReceived,
  recentSince,
  totesMeant,
  totesWithLabel,
} from '@amberline/rules/receiving';
import { useDispatch, useStore } from 'react-redux';
import useToday from '../../../../hooks/device/useToday';
import usePane from '../../../../hooks/screen/usePane';
import { selectCount } from '../../../../redux/slices/countsSlice';
import { lookUpLabel } from '../../../../redux/thunks/toteLabels';
import { dotted } from '../../../../utils/text';

const describeTote = ({ barcode, invoiceNumber, invoiceDate }) =>
  dotted(
    barcode,
    `Invoice ${invoiceNumber}`,
    invoiceDate && formatDate(invoiceDate),
  );

/**
 * What to do with a tote's label. `find(code)` answers with the totes that it means, if any.
 * `open` and `offer` each take those, and answer with an outcome to report.
 */
const useToteLabels = shipped => {
  const dispatch = useDispatch();
  const store = useStore();
  const pane = usePane();
  const today = useToday();

  // A tote of this week's opens without waiting for the network.
  const find = async code => {
    const listed = totesWithLabel(shipped, code);
    const isExpected = listed.some(
      tote => !isReceived(tote) && tote.invoiceDate >= recentSince(today),
    );
    return totesMeant(
      isExpected ? listed : await dispatch(lookUpLabel(code, listed)),
      today,
    );
  };

  const show = ([{ id, barcode }, ...others]) =>
    others.length > 0
      ? pane.show('ToteChoice', { code: barcode })
      : pane.show('Tote', { id });

  const isDone = ([tote]) =>
    isReceived(tote) && !selectCount(store.getState(), tote.id);

  const offer = totes => ({
    signal: 'caution',
    tone: 'info',
    title: isDone(totes) ? 'Already received' : "That is another tote's label",
    detail: describeTote(totes[0]),
    action: {
      label: isDone(totes) ? 'View receipt' : 'Open it',
      onPress: () => show(totes),
    },
  });

  const open = totes => {
    if (isDone(totes)) {
      return offer(totes);
    }
    show(totes);
    return { signal: 'counted' };
  };

  return { find, open, offer };
};

export default useToteLabels;
