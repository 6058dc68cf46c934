import { MAX_SEARCH_LENGTH, MIN_SEARCH_LENGTH } from '@amberline/rules/limits';
import { useSelector } from 'react-redux';
import { useDebounce } from 'use-debounce';
import { searchQuery } from '../api/products';
import { SEARCH_DEBOUNCE_MS } from '../components/SearchField';
import { selectCatalog } from '../redux/slices/catalogSlice';
import useDeviceCatalog from './useDeviceCatalog';
import useList from './useList';

const MAX_DEVICE_RESULTS = 200;

const searchDevice = (catalog, text) =>
  catalog.search(text, MAX_DEVICE_RESULTS);

/** Results from the device at once, then the server's with live prices. `text` is null until there is enough. */
const useProductSearch = typed => {
  const [settled] = useDebounce(
    typed.trim().slice(0, MAX_SEARCH_LENGTH),
    SEARCH_DEBOUNCE_MS,
  );
  const text = settled.length >= MIN_SEARCH_LENGTH ? settled : null;
  const live = useList(text && searchQuery(text));
  const onDevice = useDeviceCatalog(searchDevice, text);
  const { isComplete } = useSelector(selectCatalog);

  if (!live.isFresh && onDevice && (isComplete || onDevice.items.length > 0)) {
    return { ...live, ...onDevice, hasMore: false, text };
  }
  return { ...live, corrections: live.firstPage?.data.corrections ?? [], text };
};

export default useProductSearch;
