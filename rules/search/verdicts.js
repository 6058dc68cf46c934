// How a detail of a product compares with what was typed, best first.

/** Or it wasn't typed. */
export const SAME = 0;
/** The same thing, put another way. */
export const EQUIVALENT = 1;
/** The catalog doesn't say. */
export const UNSTATED = 2;
export const DIFFERENT = 3;
