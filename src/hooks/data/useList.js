import { useState } from 'react';
import useTask from '../tasks/useTask';
import useFetch from './useFetch';
import useSavedList from './useSavedList';
import useWorkspace from './useWorkspace';

/** What useSavedList and useFetch answer, and `more`: a task that adds the next page, if there is one. */
const useList = query => {
  const { reads } = useWorkspace();
  const [added, setAdded] = useState(null);
  const pagesAdded = query && added?.path === query.path ? added.count : 0;
  const list = useSavedList(query);
  const withPages = count =>
    query && { ...query, pageCount: (query.pageCount ?? 1) + count };
  const fetched = useFetch(withPages(pagesAdded), list.isRestored);

  // A page can only be added to a list that is not about to be replaced.
  const more = useTask(async () => {
    await (fetched.isFresh
      ? reads.fetchNextPage(query)
      : reads.fetch(withPages(pagesAdded + 1)));
    setAdded({ path: query.path, count: pagesAdded + 1 });
  });

  return { ...list, ...fetched, more: list.data?.nextCursor ? more : null };
};

export default useList;
