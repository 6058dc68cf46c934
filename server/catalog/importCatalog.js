// Imports a catalog file, once every row of it has been checked. Only rows that differ are written,
// so a daily file locks few products and changes few of the pages that devices download.
import { readFile, stat } from 'node:fs/promises';
import chunk from 'lodash/chunk.js';
import partition from 'lodash/partition.js';
import without from 'lodash/without.js';
import { v7 as uuid } from 'uuid';
import { insertAll, inTransaction, upsertAll } from '../database.js';
import { badFile } from '../files/errors.js';
import { parse, tierInput } from '../http/input.js';
import { badRows, CATALOG_LIMITS, readCatalogFile } from './catalogFile.js';

const ROWS_PER_BATCH = 250;
const ROWS_PER_REPORT = 10_000;

const withoutZeros = itemNumber => itemNumber.replace(/^0+/, '');

const loadExisting = async (db, fields, tier) => {
  const rows = await db('products')
    .select([...new Set(['id', 'rowNo', 'name', 'unitPrice', ...fields])])
    .leftJoin('stock', 'stock.productId', 'id')
    .leftJoin('prices', join =>
      join.on('prices.productId', 'id').andOnVal('tier', tier),
    );
  return new Map(rows.map(row => [row.itemNumber.toUpperCase(), row]));
};

const checkNewProducts = (records, existing) => {
  const byDigits = new Map(
    [...existing.keys()].map(item => [withoutZeros(item), item]),
  );
  const problems = records.flatMap(({ row, values: { itemNumber, name } }) => {
    if (existing.has(itemNumber.toUpperCase())) {
      return [];
    }
    if (byDigits.has(itemNumber)) {
      return `Row ${row}: item ${itemNumber} looks like ${byDigits.get(itemNumber)} without its leading zeros.`;
    }
    return name
      ? []
      : `Row ${row}: item ${itemNumber} is new, and the file has no name column.`;
  });
  if (problems.length > 0) {
    throw badRows(problems);
  }
};

/** The rows to write for one record: any of a `newProduct`, a `changedProduct`, its `stock` and its `price`. */
const planWrites = (
  { unitPrice, qtyAvailable, ...product },
  existing,
  tier,
) => {
  const before = existing.get(product.itemNumber.toUpperCase());
  const id = before?.id ?? uuid();
  const hasChanged =
    before &&
    Object.keys(product).some(field => product[field] !== before[field]);
  return {
    newProduct: !before && { id, ...product },
    changedProduct: hasChanged && {
      id,
      rowNo: before.rowNo,
      name: before.name,
      ...product,
    },
    stock: qtyAvailable !== before?.qtyAvailable && {
      productId: id,
      qtyAvailable,
    },
    price: unitPrice &&
      unitPrice !== before?.unitPrice && { productId: id, tier, unitPrice },
  };
};

const rowsOf = (plans, part) => plans.map(plan => plan[part]).filter(Boolean);

const write = async (trx, plans, fields) => {
  await insertAll(trx, 'products', rowsOf(plans, 'newProduct'));
  await upsertAll(trx, 'stock', rowsOf(plans, 'stock'), ['qtyAvailable']);
  await upsertAll(trx, 'prices', rowsOf(plans, 'price'), ['unitPrice']);
  await upsertAll(
    trx,
    'products',
    rowsOf(plans, 'changedProduct'),
    without(fields, 'unitPrice', 'qtyAvailable'),
  );
};

export const importCatalog = async (db, path, { tier: tierName, report }) => {
  const tier = parse(tierInput, tierName);
  if ((await stat(path)).size > CATALOG_LIMITS.maxUnpackedMb * 2 ** 20) {
    throw badFile(
      `The file is larger than ${CATALOG_LIMITS.maxUnpackedMb} MB. Split it into smaller files.`,
    );
  }
  report('Reading the file…');
  const { fields, ignored, records } = readCatalogFile(await readFile(path));
  if (ignored.length > 0) {
    report(`Not catalog columns, so left out: ${ignored.join(', ')}`);
  }

  const existing = await loadExisting(db, fields, tier);
  checkNewProducts(records, existing);
  const plans = records
    .map(({ values }) => planWrites(values, existing, tier))
    .filter(plan => Object.values(plan).some(Boolean));
  const [additions, updates] = partition(plans, 'newProduct');

  const reportProgress = (what, batchNo, { length }) => {
    const done = Math.min((batchNo + 1) * ROWS_PER_BATCH, length);
    if (done % ROWS_PER_REPORT === 0 || done === length) {
      report(`${what}: ${done} of ${length}`);
    }
  };

  // The database may yet refuse a new item number, so these go first, and all or none.
  await inTransaction(db, async trx => {
    for (const [at, batch] of chunk(additions, ROWS_PER_BATCH).entries()) {
      await write(trx, batch, fields);
      reportProgress('New products', at, additions);
    }
  });
  // Adding a product to an order waits for a change to it to commit, so these commit as they go.
  for (const [at, batch] of chunk(updates, ROWS_PER_BATCH).entries()) {
    await inTransaction(db, trx => write(trx, batch, fields));
    reportProgress('Updates', at, updates);
  }

  return {
    rows: records.length,
    added: additions.length,
    changed: rowsOf(plans, 'changedProduct').length,
    priced: rowsOf(plans, 'price').length,
    restocked: rowsOf(plans, 'stock').length,
  };
};
