import { formatDate } from '@amberline/rules/calendar';
import { dollars } from '@amberline/rules/money';
import { useState } from 'react';
import { productHistoryQuery } from '../../../../api/buying';
import ReturnSheet from '../../../../components/claims/ReturnSheet';
import Notice from '../../../../components/feedback/Notice';
import useQuery from '../../../../hooks/data/useQuery';

const PurchaseHistory = ({ product, offersReturn }) => {
  const [isReturning, setIsReturning] = useState(false);
  const { lastBought, onOrderQty } =
    useQuery(productHistoryQuery(product.id)).data ?? {};
  const [title, detail] = [
    onOrderQty > 0 && `${onOrderQty} already on order`,
    lastBought &&
      `Last bought ${formatDate(lastBought.date)}: ${lastBought.qtyShipped} at ${dollars(lastBought.unitPrice)}`,
  ].filter(Boolean);
  const giveBack = { label: 'Return', onPress: () => setIsReturning(true) };

  return (
    <>
      {title && (
        <Notice
          tone="info"
          icon={onOrderQty > 0 ? 'truck-outline' : 'history'}
          title={title}
          detail={detail}
          action={offersReturn && lastBought && giveBack}
        />
      )}
      {isReturning && (
        <ReturnSheet product={product} onClose={() => setIsReturning(false)} />
      )}
    </>
  );
};

export default PurchaseHistory;
