import { labelCount } from '@amberline/rules/labels';
import { countOf } from '@amberline/rules/words';
import { batchesQuery, batchQuery } from '../../../api/labels';
import Button from '../../../components/Button';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import SummaryCard from '../../../components/SummaryCard';
import useAttempt from '../../../hooks/useAttempt';
import useEditedList from '../../../hooks/useEditedList';
import usePane from '../../../hooks/usePane';
import { startBatch } from '../../../redux/actions/batches';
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
