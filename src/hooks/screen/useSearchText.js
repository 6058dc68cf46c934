import { MAX_SEARCH_LENGTH } from '@amberline/rules/limits';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 250;

/** What to search for, once the typing has paused. */
const useSearchText = typed =>
  useDebounce(typed.trim().slice(0, MAX_SEARCH_LENGTH), DEBOUNCE_MS)[0];

export default useSearchText;
