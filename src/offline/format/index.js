// The format of everything that the app stores. A change to a stored shape adds a step here,
// which converts what the format before it left behind. A step that is cut off runs again.
import { ExpectedError } from '../../utils/errors';
import { toFormat2 } from './toFormat2';

const STEPS = { 2: toFormat2 };
const FORMAT = 2;
const KEY = 'format';

/** Calls `onFirstRun` if storage is new. Throws, and touches nothing, if a later app wrote it. */
export const upgradeStorage = async (storage, onFirstRun) => {
  const { [KEY]: text } = await storage.getMany([KEY]);
  if (!text) {
    await onFirstRun();
  }
  const found = Number(text) || 1;
  if (found > FORMAT) {
    throw new ExpectedError(
      'The work saved on this device needs a newer Amberline. Update the app to open it.',
    );
  }
  for (let format = found + 1; format <= FORMAT; format++) {
    await STEPS[format](storage);
    await storage.setMany({ [KEY]: String(format) });
  }
};
