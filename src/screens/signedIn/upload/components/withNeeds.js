import { MAX_LINES, MAX_QTY } from '@amberline/rules/limits';
import { whyNotOrderable } from '@amberline/rules/orders';
import { withCommas } from '@amberline/rules/words';

export const whyUnusable = product =>
  whyNotOrderable(product)?.message ??
  (product.discontinued ? 'This product is discontinued.' : null);

// A row's `problem` is the server's, and holds until the buyer has given it another product.
const needOf = ({
  product,
  candidates,
  qty,
  problem,
  hasNewProduct,
  isHidden,
}) => {
  const asRead = hasNewProduct || isHidden ? null : problem;
  if (!product) {
    return {
      remedy: candidates.length > 0 ? 'choose' : 'find',
      reason: asRead ?? 'This row needs a product.',
    };
  }
  if (whyUnusable(product)) {
    return { remedy: 'find', reason: whyUnusable(product) };
  }
  return qty
    ? null
    : { remedy: 'count', reason: asRead ?? 'This row needs a quantity.' };
};

/** Gives each row its `need`: the `{ remedy, reason }` that keeps it from joining a draft's `lines`, or null. */
export const withNeeds = (rows, lines) => {
  const quantities = new Map(lines.map(line => [line.productId, line.qty]));

  const pastLimit = ({ product, qty }) => {
    const total = (quantities.get(product.id) ?? 0) + qty;
    if (total > MAX_QTY) {
      return {
        remedy: 'count',
        reason: `This would make ${withCommas(total)} on the order, and a line holds up to ${withCommas(MAX_QTY)}.`,
      };
    }
    if (!quantities.has(product.id) && quantities.size >= MAX_LINES) {
      return {
        remedy: null,
        reason: `The order is full at ${withCommas(MAX_LINES)} lines. Add the file to a new order.`,
      };
    }
    quantities.set(product.id, total);
    return null;
  };

  return rows.map(row => ({
    ...row,
    need: row.isLeftOut ? null : (needOf(row) ?? pastLimit(row)),
  }));
};
