// A long invoice takes seconds to draw, so this runs on a worker thread.
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { formatDate } from '@amberline/rules/calendar';
import { invoiceTitle } from '@amberline/rules/invoices';
import { dollars } from '@amberline/rules/money';
import { countOf, withCommas } from '@amberline/rules/words';
import PDFDocument from 'pdfkit';

// The app's Lato lacks many accents, and a PDF has no system font to fall back on.
const { resolve } = createRequire(import.meta.url);
const REGULAR = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf');
const BOLD = resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf');
const [INK, GREY, ORANGE, TINT, RULE] = [
  '#2B2B2B',
  '#666666',
  '#F7941E',
  '#FEEFDD',
  '#E3E3E3',
];

// US Letter, in points.
const MARGIN = 40;
const WIDTH = 532;
const BOTTOM = 730;
const PAD = 5;
const HEADER_HEIGHT = 21;
const TOTAL_HEIGHT = 40;

const COLUMNS = [
  { title: 'Item', width: 58 },
  { title: 'NDC or UPC', width: 82 },
  { title: 'Description', width: 204 },
  { title: 'Qty', width: 40, align: 'right' },
  { title: 'Unit price', width: 64, align: 'right' },
  { title: 'Amount', width: 84, align: 'right' },
];

const describe = ({ product, substituteFor, substituteForName }) =>
  [
    product.name,
    [
      product.size,
      product.packQty > 1 && `pack of ${product.packQty}`,
      product.manufacturer,
    ]
      .filter(Boolean)
      .join(', '),
    substituteForName &&
      `In place of ${substituteForName}, item ${substituteFor}`,
  ]
    .filter(Boolean)
    .join('\n');

/** The texts of each row, in the order of the COLUMNS. */
const rowsOf = ({ lines, charges }) => [
  ...lines.map(line => [
    line.product.itemNumber,
    line.product.ndc ?? line.product.upc ?? '',
    describe(line),
    withCommas(line.qtyShipped),
    dollars(line.unitPrice),
    dollars(line.extendedPrice),
  ]),
  ...charges.map(({ description, amount }) => [
    '',
    '',
    description,
    '',
    '',
    dollars(amount),
  ]),
];

const cellBox = ({ width, align }) => ({ width: width - 2 * PAD, align });

const drawCells = (doc, texts, top) => {
  let left = MARGIN;
  COLUMNS.forEach((column, index) => {
    doc.text(texts[index], left + PAD, top + PAD, cellBox(column));
    left += column.width;
  });
};

// Each part is drawn from a `top`, and answers with where it ended.

const drawLetterhead = (doc, { invoice, order, store, letterhead }) => {
  const [name, ...address] = letterhead.split('|');
  const half = { width: WIDTH / 2 };
  const rightHalf = { ...half, align: 'right' };

  doc.rect(0, 0, doc.page.width, 10).fill(ORANGE).fillColor(INK);
  doc.font(BOLD, 22).text(name, MARGIN, MARGIN, half);
  doc
    .font(REGULAR, 10)
    .fillColor(GREY)
    .text(address.join('\n'), half)
    .moveDown()
    .text('Sold to', half);
  doc.font(BOLD, 12).fillColor(INK).text(store.name, half);
  doc.font(REGULAR, 10).text(`Account ${store.accountNumber}`, half);
  const leftEnd = doc.y;

  doc
    .font(BOLD, 16)
    .text(invoiceTitle(invoice), MARGIN + WIDTH / 2, MARGIN + 5, rightHalf);
  const facts = [
    formatDate(invoice.date, 'MMMM d, yyyy'),
    invoice.dueDate && `Due ${formatDate(invoice.dueDate, 'MMMM d, yyyy')}`,
    order?.name,
    order?.orderNumber && `Order number ${order.orderNumber}`,
    order?.poNumber && `PO ${order.poNumber}`,
  ];
  doc.font(REGULAR, 10).text(facts.filter(Boolean).join('\n'), rightHalf);
  return Math.max(leftEnd, doc.y) + 18;
};

const drawColumnTitles = (doc, top) => {
  doc
    .rect(MARGIN, top, WIDTH, HEADER_HEIGHT)
    .fill(TINT)
    .fillColor(INK)
    .font(BOLD, 9);
  drawCells(
    doc,
    COLUMNS.map(column => column.title),
    top,
  );
  doc.font(REGULAR, 9);
  return top + HEADER_HEIGHT;
};

const drawRows = (doc, rows, start) => {
  let top = drawColumnTitles(doc, start);
  for (const texts of rows) {
    const height =
      2 * PAD +
      Math.max(
        ...COLUMNS.map((column, index) =>
          doc.heightOfString(texts[index], cellBox(column)),
        ),
      );
    // The last row takes the total with it, so that the total is never alone on a page.
    if (top + height + (texts === rows.at(-1) ? TOTAL_HEIGHT : 0) > BOTTOM) {
      top = drawColumnTitles(doc.addPage(), MARGIN);
    }
    drawCells(doc, texts, top);
    top += height;
    doc
      .moveTo(MARGIN, top)
      .lineTo(MARGIN + WIDTH, top)
      .lineWidth(0.5)
      .stroke(RULE);
  }
  return top;
};

const drawTotal = (doc, { lineCount, itemCount, total }, top) => {
  doc
    .font(REGULAR, 10)
    .text(
      `${countOf(lineCount, 'line')}, ${countOf(itemCount, 'item')}`,
      MARGIN + PAD,
      top + 16,
    );
  doc.font(BOLD, 14).text(`Total ${dollars(total)}`, MARGIN, top + 12, {
    width: WIDTH - PAD,
    align: 'right',
  });
};

const drawPageNumbers = (doc, invoice) => {
  const { count } = doc.bufferedPageRange();
  for (let page = 0; page < count; page++) {
    doc.switchToPage(page);
    doc.font(REGULAR, 8).fillColor(GREY);
    doc.text(
      `${invoiceTitle(invoice)}, page ${page + 1} of ${count}`,
      MARGIN,
      BOTTOM + 18,
      { width: WIDTH, align: 'center' },
    );
  }
};

/** `letterhead` is the wholesaler's name and address lines, with a bar between them. */
export const drawInvoice = details => {
  const { invoice } = details;
  const doc = new PDFDocument({
    size: 'LETTER',
    margin: 0,
    font: REGULAR,
    bufferPages: true,
    info: { Title: invoiceTitle(invoice) },
  });
  const rowsEnd = drawRows(doc, rowsOf(invoice), drawLetterhead(doc, details));
  drawTotal(doc, invoice, rowsEnd);
  drawPageNumbers(doc, invoice);
  doc.end();
  return buffer(doc);
};
