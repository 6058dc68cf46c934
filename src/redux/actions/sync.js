// Fetches ahead what a store needs when the Wi-Fi goes.
import { invoicesQuery } from '../../api/invoices';
import { batchesQuery, batchQuery } from '../../api/labels';
import { draftsQuery, orderQuery } from '../../api/orders';
import { SHIPMENT_PAGES, shipmentsQuery } from '../../api/receiving';
import { fetchQuery, restoreQuery, selectPages } from '../slices/readsSlice';

/** Brings into memory what a scan or an "Add" needs, from any screen. */
export const restoreEssentials = () => (dispatch, getState) => {
  const { activeDraftId, activeBatchId } = getState().personal;
  const queries = [orderQuery(activeDraftId), batchQuery(activeBatchId)];
  return Promise.all(queries.map(query => dispatch(restoreQuery(query))));
};

const fetchWithItems = (listQuery, itemQuery) => async (dispatch, getState) => {
  await dispatch(fetchQuery(listQuery));
  const [page] = selectPages(getState(), listQuery, 1);
  for (const { id, updatedAt, total } of page?.data.items ?? []) {
    await dispatch(restoreQuery(itemQuery(id)));
    const copy = getState().reads[itemQuery(id).path]?.data;
    if (copy?.updatedAt !== updatedAt || copy.total !== total) {
      await dispatch(fetchQuery(itemQuery(id)));
    }
  }
};

/** A part that fails is tried again next time, and the banner says when the server is away. */
export const syncEverything =
  () =>
  async (dispatch, _getState, { workspace }) => {
    await Promise.all(
      Object.values(workspace.shelves).map(shelf => shelf.flush()),
    );
    await workspace.outbox.replay();
    await Promise.allSettled([
      dispatch(fetchWithItems(draftsQuery(), orderQuery)),
      dispatch(fetchQuery(shipmentsQuery(), SHIPMENT_PAGES)),
      dispatch(fetchQuery(invoicesQuery())),
      dispatch(fetchWithItems(batchesQuery(), batchQuery)),
      workspace.catalog.sync(),
    ]);
  };
