// uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Config from 'react-native-config';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { createZebraPrinter } from '../printing/zebraPrinter';
import { createBluetooth } from './bluetooth';
import { camera } from './camera';
import { datePicker } from './datePicker';
import { pickFile } from './filePicker';
import { deviceIdentity } from './identity';
import { keychain } from './keychain';
import { createNetwork } from './network';
import { pdf } from './pdf';
import { createPush } from './push';
import { sharePdf } from './share';
import { createSound } from './sound';
import { webView } from './webView';

const bluetooth = createBluetooth();

/** The device's real services. docs/architecture.md lists what each offers. */
export const createServices = () => ({
  apiUrl: Config.API_URL,
  windowMetrics: initialWindowMetrics,
  storage: createAsyncStorage('amberline'),
  keychain,
  network: createNetwork(Config.API_URL),
  camera,
  sound: createSound(),
  datePicker,
  pdf,
  sharePdf,
  pickFile,
  webView,
  push: createPush(),
  deviceIdentity,
  bluetooth,
  printer: createZebraPrinter(bluetooth),
});
