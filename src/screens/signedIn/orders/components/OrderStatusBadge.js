import upperFirst from 'lodash/upperFirst';
import Badge from '../../../../components/display/Badge';

const TONES = {
  draft: 'accent',
  submitted: 'info',
  processing: 'info',
  shipped: 'good',
  invoiced: 'neutral',
  cancelled: 'danger',
};

const OrderStatusBadge = ({ status }) => (
  <Badge label={upperFirst(status)} tone={TONES[status]} />
);

export default OrderStatusBadge;
