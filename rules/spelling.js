const SHORTEST_TO_CORRECT = 4;
const SHORTEST_FOR_TWO_SLIPS = 6;
const MAX_SUGGESTIONS = 5;

const sortedLetters = word => [...word].sort().join('');

/** The words of `vocabulary`, a SearchableMap of lists, that `typed` may be a slip for. Likeliest first. */
export const suggestSpellings = (vocabulary, typed) => {
  if (typed.length < SHORTEST_TO_CORRECT) {
    return [];
  }
  const near = vocabulary.fuzzyGet(
    typed,
    typed.length < SHORTEST_FOR_TWO_SLIPS ? 1 : 2,
  );
  return [...near]
    .map(([word, [uses, edits]]) => ({
      word,
      uses: uses.length,
      // Swapping two letters takes two edits, but is one slip of the fingers.
      slips: sortedLetters(word) === sortedLetters(typed) ? 1 : edits,
    }))
    .sort((a, b) => a.slips - b.slips || b.uses - a.uses)
    .slice(0, MAX_SUGGESTIONS)
    .map(({ word }) => word);
};
