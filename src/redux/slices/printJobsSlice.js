// How far the printing of each batch has come on this device, by batch id. A job is saved around
// every label, so printing resumes at the right one even after a restart.

/**
 * @typedef {object} PrintJob
 * @property {object} printed - The copies that came out, by product id.
 * @property {object} [prices] - The `labelPrices` that were on them, by product id. 1.0 kept none.
 * @property {{ id, name } | null} inDoubt - The product of a label that may or may not have come out.
 * @property {number} [finishedAt] - A finished job is kept for a while, so that a batch which then gains a label needs only that one.
 */
import { labelCount, labelPrices, labelsLeft } from '@amberline/rules/labels';
import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';
import { retailPricesQuery } from '../../api/labels';
import { createValuesSlice } from '../valuesSlice';
import { selectToday } from './accountSlice';
import { selectBatch, selectData } from './copiesSlice';

const NOT_STARTED = { printed: {}, inDoubt: null };

const selectRetailPrices = createSelector(
  state => selectData(state, retailPricesQuery()),
  list =>
    Object.fromEntries(
      (list?.items ?? []).map(item => [item.productId, item.price]),
    ),
);

/** The `labelPrices` that each product of a batch would be printed with now, by product id. */
export const selectLabelPrices = createSelector(
  [selectBatch, selectToday, selectRetailPrices],
  (batch, today, retailPrices) =>
    Object.fromEntries(
      (batch?.items ?? []).map(({ product }) => [
        product.id,
        labelPrices(product, {
          today,
          showPrice: batch.showPrice,
          retailPrices,
        }),
      ]),
    ),
);

// Printing a printed batch again starts afresh.
const selectJob = (state, batchId) => {
  const job = state.printJobs[batchId] ?? NOT_STARTED;
  return job.finishedAt && selectBatch(state, batchId)?.status === 'printed'
    ? NOT_STARTED
    : job;
};

/**
 * A batch's printing as things stand: `done` of `total` labels, and those `left`. A label that came
 * out with other prices than it would have now is `outdated`, and is not in the `job` or done.
 */
export const selectPrintProgress = createSelector(
  [selectBatch, selectJob, selectLabelPrices],
  (batch, { printed, prices = {}, inDoubt }, pricesNow) => {
    const items = batch?.items ?? [];
    const outdatedIds = Object.keys(pricesNow).filter(
      id => prices[id] && !isEqual(prices[id], pricesNow[id]),
    );
    const job = {
      printed: omit(printed, outdatedIds),
      prices: omit(prices, outdatedIds),
      inDoubt:
        pricesNow[inDoubt?.id] && !outdatedIds.includes(inDoubt.id)
          ? inDoubt
          : null,
    };
    const left = labelsLeft(items, job.printed);
    const total = labelCount(items);
    const done = total - left.length;
    return {
      job,
      left,
      total,
      done,
      isBegun: done > 0 || job.inDoubt !== null,
      outdated: sumBy(outdatedIds, id => printed[id] ?? 0),
    };
  },
);

export default createValuesSlice('printJobs');
