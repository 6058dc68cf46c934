import { useDispatch } from 'react-redux';
import { batchQuery } from '../../../../api/labels';
import EmptyState from '../../../../components/feedback/EmptyState';
import Page from '../../../../components/frame/Page';
import Screen from '../../../../components/frame/Screen';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import usePane from '../../../../hooks/screen/usePane';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import { addCopies, replaceBatch } from '../../../../redux/thunks/batches';
import useProductScanner from '../../../../scanning/hooks/useProductScanner';
import { showToast } from '../../../../utils/toast';

/** Someone who is walking the shelves may not look up, so their scans go on into a new batch. */
const DeletedBatch = ({ id }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const pane = usePane();
  const show = batch => batch && pane.show('Batch', { id: batch.id });

  const scanner = useProductScanner({
    onProduct: ({ product }) => {
      show(dispatch(addCopies(id, product, 1)));
      showToast({
        tone: 'warning',
        title: 'That batch was deleted, so this is a new one',
        detail: `Added ${product.name}`,
      });
      return { signal: 'counted' };
    },
  });

  return (
    <Screen title="Batch" scanner={scanner}>
      <Page>
        <SetAsideNotice query={batchQuery(id)} />
        <EmptyState
          icon="label-off-outline"
          title="This batch was deleted"
          message="Keep scanning, and the labels go into a new one."
          action={{
            label: 'Start a new batch',
            onPress: () => show(attempt(replaceBatch(id))),
          }}
        />
      </Page>
    </Screen>
  );
};

export default DeletedBatch;
