import groupBy from 'lodash/groupBy';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../../components/feedback/Notice';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useTask from '../../../hooks/tasks/useTask';
import { selectCatalog } from '../../../redux/slices/catalogSlice';
import { selectIsOnline } from '../../../redux/slices/connectionSlice';
import { selectEntries } from '../../../redux/slices/outboxSlice';
import { syncEverything } from '../../../redux/thunks/sync';
import { formatMoment } from '../../../utils/time';
import WaitingChanges from './components/WaitingChanges';

const SyncScreen = () => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const { isComplete, asOf, progress } = useSelector(selectCatalog);
  const unsent = useSelector(selectEntries).filter(
    entry => entry.state !== 'delivered',
  );
  const sync = useTask(() => dispatch(syncEverything()));

  return (
    <Screen title="Waiting changes">
      <List
        list={{ items: Object.values(groupBy(unsent, 'subject')) }}
        keyOf={([first]) => first.subject}
        renderItem={entries => <WaitingChanges entries={entries} />}
        header={
          <Notice
            tone={isOnline ? 'good' : 'neutral'}
            icon={isOnline ? 'cloud-check-outline' : 'cloud-off-outline'}
            title={
              isOnline
                ? 'Connected to the wholesaler'
                : 'No connection. You can keep working.'
            }
            detail={
              isComplete
                ? `The catalog on this device is as of ${formatMoment(asOf)}.`
                : `${Math.floor(progress * 100)}% of the catalog is on this device.`
            }
            action={{
              label: 'Sync now',
              isBusy: sync.isBusy,
              onPress: sync.run,
            }}
          />
        }
        empty={{
          icon: 'check-all',
          title: 'Nothing is waiting',
          message: 'Changes you make offline show here until they are sent.',
        }}
      />
    </Screen>
  );
};

export default SyncScreen;
