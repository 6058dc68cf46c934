// Where each part of a shelf label goes, in the printer's dots. The preview and the ZPL both draw from this.
import { printedCode } from '@amberline/rules/barcodes';
import { dollars } from '@amberline/rules/money';
import JsBarcode from 'jsbarcode';
import { fitLine, fitName } from './fitText';

export const LABEL_SIZES = {
  '2x1': { name: '2 × 1 inch', width: 2, height: 1 },
  '2.25x1.25': { name: '2.25 × 1.25 inch', width: 2.25, height: 1.25 },
};

// A 2-inch printer's head covers 384 dots at 203 dpi, whichever label is under it.
const PRINTED_INCHES = 384 / 203;
const QUIET_MODULES = 10;

/** The Code 128 bars of a text, as a string of ones and zeros. */
const barsOf = text => {
  const drawn = {};
  JsBarcode(drawn, text.replace(/[^ -~]/g, '?'), { format: 'CODE128' });
  return drawn.encodings[0].data;
};

export const layOutLabel = (product, { labelSize, dpi, price }) => {
  const width = Math.round(PRINTED_INCHES * dpi);
  const height = Math.round(LABEL_SIZES[labelSize].height * dpi);
  const down = percent => Math.round((height * percent) / 100);
  const left = Math.round(width * 0.03);
  const room = width - 2 * left;

  const line = (text, top, size, box = { x: left, width: room }) => ({
    x: box.x,
    y: down(top),
    height: size,
    text: fitLine(text, { height: size, width: box.width }),
  });

  const name = fitName(product.name, { width: room, height: down(33) });
  const small = Math.round(dpi * 0.095);
  const half = room / 2;
  const texts = [
    ...name.lines.map((text, index) => ({
      x: left,
      y: down(5) + index * name.height,
      height: name.height,
      text,
    })),
    line(
      [product.size, product.manufacturer].filter(Boolean).join(', '),
      40,
      small,
    ),
    line(printedCode(product) ?? '', 51, small),
    line(`Item ${product.itemNumber}`, 87, small, {
      x: left,
      width: price ? half : room,
    }),
    line(price ? dollars(price) : '', 85, Math.round(small * 1.35), {
      x: left + Math.round(half * 1.1),
      width: half * 0.9,
    }),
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
    y: down(62),
    height: down(20),
    module,
    bars,
    text: product.itemNumber,
  };

  return {
    width,
    height,
    texts: texts.filter(({ text }) => text !== ''),
    barcode,
  };
};
