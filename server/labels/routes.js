import {
  copiesInput,
  copiesToAddInput,
  nameInput,
  retailPriceInput,
} from '@amberline/rules/inputs';
import { BATCH_STATUSES } from '@amberline/rules/labels';
import { MAX_LABELS } from '@amberline/rules/limits';
import { z } from 'zod';
import { requireRole } from '../auth/guards.js';
import { createNamed } from '../http/createNamed.js';
import { commaList, eachOnce, idInput, idOf, parse } from '../http/input.js';
import { datedPage, pageByDate } from '../http/paging.js';
import { sendList } from '../http/sendList.js';
import { answerWrite, wantsNoBody, writeOnce } from '../http/writeOnce.js';
import {
  deleteBatch,
  editBatch,
  editItems,
  loadBatch,
  storeBatches,
  summarize,
} from './batches.js';
import { retailPriceBatches, setRetailPrices } from './retailPrices.js';

const listQuery = datedPage.extend({
  status: commaList(z.enum(BATCH_STATUSES)).default(BATCH_STATUSES),
});

const copiesByProduct = z.record(idInput, z.int());

const editBody = z.object({
  name: nameInput.optional(),
  showPrice: z.boolean().optional(),
  status: z.enum(BATCH_STATUSES).optional(),
  printed: copiesByProduct.optional(),
  printedWithPrice: z.boolean().optional(),
});

const deleteBody = z.object({ shown: copiesByProduct });

const oneForEachProduct = item =>
  eachOnce(z.array(item).max(MAX_LABELS), 'productId');

const itemsBody = z.object({
  items: oneForEachProduct(
    z
      .object({
        productId: idInput,
        copies: copiesInput.optional(),
        add: copiesToAddInput.optional(),
      })
      .refine(
        ({ copies, add }) => (copies === undefined) !== (add === undefined),
        'Give either copies or add.',
      ),
  ),
  removed: z.array(idInput).max(MAX_LABELS).default([]),
});

const pricesBody = z.object({
  items: oneForEachProduct(
    z.object({ productId: idInput, price: retailPriceInput.nullable() }),
  ),
});

export const labelRoutes = (router, { db }) => {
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

  router.post('/label-batches/:id/delete', shelfManager, async (req, res) => {
    const id = idOf(req, 'batch');
    const { shown } = parse(deleteBody, req.body);
    await writeOnce(db, req, trx => deleteBatch(trx, req.store, id, shown));
    res.status(204).end();
  });

  router.get('/retail-prices', async (req, res) => {
    await sendList(res, { batches: retailPriceBatches(db, req.store) });
  });

  router.patch('/retail-prices', shelfManager, async (req, res) => {
    const { items } = parse(pricesBody, req.body);
    await writeOnce(db, req, trx => setRetailPrices(trx, req.store, items));
    if (wantsNoBody(req)) {
      res.status(204).end();
    } else {
      await sendList(res, { batches: retailPriceBatches(db, req.store) });
    }
  });
};
