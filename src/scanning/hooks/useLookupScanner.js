import usePane from '../../hooks/screen/usePane';
import usePackAlerts from './usePackAlerts';
import useProductScanner from './useProductScanner';

/** What a scan does unless the screen has its own use for it: it opens the product. */
const useLookupScanner = () => {
  const pane = usePane();
  const alertsFor = usePackAlerts();
  return useProductScanner({
    keepsCamera: false,
    onProduct: ({ product, readings, isPartlyRead }) => {
      pane.show('Product', {
        id: product.id,
        scan: { readings, isPartlyRead },
      });
      return {
        signal: alertsFor(product, readings).length > 0 ? 'alert' : 'counted',
      };
    },
  });
};

export default useLookupScanner;
