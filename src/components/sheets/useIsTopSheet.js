import { useEffect, useState } from 'react';

// iOS silently refuses to present a modal until the one before has gone.
const HANDOVER_MS = 50;

let sheets = [];
let timer;

const showOnlyNewest = () => {
  clearTimeout(timer);
  sheets.slice(0, -1).forEach(setIsTop => setIsTop(false));
  timer = setTimeout(() => sheets.at(-1)?.(true), HANDOVER_MS);
};

/** Sheets show one at a time: the newest, and when that closes, the one it covered. */
const useIsTopSheet = () => {
  const [isTop, setIsTop] = useState(false);

  useEffect(() => {
    sheets.push(setIsTop);
    showOnlyNewest();
    return () => {
      sheets = sheets.filter(other => other !== setIsTop);
      showOnlyNewest();
    };
  }, []);

  return isTop;
};

export default useIsTopSheet;
