// Finds products by one kind of code, exactly as the catalog has it.
import castArray from 'lodash/castArray.js';
import without from 'lodash/without.js';

/** A product's `field` holds its code, a list of them, or nothing. */
export const createCodeIndex = field => {
  // Nearly every code has one product, and only the others get a list.
  const byCode = new Map();

  const search = code => castArray(byCode.get(code) ?? []);

  const link = (code, product) =>
    byCode.set(code, byCode.has(code) ? [...search(code), product] : product);

  const unlink = (code, product) => {
    const others = without(search(code), product);
    if (others.length > 0) {
      byCode.set(code, others);
    } else {
      byCode.delete(code);
    }
  };

  const forEachCode = visit => product => {
    const held = product[field];
    if (Array.isArray(held)) {
      held.forEach(code => visit(code, product));
    } else if (held) {
      visit(held, product);
    }
  };

  return { add: forEachCode(link), remove: forEachCode(unlink), search };
};
