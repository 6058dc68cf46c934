import { labelCount } from '@amberline/rules/labels';
import { countOf } from '@amberline/rules/words';
import { addToActiveBatch } from '../../redux/thunks/batches';
import { showToast } from '../../utils/toast';
import usePane from '../screen/usePane';
import useAttempt from './useAttempt';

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
