import { containerOf } from '@amberline/rules/receipts';
import { isReceived } from '@amberline/rules/receiving';
import without from 'lodash/without';
import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';
import { toteQuery } from '../../../../api/receiving';
import useWorkspace from '../../../../hooks/data/useWorkspace';
import {
  selectContainerIds,
  selectContainerTotes,
} from '../../../../redux/slices/countsSlice';

/** Reads the device's copies of these totes into memory. */
const useSavedTotes = ids => {
  const { cache } = useWorkspace();
  useEffect(() => {
    Promise.allSettled(ids.map(id => cache.restore(toteQuery(id).path)));
  }, [cache, ids]);
};

/** The container that a tote is in, with any other invoice's part of it. Null until a tote is known. */
export const useContainer = (id, shipped) => {
  const { reads } = useWorkspace();
  const otherIds = useSelector(
    state => without(selectContainerIds(state, id, shipped), id),
    shallowEqual,
  );
  useSavedTotes(otherIds);
  useEffect(() => {
    Promise.allSettled(otherIds.map(other => reads.fetch(toteQuery(other))));
  }, [reads, otherIds]);

  const totes = useSelector(
    state => selectContainerTotes(state, id, shipped),
    shallowEqual,
  );
  return useMemo(() => (totes.length > 0 ? containerOf(totes) : null), [totes]);
};

/** Answers with a function that gives the other containers of these invoices that are still to be received. */
export const useOtherContainers = ({ totes }, shipped) => {
  const store = useStore();
  const ids = useMemo(
    () =>
      shipped
        .filter(
          other =>
            !isReceived(other) &&
            totes.some(own => own.invoiceId === other.invoiceId) &&
            !totes.some(own => own.id === other.id),
        )
        .map(other => other.id),
    [shipped, totes],
  );
  useSavedTotes(ids);

  return () =>
    ids
      .map(id => selectContainerTotes(store.getState(), id, shipped))
      .filter(known => known.length > 0)
      .map(containerOf);
};
