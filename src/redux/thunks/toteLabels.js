import { totesWithLabel } from '@amberline/rules/receiving';
import unionBy from 'lodash/unionBy';
import { ApiError } from '../../api/errors';
import {
  fetchTotesWithLabel,
  shippedTotesQuery,
  toteQuery,
} from '../../api/receiving';
import { selectIsOnline } from '../slices/connectionSlice';
import { selectData } from '../slices/copiesSlice';

const askServer = async ({ http, reads }, code) => {
  try {
    const totes = await fetchTotesWithLabel(http, code);
    // The list says which totes share a container.
    if (totes.length > 0) {
      await reads.fetch(shippedTotesQuery());
    }
    return totes;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    return null;
  }
};

const readReceived = async ({ cache }, code) => {
  const copies = await Promise.all(
    cache
      .savedThings('tote')
      .filter(about => !about.isOpenWork)
      .map(({ path }) => cache.restore(path)),
  );
  return totesWithLabel(copies.map(copy => copy?.data).filter(Boolean), code);
};

/**
 * The totes with this label, beyond those `listed` in Receiving: its invoice may be newer than
 * that list, or wholly received. Offline, only those that the device has saved are found.
 */
export const lookUpLabel =
  (code, listed) =>
  async (_dispatch, getState, { workspace }) => {
    const onServer =
      selectIsOnline(getState()) && (await askServer(workspace, code));
    const totes =
      onServer || unionBy(listed, await readReceived(workspace, code), 'id');
    return totes.map(tote => {
      const own = selectData(getState(), toteQuery(tote.id));
      return own?.isUnsent ? { ...tote, ...own } : tote;
    });
  };
