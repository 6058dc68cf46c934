// Tells a keyboard scanner from a person, by watching the text of one field. A scan is six
// characters or more that end in Enter, with no pause between keys longer than the gap.

export const SCAN_GAP_MS = 100;
export const SLOW_SCAN_GAP_MS = 250;
const SHORTEST_SCAN = 6;

// Nobody types and then scans within this time, so keys that close belong to one scan.
const LONGEST_HICCUP_MS = 400;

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
  // A burst is keys in quick succession: `{ code, original, isBroken, isOver }`.
  let burst = null;
  let lastText = '';
  // What the field was told to go back to. A device ignores that if more keys have come meanwhile.
  let resetTo = null;
  let timer;

  const forget = () => {
    clearTimeout(timer);
    burst = null;
  };

  // Timers and not the clock: keys that queue up behind a busy screen still come before them.
  const endBurstAfter = gapMs => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      burst.isOver = true;
      timer = setTimeout(forget, LONGEST_HICCUP_MS);
    }, gapMs);
  };

  return {
    /** The field, which should have held `value`, now holds `text`. */
    change: ({ value, text, gapMs }) => {
      const wasNotReset =
        resetTo !== null && text.startsWith(lastText) && text !== lastText;
      const before = burst || wasNotReset ? lastText : value;
      if (!burst) {
        burst = {
          code: '',
          original: wasNotReset ? resetTo : value,
          isBroken: false,
        };
      } else if (burst.isOver) {
        burst = { code: '', original: burst.original, isBroken: true };
      }
      burst.code += insertedText(before, text);
      lastText = text;
      resetTo = null;
      endBurstAfter(gapMs);
    },

    /**
     * Null for typing. For a scan, its `code` and the `original` text to put back in the field.
     * `isBroken` marks the tail of a scan that was interrupted, which could be another product's code.
     */
    enter: () => {
      const scan =
        burst && !burst.isOver && burst.code.length >= SHORTEST_SCAN
          ? burst
          : null;
      resetTo = scan ? scan.original : resetTo;
      forget();
      return scan;
    },

    /** The field is being emptied, whatever it held. */
    clear: () => {
      resetTo = '';
    },
  };
};
