// The one place that decides which copy is newest. The device can know a thing from its own copy,
// from a list, and for products from the catalog copy. The user sees the one asked for last, with
// their own waiting changes laid over it. `known` is `{ copies, entries }`: the read cache's copies
// by path, and the outbox's entries.
import { stockStatus } from '@amberline/rules/prices';
import { weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import orderBy from 'lodash/orderBy';
import { entriesBySubject, queryOf, withChanges } from './changes';

/** Null if the thing is gone, and undefined if the device doesn't know. */
export const newestData = (
  { copies, entries },
  { path, id, listedIn = [] },
) => {
  const listed = listedIn.map(list => ({
    stamp: copies[list.path]?.stamp,
    data: copies[list.path]?.data.items.find(item => item.id === id),
  }));
  const newest = maxBy(
    [copies[path], ...listed].filter(copy => copy?.data !== undefined),
    'stamp',
  );
  return withChanges(newest?.data, path, entries);
};

const isAheadOf = (list, listStamp) => thing =>
  Boolean(thing.id) &&
  Boolean(list.kind) &&
  thing.kind === list.kind &&
  thing.stamp > listStamp;

// There are hundreds of copies, and every list on the screen asks at every scan.
const copiesByKind = weakMapMemoize(copies =>
  groupBy(
    Object.entries(copies).map(([path, { kind, id, stamp }]) => ({
      path,
      kind,
      id,
      stamp,
    })),
    'kind',
  ),
);

/** By id, the things of a list's kind that the device has fetched or changed since the list. */
export const thingsAheadOf = (known, list) => {
  const fetched = copiesByKind(known.copies)[list.kind] ?? [];
  const changed = Object.values(entriesBySubject(known.entries)).map(
    ([entry]) => ({
      ...queryOf(entry),
      stamp: Infinity,
    }),
  );
  return Object.fromEntries(
    [...fetched, ...changed]
      .filter(isAheadOf(list, known.copies[list.path]?.stamp ?? 0))
      .map(thing => [thing.id, newestData(known, thing)])
      .filter(([, data]) => data !== undefined),
  );
};

/** A list's items, brought up to date by the things that are `ahead` of it. Undefined if none is known. */
export const newestItems = (listed, ahead, holds) => {
  if (!holds) {
    return listed?.map(item =>
      ahead[item.id] ? { ...item, ...ahead[item.id] } : item,
    );
  }
  const items = Object.values({ ...keyBy(listed, 'id'), ...ahead }).filter(
    item => item && holds(item),
  );
  return listed || items.length > 0
    ? orderBy(items, item => item.submittedAt ?? item.createdAt, 'desc')
    : undefined;
};

/** Brings into memory every saved copy that may turn out to be the newest for this query. */
export const restoreCandidates = async (cache, query) => {
  const ahead = cache
    .savedThings(query.kind)
    .filter(
      thing => !query.id && isAheadOf(query, cache.stampOf(query.path))(thing),
    );
  await Promise.all(
    [query, ...(query.listedIn ?? []), ...ahead].map(({ path }) =>
      cache.restore(path),
    ),
  );
};

/** Which products to show: the server's answer to this visit, or else the catalog copy's, or else an earlier one. */
export const newestAnswer = ({ data, isFresh }, onDevice) =>
  isFresh ? data : (onDevice ?? data);

/** The catalog copy's stock is older than its prices. The server's is as old as its price. */
export const stockAsOf = price => price.stockAsOf ?? price.fetchedAt;

/** The product with the newer of the two prices, and the newer of the two stock counts. */
export const withNewestPrice = (product, onDevice) => {
  if (
    !product.price ||
    !onDevice?.price ||
    onDevice.price.fetchedAt <= product.price.fetchedAt
  ) {
    return product;
  }
  const stock = maxBy([product.price, onDevice.price], stockAsOf);
  const { qtyAvailable } = stock;
  const status = stockStatus({
    discontinued: onDevice.discontinued,
    qtyAvailable,
  });
  return {
    ...onDevice,
    price: {
      ...onDevice.price,
      qtyAvailable,
      status,
      stockAsOf: stockAsOf(stock),
    },
  };
};

export const withNewestPrices = (catalog, products) => {
  const onDevice = keyBy(catalog.withIds(products.map(({ id }) => id)), 'id');
  return products.map(product =>
    withNewestPrice(product, onDevice[product.id]),
  );
};
