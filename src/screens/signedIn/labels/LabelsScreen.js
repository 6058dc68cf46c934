import { labelCount } from '@amberline/rules/labels';
import { countOf } from '@amberline/rules/words';
import { batchesQuery, batchQuery } from '../../../api/labels';
import Button from '../../../components/controls/Button';
import SummaryCard from '../../../components/display/SummaryCard';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useEditedList from '../../../hooks/data/useEditedList';
import usePane from '../../../hooks/screen/usePane';
import useAttempt from '../../../hooks/tasks/useAttempt';
import { startBatch } from '../../../redux/thunks/batches';
import { dotted } from '../../../utils/text';
import { formatMoment } from '../../../utils/time';
import BatchStatusBadge from './components/BatchStatusBadge';

const renderBatch = batch => (
  <SummaryCard
    screen="Batch"
    id={batch.id}
    title={batch.name}
    detail={dotted(
      countOf(
        batch.items ? labelCount(batch.items) : batch.labelCount,
        'label',
      ),
      formatMoment(batch.createdAt),
    )}
  >
    <BatchStatusBadge status={batch.status} />
  </SummaryCard>
);

const LabelsScreen = () => {
  const pane = usePane();
  const attempt = useAttempt();

  const start = () => {
    const batch = attempt(startBatch());
    if (batch) {
      pane.open('Batch', { id: batch.id });
    }
  };

  return (
    <Screen title="Labels">
      <List
        list={useEditedList(batchesQuery(), batchQuery)}
        renderItem={renderBatch}
        header={<Button label="New batch" icon="plus" onPress={start} />}
        empty={{
          icon: 'label-outline',
          title: 'No label batches',
          message:
            'Start one, walk the shelves scanning, then print them all at once.',
        }}
      />
    </Screen>
  );
};

export default LabelsScreen;
