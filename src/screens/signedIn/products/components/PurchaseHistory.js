import { formatDate } from '@amberline/rules/calendar';
import { dollars } from '@amberline/rules/money';
import { productHistoryQuery } from '../../../../api/buying';
import Notice from '../../../../components/feedback/Notice';
import useQuery from '../../../../hooks/data/useQuery';

const PurchaseHistory = ({ productId }) => {
  const { lastBought, onOrderQty } =
    useQuery(productHistoryQuery(productId)).data ?? {};
  const [title, detail] = [
    onOrderQty > 0 && `${onOrderQty} already on order`,
    lastBought &&
      `Last bought ${formatDate(lastBought.date)}: ${lastBought.qtyShipped} at ${dollars(lastBought.unitPrice)}`,
  ].filter(Boolean);

  return (
    title && (
      <Notice
        tone="info"
        icon={onOrderQty > 0 ? 'truck-outline' : 'history'}
        title={title}
        detail={detail}
      />
    )
  );
};

export default PurchaseHistory;
