import { PACK_REASONS } from '@amberline/rules/claims';
import { countInput, noteInput, textUpTo } from '@amberline/rules/inputs';
import {
  MAX_CODE_LENGTH,
  MAX_LINES,
  MAX_RECEIPT_PACKS,
} from '@amberline/rules/limits';
import { totesWithLabel } from '@amberline/rules/receiving';
import { withCommas } from '@amberline/rules/words';
import sumBy from 'lodash/sumBy.js';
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
  parseEach,
} from '../http/input.js';
import { datedPage } from '../http/paging.js';
import { sendDocument } from '../http/sendList.js';
import { answerWrite, newIdFor, writeOnce } from '../http/writeOnce.js';
import { touchInvoice } from '../invoices/queries.js';
import { findTote, loadTote, totesLabelledLike } from './queries.js';
import { isRecount } from './receipts.js';
import { saveReceipt } from './saveReceipt.js';
import { pageOfShipments } from './shipments.js';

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

// Counting the packs is quick, and so comes before checking each.
const receiptLines = z
  .array(z.unknown())
  .max(2 * MAX_LINES)
  .refine(
    lines =>
      sumBy(lines, line => line?.units?.length ?? 0) <= MAX_RECEIPT_PACKS,
    `A receipt holds up to ${withCommas(MAX_RECEIPT_PACKS)} lots and serials.`,
  );

const distinctLines = eachOnce(z.array(z.unknown()), 'productId');

const shownLine = z.object({ productId: idInput, expectedQty: countInput });

const receiptBody = z.object({
  note: clearable(noteInput),
  receivedAt: instantInput.optional(),
  lines: receiptLines,
  shown: eachOnce(
    z.array(shownLine).max(2 * MAX_LINES),
    'productId',
  ).optional(),
  unknownItems: z
    .array(z.object({ code: textUpTo(MAX_CODE_LENGTH), note: noteInput }))
    .max(MAX_LINES)
    .default([]),
});

const parseReceipt = async body => {
  const receipt = parse(receiptBody, body);
  const lines = await parseEach(receiptLine, receipt.lines, 'lines');
  return { ...receipt, lines: parse(distinctLines, lines, ['lines']) };
};

const startBody = z.object({ deviceId: textUpTo(100).default('') });

const labelQuery = z.object({ label: textUpTo(MAX_CODE_LENGTH).default('') });

const shipmentsQuery = datedPage.extend({
  lines: z.stringbool().default(true),
});

export const receivingRoutes = (router, { db }) => {
  const receiver = requireRole('receiver');

  router.get('/shipments', async (req, res) => {
    res.json(
      await pageOfShipments(db, req.store, parse(shipmentsQuery, req.query)),
    );
  });

  router.get('/totes', async (req, res) => {
    const { label } = parse(labelQuery, req.query);
    const alike = await totesLabelledLike(db, req.store, label)
      .orderBy('date', 'desc')
      .orderBy('totes.id', 'desc');
    res.json({ items: totesWithLabel(alike, label), nextCursor: null });
  });

  router.get('/totes/:id', async (req, res) => {
    await sendDocument(res, await loadTote(db, req.store, idOf(req, 'tote')));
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
      ...(await parseReceipt(req.body)),
      id: newIdFor(req),
      toteId: idOf(req, 'tote'),
    };
    await writeOnce(db, req, trx => saveReceipt(trx, req, receipt));

    const tote = await loadTote(db, req.store, receipt.toteId);
    // A tote lists only its latest recounts.
    if (tote.recounts.length > 0 && (await isRecount(db, receipt))) {
      const message = `${tote.receivedBy ?? 'Someone'} had already received this tote. Your counts are kept as a recount.`;
      throw new Refusal(409, 'tote_received', message, { tote });
    }
    await sendDocument(res, tote);
  });
};
