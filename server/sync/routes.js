import { Router } from 'express';
import { areaVersionsLoader } from './areas.js';
import { OPEN_WORK } from './openWork.js';

export const syncRoutes = context => {
  const router = Router();
  const loadAreaVersions = areaVersionsLoader(context);

  router.get('/sync', async (req, res) => {
    res.json({ versions: await loadAreaVersions(req) });
  });

  for (const [name, loadVersions] of Object.entries(OPEN_WORK)) {
    router.get(`/sync/${name}`, async (req, res) => {
      res.json({
        items: await loadVersions(context.db, req.store),
        nextCursor: null,
      });
    });
  }

  return router;
};
