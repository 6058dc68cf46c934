import { once } from 'node:events';
import { createHttpTerminator } from 'http-terminator';
import { createApp } from './app.js';
import { createContext } from './context.js';
import { explainFailure } from './database.js';
import { startJobs } from './jobs.js';
import { readSettings, serverSettings } from './settings.js';

// Longer than a load balancer's idle timeout, so that it never reuses a closing connection.
const KEEP_ALIVE_MS = 65_000;
const SHUTDOWN_GRACE_MS = 15_000;

const serve = async () => {
  const context = createContext(readSettings(serverSettings, process.env));
  const { catalog, db, logger, settings } = context;
  await catalog.refresh();

  const server = createApp(context).listen(settings.PORT);
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  const terminator = createHttpTerminator({
    server,
    gracefulTerminationTimeout: SHUTDOWN_GRACE_MS,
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
  await db.destroy();
  logger.info('stopped');
};

serve().catch(error => {
  process.stderr.write(`${explainFailure(error)}\n`);
  process.exit(1);
});
