import { useEffect, useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { restoreSince, selectNewer } from '../redux/slices/readsSlice';
import useList from './useList';

/**
 * A list of things that this device also edits. What it has made, changed or deleted since
 * the list was fetched shows at once. `belongs(item)` says whether one is for this list.
 */
const useEditedList = (listQuery, itemQuery, belongs) => {
  const dispatch = useDispatch();
  const list = useList(listQuery);
  const start = itemQuery('').path;
  const stamp = list.firstPage?.stamp ?? 0;
  const newer = useSelector(
    state => selectNewer(state, start, stamp),
    shallowEqual,
  );

  useEffect(() => {
    if (stamp > 0) {
      dispatch(restoreSince(start, stamp));
    }
  }, [dispatch, start, stamp]);

  const items = useMemo(() => {
    const listed = list.items ?? [];
    const unlisted = Object.values(newer).filter(
      item => !listed.some(({ id }) => id === item?.id),
    );
    const all = [
      ...unlisted.reverse(),
      ...listed.map(item => (item.id in newer ? newer[item.id] : item)),
    ];
    const shown = all.filter(item => item && belongs(item));
    return list.items || shown.length > 0 ? shown : undefined;
  }, [list.items, newer, belongs]);

  return { ...list, items };
};

export default useEditedList;
