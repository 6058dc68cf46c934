// Totes that are part counted, by id. They belong to the store, so the next clerk carries on.
import { createValuesSlice } from '../valuesSlice';

/** Undefined until counting has begun on this device. */
export const selectCount = (state, toteId) => state.counts[toteId];

export default createValuesSlice('counts');
