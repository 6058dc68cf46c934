import { areaVersionsLoader } from './areas.js';
import { OPEN_WORK } from './openWork.js';
import {
  loadPurchaseVersions,
  noticeVersionsLoader,
} from './recallVersions.js';

export const syncRoutes = (router, context) => {
  const loadAreaVersions = areaVersionsLoader(context);
  const lists = {
    ...OPEN_WORK,
    recalls: noticeVersionsLoader(),
    purchases: loadPurchaseVersions,
  };

  router.get('/sync', async (req, res) => {
    res.json({ versions: await loadAreaVersions(req) });
  });

  for (const [name, loadVersions] of Object.entries(lists)) {
    router.get(`/sync/${name}`, async (req, res) => {
      res.json({
        items: await loadVersions(context.db, req.store),
        nextCursor: null,
      });
    });
  }
};
