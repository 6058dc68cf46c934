import groupBy from 'lodash/groupBy.js';
import { pageByDate } from '../http/paging.js';
import { inBatches } from '../http/sendList.js';

const CHARACTERS_PER_LINE = 50;

const LINES_OF_PROMOTION =
  '(SELECT COUNT(*) FROM promotion_items WHERE promotionId = promotions.id)';

export const activePromotions = (db, store) =>
  db('promotions')
    .where('startsAt', '<=', store.today)
    .where('endsAt', '>=', store.today);

const linesOf = (db, promotions) =>
  db('promotion_items').whereIn(
    'promotionId',
    promotions.map(({ id }) => id),
  );

/** One page of `query`, in `order` of their last days, for `sendList`. `withLines` is one of the two below. */
export const pagePromotions = async (db, query, page, { order, withLines }) => {
  const { items, nextCursor } = await pageByDate(
    query.select('*', { itemCount: db.raw(LINES_OF_PROMOTION) }),
    page,
    { table: 'promotions', column: 'endsAt', order },
  );
  return {
    batches: inBatches(
      items,
      ({ itemCount }) => itemCount * CHARACTERS_PER_LINE,
      batch =>
        withLines(
          db,
          batch.map(({ itemCount, ...promotion }) => promotion),
        ),
    ),
    nextCursor,
  };
};

export const withProductIdLists = async (db, promotions) => {
  const lines = groupBy(
    await linesOf(db, promotions).select('promotionId', 'productId'),
    'promotionId',
  );
  return promotions.map(promotion => ({
    ...promotion,
    productIds: (lines[promotion.id] ?? []).map(line => line.productId),
  }));
};

/** As the wholesaler wrote them. */
export const withItems = async (db, promotions) => {
  const linesById = groupBy(
    await linesOf(db, promotions)
      .select('promotionId', 'productId', 'itemNumber', 'promoPrice')
      .join('products', 'products.id', 'productId')
      .orderBy('itemNumber'),
    'promotionId',
  );
  return promotions.map(promotion => {
    const lines = linesById[promotion.id] ?? [];
    return {
      ...promotion,
      productIds: lines.map(line => line.productId),
      items: lines.map(({ itemNumber, promoPrice }) => ({
        itemNumber,
        promoPrice,
      })),
    };
  });
};
