import { recallOfPack } from '@amberline/rules/recalls';
import { useStore } from 'react-redux';
import usePane from '../../hooks/screen/usePane';
import { selectOpenRecalls } from '../../redux/slices/copiesSlice';
import useProductScanner from './useProductScanner';

/** What a scan does unless the screen has its own use for it: it opens the product. */
const useLookupScanner = () => {
  const pane = usePane();
  const store = useStore();
  return useProductScanner({
    keepsCamera: false,
    onProduct: ({ product, scan }) => {
      pane.show('Product', { id: product.id, scan });
      const isSuspect = recallOfPack(
        selectOpenRecalls(store.getState()),
        product.id,
        scan.lot,
      );
      return { signal: isSuspect ? 'alert' : 'counted' };
    },
  });
};

export default useLookupScanner;
