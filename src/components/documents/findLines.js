import { printedCode } from '@amberline/rules/barcodes';

const PART_OF_A_CODE = /^[\d-]{4,}$/;

// "20mg" is "20" and "mg", and "0.5" stays whole, so that 5 doesn't find it.
const wordsOf = text => text.toLowerCase().match(/[a-z]+|[\d.]*\d/g) ?? [];

const withoutDashes = text => text.replace(/-/g, '');

/** All that a product can be found by. */
export const productText = product =>
  [
    product.name,
    product.brandName,
    product.genericName,
    product.manufacturer,
    product.size,
    product.itemNumber,
    product.ndc,
    printedCode(product),
  ].join(' ');

/** The lines that have the start of every typed word, or the typed part of a code. */
export const findLines = (lines, typed, textOf) => {
  const wanted = wordsOf(typed);
  if (wanted.length === 0) {
    return lines;
  }
  if (PART_OF_A_CODE.test(typed.trim())) {
    const digits = wanted.join('');
    return lines.filter(line => withoutDashes(textOf(line)).includes(digits));
  }
  return lines.filter(line => {
    const words = wordsOf(textOf(line));
    return wanted.every(start => words.some(word => word.startsWith(start)));
  });
};
