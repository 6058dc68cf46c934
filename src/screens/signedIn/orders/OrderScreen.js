import { pricedOn } from '@amberline/rules/orders';
import { useMemo } from 'react';
import { orderQuery } from '../../../api/orders';
import PendingScreen from '../../../components/frame/PendingScreen';
import useQuery from '../../../hooks/data/useQuery';
import useToday from '../../../hooks/device/useToday';
import DraftEditor from './components/DraftEditor';
import SubmittedOrder from './components/SubmittedOrder';

const OrderScreen = ({ id }) => {
  const today = useToday();
  const query = useQuery(orderQuery(id));
  const order = useMemo(
    () => query.data && pricedOn(today, query.data),
    [today, query.data],
  );

  if (!order) {
    return <PendingScreen title="Order" query={query} />;
  }
  return order.status === 'draft' ? (
    <DraftEditor order={order} query={query} today={today} />
  ) : (
    <SubmittedOrder order={order} onRefresh={query.refresh} />
  );
};

export default OrderScreen;
