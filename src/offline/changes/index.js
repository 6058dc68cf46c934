// Every kind of change that can wait in the outbox. A payload has the `id` and `name` of what
// it changes, and a kind has:
//   query(id)             where the server's copy of that is read
//   send(http, payload)   answers with the new copy, null if it is gone, or undefined if none came
//   apply(copy, payload)  the copy as it will be once the change has arrived
//   describe(payload)     the change in the user's words
import { labelChanges } from './labels';
import { orderChanges } from './orders';
import { recallChanges } from './recalls';
import { toteChanges } from './totes';

export const CHANGES = {
  ...orderChanges,
  ...toteChanges,
  ...labelChanges,
  ...recallChanges,
};

// Each step is remembered, so the thousandth scan of an offline day costs no more than the first.
const steps = new WeakMap();

const applyEntry = (copy, { kind, payload }) => {
  if (!steps.has(payload) || steps.get(payload).before !== copy) {
    steps.set(payload, {
      before: copy,
      after: CHANGES[kind].apply(copy, payload),
    });
  }
  return steps.get(payload).after;
};

/** What the user should see: the server's copy, with their changes to it laid on top. */
export const withChanges = (copy, subject, entries) =>
  entries
    .filter(entry => entry.subject === subject && entry.state !== 'refused')
    .reduce(applyEntry, copy);
