import usePane from './usePane';
import useProductScanner from './useProductScanner';

/** What a scan does unless the screen has its own use for it: it opens the product. */
const useLookupScanner = () => {
  const pane = usePane();
  return useProductScanner({
    keepsCamera: false,
    onProduct: ({ product, scan }) => {
      pane.show('Product', { id: product.id, scan });
      return { signal: 'counted' };
    },
  });
};

export default useLookupScanner;
