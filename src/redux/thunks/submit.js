// A submit ends in one of three ways, and the buyer is told which: the order is in, it is not, or
// no answer came. That last is saved before the order is sent, so that it outlives the app.
import without from 'lodash/without';
import { purchasesQuery } from '../../api/buying';
import { isRefusal } from '../../api/errors';
import { orderQuery, reviewSchema, submitOrder } from '../../api/orders';
import { shortsQuery } from '../../api/shorts';
import { ExpectedError, toExpected } from '../../utils/errors';
import { submitsChanged } from '../slices/submitsSlice';
import { savePersonal } from './saved';

const setUnanswered = (id, isUnanswered) => (dispatch, getState) => {
  const others = without(getState().personal.unansweredOrderIds, id);
  return dispatch(
    savePersonal({
      unansweredOrderIds: isUnanswered ? [...others, id] : others,
    }),
  );
};

const deliverEdits = async (outbox, { path }) => {
  await outbox.deliver(path);
  if (outbox.entriesFor(path).some(entry => entry.state !== 'delivered')) {
    throw new ExpectedError(
      'A change of yours to this order was set aside. Review it first.',
    );
  }
};

// After any other failure, the server may have taken the order first.
const wasTurnedAway = ({ status }) => status >= 400 && status < 500;

const send =
  (order, confirm) =>
  async (dispatch, _getState, { workspace: { http, outbox, reads } }) => {
    const query = orderQuery(order.id);
    await deliverEdits(outbox, query);
    await dispatch(setUnanswered(order.id, true));

    const [{ value: submitted, reason: error }] = await Promise.allSettled([
      submitOrder(http, order, confirm),
    ]);
    if (error && !wasTurnedAway(error)) {
      return {};
    }
    dispatch(setUnanswered(order.id, false));

    if (submitted) {
      outbox.settle(query, submitted);
      // Its lines are now on order, and no longer short.
      Promise.allSettled([
        reads.fetch(purchasesQuery()),
        reads.fetch(shortsQuery()),
      ]);
      return { submitted };
    }
    if (error.code === 'order_changed') {
      const review = reviewSchema.parse(error.details);
      outbox.settle(query, review.order);
      return { review, failure: error.message };
    }
    if (isRefusal(error)) {
      await Promise.allSettled([reads.fetch(query)]);
    }
    return error.code === 'order_not_draft'
      ? { isOvertaken: true }
      : { failure: error.message };
  };

/**
 * Submits the order as the buyer sees it. Answers with the `submitted` order, a `failure`, that it
 * `isOvertaken` by another submit, or none of these if it is in doubt. A failure may come with a
 * `review`, to show and then submit with `confirm`.
 */
export const submitDraft =
  (order, { confirm }) =>
  async (dispatch, _getState, { services }) => {
    dispatch(submitsChanged({ [order.id]: { isSending: true } }));
    const outcome = await dispatch(send(order, confirm)).catch(error => ({
      failure: toExpected(error, services.reportError).message,
    }));
    dispatch(submitsChanged({ [order.id]: { failure: outcome.failure } }));
    return outcome;
  };

/** For when a fresh copy has shown what became of an unanswered submit. */
export const endDoubt = (id, failure) => dispatch => {
  dispatch(submitsChanged({ [id]: { failure } }));
  dispatch(setUnanswered(id, false));
};
