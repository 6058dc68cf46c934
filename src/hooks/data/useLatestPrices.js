import useDeviceCatalog from './useDeviceCatalog';

const freshen = (catalog, products) => {
  const onDevice = new Map(
    catalog
      .withIds(products.map(({ id }) => id))
      .map(product => [product.id, product]),
  );
  return products.map(product => {
    const copy = onDevice.get(product.id);
    return copy?.price.fetchedAt > product.price?.fetchedAt ? copy : product;
  });
};

/** Cached products, each with the device catalog's price where that is newer, so that screens agree offline. */
const useLatestPrices = products =>
  useDeviceCatalog(freshen, products) ?? products;

export default useLatestPrices;
