import { CLAIM_STATUSES } from '@amberline/rules/claims';
import { countInput, noteInput, textUpTo } from '@amberline/rules/inputs';
import { MAX_CODE_LENGTH, MAX_RETURN_LINES } from '@amberline/rules/limits';
import { RETURN_REASONS } from '@amberline/rules/returns';
import { z } from 'zod';
import { requireRole } from '../auth/guards.js';
import {
  clearable,
  commaList,
  idInput,
  idOf,
  newIdInput,
  parse,
} from '../http/input.js';
import { datedPage } from '../http/paging.js';
import { newIdFor, writeOnce } from '../http/writeOnce.js';
import { loadClaim, loadClaims, pageOfClaims } from './queries.js';
import { returnFromInvoice, returnFromShelf } from './returns.js';
import { loadSources } from './sources.js';

const listQuery = datedPage.extend({
  status: commaList(z.enum(CLAIM_STATUSES)).default(CLAIM_STATUSES),
  reason: textUpTo(40).optional(),
});

const marks = z.object({
  lot: clearable(textUpTo(MAX_CODE_LENGTH)),
  serial: clearable(textUpTo(MAX_CODE_LENGTH)),
});

const packs = marks.extend({
  qty: countInput.min(1, 'Return at least 1.'),
  reason: z.enum(RETURN_REASONS),
});

const heading = z.object({
  id: newIdInput.optional(),
  note: clearable(noteInput),
});

const fromInvoiceBody = heading.extend({
  invoiceId: idInput,
  lines: z
    .array(packs.extend({ productId: idInput }))
    .min(1)
    .max(MAX_RETURN_LINES),
});

const fromShelfBody = heading.extend(packs.shape);

export const claimRoutes = (router, { db }) => {
  const returner = requireRole('returner');

  const loadOwnClaim = (store, id) =>
    loadClaim(db, id, { 'invoices.storeId': store.id });

  router.get('/claims', async (req, res) => {
    const { reason, ...page } = parse(listQuery, req.query);
    const filter = claims => {
      claims.where('invoices.storeId', req.store.id);
      if (reason) {
        claims.whereExists(
          db('claim_lines').where({ reason }).whereRaw('claimId = claims.id'),
        );
      }
    };
    res.json(await pageOfClaims(db, filter, page, 'desc'));
  });

  router.post('/claims', returner, async (req, res) => {
    const claim = { id: newIdFor(req), ...parse(fromInvoiceBody, req.body) };
    await writeOnce(db, req, trx => returnFromInvoice(trx, req, claim));
    res.status(201).json(await loadOwnClaim(req.store, claim.id));
  });

  router.get('/claims/:id', async (req, res) => {
    res.json(await loadOwnClaim(req.store, idOf(req, 'claim')));
  });

  router.get('/products/:id/returnable', async (req, res) => {
    const pack = {
      ...parse(marks, req.query),
      productId: idOf(req, 'product'),
    };
    res.json({
      items: await loadSources(db, req.store, pack),
      nextCursor: null,
    });
  });

  router.post('/products/:id/claims', returner, async (req, res) => {
    const claim = {
      id: newIdFor(req),
      ...parse(fromShelfBody, req.body),
      productId: idOf(req, 'product'),
    };
    await writeOnce(db, req, trx => returnFromShelf(trx, req, claim));
    res.status(201).json({
      ...(await loadOwnClaim(req.store, claim.id)),
      others: await loadClaims(db, { madeWithId: claim.id }),
    });
  });
};
