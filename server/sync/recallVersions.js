// Each open recall has two versions: of its notice with the store's answers, and of what the store
// bought of it. A new recall sets every device asking for the first, so that reads no invoice.
import keyBy from 'lodash/keyBy.js';
import { loadBoughtByArticle } from '../articles/purchases.js';
import { openRecalls } from '../articles/queries.js';
import { EVERY_RECALL, versionOf } from './checksums.js';

const PRODUCTS =
  '(SELECT SUM(CRC32(productId)) FROM article_products WHERE articleId = articles.id)';

export const noticeVersionsLoader = () => {
  // Every store has the same notices. They are read again when their live checksum has moved.
  let lastRead = [];

  const loadNotices = async db => {
    const ofAll = db.raw(`(${EVERY_RECALL})`, { now: new Date(Date.now()) });
    if ((await db.first({ ofAll })).ofAll !== lastRead[0]?.ofAll) {
      lastRead = await openRecalls(db).select('id', {
        checksum: db.raw(`checksum + ${PRODUCTS}`),
        ofAll,
      });
    }
    return lastRead;
  };

  return async (db, store) => {
    const notices = await loadNotices(db);
    const answered = keyBy(
      await db('recall_acknowledgements')
        .select('articleId')
        .max({ lastId: 'id' })
        .where({ storeId: store.id })
        .groupBy('articleId'),
      'articleId',
    );
    return notices.map(({ id, checksum }) => ({
      id,
      version: `${checksum}.${answered[id]?.lastId ?? 0}`,
    }));
  };
};

export const loadPurchaseVersions = async (db, store) => {
  const recalls = await openRecalls(db).select('id', {
    products: db.raw(PRODUCTS),
  });
  const bought = keyBy(await loadBoughtByArticle(db, store), 'articleId');
  return recalls.map(({ id, products }) => ({
    id,
    version: versionOf(products, bought[id]),
  }));
};
