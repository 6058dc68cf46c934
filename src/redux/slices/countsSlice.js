// Containers that are part counted. They belong to the store, so the next clerk carries on.
// Each count also has its `barcode` and its `toteIds`, and is kept under the first of those.
import { isReceived, shareContainer } from '@amberline/rules/receiving';
import { countedLine } from '@amberline/rules/toteCount';
import union from 'lodash/union';
import { recentSerialsQuery } from '../../api/packs';
import { shippedTotesQuery, toteQuery } from '../../api/receiving';
import { thingsAheadOf } from '../../offline/newest';
import { createValuesSlice } from '../valuesSlice';
import { selectData } from './copiesSlice';

/** Undefined until counting has begun on this device. */
export const selectCount = (state, toteId) =>
  Object.values(state.counts).find(count => count.toteIds.includes(toteId));

export const selectCountIn = (state, { totes }) =>
  totes.map(({ id }) => selectCount(state, id)).find(Boolean);

/** The ids of the totes that are counted with this one, its own among them. `shipped` is the Receiving list. */
export const selectContainerIds = (state, id, shipped) => {
  const open = shipped.filter(tote => !isReceived(tote));
  const listed = open.find(tote => tote.id === id);
  const totes = [
    { id },
    ...open.filter(other => listed && shareContainer(listed, other)),
  ];
  const count = selectCountIn(state, { totes });
  // One that already has a count of its own is finished on its own.
  const joins = tote => (selectCount(state, tote.id) ?? count) === count;
  return union(
    count?.toteIds,
    totes.filter(joins).map(tote => tote.id),
  );
};

/** Those of them that are on the device. */
export const selectContainerTotes = (state, id, shipped) =>
  selectContainerIds(state, id, shipped)
    .map(toteId => selectData(state, toteQuery(toteId)))
    .filter(Boolean);

/** The counts whose totes have all been finished elsewhere, or taken off their invoices. */
export const selectStrandedCounts = state => {
  const listed = selectData(state, shippedTotesQuery())?.items;
  const isOpen = id => {
    const newer = thingsAheadOf(state, shippedTotesQuery())[id];
    return newer
      ? toteQuery(id).isOpenWork(newer)
      : listed.some(tote => tote.id === id && !isReceived(tote));
  };
  return Object.values(state.counts).filter(
    count => listed && !count.toteIds.some(isOpen),
  );
};

/**
 * The count or the receipt, with its `barcode`, that already has this serial. The container's own
 * receipts are left out, since a recount meets their packs again.
 */
export const selectHolderOf = (state, container, productId, serial) => {
  const isIt = pack => pack.serial === serial;
  const holdsIt = tote =>
    tote?.lines.some(
      line => line.productId === productId && line.units?.some(isIt),
    ) && !container.totes.some(own => own.id === tote.id);
  const recent = recentSerialsQuery();
  return (
    Object.values(state.counts).find(count =>
      countedLine(count, productId).packs.some(isIt),
    ) ??
    selectData(state, recent)?.items.find(holdsIt) ??
    Object.values(thingsAheadOf(state, recent)).find(holdsIt)
  );
};

export default createValuesSlice('counts');
