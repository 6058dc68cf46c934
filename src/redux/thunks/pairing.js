// Pairings are saved with this tablet's identity, so settings restored onto another don't claim its devices.
import { SCAN_GAP_MS } from '../../scanning/keyCapture';
import { selectSettings } from '../slices/settingsSlice';
import { saveSettings } from './saved';

export const forgetPrinter = () =>
  saveSettings({ printerDeviceId: null, printerName: null });

export const forgetScanner = () =>
  saveSettings({
    scannerDeviceId: null,
    scanGapMs: SCAN_GAP_MS,
    sendsSeparators: false,
  });

const savePairing =
  settings =>
  async (dispatch, _getState, { services }) =>
    dispatch(
      saveSettings({ ...settings, pairedOn: await services.deviceIdentity() }),
    );

export const dropForeignPairings =
  () =>
  async (dispatch, getState, { services }) => {
    const { pairedOn } = selectSettings(getState());
    if (pairedOn && pairedOn !== (await services.deviceIdentity())) {
      await Promise.all([dispatch(forgetPrinter()), dispatch(forgetScanner())]);
    }
  };

// These faults can only come from a Zebra that answered, which is all that pairing needs to know.
const PRINTER_FAULTS = [
  'out_of_paper',
  'head_open',
  'wrong_language',
  'wrong_media',
];

export const pairPrinter =
  ({ id, name }) =>
  async (dispatch, _getState, { services: { printer } }) => {
    try {
      await printer.connect(id);
    } catch (error) {
      if (!PRINTER_FAULTS.includes(error.code)) {
        throw error;
      }
    } finally {
      await printer.disconnect();
    }
    await dispatch(savePairing({ printerDeviceId: id, printerName: name }));
  };

/** A keyboard scanner shows an app no id of its own, so it is known by the name that staff give it. */
export const pairScanner =
  ({ scanGapMs, sendsSeparators }) =>
  (dispatch, getState) =>
    dispatch(
      savePairing({
        scanGapMs,
        sendsSeparators,
        scannerDeviceId:
          selectSettings(getState()).scannerDeviceId ?? 'Bluetooth scanner',
      }),
    );
