import { openRecallsQuery } from '../../api/articles';
import { batchQuery } from '../../api/labels';
import { orderQuery } from '../../api/orders';
import { listUnreadableWork } from '../../offline/folders';
import { removalOf } from '../../offline/storage';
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
    await Promise.all(
      [
        orderQuery(activeDraftId),
        batchQuery(activeBatchId),
        openRecallsQuery(),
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
