// Fetches queries into the read cache.
import { MAX_PAGE_SIZE } from '@amberline/rules/limits';
import uniqBy from 'lodash/uniqBy';
import { nullIfGone } from '../api/errors';
import { EVERY_PAGE, withParams } from '../api/query';

const fetchPage = (http, { path, schema, pageCount }, cursor) =>
  http.get(
    withParams(path, {
      cursor,
      limit: pageCount === EVERY_PAGE ? MAX_PAGE_SIZE : null,
    }),
    schema,
  );

const withNextPage = async (http, query, list) => {
  const { items, nextCursor } = await fetchPage(http, query, list.nextCursor);
  return {
    ...list,
    items: uniqBy([...list.items, ...items], 'id'),
    nextCursor,
  };
};

// A list's pages are kept as one copy, so that the device never holds half of a new one.
const fetchAnswer = async (http, query) => {
  let answer = await fetchPage(http, query);
  for (
    let pages = 1;
    answer.nextCursor && pages < (query.pageCount ?? 1);
    pages++
  ) {
    answer = await withNextPage(http, query, answer);
  }
  return answer;
};

export const createReads = ({ http, cache, outbox }) => ({
  /** The thing's waiting changes go first, so that none is ever shown twice or hidden by an older copy. */
  fetch: async (query, { stamp: givenStamp, version } = {}) => {
    await outbox.deliver(query.path);

    const wasQuiet = outbox.watch(query.path);
    const stamp = givenStamp ?? cache.nextStamp();
    const data = await nullIfGone(fetchAnswer(http, query));
    if (wasQuiet()) {
      await outbox.settle(query, data, { stamp, version });
    }
  },

  fetchNextPage: async query => {
    const { data, stamp } = await cache.restore(query.path);
    await cache.put(query, await withNextPage(http, query, data), { stamp });
  },
});
