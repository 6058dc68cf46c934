import { todayIn } from '@amberline/rules/calendar';
import { recentSince } from '@amberline/rules/receiving';
import union from 'lodash/union.js';
import {
  followInvoice,
  invoicesAheadOfClaims,
} from '../claims/followInvoice.js';
import { inTransaction } from '../database.js';
import { touchInvoice } from '../receiving/queries.js';
import { invoicesWithLooseLines, placeLooseLines } from './totes.js';

/** Does for invoices that the portal wrote to the tables what saving one through the API does at once. */
export const followPortalInvoices = async db => {
  for (const id of union(
    await invoicesWithLooseLines(db, recentSince(todayIn('UTC'))),
    await invoicesAheadOfClaims(db),
  )) {
    await inTransaction(db, async trx => {
      await touchInvoice(trx, id);
      await placeLooseLines(trx, id);
      await followInvoice(trx, id);
    });
  }
};
