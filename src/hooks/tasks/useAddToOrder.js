import { whyNotOrderable } from '@amberline/rules/orders';
import { countOf } from '@amberline/rules/words';
import { useDispatch } from 'react-redux';
import { addToActiveDraft, warningsFor } from '../../redux/thunks/drafts';
import { dotted } from '../../utils/text';
import { showToast } from '../../utils/toast';
import usePane from '../screen/usePane';
import useAttempt from './useAttempt';
import useMissingRole from './useMissingRole';

const DISCONTINUED = "This product is discontinued, so it can't be ordered.";

/** Why this user is offered no Add for the product, or null if they are. */
export const useWhyNotAddable = product => {
  const missingRole = useMissingRole('buyer');
  return (
    whyNotOrderable(product)?.message ??
    (product.discontinued ? DISCONTINUED : missingRole)
  );
};

/** Adds a product to the active draft, and says so with any warnings. Answers with the draft, or null if it was refused. */
const useAddToOrder = () => {
  const attempt = useAttempt();
  const dispatch = useDispatch();
  const pane = usePane();

  return (product, qty) => {
    const draft = attempt(addToActiveDraft([{ product, qty }]));
    if (draft) {
      const warnings = dispatch(warningsFor(draft.id, product));
      showToast({
        tone: warnings.length > 0 ? 'warning' : 'good',
        title: `Added ${qty} to ${draft.name}`,
        detail: `${dotted(...warnings) || countOf(draft.lines.length, 'line')}. Tap to open it.`,
        onPress: () => pane.openInTab('Orders', 'Order', { id: draft.id }),
      });
    }
    return draft;
  };
};

export default useAddToOrder;
