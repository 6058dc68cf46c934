import { containerOf } from '@amberline/rules/receipts';
import { isReceived } from '@amberline/rules/receiving';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { selectContainerTotes } from '../../../../redux/slices/countsSlice';
import useSavedTotes from './useSavedTotes';

/** Answers with a function that gives the other containers of these invoices that are still to be received. */
const useOtherContainers = ({ totes }, shipped) => {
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

export default useOtherContainers;
