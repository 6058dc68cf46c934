import partition from 'lodash/partition';
import useDeviceCatalog from '../../../../hooks/data/useDeviceCatalog';

const withIds = (catalog, ids) => catalog.withIds(ids);

/** A recall's products in the device's catalog: those that the store `bought`, and the `others`. */
const useRecalledProducts = ({ productIds, boughtProductIds = [] }) => {
  const [bought, others] = partition(
    useDeviceCatalog(withIds, productIds),
    product => boughtProductIds.includes(product.id),
  );
  return { bought, others };
};

export default useRecalledProducts;
