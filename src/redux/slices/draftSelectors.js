// What the device knows of the store's orders, for naming a draft and checking its lines.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isToday } from 'date-fns/isToday';
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';
import { shallowEqual } from 'react-redux';
import { purchasesQuery } from '../../api/buying';
import { draftsQuery } from '../../api/orders';
import { thingsAheadOf } from '../../offline/newest';
import {
  selectActiveDraft,
  selectData,
  selectOpenRecalls,
} from './copiesSlice';

// Long enough for a weekend. An older draft is a list that the store keeps, or has forgotten.
const DAYS_IN_USE = 3;

const changedAt = draft => draft.updatedAt ?? draft.createdAt;

export const isInUse = order =>
  order.status === 'draft' &&
  differenceInCalendarDays(Date.now(), changedAt(order)) <= DAYS_IN_USE;

const selectOrdersInMemory = state =>
  Object.values(thingsAheadOf(state, { kind: 'order' })).filter(Boolean);

/** How many of the product the active draft has. */
export const selectActiveQty = (state, productId) =>
  selectActiveDraft(state)?.lines.find(line => line.productId === productId)
    ?.qty ?? 0;

export const selectOrderNames = state =>
  [
    ...(selectData(state, draftsQuery())?.items ?? []),
    ...selectOrdersInMemory(state),
  ].map(order => order.name);

/** The active draft, and then those that the store has changed lately, the latest first. */
export const selectDraftsInUse = state =>
  uniqBy(
    [
      selectActiveDraft(state),
      ...orderBy(
        selectOrdersInMemory(state).filter(isInUse),
        changedAt,
        'desc',
      ),
    ].filter(Boolean),
    'id',
  );

/** Those of them that can be counted on to go in: the active one, and any that was changed today. */
export const selectTodaysDrafts = state =>
  selectDraftsInUse(state).filter(
    draft => draft === selectActiveDraft(state) || isToday(changedAt(draft)),
  );

const selectPurchases = createSelector(
  state => selectData(state, purchasesQuery())?.items,
  items => items && new Map(items.map(item => [item.productId, item])),
);

export const selectRecalledIds = createSelector(
  selectOpenRecalls,
  (recalls = []) => new Set(recalls.flatMap(recall => recall.productIds)),
);

const linesByProduct = lruMemoize(
  drafts =>
    new Map(
      drafts.flatMap(({ name, lines }) =>
        lines.map(({ productId, qty }) => [
          productId,
          { qty, draftName: name },
        ]),
      ),
    ),
  shallowEqual,
);

/** The facts that `checksOf` needs for a draft. Each stays the same object until it changes. */
export const selectCheckFacts = (state, draftId) => ({
  purchases: selectPurchases(state),
  recalledIds: selectRecalledIds(state),
  otherLines: linesByProduct(
    selectOrdersInMemory(state).filter(
      order => order.id !== draftId && isInUse(order),
    ),
  ),
});
