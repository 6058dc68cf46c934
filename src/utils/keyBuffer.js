// Tells a keyboard scanner from a person, by watching the text of one field. A scan is six
// characters or more that end in Enter, with no pause between keys longer than the gap.

export const SCAN_GAP_MS = 100;
export const SLOW_SCAN_GAP_MS = 250;
const SHORTEST_SCAN = 6;

// The cursor may be anywhere, and what was selected is replaced.
const insertedText = (before, after) => {
  let start = 0;
  while (start < after.length - 1 && before[start] === after[start]) {
    start++;
  }
  const longestTail = Math.min(before.length, after.length - 1) - start;
  let tail = 0;
  while (tail < longestTail && before.at(-1 - tail) === after.at(-1 - tail)) {
    tail++;
  }
  return after.slice(start, after.length - tail);
};

export const createKeyBuffer = () => {
  let burst = null;
  let lastScan = null;
  let timer;

  // The next scan can begin before the field has been put back after the last.
  const startBurst = (value, text) =>
    lastScan && text.startsWith(lastScan.text) && text !== lastScan.text
      ? { code: '', text: lastScan.text, original: lastScan.original }
      : { code: '', text: value, original: value };

  const endBurst = () => {
    clearTimeout(timer);
    burst = null;
  };

  return {
    /** The field, which should have held `value`, now holds `text`. */
    change: ({ value, text, gapMs }) => {
      const { code, text: before, original } = burst ?? startBurst(value, text);
      burst = { code: code + insertedText(before, text), text, original };
      lastScan = null;
      // A timer and not the clock: keys that queue up behind a busy screen still come before it.
      clearTimeout(timer);
      timer = setTimeout(endBurst, gapMs);
    },

    /** For a scan, its `code` and the `original` text of the field. Null for typing. */
    enter: () => {
      lastScan = burst?.code.length >= SHORTEST_SCAN ? burst : null;
      endBurst();
      return lastScan && { code: lastScan.code, original: lastScan.original };
    },
  };
};
