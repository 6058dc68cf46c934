import { isAvailable } from '@amberline/rules/prices';
import { useDispatch } from 'react-redux';
import { editLines } from '../../../../redux/thunks/drafts';
import useProductScanner from '../../../../scanning/hooks/useProductScanner';
import { dotted, statusLabel } from '../../../../utils/text';

const PACK_NOTES = {
  case: 'That code is a case; one package was added',
  inner: 'That code is from inside a package; the whole package was added',
};

/** Each scan adds one to the draft. */
const useDraftScanner = (orderId, { onAdded, onSearch }) => {
  const dispatch = useDispatch();
  return useProductScanner({
    onSearch,
    onProduct: ({ product, pack }) => {
      const { lines } = dispatch(editLines(orderId, [{ product, add: 1 }]));
      onAdded(product.id);
      const { qty } = lines.find(line => line.productId === product.id);
      const { status } = product.price;
      const caution = dotted(
        !isAvailable(status) && statusLabel(status),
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
