import { MIN_SEARCH_LENGTH } from '@amberline/rules/limits';
import { useSelector } from 'react-redux';
import { searchQuery } from '../../api/products';
import { newestAnswer } from '../../offline/newest';
import { selectCatalog } from '../../redux/slices/catalogSlice';
import useSearchText from '../screen/useSearchText';
import useDeviceCatalog from './useDeviceCatalog';
import useList from './useList';

const MAX_DEVICE_RESULTS = 200;

const searchDevice = (catalog, text) =>
  catalog.search(text, MAX_DEVICE_RESULTS);

/** Results from the device at once, then the server's with live prices. `text` is null until there is enough. */
const useProductSearch = typed => {
  const settled = useSearchText(typed);
  const text = settled.length >= MIN_SEARCH_LENGTH ? settled : null;
  const live = useList(text && searchQuery(text));
  const onDevice = useDeviceCatalog(searchDevice, text);
  const { isComplete } = useSelector(selectCatalog);

  // That half a catalog finds nothing proves nothing.
  const isTelling = isComplete || onDevice?.items.length > 0;
  const answer = newestAnswer(live, isTelling ? onDevice : undefined);
  return {
    ...live,
    text,
    items: answer?.items,
    corrections: answer?.corrections ?? [],
    more: answer === live.data ? live.more : null,
  };
};

export default useProductSearch;
