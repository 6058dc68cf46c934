// Imports a catalog file in one transaction. Only rows that differ are written, so a
// daily file locks few products and changes few of the pages that devices download.
import { readFile, stat } from 'node:fs/promises';
import chunk from 'lodash/chunk.js';
import { v7 as uuid } from 'uuid';
import { insertAll, inTransaction, upsertAll } from '../database.js';
import { badFile } from '../files/errors.js';
import { parse, tierInput } from '../http/input.js';
import { badRows, CATALOG_LIMITS, readCatalogFile } from './catalogFile.js';

const ROWS_PER_REPORT = 10_000;

const withoutZeros = itemNumber => itemNumber.replace(/^0+/, '');

const loadExisting = async (trx, fields, tier) => {
  const rows = await trx('products')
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

const planWrites = (records, existing, tier) => {
  const plan = { added: [], changed: [], prices: [], stock: [] };
  for (const { values } of records) {
    const { unitPrice, qtyAvailable, ...product } = values;
    const before = existing.get(product.itemNumber.toUpperCase());
    const id = before?.id ?? uuid();
    if (!before) {
      plan.added.push({ id, ...product });
    } else if (
      Object.keys(product).some(field => product[field] !== before[field])
    ) {
      plan.changed.push({
        id,
        rowNo: before.rowNo,
        name: before.name,
        ...product,
      });
    }
    if (qtyAvailable !== before?.qtyAvailable) {
      plan.stock.push({ productId: id, qtyAvailable });
    }
    if (unitPrice && unitPrice !== before?.unitPrice) {
      plan.prices.push({ productId: id, tier, unitPrice });
    }
  }
  return plan;
};

export const importCatalog = async (db, path, { tier: tierName, report }) => {
  const tier = parse(tierInput, tierName);
  if ((await stat(path)).size > CATALOG_LIMITS.maxUnpackedMb * 2 ** 20) {
    throw badFile(
      `The file is larger than ${CATALOG_LIMITS.maxUnpackedMb} MB. Split it into smaller files.`,
    );
  }
  report('Reading the file…');
  const { fields, ignored, records } = await readCatalogFile(
    await readFile(path),
  );
  if (ignored.length > 0) {
    report(`Not catalog columns, so left out: ${ignored.join(', ')}`);
  }

  const inSteps = async (what, rows, write) => {
    let done = 0;
    for (const step of chunk(rows, ROWS_PER_REPORT)) {
      await write(step);
      done += step.length;
      report(`${what}: ${done} of ${rows.length}`);
    }
  };

  return inTransaction(db, async trx => {
    const existing = await loadExisting(trx, fields, tier);
    checkNewProducts(records, existing);
    const { added, changed, prices, stock } = planWrites(
      records,
      existing,
      tier,
    );
    const productFields = fields.filter(
      field => !['unitPrice', 'qtyAvailable'].includes(field),
    );
    await inSteps('New products', added, rows =>
      insertAll(trx, 'products', rows),
    );
    await inSteps('Prices', prices, rows =>
      upsertAll(trx, 'prices', rows, ['unitPrice']),
    );
    await inSteps('Stock', stock, rows =>
      upsertAll(trx, 'stock', rows, ['qtyAvailable']),
    );
    // Last, since adding a changed product to an order waits for the commit.
    await inSteps('Changed products', changed, rows =>
      upsertAll(trx, 'products', rows, productFields),
    );
    return {
      rows: records.length,
      added: added.length,
      changed: changed.length,
      priced: prices.length,
      restocked: stock.length,
    };
  });
};
