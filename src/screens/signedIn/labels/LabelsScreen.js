import { labelCount } from '@amberline/rules/labels';
import { countOf } from '@amberline/rules/words';
import { openBatchesQuery, printedBatchesQuery } from '../../../api/labels';
import Button from '../../../components/controls/Button';
import Segments from '../../../components/controls/Segments';
import SummaryCard from '../../../components/display/SummaryCard';
import Notice from '../../../components/feedback/Notice';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useList from '../../../hooks/data/useList';
import useBrowsing from '../../../hooks/screen/useBrowsing';
import usePane from '../../../hooks/screen/usePane';
import useAttempt from '../../../hooks/tasks/useAttempt';
import useMissingRole from '../../../hooks/tasks/useMissingRole';
import { startBatch } from '../../../redux/thunks/batches';
import { dotted } from '../../../utils/text';
import { formatMoment } from '../../../utils/time';
import ProgressBadge from './components/ProgressBadge';

const SEGMENTS = { open: 'Open', printed: 'Printed' };

const LISTS = {
  open: {
    query: openBatchesQuery(),
    empty: {
      icon: 'label-outline',
      title: 'No open batches',
      message:
        'Start one, walk the shelves scanning, then print them all at once.',
    },
  },
  printed: {
    query: printedBatchesQuery(),
    empty: {
      icon: 'printer-outline',
      title: 'Nothing printed yet',
      message:
        'A batch shows here once it is printed, and can be printed again.',
    },
  },
};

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
    <ProgressBadge id={batch.id} />
  </SummaryCard>
);

const LabelsScreen = () => {
  const pane = usePane();
  const attempt = useAttempt();
  const missingRole = useMissingRole('shelf_manager');
  const [segment, setSegment] = useBrowsing('batchSegment');
  const { query, empty } = LISTS[segment];

  const start = () => {
    const batch = attempt(startBatch());
    if (batch) {
      setSegment('open');
      pane.open('Batch', { id: batch.id });
    }
  };

  return (
    <Screen title="Labels">
      <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      <List
        key={segment}
        list={useList(query)}
        renderItem={renderBatch}
        header={
          missingRole ? (
            <Notice title={missingRole} />
          ) : (
            <Button label="New batch" icon="plus" onPress={start} />
          )
        }
        empty={empty}
      />
    </Screen>
  );
};

export default LabelsScreen;
