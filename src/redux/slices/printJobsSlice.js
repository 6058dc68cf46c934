// How far the printing of each batch has come on this device, by batch id: `printed` is copies
// by product id, and `inDoubt` is the product of a label that may or may not have come out.
// It is saved around every label, so printing resumes at the right one even after a restart.
import { createValuesSlice } from '../valuesSlice';

const NOT_STARTED = { printed: {}, inDoubt: null };

export const selectPrintJob = (state, batchId) =>
  state.printJobs[batchId] ?? NOT_STARTED;

export default createValuesSlice('printJobs');
