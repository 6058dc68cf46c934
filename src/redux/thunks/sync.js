// Fetches ahead what a store needs when the Wi-Fi goes.
import isMatch from 'lodash/isMatch';
import { articlesQuery, openRecallsQuery } from '../../api/articles';
import { invoicesQuery } from '../../api/invoices';
import { batchesQuery, batchQuery } from '../../api/labels';
import { notificationsQuery } from '../../api/notifications';
import { draftsQuery, orderQuery } from '../../api/orders';
import { promotionQuery, promotionsQuery } from '../../api/promotions';
import { SHIPMENT_PAGES, shipmentsQuery } from '../../api/receiving';
import { sendChanges } from '../slices/outboxSlice';
import { fetchQuery, restoreQuery, selectPages } from '../slices/readsSlice';

/** What a scan or an "Add" needs, from any screen. */
const essentialQueries = ({ personal: { activeDraftId, activeBatchId } }) =>
  [
    activeDraftId && orderQuery(activeDraftId),
    activeBatchId && batchQuery(activeBatchId),
    openRecallsQuery(),
  ].filter(Boolean);

export const restoreEssentials = () => (dispatch, getState) =>
  Promise.all(
    essentialQueries(getState()).map(query => dispatch(restoreQuery(query))),
  );

const fetchWithItems = (listQuery, itemQuery) => async (dispatch, getState) => {
  await dispatch(fetchQuery(listQuery));
  const [page] = selectPages(getState(), listQuery, 1);
  for (const summary of page?.data.items ?? []) {
    const query = itemQuery(summary.id);
    await dispatch(restoreQuery(query));
    if (!isMatch(getState().reads[query.path]?.data, summary)) {
      await dispatch(fetchQuery(query));
    }
  }
};

/** A part that fails is tried again next time, and the banner says when the server is away. */
export const syncEverything =
  () =>
  async (dispatch, getState, { workspace }) => {
    await Promise.all(
      Object.values(workspace.shelves).map(shelf => shelf.flush()),
    );
    await dispatch(sendChanges());
    await Promise.allSettled([
      dispatch(fetchWithItems(draftsQuery(), orderQuery)),
      dispatch(fetchQuery(shipmentsQuery(), SHIPMENT_PAGES)),
      dispatch(fetchQuery(invoicesQuery())),
      dispatch(fetchWithItems(batchesQuery(), batchQuery)),
      dispatch(fetchWithItems(promotionsQuery(), promotionQuery)),
      ...essentialQueries(getState()).map(query => dispatch(fetchQuery(query))),
      ...['recall', 'news', 'newsletter'].map(kind =>
        dispatch(fetchQuery(articlesQuery(kind))),
      ),
      workspace.catalog.sync(),
    ]);
  };

/** Fetches what a notification says has changed. */
export const catchUpWith =
  ({ topic, subjectId }) =>
  dispatch => {
    const changed = {
      orderStatus: [orderQuery(subjectId), shipmentsQuery()],
      recalls: [openRecallsQuery(), articlesQuery('recall')],
      promotions: [promotionsQuery()],
    };
    return Promise.allSettled(
      [notificationsQuery(), ...changed[topic]].map(query =>
        dispatch(fetchQuery(query)),
      ),
    );
  };
