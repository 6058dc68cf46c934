import { recallNotifications } from '@amberline/rules/notifications';
import orderBy from 'lodash/orderBy';
import { z } from 'zod';
import { EVERY_PAGE, keyword, listOf } from './query';

const notificationsSchema = listOf(
  z.object({
    id: z.string(),
    topic: keyword,
    subjectId: z.string(),
    toteId: z.string().optional(),
    claimId: z.string().optional(),
    title: z.string(),
    createdAt: z.string(),
  }),
);

/** All but those about recalls, which are read off the open recalls that the device holds. */
export const notificationsQuery = () => ({
  path: '/notifications?topics=orderStatus,promotions',
  schema: notificationsSchema,
  changesWith: ['orders', 'deliveries', 'promotions'],
  pageCount: EVERY_PAGE,
});

/** Newest first. */
export const withRecallNotifications = (messages, openRecalls) =>
  orderBy(
    [...messages, ...recallNotifications(openRecalls)],
    'createdAt',
    'desc',
  );
