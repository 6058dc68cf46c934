import { differenceInDays } from 'date-fns/differenceInDays';
import { batchQuery, retailPricesQuery } from '../../api/labels';
import { removalOf } from '../../offline/storage';
import { layOutLabel } from '../../printing/labelLayout';
import { toZpl } from '../../printing/zpl';
import { ExpectedError } from '../../utils/errors';
import { checkRole } from '../slices/accountSlice';
import { selectBatch } from '../slices/copiesSlice';
import {
  selectLabelPrices,
  selectPrintProgress,
} from '../slices/printJobsSlice';
import { selectSettings } from '../slices/settingsSlice';
import { markPrinted, repriceBatch } from './batches';
import { savePrintJobs } from './saved';

const DAYS_A_FINISHED_JOB_IS_KEPT = 7;

/** Settles the label in doubt. */
export const recordLabel = (batchId, cameOut) => (dispatch, getState) => {
  const { printed, prices, inDoubt } = getState().printJobs[batchId];
  const copies = (printed[inDoubt.id] ?? 0) + (cameOut ? 1 : 0);
  return dispatch(
    savePrintJobs({
      [batchId]: {
        printed: { ...printed, [inDoubt.id]: copies },
        prices,
        inDoubt: null,
      },
    }),
  );
};

export const forgetProgress = batchId =>
  savePrintJobs({ [batchId]: undefined });

/** Runs `work(print)` on the paired printer, where `print(product, prices)` prints one label. */
export const withPrinter =
  (work, options) =>
  async (_dispatch, getState, { services: { printer } }) => {
    const { printerDeviceId, labelSize } = selectSettings(getState());
    try {
      const { dpi } = await printer.connect(printerDeviceId, options);
      return await work((product, prices) =>
        printer.printLabel(
          toZpl(layOutLabel(product, { labelSize, dpi, prices })),
        ),
      );
    } finally {
      await printer.disconnect();
    }
  };

const printOne = (batchId, product, print) => async (dispatch, getState) => {
  const { job } = selectPrintProgress(getState(), batchId);
  const prices = selectLabelPrices(getState(), batchId)[product.id];
  await dispatch(
    savePrintJobs({
      [batchId]: {
        printed: job.printed,
        prices: { ...job.prices, [product.id]: prices },
        inDoubt: { id: product.id, name: product.name },
      },
    }),
  );
  try {
    await print(product, prices);
  } catch (error) {
    if (!error.mayHavePrinted) {
      await dispatch(recordLabel(batchId, false));
    }
    throw error;
  }
  await dispatch(recordLabel(batchId, true));
};

/** For a batch with no labels left. */
export const finishPrinting = batchId => (dispatch, getState) => {
  const { printJobs } = getState();
  const oldIds = Object.keys(printJobs).filter(
    id =>
      printJobs[id].finishedAt &&
      differenceInDays(Date.now(), printJobs[id].finishedAt) >=
        DAYS_A_FINISHED_JOB_IS_KEPT,
  );
  const { job } = selectPrintProgress(getState(), batchId);
  dispatch(markPrinted(batchId, job.printed));
  return dispatch(
    savePrintJobs({
      ...removalOf(oldIds),
      [batchId]: { ...job, finishedAt: Date.now() },
    }),
  );
};

/** Prints the labels that are left. Answers true if that was all of them, false if it was cancelled or the batch deleted. */
export const printBatch =
  (id, { isCancelled, fix }) =>
  async (dispatch, getState, { workspace }) => {
    checkRole(getState(), 'shelf_manager');
    await workspace.cache.restore(retailPricesQuery().path);
    await dispatch(repriceBatch(id));

    // The batch is read anew for each label, since a colleague can change it meanwhile.
    const printAll = async print => {
      while (!isCancelled() && selectBatch(getState(), id)) {
        const [next] = selectPrintProgress(getState(), id).left;
        if (!next) {
          await dispatch(finishPrinting(id));
          return true;
        }
        await dispatch(printOne(id, next.product, print));
        if (selectPrintProgress(getState(), id).outdated > 0) {
          throw new ExpectedError(
            'A price has just changed. Throw away the labels with the old one, then retry.',
          );
        }
      }
      return false;
    };

    return dispatch(withPrinter(printAll, { fix }));
  };

/** The batch once the server has had its say, since it may know of more labels. Offline, it is as this device knows it. */
export const confirmedBatch =
  id =>
  async (_dispatch, getState, { workspace }) => {
    await Promise.allSettled([workspace.outbox.deliver(batchQuery(id).path)]);
    return selectBatch(getState(), id);
  };
