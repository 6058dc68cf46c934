import { ExpectedError } from '../utils/errors';

const MESSAGES = {
  unreachable:
    "Can't reach the printer. Check that it is on and nearby, then retry.",
  out_of_paper: 'The printer is out of labels. Load a roll, then retry.',
  head_open: "The printer's cover is open. Close it, then retry.",
  wrong_language:
    'This printer is not set to ZPL, so it would print code instead of labels. Switching it may affect other apps that use it.',
  wrong_media:
    'This printer is set for receipt paper, so it would print across the gaps between labels. Switching it may affect other apps that use it.',
  not_a_printer: 'That device is not a Zebra printer that Amberline can use.',
  bluetooth_off: 'Bluetooth is off. Turn it on, then retry.',
  bluetooth_denied:
    'Amberline needs Bluetooth access to work with scanners and printers. Allow it in Settings.',
  bluetooth_missing: "This device doesn't have Bluetooth Low Energy.",
  location_off:
    'This version of Android finds printers only while Location is on. Turn it on, then retry.',
};

/** By error code, the offer to put a setting of the printer right. */
export const FIX_OFFERS = {
  wrong_language: 'Switch it to ZPL and print',
  wrong_media: 'Switch it to labels and print',
};

/** `mayHavePrinted` is set on a failure that came while a label was under way. */
export class PrinterError extends ExpectedError {
  constructor(code, { mayHavePrinted = false } = {}) {
    super(MESSAGES[code]);
    this.code = code;
    this.mayHavePrinted = mayHavePrinted;
  }
}
