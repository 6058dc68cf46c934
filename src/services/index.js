// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { TIMINGS } from '@amberline/rules/timings';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createZebraPrinter } from '../printing/zebraPrinter';
import { createBluetooth } from './bluetooth';
import { camera } from './camera';
import { datePicker } from './datePicker';
import { createErrorReporter } from './errorReporter';
import { pickFile } from './filePicker';
import { files } from './files';
import { describeDevice, deviceIdentity } from './identity';
import { keychain } from './keychain';
import { createNetwork } from './network';
import { pdf } from './pdf';
import { createPush } from './push';
import { shareFile, shareText } from './share';
import { createSound } from './sound';
import { webView } from './webView';

const bluetooth = createBluetooth();
const server = { apiUrl: Config.API_URL, timings: TIMINGS };

/** The device's real services. docs/architecture.md lists what each offers. */
export const createServices = () => ({
  ...server,
  reportError: createErrorReporter({ ...server, device: describeDevice() }),
  windowMetrics: initialWindowMetrics,
  storage: createAsyncStorage('amberline'),
  keychain,
  network: createNetwork(),
  camera,
  sound: createSound(),
  datePicker,
  files,
  pdf,
  shareFile,
  shareText,
  pickFile,
  webView,
  push: createPush(),
  deviceIdentity,
  bluetooth,
  printer: createZebraPrinter(bluetooth),
});
