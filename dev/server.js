// The local stand-in for the wholesaler's backend: the real API on a database of fixtures.
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { createApp } from '../server/app.js';
import { createContext } from '../server/context.js';
import { startJobs } from '../server/jobs.js';
import { migrate } from '../server/migrations/migrate.js';
import { clientFor } from './client.js';
import { communitySite } from './communitySite.js';
import { loadFixtures } from './loadFixtures.js';
import { HOST, ORIGIN, PORT, settings } from './settings.js';
import { runWarehouse } from './warehouse.js';

const serve = async () => {
  const context = createContext(settings);
  const { db, catalog, priceGuide } = context;
  await migrate(db);

  const app = express();
  app.use(
    '/pictures',
    express.static(
      fileURLToPath(new URL('./fixtures/pictures', import.meta.url)),
    ),
  );
  app.get('/community-site', communitySite(settings.COMMUNITY_SECRET));
  app.use(createApp(context));
  await once(app.listen(PORT, HOST), 'listening');

  const wholesaler = clientFor(
    `${ORIGIN}/wholesaler`,
    settings.WHOLESALER_API_KEY,
  );
  if (!(await db('stores').first())) {
    await loadFixtures(db, wholesaler);
    console.log('Filled the dev database.');
  }
  await Promise.all([catalog.refresh(), priceGuide.refresh()]);
  startJobs(context);
  runWarehouse(db, wholesaler);
  console.log(`Ready on ${ORIGIN}`);
};

serve();
