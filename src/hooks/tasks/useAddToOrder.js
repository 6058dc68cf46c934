import { countOf } from '@amberline/rules/words';
import { addToActiveDraft } from '../../redux/thunks/drafts';
import { showToast } from '../../utils/toast';
import usePane from '../screen/usePane';
import useAttempt from './useAttempt';

/** Adds a product to the active draft, and says so. Answers with the draft, or null if it was refused. */
const useAddToOrder = () => {
  const attempt = useAttempt();
  const pane = usePane();

  return (product, qty) => {
    const draft = attempt(addToActiveDraft([{ product, qty }]));
    if (draft) {
      showToast({
        title: `Added ${qty} to ${draft.name}`,
        detail: `${countOf(draft.lines.length, 'line')}. Tap to open it.`,
        onPress: () => pane.openInTab('Orders', 'Order', { id: draft.id }),
      });
    }
    return draft;
  };
};

export default useAddToOrder;
