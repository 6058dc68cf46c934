// Notifications are read off the orders, recalls and promotions themselves, so a change that
// the portal writes is announced like any other.
import { formatDate } from '@amberline/rules/calendar';
import { max, subDays } from 'date-fns';
import { fromZonedTime } from 'date-fns-tz';
import { Router } from 'express';
import orderBy from 'lodash/orderBy.js';
import { loadBoughtByArticle } from '../articles/purchases.js';
import { published } from '../articles/queries.js';
import { parse } from '../http/input.js';
import { offsetPage, toOffsetPage } from '../http/paging.js';
import { storeOrders } from '../orders/queries.js';
import { activePromotions } from '../promotions/routes.js';
import { aboutAddedLines } from './addedLines.js';

export const DAYS_KEPT = 30;

const STATUS_WORDS = {
  processing: 'is being prepared',
  shipped: 'has shipped',
  invoiced: 'was invoiced',
  cancelled: 'was cancelled',
};

const aboutOrders = async (db, store, since) => {
  const orders = await storeOrders(db, store)
    .whereIn('status', Object.keys(STATUS_WORDS))
    .where('updatedAt', '>', since);
  return orders.map(({ id, name, status, updatedAt }) => ({
    id: `${id}:${status}`,
    topic: 'orderStatus',
    subjectId: id,
    title: `${name} ${STATUS_WORDS[status]}`,
    createdAt: updatedAt,
  }));
};

const aboutRecalls = async (db, store, since) => {
  const bought = await loadBoughtByArticle(db, store);
  const recalls = await published(db)
    .select('id', 'title', 'createdAt', 'publishedAt')
    .where({ kind: 'recall', isTerminated: false })
    .whereIn(
      'id',
      bought.map(row => row.articleId),
    );
  return recalls
    .map(({ id, title, createdAt, publishedAt }) => ({
      id,
      topic: 'recalls',
      subjectId: id,
      title: `Recall: ${title}`,
      createdAt: max([createdAt, publishedAt]),
    }))
    .filter(({ createdAt }) => createdAt > since);
};

const aboutPromotions = async (db, store) =>
  (await activePromotions(db, store)).map(
    ({ id, title, startsAt, endsAt, createdAt }) => ({
      id,
      topic: 'promotions',
      subjectId: id,
      title: `Promotion: ${title}, until ${formatDate(endsAt, 'MMM d')}`,
      createdAt: max([createdAt, fromZonedTime(startsAt, store.timeZone)]),
    }),
  );

export const notificationRoutes = ({ db }) => {
  const router = Router();

  router.get('/notifications', async (req, res) => {
    const page = parse(offsetPage, req.query);
    const since = subDays(Date.now(), DAYS_KEPT);
    const lists = await Promise.all(
      [aboutOrders, aboutAddedLines, aboutRecalls, aboutPromotions].map(about =>
        about(db, req.store, since),
      ),
    );
    res.json(
      toOffsetPage(
        orderBy(lists.flat(), ['createdAt', 'id'], 'desc').slice(page.cursor),
        page,
      ),
    );
  });

  return router;
};
