import orderBy from 'lodash/orderBy';
import unionBy from 'lodash/unionBy';
import { useEffect } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { invoicesQuery } from '../../../../api/invoices';
import useList from '../../../../hooks/data/useList';
import useSavedList from '../../../../hooks/data/useSavedList';
import useWorkspace from '../../../../hooks/data/useWorkspace';
import { thingsAheadOf } from '../../../../offline/newest';

const matches =
  ({ from, to, number }) =>
  invoice =>
    (!from || invoice.date >= from) &&
    (!to || invoice.date <= to) &&
    invoice.number.toLowerCase().includes(number.toLowerCase());

/** The latest invoices, which are always kept, and once they are wanted all that were ever opened. */
const useSavedInvoices = isWanted => {
  const { cache } = useWorkspace();
  const latest = useSavedList(invoicesQuery()).items;
  const opened = useSelector(
    state => thingsAheadOf(state, { kind: 'invoice' }),
    shallowEqual,
  );

  useEffect(() => {
    if (isWanted) {
      Promise.allSettled(
        cache.savedThings('invoice').map(({ path }) => cache.restore(path)),
      );
    }
  }, [cache, isWanted]);

  return orderBy(unionBy(latest, Object.values(opened), 'id'), 'date', 'desc');
};

/** As useList. A search that the server can't be asked is made among the saved invoices, and is then `isPartial`. */
const useInvoices = filter => {
  const list = useList(invoicesQuery(filter));
  const hasFailed = Boolean(list.error) && !list.items;
  const saved = useSavedInvoices(hasFailed);
  return hasFailed && saved.length > 0
    ? { ...list, isPartial: true, items: saved.filter(matches(filter)) }
    : list;
};

export default useInvoices;
