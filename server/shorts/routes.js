import { countInput } from '@amberline/rules/inputs';
import { MAX_LINES } from '@amberline/rules/limits';
import { z } from 'zod';
import { requireRole } from '../auth/guards.js';
import { idInput, parse } from '../http/input.js';
import { sendList } from '../http/sendList.js';
import { wantsNoBody, writeOnce } from '../http/writeOnce.js';
import { dismissShorts, shortBatches } from './queries.js';

const dismissal = z.object({
  orderId: idInput,
  productId: idInput,
  dismissedQty: countInput,
});

const dismissBody = z.object({ items: z.array(dismissal).max(MAX_LINES) });

export const shortRoutes = (router, { db }) => {
  const sendShorts = ({ store }, res) =>
    sendList(res, { batches: shortBatches(db, store) });

  router.get('/shorts', sendShorts);

  router.patch('/shorts', requireRole('buyer'), async (req, res) => {
    const { items } = parse(dismissBody, req.body);
    await writeOnce(db, req, trx => dismissShorts(trx, req.store, items));
    if (wantsNoBody(req)) {
      res.status(204).end();
    } else {
      await sendShorts(req, res);
    }
  });
};
