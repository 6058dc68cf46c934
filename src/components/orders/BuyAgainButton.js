import { whyNotOrderable } from '@amberline/rules/orders';
import partition from 'lodash/partition';
import usePane from '../../hooks/screen/usePane';
import useAttempt from '../../hooks/tasks/useAttempt';
import useMissingRole from '../../hooks/tasks/useMissingRole';
import { buyAgain } from '../../redux/thunks/drafts';
import { showToast } from '../../utils/toast';
import Button from '../controls/Button';

/** Copies `items`, each `{ product, qty }`, into a new draft at today's prices. */
const BuyAgainButton = ({ items }) => {
  const attempt = useAttempt();
  const missingRole = useMissingRole('buyer');
  const pane = usePane();

  const copy = () => {
    const [barred, orderable] = partition(
      items.filter(item => item.qty > 0),
      item => whyNotOrderable(item.product),
    );
    const draft = orderable.length > 0 && attempt(buyAgain(orderable));
    if (draft) {
      pane.openInTab('Orders', 'Order', { id: draft.id });
    }
    if (barred.length > 0) {
      showToast({
        tone: 'warning',
        title: "Left out, as they can't be ordered here",
        detail: barred.map(item => item.product.name).join(', '),
      });
    }
  };

  return (
    !missingRole && (
      <Button kind="outline" isSmall label="Buy again" onPress={copy} />
    )
  );
};

export default BuyAgainButton;
