// What the device knows of the store's orders, for naming a draft and checking its lines.
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { differenceInCalendarDays } from 'date-fns';
import { shallowEqual } from 'react-redux';
import { purchasesQuery } from '../../api/buying';
import { draftsQuery } from '../../api/orders';
import { thingsAheadOf } from '../../offline/newest';
import { selectData, selectOpenRecalls } from './copiesSlice';

// Long enough for a weekend. An older draft is a list that the store keeps, or has forgotten.
const DAYS_IN_USE = 3;

export const isInUse = ({ status, updatedAt, createdAt }) =>
  status === 'draft' &&
  differenceInCalendarDays(Date.now(), updatedAt ?? createdAt) <= DAYS_IN_USE;

const selectOrdersInMemory = state =>
  Object.values(thingsAheadOf(state, { kind: 'order' })).filter(Boolean);

export const selectOrderNames = state =>
  [
    ...(selectData(state, draftsQuery())?.items ?? []),
    ...selectOrdersInMemory(state),
  ].map(order => order.name);

const selectPurchases = createSelector(
  state => selectData(state, purchasesQuery())?.items,
  items => items && new Map(items.map(item => [item.productId, item])),
);

const selectRecalledIds = createSelector(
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
