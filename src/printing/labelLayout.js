// Where each part of a shelf label goes, in the printer's dots. The preview and the ZPL both draw from this.
import { printedCode } from '@amberline/rules/barcodes';
import { dollars } from '@amberline/rules/money';
import JsBarcode from 'jsbarcode';
import { fitLine, fitName, heightToFit } from './fitText';

export const LABEL_SIZES = {
  '2x1': { name: '2 × 1 inch', width: 2, height: 1 },
  '2.25x1.25': { name: '2.25 × 1.25 inch', width: 2.25, height: 1.25 },
};

// A 2-inch printer's head covers 384 dots at 203 dpi, whichever label is under it.
const PRINTED_INCHES = 384 / 203;
const QUIET_MODULES = 10;

// Where each part goes, in percent of the label. A part has the whole width unless it says otherwise.
const PLAIN = {
  size: { top: 40 },
  code: { top: 51 },
  barcode: { top: 62, height: 20 },
  item: { top: 87 },
};
const WITH_COST = {
  ...PLAIN,
  item: { top: 87, width: 50 },
  cost: { top: 85, left: 55, width: 45, height: 12 },
};
const WITH_RETAIL = {
  size: { top: 39 },
  code: { top: 49, width: 53 },
  item: { top: 59, width: 53 },
  cost: { top: 69, width: 53, height: 9 },
  retail: { top: 50, left: 54, width: 46, height: 29 },
  barcode: { top: 80, height: 16 },
};

const boxesFor = ({ retail, cost }) => {
  if (retail) {
    return WITH_RETAIL;
  }
  return cost ? WITH_COST : PLAIN;
};

/** The Code 128 bars of a text, as a string of ones and zeros. */
const barsOf = text => {
  const drawn = {};
  JsBarcode(drawn, text.replace(/[^ -~]/g, '?'), { format: 'CODE128' });
  return drawn.encodings[0].data;
};

/** `prices` are a product's `labelPrices`. */
export const layOutLabel = (product, { labelSize, dpi, prices = {} }) => {
  const width = Math.round(PRINTED_INCHES * dpi);
  const height = Math.round(LABEL_SIZES[labelSize].height * dpi);
  const down = percent => Math.round((height * percent) / 100);
  const left = Math.round(width * 0.03);
  const room = width - 2 * left;
  const across = percent => Math.round((room * percent) / 100);
  const small = Math.round(dpi * 0.095);
  const boxes = boxesFor(prices);

  const inDots = box => ({
    x: left + across(box.left ?? 0),
    y: down(box.top),
    width: across(box.width ?? 100),
    height: box.height ? down(box.height) : small,
  });
  const line = (text, box) => ({
    ...inDots(box),
    text: fitLine(text, inDots(box)),
  });
  // A price is never cut short: it gets smaller type.
  const price = (text, box) => ({
    ...inDots(box),
    text,
    height: heightToFit(text, inDots(box)),
  });

  const name = fitName(product.name, { width: room, height: down(33) });
  const texts = [
    ...name.lines.map((text, index) => ({
      x: left,
      y: down(5) + index * name.height,
      height: name.height,
      text,
    })),
    line(
      [product.size, product.manufacturer].filter(Boolean).join(', '),
      boxes.size,
    ),
    line(printedCode(product) ?? '', boxes.code),
    line(`Item ${product.itemNumber}`, boxes.item),
    prices.cost && price(`Cost ${dollars(prices.cost)}`, boxes.cost),
    prices.retail && price(dollars(prices.retail), boxes.retail),
  ];

  const bars = barsOf(product.itemNumber);
  const module = Math.max(
    1,
    Math.min(
      Math.round(dpi / 100),
      Math.floor(width / (bars.length + 2 * QUIET_MODULES)),
    ),
  );
  const barcode = {
    x: module * QUIET_MODULES,
    y: down(boxes.barcode.top),
    height: down(boxes.barcode.height),
    module,
    bars,
    text: product.itemNumber,
  };

  return {
    width,
    height,
    texts: texts.filter(part => part?.text),
    barcode,
  };
};
