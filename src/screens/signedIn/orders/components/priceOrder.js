import { draftLine, pricedOn } from '@amberline/rules/orders';
import { lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { withNewestPrice } from '../../../../offline/newest';

const priceLine = weakMapMemoize((line, onDevice, today) =>
  draftLine(today, {
    ...line,
    product: withNewestPrice(line.product, onDevice),
  }),
);

// The draft, its row in the list and Today all ask at every scan. To share an answer, each gives three arguments.
const priceOnce = lruMemoize(
  (today, order, onDevice) =>
    pricedOn(today, order, (day, line) =>
      priceLine(line, onDevice?.[line.productId], day),
    ),
  { maxSize: 10 },
);

/**
 * As `pricedOn`, but a line is priced once, and stays the same object until it is edited.
 * `onDevice` is the catalog copy's products by id, which a draft follows where they are newer.
 */
export const priceOrder = (today, order, onDevice) =>
  priceOnce(today, order, onDevice);

/** The `total` and `lineCount` of a summary from a list, or of a whole order that the device knows better. */
export const totalsOf = (today, order) =>
  order.lines ? priceOrder(today, order) : order;
