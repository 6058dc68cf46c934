import { orderingBar } from '@amberline/rules/orders';
import partition from 'lodash/partition';
import useAttempt from '../../hooks/useAttempt';
import usePane from '../../hooks/usePane';
import { addToNewDraft } from '../../redux/actions/drafts';
import Button from '../Button';
import { showToast } from '../Toasts';

/** Copies `items`, each `{ product, qty }`, into a new draft at today's prices. */
const BuyAgainButton = ({ items, ...look }) => {
  const attempt = useAttempt();
  const pane = usePane();

  const copy = () => {
    const [barred, orderable] = partition(
      items.filter(item => item.qty > 0),
      item => orderingBar(item.product),
    );
    const draft = orderable.length > 0 && attempt(addToNewDraft(orderable));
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

  return <Button label="Buy again" onPress={copy} {...look} />;
};

export default BuyAgainButton;
