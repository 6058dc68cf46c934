import { isRefusal } from '../../api/errors';
import { orderQuery, reviewSchema, submitOrder } from '../../api/orders';
import { ExpectedError } from '../../utils/errors';

/**
 * Submits the order as the buyer sees it. Answers null once it is in, or with a review,
 * `{ order, changes }`, to show them and then submit with `confirm`.
 */
export const submitDraft =
  (order, { confirm }) =>
  async (_dispatch, _getState, { workspace: { http, outbox, reads } }) => {
    const query = orderQuery(order.id);

    await outbox.deliver(query.path);
    if (
      outbox.entriesFor(query.path).some(entry => entry.state !== 'delivered')
    ) {
      throw new ExpectedError(
        'A change to this order was refused. Retry or discard it first.',
      );
    }

    try {
      await outbox.settle(query, await submitOrder(http, order, confirm));
      return null;
    } catch (error) {
      if (error.code === 'order_changed') {
        const review = reviewSchema.parse(error.details);
        await outbox.settle(query, review.order);
        return review;
      }
      if (isRefusal(error)) {
        await reads.fetch(query);
      }
      throw error;
    }
  };
