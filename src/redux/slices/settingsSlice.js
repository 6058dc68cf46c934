// What belongs to the device, whoever is signed in.
import { SCAN_GAP_MS } from '../../scanning/keyCapture';
import { createValuesSlice } from '../valuesSlice';

const slice = createValuesSlice('settings', {
  receivePromptMode: 'ask',
  scanSound: true,
  scanGapMs: SCAN_GAP_MS,
  sendsSeparators: false,
  scannerDeviceId: null,
  printerDeviceId: null,
  printerName: null,
  // Read from the device at each start, and never saved.
  deviceId: null,
  pairedOn: null,
  labelSize: '2x1',
});

export const selectSettings = state => state.settings;

export default slice;
