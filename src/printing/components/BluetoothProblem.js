import { Linking } from 'react-native';
import Notice from '../../components/feedback/Notice';

const OPEN_SETTINGS = {
  label: 'Open Settings',
  onPress: () => Linking.openSettings(),
};

/** A printer or Bluetooth error, with the way to Settings where that is the remedy. */
const BluetoothProblem = ({ error }) =>
  error && (
    <Notice
      tone="danger"
      title={error.message}
      action={error.code === 'bluetooth_denied' && OPEN_SETTINGS}
    />
  );

export default BluetoothProblem;
