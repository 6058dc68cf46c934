import { z } from 'zod';
import { listOf, query } from './query';

const notificationsSchema = listOf(
  z.object({
    id: z.string(),
    topic: z.enum(['orderStatus', 'recalls', 'promotions']),
    subjectId: z.string(),
    title: z.string(),
    createdAt: z.string(),
  }),
);

export const notificationsQuery = () =>
  query('/notifications', notificationsSchema);

export const fetchNotifications = http =>
  http.get('/notifications', notificationsSchema);
