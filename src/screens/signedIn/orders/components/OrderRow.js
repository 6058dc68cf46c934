import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import Badge from '../../../../components/display/Badge';
import StatusBadge from '../../../../components/display/StatusBadge';
import SummaryCard from '../../../../components/display/SummaryCard';
import { dotted } from '../../../../utils/text';
import { formatMoment } from '../../../../utils/time';
import { totalsOf } from './priceOrder';

const STATUS_TONES = {
  draft: 'accent',
  submitted: 'info',
  processing: 'info',
  shipped: 'good',
  cancelled: 'danger',
};

const OrderRow = ({ order, today, shortCount }) => {
  const { total, lineCount } = totalsOf(today, order);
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
      {shortCount > 0 && (
        <Badge tone="danger" label={`${shortCount} to reorder`} />
      )}
      <StatusBadge status={order.status} tones={STATUS_TONES} />
    </SummaryCard>
  );
};

export default OrderRow;
