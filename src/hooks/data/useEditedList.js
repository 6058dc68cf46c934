import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import { useMemo } from 'react';
import useList from './useList';
import useNewer from './useNewer';

/**
 * A list of things that this device also edits. What it has made, changed or deleted since
 * the list was fetched shows at once. `belongs(item)` says whether one is for this list.
 */
const useEditedList = (listQuery, itemQuery, belongs = Boolean) => {
  const list = useList(listQuery);
  const newer = useNewer(listQuery, itemQuery);

  const items = useMemo(() => {
    const byId = { ...keyBy(list.items, 'id'), ...newer };
    const shown = Object.values(byId).filter(item => item && belongs(item));
    return list.items || shown.length > 0
      ? orderBy(shown, item => item.submittedAt ?? item.createdAt, 'desc')
      : undefined;
  }, [list.items, newer, belongs]);

  return { ...list, items };
};

export default useEditedList;
