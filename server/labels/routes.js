import { copiesInput, nameInput } from '@amberline/rules/inputs';
import { BATCH_STATUSES } from '@amberline/rules/labels';
import { MAX_LABELS } from '@amberline/rules/limits';
import { Router } from 'express';
import { z } from 'zod';
import { requireRole } from '../auth/guards.js';
import { createNamed } from '../http/createNamed.js';
import { commaList, eachOnce, idInput, idOf, parse } from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';
import { answerWrite, writeOnce } from '../http/writeOnce.js';
import {
  deleteBatch,
  editBatch,
  editItems,
  loadBatch,
  storeBatches,
  summarize,
} from './batches.js';

const listQuery = datedPage.extend({
  status: commaList(z.enum(BATCH_STATUSES)).default(BATCH_STATUSES),
});

const editBody = z.object({
  name: nameInput.optional(),
  showPrice: z.boolean().optional(),
  status: z.enum(BATCH_STATUSES).optional(),
  printed: z.record(idInput, z.int()).optional(),
});

const itemsBody = z.object({
  items: eachOnce(
    z
      .array(z.object({ productId: idInput, copies: copiesInput }))
      .max(MAX_LABELS),
    'productId',
  ),
  removed: z.array(idInput).max(MAX_LABELS).default([]),
});

export const labelRoutes = ({ db }) => {
  const router = Router();
  const shelfManager = requireRole('shelf_manager');

  router.get('/label-batches', async (req, res) => {
    const { status, ...page } = parse(listQuery, req.query);
    const { items, nextCursor } = await pageByDate(
      storeBatches(db, req.store).whereIn('status', status),
      page,
      {
        table: 'label_batches',
        column: 'createdAt',
      },
    );
    res.json({ items: await summarize(db, items), nextCursor });
  });

  router.post('/label-batches', shelfManager, async (req, res) => {
    const id = await createNamed(db, req, {
      table: 'label_batches',
      namePrefix: 'Labels',
    });
    res.status(201).json(await loadBatch(db, req.store, id));
  });

  router.get('/label-batches/:id', async (req, res) => {
    res.json(await loadBatch(db, req.store, idOf(req, 'batch')));
  });

  router.patch('/label-batches/:id', shelfManager, async (req, res) => {
    const id = idOf(req, 'batch');
    const edit = parse(editBody, req.body);
    await writeOnce(db, req, trx => editBatch(trx, req.store, id, edit));
    await answerWrite(req, res, () => loadBatch(db, req.store, id));
  });

  router.put('/label-batches/:id/items', shelfManager, async (req, res) => {
    const id = idOf(req, 'batch');
    const edit = parse(itemsBody, req.body);
    await writeOnce(db, req, trx => editItems(trx, req.store, id, edit));
    await answerWrite(req, res, () => loadBatch(db, req.store, id));
  });

  router.delete('/label-batches/:id', shelfManager, async (req, res) => {
    await writeOnce(db, req, trx =>
      deleteBatch(trx, req.store, idOf(req, 'batch')),
    );
    res.status(204).end();
  });

  return router;
};
