// Notifications are read off the orders, recalls and promotions themselves, so a change that
// the portal writes is announced like any other.
import { formatDate } from '@amberline/rules/calendar';
import {
  NOTIFICATION_DAYS,
  recallNotifications,
} from '@amberline/rules/notifications';
import { max } from 'date-fns/max';
import { subDays } from 'date-fns/subDays';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import orderBy from 'lodash/orderBy.js';
import { z } from 'zod';
import { loadBoughtByArticle } from '../articles/purchases.js';
import { listOpenRecalls } from '../articles/queries.js';
import { commaList, parse } from '../http/input.js';
import { offsetPage, toOffsetPage } from '../http/paging.js';
import { activePromotions } from '../promotions/queries.js';
import { aboutAddedLines } from './addedLines.js';
import { aboutClaims } from './claims.js';
import { aboutOrders } from './orders.js';
import { aboutSerialsCountedTwice } from './serials.js';

const aboutRecalls = async (db, store) => {
  const ids = (await loadBoughtByArticle(db, store)).map(row => row.articleId);
  return recallNotifications(await listOpenRecalls(db, store, { ids }));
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

const TOPICS = {
  orderStatus: [
    aboutOrders,
    aboutAddedLines,
    aboutSerialsCountedTwice,
    aboutClaims,
  ],
  recalls: [aboutRecalls],
  promotions: [aboutPromotions],
};

const listQuery = offsetPage.extend({
  topics: commaList(z.enum(Object.keys(TOPICS))).default(Object.keys(TOPICS)),
});

export const notificationRoutes = (router, { db }) => {
  router.get('/notifications', async (req, res) => {
    const { topics, ...page } = parse(listQuery, req.query);
    const since = subDays(Date.now(), NOTIFICATION_DAYS);
    const lists = await Promise.all(
      [...new Set(topics)]
        .flatMap(topic => TOPICS[topic])
        .map(about => about(db, req.store, since)),
    );
    res.json(
      toOffsetPage(
        orderBy(lists.flat(), ['createdAt', 'id'], 'desc').slice(page.cursor),
        page,
      ),
    );
  });
};
