import { CLAIM_STATUSES } from '@amberline/rules/claims';
import { noteInput } from '@amberline/rules/inputs';
import { z } from 'zod';
import {
  clearable,
  commaList,
  idOf,
  moneyInput,
  parse,
} from '../http/input.js';
import { datedPage } from '../http/paging.js';
import { writeOnce } from '../http/writeOnce.js';
import { loadClaim, pageOfClaims } from './queries.js';
import { settleClaim } from './settle.js';

const listQuery = datedPage.extend({
  status: commaList(z.enum(CLAIM_STATUSES)).default(CLAIM_STATUSES),
});

const statusBody = z.strictObject({
  status: z.enum(['credited', 'declined']),
  seenAmount: moneyInput.optional(),
  creditedAmount: moneyInput.optional(),
  note: clearable(noteInput),
});

export const claimWholesalerRoutes = (router, { db }) => {
  router.get('/claims', async (req, res) => {
    res.json(await pageOfClaims(db, {}, parse(listQuery, req.query), 'asc'));
  });

  router.post('/claims/:id/status', async (req, res) => {
    const id = idOf(req, 'claim');
    const outcome = parse(statusBody, req.body);
    await writeOnce(db, req, trx => settleClaim(trx, id, outcome));
    res.json(await loadClaim(db, id));
  });
};
