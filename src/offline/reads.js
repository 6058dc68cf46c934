/**
 * Fetches a query into the read cache, and answers with its record. The subject's waiting
 * changes go first, so that none is ever shown twice or hidden by an older copy.
 */
export const refreshQuery = async ({ http, cache, outbox }, query) => {
  await outbox.deliver(query.path);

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
