import { PACK_REASONS } from '@amberline/rules/claims';
import { countInput, noteInput, textUpTo } from '@amberline/rules/inputs';
import { MAX_CODE_LENGTH, MAX_LINES } from '@amberline/rules/limits';
import {
  recentSince,
  toteKey,
  totesWithLabel,
} from '@amberline/rules/receiving';
import { Router } from 'express';
import groupBy from 'lodash/groupBy.js';
import { z } from 'zod';
import { requireRole } from '../auth/guards.js';
import { containing } from '../database.js';
import { Refusal } from '../http/errors.js';
import {
  clearable,
  dateInput,
  eachOnce,
  idInput,
  idOf,
  instantInput,
  parse,
} from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';
import { answerWrite, newIdFor, writeOnce } from '../http/writeOnce.js';
import {
  completeTotes,
  findTote,
  loadTote,
  storeTotes,
  summarizeTotes,
  TOTE_IS_IN_USE,
  touchInvoice,
} from './queries.js';
import { saveReceipt } from './saveReceipt.js';

const unit = z.object({
  lot: textUpTo(MAX_CODE_LENGTH).nullable().default(null),
  serial: textUpTo(MAX_CODE_LENGTH).nullable().default(null),
  expiry: dateInput.nullable().default(null),
  qty: countInput.min(1).default(1),
  claimReason: z.enum(PACK_REASONS).nullable().default(null),
});

const receiptLine = z
  .object({
    productId: idInput,
    receivedQty: countInput,
    damagedQty: countInput.default(0),
    note: clearable(noteInput),
    units: z.array(unit).default([]),
  })
  .refine(
    line => line.damagedQty <= line.receivedQty,
    'More are damaged than were received.',
  );

const shownLine = z.object({ productId: idInput, expectedQty: countInput });

const receiptBody = z.object({
  note: clearable(noteInput),
  receivedAt: instantInput.optional(),
  lines: eachOnce(z.array(receiptLine).max(2 * MAX_LINES), 'productId'),
  shown: eachOnce(
    z.array(shownLine).max(2 * MAX_LINES),
    'productId',
  ).optional(),
  unknownItems: z
    .array(z.object({ code: textUpTo(MAX_CODE_LENGTH), note: noteInput }))
    .max(MAX_LINES)
    .default([]),
});

const startBody = z.object({ deviceId: textUpTo(100).default('') });

const labelQuery = z.object({ label: textUpTo(MAX_CODE_LENGTH).default('') });

const shipmentsQuery = datedPage.extend({
  lines: z.stringbool().default(true),
});

// Written with EXISTS, MySQL would work this out for every store's totes first.
const HAS_TOTE_TO_RECEIVE = `(SELECT TRUE FROM totes
  WHERE invoiceId = invoices.id AND status <> 'received' AND ${TOTE_IS_IN_USE} LIMIT 1)`;

export const receivingRoutes = ({ db }) => {
  const router = Router();
  const receiver = requireRole('receiver');

  router.get('/shipments', async (req, res) => {
    const { lines, ...page } = parse(shipmentsQuery, req.query);
    const unfinished = db('invoices')
      .where({ storeId: req.store.id })
      .whereRaw(HAS_TOTE_TO_RECEIVE);
    const { items, nextCursor } = await pageByDate(unfinished, page, {
      table: 'invoices',
      column: 'date',
    });
    const shipped = storeTotes(db, req.store)
      .whereRaw(TOTE_IS_IN_USE)
      .whereIn(
        'invoiceId',
        items.map(invoice => invoice.id),
      );
    if (!lines) {
      shipped.whereRaw("(status <> 'received' OR date >= ?)", [
        recentSince(req.store.today),
      ]);
    }
    const rows = await shipped;
    const totes = groupBy(
      await (lines
        ? completeTotes(db, req.store, rows)
        : summarizeTotes(db, rows)),
      'invoiceId',
    );
    res.json({
      items: items.map(invoice => ({
        ...invoice,
        totes: totes[invoice.id] ?? [],
      })),
      nextCursor,
    });
  });

  router.get('/totes', async (req, res) => {
    const { label } = parse(labelQuery, req.query);
    const alike = await storeTotes(db, req.store)
      .where('barcode', 'like', containing(toteKey(label)))
      .whereRaw(TOTE_IS_IN_USE)
      .orderBy('date', 'desc');
    res.json({ items: totesWithLabel(alike, label), nextCursor: null });
  });

  router.get('/totes/:id', async (req, res) => {
    res.json(await loadTote(db, req.store, idOf(req, 'tote')));
  });

  router.post('/totes/:id/start', receiver, async (req, res) => {
    const { deviceId } = parse(startBody, req.body);
    const { id, invoiceId } = await findTote(db, req.store, idOf(req, 'tote'));
    await writeOnce(db, req, async trx => {
      await touchInvoice(trx, invoiceId);
      await trx('totes')
        .where({ id, status: 'expected' })
        .update({ status: 'in_progress' });
      await trx('tote_counters')
        .insert({ toteId: id, deviceId, userId: req.user.id })
        .onConflict()
        .merge(['userId']);
    });
    await answerWrite(req, res, () => loadTote(db, req.store, id));
  });

  router.post('/totes/:id/receipt', receiver, async (req, res) => {
    const receipt = {
      ...parse(receiptBody, req.body),
      id: newIdFor(req),
      toteId: idOf(req, 'tote'),
    };
    await writeOnce(db, req, trx => saveReceipt(trx, req, receipt));

    const tote = await loadTote(db, req.store, receipt.toteId);
    if (tote.recounts.some(recount => recount.id === receipt.id)) {
      const message = `${tote.receivedBy ?? 'Someone'} had already received this tote. Your counts are kept as a recount.`;
      throw new Refusal(409, 'tote_received', message, { tote });
    }
    res.json(tote);
  });

  return router;
};
