import { useEffect } from 'react';
import { useDebounce } from 'use-debounce';

/** Follows `value`, once that has stayed the same for `ms`. */
const useSettled = (value, ms) => {
  const [settled, { cancel }] = useDebounce(value, ms);
  // The library leaves its timer running when the screen has gone.
  useEffect(() => cancel, [cancel]);
  return settled;
};

export default useSettled;
