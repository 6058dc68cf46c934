// The read cache's records that are in memory, by path.
import { createSlice } from '@reduxjs/toolkit';
import { pageAfter } from '../../api/query';
import { withChanges } from '../../offline/changes';

const slice = createSlice({
  name: 'reads',
  initialState: {},
  reducers: {
    readsChanged: (state, { payload }) => {
      for (const [path, record] of Object.entries(payload)) {
        if (record) {
          // Frozen here, Immer doesn't walk the whole answer to freeze it.
          state[path] = Object.freeze(record);
        } else {
          delete state[path];
        }
      }
    },
  },
});

export const { readsChanged } = slice.actions;

/** The answer with the user's waiting changes laid over it. Null if it is gone, undefined if unknown. */
export const selectData = (state, { path }) =>
  withChanges(state.reads[path]?.data, path, state.outbox.entries);

/** The records of a list's first `count` pages, as far as they are known. */
export const selectPages = (state, first, count) => {
  const pages = [];
  for (
    let page = state.reads[first.path];
    page?.data && pages.length < count;
  ) {
    pages.push(page);
    const { nextCursor } = page.data;
    page = nextCursor && state.reads[pageAfter(first, nextCursor).path];
  }
  return pages;
};

const eachPage = async (first, count, read) => {
  let query = first;
  for (let done = 0; query && done < count; done++) {
    const cursor = (await read(query))?.data?.nextCursor;
    query = cursor && pageAfter(first, cursor);
  }
};

export const restoreQuery =
  (query, pageCount = 1) =>
  (_dispatch, _getState, { workspace }) =>
    eachPage(query, pageCount, ({ path }) => workspace.cache.restore(path));

export const fetchQuery =
  (query, pageCount = 1) =>
  (_dispatch, _getState, { workspace }) =>
    eachPage(query, pageCount, workspace.refresh);

/** Makes sure that the answer is in memory, and fetches it only if it isn't saved. */
export const ensureQuery = query => async (dispatch, getState) => {
  await dispatch(restoreQuery(query));
  if (selectData(getState(), query) === undefined) {
    await dispatch(fetchQuery(query));
  }
};

export const restoreSince =
  (start, stamp) =>
  (_dispatch, _getState, { workspace }) =>
    workspace.cache.restoreSince(start, stamp);

/** By id, what the device knows under the path `start` that is newer than `stamp`. */
export const selectNewer = (state, start, stamp) => {
  const paths = new Set([
    ...Object.keys(state.reads).filter(path => state.reads[path].stamp > stamp),
    ...state.outbox.entries.map(entry => entry.subject),
  ]);
  return Object.fromEntries(
    [...paths]
      .filter(path => path.startsWith(start))
      .map(path => [path.slice(start.length), selectData(state, { path })])
      .filter(([id, data]) => data !== undefined && !id.includes('/')),
  );
};

/** An item of any list in memory whose path has this `start`. */
export const selectListed = (state, start, id) =>
  Object.entries(state.reads)
    .filter(([path]) => path.startsWith(start))
    .flatMap(([, { data }]) => data?.items ?? [])
    .find(item => item.id === id);

export default slice;
