// Where one user's data lives on the device. What is cached and what waits to be sent is kept by
// store and user. Counts, print jobs and the catalog belong to the store, and so to its next user.
import mapValues from 'lodash/mapValues';
import { createFolder } from './storage';

export const SETTINGS_FOLDER = 'settings';

/** `onWrite({ place, isSaved })` hears how each write went. */
export const createFolders = (
  { storage, reportError },
  { user, store },
  onWrite,
) =>
  mapValues(
    {
      settings: SETTINGS_FOLDER,
      catalog: `${store.id}/catalog`,
      counts: `${store.id}/counts`,
      printJobs: `${store.id}/printJobs`,
      sync: `${store.id}/${user.id}/sync`,
      personal: `${store.id}/${user.id}/personal`,
    },
    (name, place) =>
      createFolder(storage, name, {
        onWrite: isSaved => onWrite({ place, isSaved }),
        onUnreadable: key =>
          reportError(
            new Error(`The stored value ${name}/${key} can't be read.`),
          ),
      }),
  );

/** What the user did and storage has damaged, as `{ noun, folder, keys }`. Anything else is fetched again or has a default. */
export const listUnreadableWork = ({ sync, counts, printJobs }) =>
  [
    {
      noun: 'waiting change',
      folder: sync,
      keys: sync.listUnreadable('outbox/'),
    },
    { noun: 'tote count', folder: counts, keys: counts.listUnreadable() },
    {
      noun: 'stopped print',
      folder: printJobs,
      keys: printJobs.listUnreadable(),
    },
  ].filter(({ keys }) => keys.length > 0);
