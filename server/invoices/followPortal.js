import { todayIn } from '@amberline/rules/calendar';
import { recentSince } from '@amberline/rules/receiving';
import union from 'lodash/union.js';
import { followInvoice } from '../claims/followInvoice.js';
import { IS_BEHIND_INVOICE } from '../claims/saveClaim.js';
import { inTransaction } from '../database.js';
import { isDatabaseDown } from '../databaseErrors.js';
import { touchInvoice } from './queries.js';
import { invoicesWithLooseLines, placeLooseLines } from './totes.js';

/** Does for an invoice that the portal wrote to the tables what saving one through the API does at once. */
export const followPortalInvoice = async (trx, id) => {
  await touchInvoice(trx, id);
  await placeLooseLines(trx, id);
  await followInvoice(trx, id);
};

/** One that fails is logged, and is tried again the next time. */
export const followPortalInvoices = async ({ db, logOddRow }) => {
  for (const id of union(
    await invoicesWithLooseLines(db, recentSince(todayIn('UTC'))),
    await db('claims').whereRaw(IS_BEHIND_INVOICE).pluck('invoiceId'),
  )) {
    try {
      await inTransaction(db, trx => followPortalInvoice(trx, id));
    } catch (err) {
      if (isDatabaseDown(err)) {
        throw err;
      }
      logOddRow({ table: 'invoices', id }, { err });
    }
  }
};
