// The index ranks names. Which packages of each come first depends on the store, and on live
// prices and stock, so those are read for just the names that a page reaches.
import { loadBestPackages } from './bestPackages.js';

/** Gives each group the places that its rows take in the whole list. A cursor is such a place. */
const withPlaces = (groups, perName) => {
  let end = 0;
  return groups.map(group => {
    const start = end;
    end += Math.min(group.products.length, perName);
    return { group, start, end };
  });
};

const toItem = row => ({
  ...row,
  rowNo: undefined,
  discontinued: row.price.status === 'discontinued',
});

/** The rows before the place `until`. */
const loadRows = async (context, store, timesBought, placed, until) => {
  const packages = await loadBestPackages(
    context,
    store,
    timesBought,
    placed.map(({ group, start, end }) => ({
      group,
      count: Math.min(end, until) - start,
    })),
  );
  return placed.flatMap(({ start }, nameNo) =>
    packages[nameNo].map((row, at) => ({
      item: toItem(row),
      place: start + at,
    })),
  );
};

const itemsOf = rows => rows.map(({ item }) => item);

export const searchProducts = async (
  context,
  store,
  { q, name, perName = Infinity, cursor, limit },
) => {
  const timesBought = await context.purchases.timesBoughtBy(store);
  const rowsFor = (placed, until = Infinity) =>
    loadRows(context, store, timesBought, placed, until);

  // Look further while products that the store isn't offered leave the page short.
  for (let reach = limit + 1; ; reach *= 4) {
    const count = cursor + reach;
    const { groups, closest, ...notes } = context.catalog.search(q, {
      timesBought,
      count,
      name,
    });
    const placed = withPlaces(groups, perName);
    const rows = await rowsFor(
      placed.filter(({ start, end }) => end > cursor && start < count),
      count,
    );
    const page = rows.filter(({ place }) => place >= cursor);

    if (page.length > limit || placed.every(({ end }) => end < count)) {
      return {
        items: itemsOf(page.slice(0, limit)),
        nextCursor: page.length > limit ? String(page[limit].place) : null,
        closest: itemsOf(await rowsFor(withPlaces(closest, 1))),
        ...notes,
      };
    }
  }
};
