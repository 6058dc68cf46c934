import { useSelector } from 'react-redux';
import Notice from '../../../../components/feedback/Notice';
import useWorkspace from '../../../../hooks/data/useWorkspace';
import useTask from '../../../../hooks/tasks/useTask';
import { selectCatalog } from '../../../../redux/slices/catalogSlice';
import {
  selectIsOnline,
  selectSyncFailure,
} from '../../../../redux/slices/connectionSlice';
import { formatMoment } from '../../../../utils/time';

const describeCatalog = ({ isComplete, pricesAsOf, stockAsOf, progress }) =>
  isComplete
    ? `This device has prices as of ${formatMoment(pricesAsOf)}, and stock as of ${formatMoment(stockAsOf)}.`
    : `${Math.floor(progress * 100)}% of the catalog is on this device.`;

const describeConnection = (isOnline, failure) => {
  if (!isOnline) {
    return {
      icon: 'cloud-off-outline',
      title: 'No connection. You can keep working.',
    };
  }
  return failure
    ? { tone: 'warning', icon: 'cloud-alert', title: failure }
    : {
        tone: 'good',
        icon: 'cloud-check-outline',
        title: 'Connected to the wholesaler',
      };
};

const ConnectionNotice = () => {
  const sync = useTask(useWorkspace().sync.now);
  return (
    <Notice
      {...describeConnection(
        useSelector(selectIsOnline),
        useSelector(selectSyncFailure),
      )}
      detail={describeCatalog(useSelector(selectCatalog))}
      action={{ label: 'Sync now', isBusy: sync.isBusy, onPress: sync.run }}
    />
  );
};

export default ConnectionNotice;
