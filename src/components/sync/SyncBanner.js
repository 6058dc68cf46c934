import { countOf } from '@amberline/rules/words';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useSettled from '../../hooks/screen/useSettled';
import { selectCatalog } from '../../redux/slices/catalogSlice';
import {
  selectIsOnline,
  selectSyncFailure,
} from '../../redux/slices/connectionSlice';
import {
  selectSetAsideCount,
  selectWaitingCount,
} from '../../redux/slices/outboxSlice';
import {
  selectIsStorageFailing,
  selectUnreadableWork,
} from '../../redux/slices/storageSlice';
import { tones } from '../../styles/colors';
import { layout, space } from '../../styles/layout';
import { dotted } from '../../utils/text';
import Touchable from '../controls/Touchable';
import Icon from '../display/Icon';
import Text from '../display/Text';

// Work that finishes sooner than this isn't worth moving the screen for.
const SLOW_MS = 2000;

const useSyncStatus = () => {
  const isOnline = useSelector(selectIsOnline);
  const isStorageFailing = useSelector(selectIsStorageFailing);
  const hasUnreadableWork = useSelector(selectUnreadableWork).length > 0;
  const failure = useSelector(selectSyncFailure);
  const setAside = useSelector(selectSetAsideCount);
  const waiting = useSelector(selectWaitingCount);
  const { isComplete, progress } = useSelector(selectCatalog);
  const isSendingSlow = useSettled(waiting > 0, SLOW_MS);
  const isDownloadSlow = useSettled(!isComplete && progress !== null, SLOW_MS);
  const isFailureLasting = useSettled(Boolean(failure), SLOW_MS);

  if (isStorageFailing) {
    return {
      tone: 'danger',
      icon: 'harddisk-remove',
      text: "This device can't save. Free up space, and keep the app open.",
    };
  }
  if (hasUnreadableWork) {
    return {
      tone: 'danger',
      icon: 'harddisk-remove',
      text: 'Some saved work could not be read',
    };
  }

  const isFailing = failure && isFailureLasting;
  const text = dotted(
    !isOnline && 'Offline',
    isFailing && 'Not up to date',
    setAside > 0 && `${countOf(setAside, 'change')} set aside`,
    waiting > 0 && `${countOf(waiting, 'change')} waiting`,
  );
  if (setAside > 0) {
    return { tone: 'danger', icon: 'alert-circle', text };
  }
  if (isFailing) {
    return { tone: 'warning', icon: 'cloud-alert', text };
  }
  if (!isOnline) {
    return { tone: 'neutral', icon: 'cloud-off-outline', text };
  }
  if (waiting > 0 && isSendingSlow) {
    return { tone: 'neutral', icon: 'cloud-upload-outline', text };
  }
  if (!isComplete && isDownloadSlow) {
    return {
      tone: 'neutral',
      icon: 'cloud-download-outline',
      text: `Saving the catalog for offline use: ${Math.floor(progress * 100)}%`,
    };
  }
  return null;
};

const SyncBanner = ({ onPress }) => {
  const status = useSyncStatus();
  if (!status) {
    return null;
  }
  const { text: color, fill: backgroundColor } = tones[status.tone];
  return (
    <Touchable
      aria-live="polite"
      onPress={onPress}
      style={[styles.banner, { backgroundColor }]}
    >
      <Icon name={status.icon} size={18} color={color} />
      <Text variant="label" color={color} style={layout.shrink}>
        {status.text}
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </Touchable>
  );
};

export default SyncBanner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
});
