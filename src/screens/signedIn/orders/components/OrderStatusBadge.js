import StatusBadge from '../../../../components/display/StatusBadge';

const TONES = {
  draft: 'accent',
  submitted: 'info',
  processing: 'info',
  shipped: 'good',

  cancelled: 'danger',
};

const OrderStatusBadge = ({ status }) => (
  <StatusBadge status={status} tones={TONES} />
);

export default OrderStatusBadge;
