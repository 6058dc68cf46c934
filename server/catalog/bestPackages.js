// Finds the best few packages of each name for a store. Every price and stock figure in its answer
// was read from the database just now, and the rows are in order by those figures.
import { priceOn } from '@amberline/rules/prices';
import { rowsOf } from '@amberline/rules/search/packages';
import sumBy from 'lodash/sumBy.js';
import { loadPrices } from './products.js';

/** Up to this many packages, reading them all costs no more than choosing among them. */
export const FEW_PACKAGES = 40;

const idsOf = products => products.map(({ id }) => id);

/** A Map from each name that is worth it to its best rows, going by the price guide. */
const shortlist = async (priceGuide, store, timesBought, names) => {
  const isCrowded = sumBy(names, 'group.products.length') > FEW_PACKAGES;
  const crowded = names.filter(
    ({ group: { products }, count }) =>
      isCrowded && products.length > count && products.every(priceGuide.covers),
  );
  const priceOf = await priceGuide.estimatorFor(
    store,
    crowded.map(({ group }) => group),
  );
  const buyer = { today: store.today, timesBought, priceOf };
  return new Map(
    crowded.map(name => [name, rowsOf(name.group, buyer, name.count)]),
  );
};

/** Each of `names` is `{ group, count }`. Answers the best `count` rows of each. */
export const loadBestPackages = async (
  { db, priceGuide },
  store,
  timesBought,
  names,
) => {
  const { today } = store;
  const shortlists = await shortlist(priceGuide, store, timesBought, names);
  const prices = await loadPrices(
    db,
    store,
    names.flatMap(name => idsOf(shortlists.get(name) ?? name.group.products)),
  );

  const isBorneOut = ({ id, price: guided }) => {
    const live = prices.get(id);
    return (
      Boolean(live) &&
      Number(priceOn(today, live)) === Number(priceOn(today, guided)) &&
      live.status === guided.status
    );
  };
  // A name that the guide was wrong about is read whole.
  const misjudged = [...shortlists]
    .filter(
      ([name, rows]) => rows.length < name.count || !rows.every(isBorneOut),
    )
    .map(([name]) => name);
  const reread = await loadPrices(
    db,
    store,
    misjudged.flatMap(({ group }) => idsOf(group.products)),
  );

  const priceOf = ({ id }) => (reread.has(id) ? reread : prices).get(id);
  return names.map(name =>
    shortlists.has(name) && !misjudged.includes(name)
      ? shortlists.get(name).map(row => ({ ...row, price: priceOf(row) }))
      : rowsOf(name.group, { today, timesBought, priceOf }, name.count),
  );
};
