// What belongs to the device, whoever is signed in.
import { SCAN_GAP_MS } from '../../scanning/keyBuffer';
import { createSavedSlice } from '../savedSlice';

const { slice, load, save } = createSavedSlice({
  name: 'settings',
  initialState: {
    rememberedUsername: null,
    receivePromptMode: 'ask',
    scanSound: true,
    scanGapMs: SCAN_GAP_MS,
    scannerDeviceId: null,
    printerDeviceId: null,
    printerName: null,
    pairedOn: null,
    labelSize: '2x1',
  },
  shelfOf: ({ deviceShelf }) => deviceShelf,
});

export const loadSettings = load;
export const saveSettings = save;

export const selectSettings = state => state.settings;

export default slice;
