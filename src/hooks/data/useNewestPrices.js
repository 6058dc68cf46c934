import { withNewestPrices } from '../../offline/newest';
import useDeviceCatalog from './useDeviceCatalog';

/** Fetched products, which follow the catalog copy once that is newer. */
const useNewestPrices = products =>
  useDeviceCatalog(withNewestPrices, products) ?? products;

export default useNewestPrices;
