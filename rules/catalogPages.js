// The form in which a page of products travels to a device and is stored there. Products
// repeat each other's texts, so a page lists each value once and its rows point into that list.

export const PAGE_SIZE = 500;

export const pageNoOf = rowNo => Math.floor(rowNo / PAGE_SIZE);

export const rowRangeOf = pageNo => [
  pageNo * PAGE_SIZE,
  (pageNo + 1) * PAGE_SIZE - 1,
];

export const packRows = (fields, records) => {
  const values = [];
  const [places, placesOfLists] = [new Map(), new Map()];
  const placeIn = (known, key, value) => {
    if (!known.has(key)) {
      known.set(key, values.push(value) - 1);
    }
    return known.get(key);
  };
  const placeOf = value =>
    Array.isArray(value)
      ? placeIn(placesOfLists, JSON.stringify(value), value)
      : placeIn(places, value, value);
  const rows = records.map(record =>
    fields.map(field => placeOf(record[field])),
  );
  return { fields, values, rows };
};

export const unpackRows = ({ fields, values, rows }) =>
  rows.map(row => {
    const record = {};
    fields.forEach((field, column) => {
      record[field] = values[row[column]];
    });
    return record;
  });

const columnsOf = fields =>
  Object.fromEntries(fields.map((field, column) => [field, column]));

/** As `unpackRows`. Written out, a product is quicker to make and to read, and takes less memory. */
export const unpackProducts = ({ fields, values, rows }) => {
  const at = columnsOf(fields);
  return rows.map(row => ({
    rowNo: values[row[at.rowNo]],
    id: values[row[at.id]],
    itemNumber: values[row[at.itemNumber]],
    ndc: values[row[at.ndc]],
    innerNdcs: values[row[at.innerNdcs]],
    upc: values[row[at.upc]],
    gtin: values[row[at.gtin]],
    name: values[row[at.name]],
    genericName: values[row[at.genericName]],
    brandName: values[row[at.brandName]],
    manufacturer: values[row[at.manufacturer]],
    units: values[row[at.units]],
    discontinued: values[row[at.discontinued]],
    size: values[row[at.size]],
    unit: values[row[at.unit]],
    packQty: values[row[at.packQty]],
    description: values[row[at.description]],
    imageUrl: values[row[at.imageUrl]],
    rx: values[row[at.rx]],
    deaSchedule: values[row[at.deaSchedule]],
    serialized: values[row[at.serialized]],
    refrigerated: values[row[at.refrigerated]],
    equivalenceGroup: values[row[at.equivalenceGroup]],
  }));
};

/** A page's unit prices, each at its row's place in the page. */
export const unpackCosts = ({ fields, values, rows }) => {
  const at = columnsOf(fields);
  const prices = Array(PAGE_SIZE);
  rows.forEach(row => {
    prices[values[row[at.rowNo]] % PAGE_SIZE] = values[row[at.unitPrice]];
  });
  return prices;
};

/** Stock travels as one array of quantities for each page, in the order of the page's rows. */
export const packStock = rows => {
  const pages = {};
  for (const { rowNo, qtyAvailable } of rows) {
    pages[pageNoOf(rowNo)] ??= Array(PAGE_SIZE).fill(0);
    pages[pageNoOf(rowNo)][rowNo % PAGE_SIZE] = qtyAvailable;
  }
  return pages;
};

export const stockOf = (pages, rowNo) =>
  pages[pageNoOf(rowNo)]?.[rowNo % PAGE_SIZE] ?? 0;
