import querystring from 'node:querystring';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import pickBy from 'lodash/pickBy.js';
import pTimeout from 'p-timeout';
import { accountWholesalerRoutes } from './accounts/wholesalerRoutes.js';
import { appErrorRoutes } from './appErrors/routes.js';
import { articleRoutes } from './articles/routes.js';
import { articleWholesalerRoutes } from './articles/wholesalerRoutes.js';
import { requireUser, requireWholesaler } from './auth/guards.js';
import { authRoutes } from './auth/routes.js';
import { buyingRoutes } from './buying/routes.js';
import { catalogCopyRoutes } from './catalog/copyRoutes.js';
import { catalogRoutes } from './catalog/routes.js';
import { catalogWholesalerRoutes } from './catalog/wholesalerRoutes.js';
import { claimRoutes } from './claims/routes.js';
import { claimWholesalerRoutes } from './claims/wholesalerRoutes.js';
import { communityRoutes } from './community/routes.js';
import { queueBackgroundRequests } from './http/background.js';
import { answerError, databaseDown, notFound } from './http/errors.js';
import { jsonBody } from './http/jsonBody.js';
import { logRequests } from './http/logging.js';
import { createWriteTurns } from './http/writeTurns.js';
import { invoiceRoutes } from './invoices/routes.js';
import { invoiceWholesalerRoutes } from './invoices/wholesalerRoutes.js';
import { labelRoutes } from './labels/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { orderRoutes } from './orders/routes.js';
import { orderWholesalerRoutes } from './orders/wholesalerRoutes.js';
import { packRoutes } from './packs/routes.js';
import { promotionRoutes } from './promotions/routes.js';
import { promotionWholesalerRoutes } from './promotions/wholesalerRoutes.js';
import { receivingRoutes } from './receiving/routes.js';
import { receivingWholesalerRoutes } from './receiving/wholesalerRoutes.js';
import { shortRoutes } from './shorts/routes.js';
import { syncRoutes } from './sync/routes.js';
import { uploadRoutes } from './upload/routes.js';

const HEALTH_WAIT_MS = 1500;

const STORE_AREAS = [
  syncRoutes,
  catalogRoutes,
  catalogCopyRoutes,
  orderRoutes,
  buyingRoutes,
  shortRoutes,
  uploadRoutes,
  invoiceRoutes,
  receivingRoutes,
  claimRoutes,
  packRoutes,
  labelRoutes,
  promotionRoutes,
  articleRoutes,
  notificationRoutes,
  communityRoutes,
];

const WHOLESALER_AREAS = [
  accountWholesalerRoutes,
  catalogWholesalerRoutes,
  promotionWholesalerRoutes,
  orderWholesalerRoutes,
  invoiceWholesalerRoutes,
  receivingWholesalerRoutes,
  claimWholesalerRoutes,
  articleWholesalerRoutes,
];

// They share one, since a request waits a turn of the event loop for each router that it passes.
const routerOf = (areas, context) => {
  const router = express.Router();
  areas.forEach(addRoutes => addRoutes(router, context));
  return router;
};

const noStore = (_req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  next();
};

const noSuchRoute = () => {
  throw notFound('route');
};

export const createApp = context => {
  const { db, logger, sessions, settings } = context;
  const app = express();
  app.locals.inWriteTurn = createWriteTurns();
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.set('etag', false);
  // "?status=" means the same as no status.
  app.set('query parser', search => pickBy(querystring.parse(search)));
  // Helmet's other headers are for web pages, and this server has none.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  app.use(logRequests(logger), compression(), noStore);

  app.get('/health', async (_req, res) => {
    await pTimeout(db.raw('SELECT 1'), { milliseconds: HEALTH_WAIT_MS }).catch(
      () => {
        throw databaseDown();
      },
    );
    res.json({ status: 'ok' });
  });

  app.use(
    '/auth',
    express.json({ limit: '1mb' }),
    routerOf([authRoutes], context),
  );
  appErrorRoutes(app, context);

  // Every route below is guarded, and a body is read only once its sender is known.
  app.use(
    '/wholesaler',
    requireWholesaler(settings.WHOLESALER_API_KEY),
    jsonBody,
    routerOf(WHOLESALER_AREAS, context),
    noSuchRoute,
  );

  // The line comes first, so that turning a fleet away asks nothing of the database.
  app.use(queueBackgroundRequests(), requireUser(sessions), jsonBody);
  app.use(routerOf(STORE_AREAS, context), noSuchRoute);

  app.use(answerError);
  return app;
};
