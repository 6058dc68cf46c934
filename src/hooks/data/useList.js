import uniqBy from 'lodash/uniqBy';
import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectPages } from '../../redux/slices/readsSlice';
import useFetch from './useFetch';

/** A paged query: `{ items, firstPage, hasMore, loadMore, error, isFresh, refresh }`. */
const useList = (query, pagesAtFirst = 1) => {
  const [wanted, setWanted] = useState({ path: null, count: 1 });
  const pageCount = wanted.path === query?.path ? wanted.count : pagesAtFirst;
  const pages = useSelector(
    state => (query ? selectPages(state, query, pageCount) : []),
    shallowEqual,
  );
  const items = useMemo(
    () =>
      pages.length > 0
        ? uniqBy(
            pages.flatMap(page => page.data.items),
            'id',
          )
        : undefined,
    [pages],
  );
  const hasMore = Boolean(pages.at(-1)?.data.nextCursor);

  const loadMore = () => {
    if (hasMore) {
      setWanted({ path: query.path, count: pages.length + 1 });
    }
  };

  return {
    items,
    firstPage: pages[0],
    hasMore,
    loadMore,
    ...useFetch(query, pageCount),
  };
};

export default useList;
