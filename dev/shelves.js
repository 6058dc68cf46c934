// What the dev warehouse finds on its shelves for an order's line.
import sumBy from 'lodash/sumBy.js';

const selectStock = db =>
  db('products')
    .select('itemNumber', 'qtyAvailable')
    .join('stock', 'productId', 'id')
    .where({ discontinued: false });

/** An invoice's line for as much as there is, less what is already `picked`. A substitute keeps the line's price. */
export const pickLine = async (db, line, { maySubstitute, picked }) => {
  const { product, unitPrice } = line;
  const { itemNumber, equivalenceGroup, size, packQty } = product;
  const wanted = line.confirmedQty ?? line.qty;
  const onShelf = row =>
    row.qtyAvailable -
    sumBy(
      picked.filter(other => other.itemNumber === row.itemNumber),
      'qtyShipped',
    );

  const own = await selectStock(db).where({ itemNumber }).first();
  const qtyShipped = own ? Math.min(wanted, onShelf(own)) : 0;
  const equivalents =
    maySubstitute && equivalenceGroup && qtyShipped === 0
      ? await selectStock(db).where({ equivalenceGroup, size, packQty })
      : [];
  const substitute = equivalents.find(row => onShelf(row) >= wanted);

  return substitute
    ? {
        itemNumber: substitute.itemNumber,
        substituteFor: itemNumber,
        qtyShipped: wanted,
        unitPrice,
      }
    : { itemNumber, qtyShipped, unitPrice };
};
