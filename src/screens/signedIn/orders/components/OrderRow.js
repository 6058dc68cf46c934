import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import SummaryCard from '../../../../components/display/SummaryCard';
import { dotted } from '../../../../utils/text';
import { formatMoment } from '../../../../utils/time';
import OrderStatusBadge from './OrderStatusBadge';
import { priceOrder } from './priceOrder';

/** `order` is a summary from the list, or a whole order that the device knows better. */
const OrderRow = ({ order, today }) => {
  const { total, lineCount } = order.lines ? priceOrder(today, order) : order;
  return (
    <SummaryCard
      screen="Order"
      id={order.id}
      title={order.name}
      amount={dollars(total)}
      detail={dotted(
        countOf(lineCount, 'line'),
        formatMoment(order.submittedAt ?? order.createdAt),
        order.poNumber && `PO ${order.poNumber}`,
      )}
    >
      <OrderStatusBadge status={order.status} />
    </SummaryCard>
  );
};

export default OrderRow;
