import { openRecallsQuery } from '../../api/articles';
import { purchasesQuery } from '../../api/buying';
import { batchQuery } from '../../api/labels';
import { draftsQuery, orderQuery } from '../../api/orders';
import { listUnreadableWork } from '../../offline/folders';
import { removalOf } from '../../offline/storage';
import { isInUse } from '../slices/draftSelectors';
import settings from '../slices/settingsSlice';
import { unreadableWorkFound } from '../slices/storageSlice';
import { dropForeignPairings } from './pairing';
import { loadSavedSlices } from './saved';

/** Reads what the first screen needs, and what a scan or an "Add" needs from any screen. */
export const openSavedWork =
  () =>
  async (dispatch, getState, { services, workspace }) => {
    await workspace.open();
    await dispatch(loadSavedSlices());
    dispatch(
      settings.actions.changed({ deviceId: await services.deviceIdentity() }),
    );
    await dispatch(dropForeignPairings());

    const { activeDraftId, activeBatchId } = getState().personal;
    const drafts = await workspace.cache.restore(draftsQuery().path);
    const draftsInUse = drafts?.data.items.filter(isInUse) ?? [];
    await Promise.all(
      [
        orderQuery(activeDraftId),
        batchQuery(activeBatchId),
        openRecallsQuery(),
        purchasesQuery(),
        ...draftsInUse.map(({ id }) => orderQuery(id)),
      ].map(({ path }) => workspace.cache.restore(path)),
    );
    dispatch(
      unreadableWorkFound(
        listUnreadableWork(workspace.folders).map(({ noun, keys }) => ({
          noun,
          count: keys.length,
        })),
      ),
    );

    // The first screen doesn't wait for the catalog.
    workspace.catalog.load();
  };

export const forgetUnreadableWork =
  () =>
  (dispatch, _getState, { workspace }) => {
    for (const { folder, keys } of listUnreadableWork(workspace.folders)) {
      folder.write(removalOf(keys));
    }
    dispatch(unreadableWorkFound([]));
  };
