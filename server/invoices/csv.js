import { isCreditMemo } from '@amberline/rules/invoices';
import { paddedSpellings, toNdc11 } from '@amberline/rules/ndc';
import chunk from 'lodash/chunk.js';
import Papa from 'papaparse';
import { groupByLines } from '../manyLines.js';
import { mapInTurns } from '../workers/mapInTurns.js';
import { withBilling } from './queries.js';

const ROWS_AT_ONCE = 250;

// Without it, Excel doesn't read the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

// A spreadsheet would run these, or turn them into a number or a date, so they get an apostrophe.
const FORMULA = /^(?!-\d+(\.\d\d)?$)[=+\-@\t\r]/;
const CODE_LIKE_A_NUMBER = /^(0\d+|\d{12,}|\d+E\d+|\d\d?[-/]\d+)$/;
const MISREAD = new RegExp(
  `${FORMULA.source}|${CODE_LIKE_A_NUMBER.source}`,
  'i',
);

// With its hyphens, a spreadsheet leaves an NDC alone.
const hyphenated = ndc =>
  ndc && toNdc11(ndc) === ndc ? paddedSpellings(ndc).at(-1) : ndc;

// A row is an `invoice`, and either one `line` with its `product`, or one `charge`.
const COLUMNS = {
  Invoice: ({ invoice }) => invoice.number,
  Type: ({ invoice }) => (isCreditMemo(invoice) ? 'Credit memo' : 'Invoice'),
  Date: ({ invoice }) => invoice.date,
  'Due date': ({ invoice }) => invoice.dueDate,
  'Order number': ({ invoice }) => invoice.orderNumber,
  'PO number': ({ invoice }) => invoice.poNumber,
  'Item number': ({ product }) => product?.itemNumber,
  NDC: ({ product }) => hyphenated(product?.ndc),
  Description: ({ product, charge }) => product?.name ?? charge.description,
  Size: ({ product }) => product?.size,
  Pack: ({ product }) => product?.packQty,
  Maker: ({ product }) => product?.manufacturer,
  Quantity: ({ line }) => line?.qtyShipped,
  'Unit price': ({ line }) => line?.unitPrice,
  Amount: ({ line, charge }) => line?.extendedPrice ?? charge.amount,
};

const toText = rows =>
  rows.length > 0
    ? `${Papa.unparse(rows, { escapeFormulae: MISREAD })}\r\n`
    : '';

const rowsOf = invoice =>
  [
    ...invoice.lines.map(line => ({ invoice, line, product: line.product })),
    ...invoice.charges.map(charge => ({ invoice, charge })),
  ].map(row => Object.values(COLUMNS).map(cellOf => cellOf(row)));

const LINES_AND_CHARGES = `(SELECT COUNT(*) FROM invoice_lines WHERE invoiceId = invoices.id)
  + (SELECT COUNT(*) FROM invoice_charges WHERE invoiceId = invoices.id)`;

/** The text of the file, a group of invoices at a time, so that a long period takes no more memory than a short one. */
export async function* writeInvoicesCsv(db, store, invoices) {
  yield BYTE_ORDER_MARK + toText([Object.keys(COLUMNS)]);
  for (const group of await groupByLines(db, invoices, {
    table: 'invoices',
    lineCount: LINES_AND_CHARGES,
  })) {
    const bills = await withBilling(db, store, group);
    const rows = (await mapInTurns(bills, rowsOf)).flat();
    yield* await mapInTurns(chunk(rows, ROWS_AT_ONCE), toText);
  }
}
