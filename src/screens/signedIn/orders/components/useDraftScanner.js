import { useDispatch } from 'react-redux';
import usePane from '../../../../hooks/screen/usePane';
import { addScan, warningsFor } from '../../../../redux/thunks/drafts';
import useProductScanner from '../../../../scanning/hooks/useProductScanner';
import { dotted } from '../../../../utils/text';

const PACK_NOTES = {
  case: 'That code is a case; one package was added',
  inner: 'That code is from inside a package; the whole package was added',
};

/** Each scan adds one to the draft. */
const useDraftScanner = (order, { onAdded, onSearch } = {}) => {
  const dispatch = useDispatch();
  const pane = usePane();
  return useProductScanner({
    onSearch,
    onProduct: ({ product, pack }) => {
      const draft = dispatch(addScan(order, product));
      if (!draft) {
        return {
          signal: 'alert',
          tone: 'warning',
          title: `Kept for a new draft: ${product.name}`,
          detail: `${order.name} is no longer open.`,
          action: { label: 'Review', onPress: () => pane.open('Sync') },
        };
      }
      onAdded(product.id);
      const { qty } = draft.lines.find(line => line.productId === product.id);
      const caution = dotted(
        ...dispatch(warningsFor(draft.id, product)),
        PACK_NOTES[pack],
      );
      return {
        signal: caution ? 'caution' : 'counted',
        tone: caution ? 'warning' : 'good',
        title: `Added ${product.name}`,
        detail: dotted(`${qty} on this order`, caution),
      };
    },
  });
};

export default useDraftScanner;
