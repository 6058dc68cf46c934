import { sendable } from './outbox';

/**
 * Fetches a query into the read cache, and answers with its record. The subject's waiting
 * changes go first, so that none is ever shown twice or hidden by an older copy.
 */
export const refreshQuery = async ({ http, cache, outbox }, query) => {
  if (sendable(outbox.entriesFor(query.path)).length > 0) {
    const failure = await outbox.replay();
    if (failure) {
      throw failure;
    }
  }

  const wasQuiet = outbox.watch(query.path);
  const stamp = cache.nextStamp();
  const data = await http.get(query.path, query.schema).catch(error => {
    if (error.status !== 404) {
      throw error;
    }
    return null;
  });
  if (wasQuiet()) {
    await outbox.settle(query, data, stamp);
  }
  return cache.restore(query.path);
};
