// Finds products by any of their codes, exactly as the catalog has it.
import castArray from 'lodash/castArray.js';
import without from 'lodash/without.js';

const forEachCode = (product, visit) => {
  visit(product.upc, product);
  visit(product.ndc, product);
  visit(product.gtin, product);
  visit(product.itemNumber, product);
  product.innerNdcs.forEach(ndc => visit(ndc, product));
};

export const createCodeIndex = () => {
  // Nearly every code has one product, and only the others get a list.
  const byCode = new Map();

  const withCode = code => castArray(byCode.get(code) ?? []);

  const link = (code, product) => {
    if (code) {
      byCode.set(
        code,
        byCode.has(code) ? [...withCode(code), product] : product,
      );
    }
  };

  const unlink = (code, product) => {
    const others = without(withCode(code), product);
    if (others.length > 0) {
      byCode.set(code, others);
    } else {
      byCode.delete(code);
    }
  };

  return {
    add: product => forEachCode(product, link),
    remove: product => forEachCode(product, unlink),
    withCode,
  };
};
