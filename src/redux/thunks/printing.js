import { labelPrice, labelsLeft } from '@amberline/rules/labels';
import { layOutLabel } from '../../printing/labelLayout';
import { toZpl } from '../../printing/zpl';
import { checkRole, selectToday } from '../slices/accountSlice';
import { selectBatch } from '../slices/copiesSlice';
import { selectPrintJob } from '../slices/printJobsSlice';
import { selectSettings } from '../slices/settingsSlice';
import { markPrinted } from './batches';
import { savePrintJobs } from './saved';
/** Settles the label in doubt. */
export const recordLabel = (batchId, cameOut) => (dispatch, getState) => {
  const { printed, inDoubt } = selectPrintJob(getState(), batchId);
  const copies = (printed[inDoubt.id] ?? 0) + (cameOut ? 1 : 0);
  return dispatch(
    savePrintJobs({
      [batchId]: {
        printed: { ...printed, [inDoubt.id]: copies },
        inDoubt: null,
      },
    }),
  );
};

/** Runs `work(print)` on the paired printer, where `print(product, price)` prints one label. */
export const withPrinter =
  (work, options) =>
  async (_dispatch, getState, { services: { printer } }) => {
    const { printerDeviceId, labelSize } = selectSettings(getState());
    try {
      const { dpi } = await printer.connect(printerDeviceId, options);
      return await work((product, price) =>
        printer.printLabel(
          toZpl(layOutLabel(product, { labelSize, dpi, price })),
        ),
      );
    } finally {
      await printer.disconnect();
    }
  };

const printOne = (batch, product, print) => async (dispatch, getState) => {
  const price = labelPrice(selectToday(getState()), batch, product);
  const inDoubt = { id: product.id, name: product.name };
  await dispatch(
    savePrintJobs({
      [batch.id]: { ...selectPrintJob(getState(), batch.id), inDoubt },
    }),
  );
  try {
    await print(product, price);
  } catch (error) {
    if (!error.mayHavePrinted) {
      await dispatch(recordLabel(batch.id, false));
    }
    throw error;
  }
  await dispatch(recordLabel(batch.id, true));
};

/** Prints the labels that are left. Answers true if that was all of them, false if `isCancelled()` stopped it. */
export const printBatch =
  (id, { isCancelled, switchToZpl }) =>
  (dispatch, getState) => {
    checkRole(getState(), 'shelf_manager');

    // The batch is read anew for each label, since a scan can add to it meanwhile.
    const printAll = async print => {
      while (!isCancelled()) {
        const batch = selectBatch(getState(), id);
        const { printed } = selectPrintJob(getState(), id);
        const [next] = labelsLeft(batch.items, printed);
        if (!next) {
          dispatch(markPrinted(id, printed));
          await dispatch(savePrintJobs({ [id]: undefined }));
          return true;
        }
        await dispatch(printOne(batch, next.product, print));
      }
      return false;
    };

    return dispatch(withPrinter(printAll, { switchToZpl }));
  };
