import { describeOutcome } from '@amberline/rules/outcomes';
import { outcomesInGroups } from '../orders/outcomes.js';
import { storeOrders } from '../orders/queries.js';

const STATUS_WORDS = {
  submitted: 'was confirmed',
  processing: 'is being prepared',
  shipped: 'has shipped',
  invoiced: 'was invoiced',
  cancelled: 'was cancelled',
};

const aboutOrder = order => {
  const { id, name, status, reason } = order;
  const news = status === 'cancelled' ? reason : describeOutcome(order);
  // That the store has submitted it is no news.
  if (status === 'submitted' && !news) {
    return [];
  }
  return {
    id: [id, status, news].filter(Boolean).join(':'),
    topic: 'orderStatus',
    subjectId: id,
    title: [`${name} ${STATUS_WORDS[status]}`, news].filter(Boolean).join(': '),
    createdAt: order.updatedAt,
  };
};

/** The latest on each order. A change in its outcome is a new notification. */
export const aboutOrders = async (db, store, since) => {
  const rows = await storeOrders(db, store)
    .whereIn('status', Object.keys(STATUS_WORDS))
    .where('updatedAt', '>', since);
  const notifications = [];
  for await (const orders of outcomesInGroups(db, rows)) {
    notifications.push(...orders.flatMap(aboutOrder));
  }
  return notifications;
};
