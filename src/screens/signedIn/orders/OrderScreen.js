import { useState } from 'react';
import PendingScreen from '../../../components/frame/PendingScreen';
import useToday from '../../../hooks/device/useToday';
import useTooSoonScanner from '../../../scanning/hooks/useTooSoonScanner';
import DraftEditor from './components/DraftEditor';
import SubmittedOrder from './components/SubmittedOrder';
import useDraftScanner from './components/useDraftScanner';
import usePricedOrder from './components/usePricedOrder';

const OrderScreen = ({ id }) => {
  const today = useToday();
  const { order, query } = usePricedOrder(id, today);

  // A buyer who is scanning a shelf may not see that a colleague has closed the draft.
  const [draftSeen, setDraftSeen] = useState(null);
  const [hasFinished, setHasFinished] = useState(false);
  const tooSoon = useTooSoonScanner();
  const lateScanner = useDraftScanner(draftSeen);
  const scanner = draftSeen && !hasFinished ? lateScanner : undefined;
  if (order?.status === 'draft' && order.name !== draftSeen?.name) {
    setDraftSeen({ id, name: order.name });
  }

  if (!order) {
    return (
      <PendingScreen title="Order" query={query} scanner={scanner ?? tooSoon} />
    );
  }
  return order.status === 'draft' ? (
    <DraftEditor
      order={order}
      query={query}
      today={today}
      onFinished={() => setHasFinished(true)}
    />
  ) : (
    <SubmittedOrder order={order} scanner={scanner} onRefresh={query.refresh} />
  );
};

export default OrderScreen;
