// A real server on a database of its own, for one test file. Each test starts from the same rows.
import { randomUUID } from 'node:crypto';
import { createDatabase, dropDatabase } from '../dev/database';
import { createApp } from '../server/app';
import { hashPassword } from '../server/auth/passwords';
import { createContext } from '../server/context';
import { insertAll } from '../server/database';
import { httpServerFor } from '../server/http/httpServer';
import { createLogger } from '../server/http/logging';
import { migrate } from '../server/migrations/migrate';
import { apiClient } from './client';
import { listen } from './listen';
import { products } from './products';

export const PASSWORD = randomUUID();

const ALL_ROLES = 'buyer,receiver,shelf_manager';

export const NORTH = {
  id: randomUUID(),
  accountNumber: '100',
  name: 'North Pharmacy',
  priceTier: 'standard',
  timeZone: 'America/New_York',
};
export const SOUTH = {
  id: randomUUID(),
  accountNumber: '200',
  name: 'South Pharmacy',
  priceTier: 'gold',
  timeZone: 'America/Chicago',
};

const USERS = [
  {
    username: 'north',
    displayName: 'North Manager',
    storeId: NORTH.id,
    roles: ALL_ROLES,
  },
  {
    username: 'colleague',
    displayName: 'North Colleague',
    storeId: NORTH.id,
    roles: ALL_ROLES,
  },
  {
    username: 'trainee',
    displayName: 'North Trainee',
    storeId: NORTH.id,
    roles: '',
  },
  {
    username: 'south',
    displayName: 'South Manager',
    storeId: SOUTH.id,
    roles: ALL_ROLES,
  },
];

const makeSettings = () => ({
  DATABASE_URL: new URL(
    `/amberline_test_${randomUUID().slice(0, 8)}`,
    process.env.DATABASE_URL ?? 'mysql://root@127.0.0.1:3306',
  ).href,
  TOKEN_SECRET: randomUUID(),
  WHOLESALER_API_KEY: randomUUID(),
  COMMUNITY_URL: 'https://community.example/sso',
  COMMUNITY_SECRET: randomUUID(),
  LETTERHEAD: 'Test Wholesale|1 Depot Road',
  TRUSTED_PROXIES: 0,
});

const emptyTables = db =>
  db.transaction(async trx => {
    const [rows] = await trx.raw('SHOW TABLES');
    await trx.raw('SET FOREIGN_KEY_CHECKS = 0');
    for (const table of rows
      .flatMap(Object.values)
      .filter(name => !name.startsWith('knex'))) {
      await trx(table).delete();
    }
    await trx.raw('SET FOREIGN_KEY_CHECKS = 1');
  });

/** A server on an empty database. It has the context, its `url` and `logs`, and an API client for the `wholesaler` and a `stranger`. */
export const setUpEmptyServer = () => {
  const logs = [];
  const context = createContext(makeSettings(), {
    logger: createLogger('info', { write: line => logs.push(line) }),
    sharedMs: { versions: 1, prices: 1, stock: 1 },
  });
  const { db, settings, sessions } = context;
  const server = { ...context, logs, app: createApp(context) };
  let listener;

  /** Gives the server an API client for this row of `users`, under the username. */
  server.addClient = async user => {
    server[user.username] = apiClient(
      server.url,
      (await sessions.open(user)).token,
    );
  };

  beforeAll(async () => {
    await createDatabase(settings.DATABASE_URL);
    listener = await listen(server.app, httpServerFor);
    server.url = listener.url;
    server.stranger = apiClient(server.url);
    server.wholesaler = apiClient(
      `${server.url}/wholesaler`,
      settings.WHOLESALER_API_KEY,
    );
  });

  afterAll(async () => {
    listener?.close();
    await context.workers.stop();
    await db.destroy();
    await dropDatabase(settings.DATABASE_URL);
  });

  return server;
};

/** A server with two stores and the test products, and an API client for each user. */
export const setUpServer = () => {
  const server = setUpEmptyServer();
  const { db, catalog, logs } = server;
  let passwordHash;

  server.addProducts = async list => {
    await db('products').insert(
      list.map(({ unitPrice, qtyAvailable, innerNdcs, ...product }) => ({
        ...product,
        innerNdcs: innerNdcs.join(' '),
      })),
    );
    await db('stock').insert(
      list.map(({ id, qtyAvailable }) => ({ productId: id, qtyAvailable })),
    );
    await insertAll(
      db,
      'prices',
      list
        .filter(product => product.unitPrice)
        .map(({ id, unitPrice }) => ({
          productId: id,
          tier: 'standard',
          unitPrice,
        })),
    );
    await catalog.refresh();
  };

  beforeAll(async () => {
    await migrate(db);
    passwordHash = await hashPassword(PASSWORD);
  });

  beforeEach(async () => {
    logs.length = 0;
    await emptyTables(db);
    await db('stores').insert([NORTH, SOUTH]);
    for (const fields of USERS) {
      const user = { id: randomUUID(), passwordHash, ...fields };
      await db('users').insert(user);
      await server.addClient(user);
    }
    await server.addProducts(Object.values(products));
  });

  /** A new client for the user, such as after the clock has moved. */
  server.signIn = async username => {
    const { body } = await server.stranger.post('/auth/login', {
      username,
      password: PASSWORD,
    });
    return { ...apiClient(server.url, body.token), ...body };
  };

  return server;
};

/** A second server beside a test's own, with the `options` of its context. Answers `{ url, stop }`. */
export const startSecondServer = async (settings, options) => {
  const context = createContext(settings, options);
  const { url, close } = await listen(createApp(context), httpServerFor);
  return {
    url,
    stop: () => {
      close();
      return context.db.destroy();
    },
  };
};
