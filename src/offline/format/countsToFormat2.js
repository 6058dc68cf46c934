import { unpackRows } from '@amberline/rules/catalogPages';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import sumBy from 'lodash/sumBy';

const toLine = ({ receivedQty, damagedQty, units }, product) => {
  const unmarked = {
    lot: null,
    expiry: null,
    serial: null,
    qty: receivedQty - sumBy(units, 'qty'),
  };
  return {
    product,
    packs: [...units, unmarked].filter(pack => pack.qty > 0),
    trustedQty: 0,
    damagedQty,
  };
};

/** Format 1 named only a count's unexpected products. The rest are named from the catalog copy. */
export const convertCounts = async (folder, beside) => {
  const counts = omitBy(await folder.readAll(), count => count.toteIds);
  const pages = await beside('catalog').readAll('products-');
  const catalog = keyBy(Object.values(pages).flatMap(unpackRows), 'id');
  const productOf = id => catalog[id] ?? { id, name: 'Unnamed product' };

  return mapValues(counts, (count, toteId) => ({
    ...count,
    toteIds: [toteId],
    claimChoices: {},
    lines: mapValues(count.lines, (line, id) =>
      toLine(line, line.product ?? productOf(id)),
    ),
  }));
};
