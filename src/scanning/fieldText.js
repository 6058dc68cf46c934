// A text field reports its whole text at each change. This works out the keys.

// The cursor may be anywhere, and what was selected is replaced.
const insertedText = (before, after) => {
  let start = 0;
  while (start < after.length && before[start] === after[start]) {
    start++;
  }
  const longestTail = Math.min(before.length, after.length) - start;
  let tail = 0;
  while (tail < longestTail && before.at(-1 - tail) === after.at(-1 - tail)) {
    tail++;
  }
  return after.slice(start, after.length - tail);
};

export const createFieldText = () => {
  let reported = '';
  let intended = '';

  return {
    current: () => intended,

    /** The app has told the field to hold `text`. A device ignores that if more keys have come meanwhile. */
    set: text => {
      intended = text;
    },

    /** The field now holds `text`. Answers with the new `keys`, which a deletion has none of, and the text that it should have held `before`. */
    change: text => {
      const before = intended;
      const wasLeftAlone =
        text.length > reported.length && text.startsWith(reported);
      const keys = insertedText(
        wasLeftAlone && reported.length > before.length ? reported : before,
        text,
      );
      reported = intended = text;
      return { keys, before };
    },
  };
};
