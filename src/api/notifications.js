import { z } from 'zod';
import { keyword, listOf } from './query';

const notificationsSchema = listOf(
  z.object({
    id: z.string(),
    topic: keyword,
    subjectId: z.string(),
    title: z.string(),
    createdAt: z.string(),
  }),
);

export const notificationsQuery = () => ({
  path: '/notifications',
  schema: notificationsSchema,
  changesWith: ['orders', 'recalls', 'deliveries', 'promotions'],
});
