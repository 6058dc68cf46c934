import { once } from 'node:events';
import { createHttpTerminator } from 'http-terminator';
import pTimeout from 'p-timeout';
import { createApp } from './app.js';
import { createContext } from './context.js';
import { explainFailure } from './databaseErrors.js';
import { httpServerFor } from './http/httpServer.js';
import { startJobs } from './jobs.js';
import { refuseOldSchema } from './migrations/migrate.js';
import { readSettings, serverSettings } from './settings.js';

// Longer than a load balancer's idle timeout, so that it never reuses a closing connection.
const KEEP_ALIVE_MS = 65_000;
// Together these stay within the 15 seconds that a stop may take.
const FINISH_REQUESTS_MS = 13_500;
const CLOSE_MS = 1000;

const serve = async () => {
  const context = createContext(readSettings(serverSettings, process.env));
  const { catalog, db, logger, priceGuide, settings } = context;
  await refuseOldSchema(db);
  await Promise.all([catalog.refresh(), priceGuide.refresh()]);

  const server = httpServerFor(createApp(context)).listen(settings.PORT);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  const terminator = createHttpTerminator({
    server,
    gracefulTerminationTimeout: FINISH_REQUESTS_MS,
  });
  await once(server, 'listening');
  const stopJobs = startJobs(context);
  const stopSignal = Promise.race([
    once(process, 'SIGTERM'),
    once(process, 'SIGINT'),
  ]);
  logger.info({ port: server.address().port }, 'listening');

  await stopSignal;
  stopJobs();
  await terminator.terminate();
  await pTimeout(Promise.all([context.workers.stop(), db.destroy()]), {
    milliseconds: CLOSE_MS,
    message: false,
  });
  logger.info('stopped');
  // A connection to a database that hangs would keep the process alive.
  process.exit(0);
};

serve().catch(error => {
  process.stderr.write(`${explainFailure(error)}\n`);
  process.exit(1);
});
