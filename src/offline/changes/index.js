// Every kind of change that can wait in the outbox.

/**
 * A payload has the `id` and `name` of what it changes, and whatever else its kind needs.
 *
 * @typedef {object} ChangeKind
 * @property {(id: string) => Query} query - Where the server's copy of that is read.
 * @property {(http, payload) => Promise} send - Answers with the new copy, null if it is gone, or undefined if none came.
 *   The copy may bring `others` of its kind that the change also made.
 * @property {{ takes: (payload) => boolean, send: (http, entries) => Promise }} [together] - Sends
 *   several entries of one subject in one request, which the server takes or refuses whole.
 * @property {(copy, payload) => object} apply - The copy as it will be once the change has arrived.
 * @property {(payload) => string} describe - The change in the user's words.
 * @property {(refusal) => Remedy[]} remedies - What the user is offered when the server refuses it.
 * @property {(payload, productIds) => object[]} [split] - For a refusal that names products: the
 *   payload for those, and one for the rest if there is any.
 *
 * @typedef {'retry' | 'discard' | 'discardAll' | 'moveToNewDraft' | 'moveToNewBatch' | 'accept'} Remedy
 *   'discardAll' and the two moves also take the changes that the refused one holds up.
 *   'accept' is for when nothing is lost.
 */
import { weakMapMemoize } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { claimChanges } from './claims';
import { labelChanges } from './labels';
import { orderChanges } from './orders';
import { recallChanges } from './recalls';
import { shortChanges } from './shorts';
import { toteChanges } from './totes';

/** @type {Record<string, ChangeKind>} */
export const CHANGES = {
  ...orderChanges,
  ...shortChanges,
  ...toteChanges,
  ...claimChanges,
  ...labelChanges,
  ...recallChanges,
};

export const queryOf = ({ kind, payload }) => CHANGES[kind].query(payload.id);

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

// Every list and row on the screen asks at every scan, so these two answer once for them all.
// The outbox replaces its entries at each change, and never edits them.
export const entriesBySubject = weakMapMemoize(entries =>
  groupBy(entries, 'subject'),
);

const applyEntries = weakMapMemoize((entries, copy) =>
  entries.filter(entry => entry.state !== 'refused').reduce(applyEntry, copy),
);

/** What the user should see: the server's copy, with their changes to it laid on top. */
export const withChanges = (copy, subject, entries) => {
  const own = entriesBySubject(entries)[subject];
  return own ? applyEntries(own, copy) : copy;
};
