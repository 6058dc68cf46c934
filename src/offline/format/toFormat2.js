// Format 1 kept one index of the read cache, a list's pages apart, totes inside their shipments,
// stock inside the pages of prices, and a count's totals beside its lots.
import { packRows, packStock, unpackRows } from '@amberline/rules/catalogPages';
import filter from 'lodash/filter';
import groupBy from 'lodash/groupBy';
import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import omitBy from 'lodash/omitBy';
import pick from 'lodash/pick';
import some from 'lodash/some';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import { withParams } from '../../api/query';
import { ExpectedError } from '../../utils/errors';
import { createFolder, removalOf } from '../storage';
import { convertOrder, convertInvoice } from './copiesToFormat2';
import { convertCounts } from './countsToFormat2';

const THINGS = {
  orders: {
    kind: 'order',
    isOpen: order => order.status === 'draft',
    convert: convertOrder,
  },
  invoices: { kind: 'invoice', isOpen: () => false, convert: convertInvoice },
  'label-batches': { kind: 'batch', isOpen: batch => batch.status === 'open' },
  totes: { kind: 'tote', isOpen: tote => tote.status !== 'received' },
  articles: { kind: 'article', isOpen: () => false },
};

/** The two records that a copy is now kept as. */
const recordsFor = (path, { data: old, stamp }) => {
  const [, resource, id] = /^\/([\w-]+)\/([\w-]+)$/.exec(path) ?? [];
  const thing = THINGS[resource];
  const data = old && thing?.convert ? thing.convert(old) : old;
  return {
    [`read${path}`]: { data },
    [`about${path}`]: {
      path,
      stamp,
      size: JSON.stringify(data).length,
      ...(thing && { kind: thing.kind, id }),
      isOpenWork: Boolean(data && thing?.isOpen(data)),
    },
  };
};

const withLaterPages = (copies, path) => {
  let { data } = copies[path];
  const pageAt = cursor => copies[withParams(path, { cursor })]?.data;
  while (data?.nextCursor && pageAt(data.nextCursor)) {
    const { items, nextCursor } = pageAt(data.nextCursor);
    data = { items: uniqBy([...data.items, ...items], 'id'), nextCursor };
  }
  return { ...copies[path], data };
};

const withItems = (list, items) => ({ ...list, data: { ...list.data, items } });

const fromShipments = (shipments, copies) => {
  const totes = shipments.data.items.flatMap(shipment =>
    shipment.totes.map(tote => ({ ...tote, invoiceDate: shipment.date })),
  );
  const ownCopies = totes.map(data => {
    const path = `/totes/${data.id}`;
    return [
      path,
      maxBy([{ data, stamp: shipments.stamp }, copies[path]], 'stamp'),
    ];
  });
  const summaries = totes.map(({ lines, ...tote }) => ({
    ...pick(
      tote,
      'id',
      'barcode',
      'status',
      'invoiceId',
      'invoiceNumber',
      'invoiceDate',
    ),
    lineCount: lines.length,
    itemCount: sumBy(lines, 'expectedQty'),
  }));
  return {
    ...Object.fromEntries(ownCopies),
    '/shipments?lines=false': withItems(shipments, summaries),
  };
};

const fromBatches = batches => ({
  '/label-batches?status=open': withItems(
    batches,
    filter(batches.data.items, { status: 'open' }),
  ),
  '/label-batches?status=printed': withItems(
    batches,
    filter(batches.data.items, { status: 'printed' }),
  ),
});

const convertCache = async folder => {
  const records = await folder.readAll('read/');
  const pages = mapKeys(records, (_record, key) => key.slice('read'.length));
  const {
    '/shipments': shipments,
    '/label-batches': batches,
    ...copies
  } = mapValues(
    omitBy(pages, (_page, path) => /[?&]cursor=/.test(path)),
    (_page, path) => withLaterPages(pages, path),
  );
  Object.assign(
    copies,
    shipments && fromShipments(shipments, copies),
    batches && fromBatches(batches),
  );

  const changes = removalOf(['index', ...Object.keys(records)]);
  for (const [path, copy] of Object.entries(copies)) {
    Object.assign(changes, recordsFor(path, copy));
  }
  return changes;
};

const convertCatalog = async folder => {
  const {
    checksums = {},
    asOf = null,
    isComplete,
  } = (await folder.read('state')) ?? {};
  const toCosts = id => id.replace('prices', 'costs');
  const stock = { asOf, pages: {} };
  const changes = removalOf(await folder.listKeys('prices-'));

  for (const [id, page] of Object.entries(await folder.readAll('prices-'))) {
    const rows = unpackRows(page);
    changes[toCosts(id)] = {
      id: toCosts(id),
      checksum: '',
      ...packRows(['rowNo', 'unitPrice'], rows),
    };
    Object.assign(stock.pages, packStock(rows));
  }
  const pageIds = isComplete ? Object.keys(checksums).map(toCosts) : null;
  return {
    ...changes,
    state: { pageIds, asOf },
    stock: asOf ? stock : undefined,
  };
};

// Each is converted in one write, after which a second run finds nothing to convert.
const FOLDERS = [
  { pattern: /^(.+\/sync)\/index$/, convert: convertCache },
  { pattern: /^(.+\/catalog)\/prices-\d+$/, convert: convertCatalog },
  { pattern: /^(.+\/counts)\/[\w-]+$/, convert: convertCounts },
];

export const toFormat2 = async storage => {
  const keys = await storage.getAllKeys();
  for (const { pattern, convert } of FOLDERS) {
    const keysByFolder = groupBy(
      keys.filter(key => pattern.test(key)),
      key => pattern.exec(key)[1],
    );
    for (const [name, ownKeys] of Object.entries(keysByFolder)) {
      // A removed key is first emptied, and may have got no further.
      const hasValues = some(await storage.getMany(ownKeys));
      const folder = createFolder(storage, name);
      const beside = other =>
        createFolder(storage, name.replace(/\w+$/, other));
      if (hasValues && !(await folder.write(await convert(folder, beside)))) {
        throw new ExpectedError(
          'This device is full. Free up some space, then try again.',
        );
      }
    }
  }
};
