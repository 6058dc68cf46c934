import { countInput, noteInput, textUpTo } from '@amberline/rules/inputs';
import { MAX_CODE_LENGTH, MAX_LINES } from '@amberline/rules/limits';
import { Router } from 'express';
import groupBy from 'lodash/groupBy.js';
import { z } from 'zod';
import { requireRole } from '../auth/guards.js';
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
  touchInvoice,
  summarizeTotes,
  completeTotes,
  findTote,
  loadTote,
  storeTotes,
  TOTE_IS_IN_USE,
} from './queries.js';
import { saveReceipt } from './saveReceipt.js';

const unit = z.object({
  lot: textUpTo(MAX_CODE_LENGTH).nullable().default(null),
  serial: textUpTo(MAX_CODE_LENGTH).nullable().default(null),
  expiry: dateInput.nullable().default(null),
  qty: countInput.min(1).default(1),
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

const receiptBody = z.object({
  note: clearable(noteInput),
  receivedAt: instantInput.optional(),
  lines: eachOnce(z.array(receiptLine).max(2 * MAX_LINES), 'productId'),
  unknownItems: z
    .array(z.object({ code: textUpTo(MAX_CODE_LENGTH), note: noteInput }))
    .max(MAX_LINES)
    .default([]),
});

const shipmentsQuery = datedPage.extend({
  lines: z.stringbool().default(true),
});

export const receivingRoutes = ({ db }) => {
  const router = Router();
  const receiver = requireRole('receiver');

  router.get('/shipments', async (req, res) => {
    const { lines, ...page } = parse(shipmentsQuery, req.query);
    const unfinished = db('invoices')
      .where({ storeId: req.store.id })
      .whereExists(
        db('totes')
          .where('invoiceId', db.ref('invoices.id'))
          .whereNot({ status: 'received' })
          .whereRaw(TOTE_IS_IN_USE),
      );
    const { items, nextCursor } = await pageByDate(unfinished, page, {
      table: 'invoices',
      column: 'date',
    });
    const rows = await storeTotes(db, req.store)
      .whereRaw(TOTE_IS_IN_USE)
      .whereIn(
        'invoiceId',
        items.map(invoice => invoice.id),
      );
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

  router.get('/totes/:id', async (req, res) => {
    res.json(await loadTote(db, req.store, idOf(req, 'tote')));
  });

  router.post('/totes/:id/start', receiver, async (req, res) => {
    const { id, invoiceId } = await findTote(db, req.store, idOf(req, 'tote'));
    await writeOnce(db, req, async trx => {
      await touchInvoice(trx, invoiceId);
      await trx('totes')
        .where({ id, status: 'expected' })
        .update({ status: 'in_progress' });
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
