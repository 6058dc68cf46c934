import { containerOf } from '@amberline/rules/receipts';
import without from 'lodash/without';
import { useEffect, useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { toteQuery } from '../../../../api/receiving';
import useWorkspace from '../../../../hooks/data/useWorkspace';
import {
  selectContainerIds,
  selectContainerTotes,
} from '../../../../redux/slices/countsSlice';
import useSavedTotes from './useSavedTotes';

/** The container that a tote is in, with any other invoice's part of it. Null until a tote is known. */
const useContainer = (id, shipped) => {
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

export default useContainer;
