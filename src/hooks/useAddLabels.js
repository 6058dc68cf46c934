import { labelCount } from '@amberline/rules/labels';
import { countOf } from '@amberline/rules/words';
import { showToast } from '../components/Toasts';
import { addToActiveBatch } from '../redux/actions/batches';
import useAttempt from './useAttempt';
import usePane from './usePane';

/** Adds a label for each product to the active batch, and says so. */
const useAddLabels = () => {
  const attempt = useAttempt();
  const pane = usePane();

  return products => {
    const batch = attempt(addToActiveBatch(products));
    if (batch) {
      showToast({
        title: `Added to ${batch.name}`,
        detail: `${countOf(labelCount(batch.items), 'label')}. Tap to open it.`,
        onPress: () => pane.openInTab('Labels', 'Batch', { id: batch.id }),
      });
    }
  };
};

export default useAddLabels;
