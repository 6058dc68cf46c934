import { MIN_SEARCH_LENGTH } from '@amberline/rules/limits';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { purchasesQuery } from '../../api/buying';
import { searchQuery } from '../../api/products';
import { newestAnswer } from '../../offline/newest';
import { selectCatalog } from '../../redux/slices/catalogSlice';
import useSearchText from '../screen/useSearchText';
import useDeviceCatalog from './useDeviceCatalog';
import useList from './useList';
import useSavedList from './useSavedList';

const MAX_DEVICE_RESULTS = 200;
const PACKAGES_PER_NAME = 3;

const scopeOf = name => (name ? { name } : { perName: PACKAGES_PER_NAME });

const searchDevice = (catalog, { text, name, timesBought }) =>
  catalog.search(text, {
    ...scopeOf(name),
    limit: name ? Infinity : MAX_DEVICE_RESULTS,
    timesBought,
  });

const useTimesBought = () => {
  const { items } = useSavedList(purchasesQuery());
  return useMemo(
    () => new Map(items?.map(item => [item.productId, item.times])),
    [items],
  );
};

/**
 * Results from the device at once, then the server's with live prices: the best few packages of
 * each name, or all of one `name`. `text` is null until there is enough.
 */
const useProductSearch = (typed, name) => {
  const settled = useSearchText(typed);
  const text = settled.length >= MIN_SEARCH_LENGTH ? settled : null;
  const live = useList(text && searchQuery(text, scopeOf(name)));
  const timesBought = useTimesBought();
  const onDevice = useDeviceCatalog(
    searchDevice,
    useMemo(
      () => text && { text, name, timesBought },
      [text, name, timesBought],
    ),
  );
  const { isComplete } = useSelector(selectCatalog);

  // Half a catalog would "correct" a drug that it has yet to get, and that it finds nothing proves nothing.
  const isTelling =
    isComplete ||
    (onDevice?.items.length > 0 && onDevice.corrections.length === 0);
  const answer = newestAnswer(live, isTelling ? onDevice : undefined);
  return {
    ...live,
    text,
    items: answer?.items,
    closest: answer?.closest ?? [],
    corrections: answer?.corrections ?? [],
    suggestions: answer?.suggestions ?? [],
    ignored: answer?.ignored ?? [],
    more: answer === live.data ? live.more : null,
  };
};

export default useProductSearch;
