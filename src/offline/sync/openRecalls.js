// Every scan is checked against the open recalls, so they are kept as one list that is always in
// memory. The list holds each recall's version, and only those that differ are fetched.
import { MAX_IDS_IN_A_QUERY } from '@amberline/rules/limits';
import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import { fetchOpenRecalls, openRecallsQuery } from '../../api/articles';

// A version has two halves, so that a new recall doesn't make the server go through every store's invoices.
const joinVersions = ({ notices, purchases }) => {
  const bought = keyBy(purchases, 'id');
  return notices.map(({ id, version }) => ({
    id,
    version: [version, bought[id]?.version].join(),
  }));
};

/** `versions` has the `{ id, version }` of every open recall twice: of its `notices`, and of the store's `purchases`. */
export const updateOpenRecalls = async ({ http, cache }, versions, stamp) => {
  const wanted = joinVersions(versions);
  const query = openRecallsQuery();
  const held = (await cache.restore(query.path))?.data.items;
  const heldById = keyBy(held, 'id');
  const staleIds = wanted
    .filter(({ id, version }) => heldById[id]?.version !== version)
    .map(({ id }) => id);
  if (staleIds.length === 0 && held?.length === wanted.length) {
    return;
  }

  const fetched =
    staleIds.length > 0
      ? await fetchOpenRecalls(
          http,
          staleIds.length <= MAX_IDS_IN_A_QUERY ? staleIds : undefined,
        )
      : [];
  const byId = { ...omit(heldById, staleIds), ...keyBy(fetched, 'id') };
  const items = wanted
    .filter(({ id }) => byId[id])
    .map(({ id, version }) => ({ ...byId[id], version }));
  await cache.put(query, { items, nextCursor: null }, { stamp });
};
