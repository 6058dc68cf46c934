import keyBy from 'lodash/keyBy';
import { withNewestPrice } from '../../offline/newest';
import useDeviceCatalog from './useDeviceCatalog';

const withNewestPrices = (catalog, products) => {
  const onDevice = keyBy(catalog.withIds(products.map(({ id }) => id)), 'id');
  return products.map(product =>
    withNewestPrice(product, onDevice[product.id]),
  );
};

/** Fetched products, which follow the catalog copy once that is newer. */
const useNewestPrices = products =>
  useDeviceCatalog(withNewestPrices, products) ?? products;

export default useNewestPrices;
