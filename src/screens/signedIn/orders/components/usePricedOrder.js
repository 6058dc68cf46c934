import keyBy from 'lodash/keyBy';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { orderQuery } from '../../../../api/orders';
import useDeviceCatalog from '../../../../hooks/data/useDeviceCatalog';
import useQuery from '../../../../hooks/data/useQuery';
import { priceOrder } from './priceOrder';

const productsOnDevice = (catalog, { lines }) =>
  keyBy(catalog.withIds(lines.map(line => line.productId)), 'id');

/** An `order` with its totals, and its `query`. While it can't be fetched, it follows the catalog copy where that is newer. */
const usePricedOrder = (id, today) => {
  const query = useQuery(orderQuery(id));
  const fetched = useSelector(state => state.copies[orderQuery(id).path]?.data);
  const onDevice = useDeviceCatalog(productsOnDevice, query.error && fetched);

  const order = useMemo(
    () => query.data && priceOrder(today, query.data, onDevice),
    [today, query.data, onDevice],
  );
  return { order, query };
};

export default usePricedOrder;
