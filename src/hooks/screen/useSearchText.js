import { MAX_SEARCH_LENGTH } from '@amberline/rules/limits';
import useSettled from './useSettled';

const DEBOUNCE_MS = 250;

/** What to search for, once the typing has paused. */
const useSearchText = typed =>
  useSettled(typed.trim().slice(0, MAX_SEARCH_LENGTH), DEBOUNCE_MS);

export default useSearchText;
