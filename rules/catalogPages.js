// The form in which a page of products travels to a device and is stored there. Products
// repeat each other's texts, so a page lists each value once and its rows point into that list.

export const PAGE_SIZE = 500;

export const pageNoOf = rowNo => Math.floor(rowNo / PAGE_SIZE);

export const rowRangeOf = pageNo => [
  pageNo * PAGE_SIZE,
  (pageNo + 1) * PAGE_SIZE - 1,
];

export const packRows = (fields, records) => {
  const places = new Map();
  const placeOf = value => {
    const key = JSON.stringify(value);
    if (!places.has(key)) {
      places.set(key, places.size);
    }
    return places.get(key);
  };
  const rows = records.map(record =>
    fields.map(field => placeOf(record[field])),
  );
  return {
    fields,
    values: [...places.keys()].map(key => JSON.parse(key)),
    rows,
  };
};

export const unpackRows = ({ fields, values, rows }) => {
  // Records copied from one blank share their layout, which saves memory.
  const blank = Object.fromEntries(fields.map(field => [field, null]));
  return rows.map(row => {
    const record = { ...blank };
    for (let column = 0; column < fields.length; column++) {
      record[fields[column]] = values[row[column]];
    }
    return record;
  });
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
