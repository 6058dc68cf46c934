import {
  nameInput,
  noteInput,
  poNumberInput,
  qtyInput,
  qtyToAddInput,
} from '@amberline/rules/inputs';
import { MAX_LINES, MAX_WRITES_AT_ONCE } from '@amberline/rules/limits';
import { ORDER_STATUSES } from '@amberline/rules/orders';
import { STOCK_STATUSES } from '@amberline/rules/prices';
import { z } from 'zod';
import { requireRole } from '../auth/guards.js';
import { createNamed } from '../http/createNamed.js';
import {
  clearable,
  commaList,
  idInput,
  idOf,
  moneyInput,
  parse,
} from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';
import { sendDocument } from '../http/sendList.js';
import {
  answerWrite,
  keyInput,
  withoutRepeats,
  writeOnce,
} from '../http/writeOnce.js';
import { deleteDraft, editDraft } from './drafts.js';
import {
  LINES_OF_ORDER,
  loadOrder,
  storeOrders,
  summarize,
  withLines,
} from './queries.js';
import { submitOrder } from './submit.js';

const listQuery = datedPage.extend({
  status: commaList(z.enum(ORDER_STATUSES)).default(ORDER_STATUSES),
  lines: z.stringbool().default(true),
});

const lineEdit = z
  .object({
    productId: idInput,
    qty: qtyInput.optional(),
    add: qtyToAddInput.optional(),
    remove: z.literal(true).optional(),
    seenPrice: moneyInput.optional(),
    seenQty: z.int().min(0).optional(),
  })
  .refine(
    ({ qty, add, remove }) => [qty, add, remove].filter(Boolean).length === 1,
    'Give one of qty, add and remove.',
  );

const editBody = z.object({
  name: nameInput.optional(),
  poNumber: clearable(poNumberInput),
  note: clearable(noteInput),
  lines: z.array(lineEdit).max(MAX_LINES).optional(),
});

const editsBody = z.object({
  edits: z
    .array(z.object({ key: keyInput, line: lineEdit }))
    .min(1)
    .max(MAX_WRITES_AT_ONCE),
});

const shownDetails = z
  .object({ poNumber: z.string().nullable(), note: z.string().nullable() })
  .optional();

const deleteBody = z.object({
  shown: z.record(idInput, z.int()),
  shownDetails,
});

const shownLine = z.object({
  productId: idInput,
  qty: qtyInput,
  unitPrice: moneyInput,
  status: z.enum(STOCK_STATUSES),
  qtyAvailable: z.int().optional(),
});

const submitBody = z.object({
  confirm: z.boolean().optional(),
  shown: z.array(shownLine).max(MAX_LINES).optional(),
  shownDetails,
});
const submitQuery = z.object({ confirm: z.stringbool().optional() });

export const orderRoutes = (router, { db }) => {
  const buyer = requireRole('buyer');

  router.get('/orders', async (req, res) => {
    const { status, lines, ...page } = parse(listQuery, req.query);
    const { items, nextCursor } = await pageByDate(
      storeOrders(db, req.store).whereIn('status', status),
      page,
      {
        table: 'orders',
        column: 'listedAt',
        lineCount: lines
          ? LINES_OF_ORDER
          : `IF(status = 'draft', ${LINES_OF_ORDER}, 0)`,
      },
    );
    res.json({
      items: await (lines ? withLines : summarize)(db, req.store, items),
      nextCursor,
    });
  });

  router.post('/orders', buyer, async (req, res) => {
    const id = await createNamed(db, req, {
      table: 'orders',
      namePrefix: 'Order',
    });
    res.status(201).json(await loadOrder(db, req.store, id));
  });

  router.get('/orders/:id', async (req, res) => {
    await sendDocument(res, await loadOrder(db, req.store, idOf(req, 'order')));
  });

  router.patch('/orders/:id', buyer, async (req, res) => {
    const id = idOf(req, 'order');
    const edit = parse(editBody, req.body);
    await writeOnce(db, req, trx => editDraft(trx, req.store, id, [edit]));
    await answerWrite(req, res, () => loadOrder(db, req.store, id));
  });

  router.post('/orders/:id/edits', buyer, async (req, res) => {
    const id = idOf(req, 'order');
    const { edits } = parse(editsBody, req.body);
    const patches = edits.map(({ key, line }, at) => ({
      key,
      method: 'PATCH',
      path: `/orders/${req.params.id}`,
      body: { lines: [req.body.edits[at].line] },
      edit: { lines: [line] },
    }));
    await writeOnce(db, req, async trx => {
      const firsts = await withoutRepeats(trx, req, patches);
      if (firsts.length > 0) {
        await editDraft(
          trx,
          req.store,
          id,
          firsts.map(({ edit }) => edit),
        );
      }
    });
    res.status(204).end();
  });

  router.delete('/orders/:id', buyer, async (req, res) => {
    await writeOnce(db, req, trx =>
      deleteDraft(trx, req.store, idOf(req, 'order')),
    );
    res.status(204).end();
  });

  router.post('/orders/:id/delete', buyer, async (req, res) => {
    const id = idOf(req, 'order');
    const seen = parse(deleteBody, req.body);
    await writeOnce(db, req, trx => deleteDraft(trx, req.store, id, seen));
    res.status(204).end();
  });

  router.post('/orders/:id/submit', buyer, async (req, res) => {
    const id = idOf(req, 'order');
    const submit = {
      ...parse(submitQuery, req.query),
      ...parse(submitBody, req.body),
    };
    await writeOnce(db, req, trx => submitOrder(trx, req.store, id, submit));
    await sendDocument(res, await loadOrder(db, req.store, id));
  });
};
