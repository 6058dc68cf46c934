// Edits that reached their order after it was submitted or deleted.
import { missedBy } from '@amberline/rules/sharedDrafts';
import isEmpty from 'lodash/isEmpty';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import { addToNewDraft, editDetails } from './drafts';

/**
 * Sorts the `entries` for an `order`, which is null if it was deleted: the lines that are `notOrdered`,
 * those that it is `tooLate` to lower, and the `details` that were changed.
 */
export const sortLateEdits = (order, entries) => {
  const payloads = entries
    .filter(entry => entry.kind === 'editOrder')
    .map(entry => entry.payload);
  const products = keyBy(
    payloads.flatMap(payload => payload.products),
    'id',
  );
  const missed = missedBy(
    order?.lines ?? [],
    payloads.map(({ edit }) => edit.lines ?? []),
  ).map(line => ({ ...line, product: products[line.productId] }));

  const [notOrdered, tooLate] = partition(
    missed,
    ({ wanted, ordered }) => wanted > ordered,
  );
  const { lines, ...details } = Object.assign(
    {},
    ...payloads.map(({ edit }) => edit),
  );
  return { notOrdered, tooLate, details };
};

/** Gives what was not ordered a draft of its own, and answers with it. */
export const moveToNewDraft =
  (order, entries) =>
  (dispatch, _getState, { workspace }) => {
    const { notOrdered, details } = sortLateEdits(order, entries);
    const draft = dispatch(
      addToNewDraft(
        notOrdered.map(({ product, wanted, ordered }) => ({
          product,
          qty: wanted - ordered,
        })),
      ),
    );
    if (!isEmpty(details)) {
      dispatch(editDetails(draft.id, details));
    }
    workspace.outbox.discard(entries);
    return draft;
  };
