import { openDatabaseLink } from '../../test/databaseLink';
import { startNode } from '../../test/processes';
import { dropTables, restoreDatabase } from '../../test/released';
import { setUpEmptyServer } from '../../test/server';
import { connect } from '../database.js';
import { migrate } from './migrate.js';

const { settings } = setUpEmptyServer();
const db = connect(settings.DATABASE_URL);

const LONG_TEST_MS = 300_000;

beforeEach(() => dropTables(db));
afterAll(() => db.destroy());

const tableNames = async () =>
  (await db.raw('SHOW TABLES'))[0].flatMap(Object.values);

/** Each table's definition and rows, without the times and counters that differ from run to run. */
const contents = async () => {
  const tables = {};
  for (const table of await tableNames()) {
    const [[created]] = await db.raw('SHOW CREATE TABLE ??', [table]);
    const [columns] = await db.raw('SHOW COLUMNS FROM ??', [table]);
    const steady = columns
      .filter(({ Type, Extra }) => !/time|auto_increment/.test(Type + Extra))
      .map(column => column.Field);
    tables[table] = {
      definition: created['Create Table'].replace(/ AUTO_INCREMENT=\d+/, ''),
      rows: await db(table).select(steady).orderBy(steady),
    };
  }
  return tables;
};

const progress = async () =>
  JSON.stringify(
    await Promise.all(
      (await tableNames())
        .filter(table => table.includes('migration'))
        .map(table => db(table)),
    ),
  );

/** Cuts `migrate` off one statement later each time, starting over whenever it has got further. */
const migrateThroughEveryCut = async () => {
  const link = await openDatabaseLink(settings.DATABASE_URL);
  const linked = connect(link.url);
  try {
    for (let statements = 1; ; statements++) {
      const before = await progress();
      await linked.raw('SELECT 1');
      link.cutAfter(statements);
      try {
        return await migrate(linked);
      } catch (error) {
        const wasCutOff = error.fatal;
        if (!wasCutOff) {
          throw error;
        }
      }
      if ((await progress()) !== before) {
        statements = 0;
      }
    }
  } finally {
    await linked.destroy();
    link.close();
  }
};

test.each([
  ['an empty database', dropTables],
  ["1.0's database", restoreDatabase],
])(
  'on %s, a migrate that is cut off at every statement ends as an unbroken one does',
  async (_name, reset) => {
    await reset(db);
    await migrate(db);
    const unbroken = await contents();
    await reset(db);

    await migrateThroughEveryCut();

    expect(await contents()).toEqual(unbroken);
  },
  LONG_TEST_MS,
);

test('of two migrates at once, one does the work and the other waits for it', async () => {
  const runs = await Promise.all([migrate(db), migrate(db)]);

  expect(runs).toContainEqual([]);
  expect(runs).toContainEqual(await db('knex_migrations').pluck('name'));
});

test("a table of the portal's own is never taken for ours", async () => {
  await db.raw('CREATE TABLE stores (portalId INT)');

  await expect(migrate(db)).rejects.toThrow('already exists');
  await expect(migrate(db)).rejects.toThrow('already exists');
});

test.each([
  ['an empty database', dropTables],
  ["1.0's schema", restoreDatabase],
  [
    'a schema that lacks one migration',
    async () => {
      await migrate(db);
      await db('knex_migrations').orderBy('id', 'desc').limit(1).update({
        name: 'another',
      });
    },
  ],
])('the server refuses to start on %s', async (_name, prepare) => {
  await prepare(db);

  expect(await startNode(['server/main.js'], settings).ended).toEqual({
    status: 1,
    stderr: 'The schema is not up to date. Run: npm run admin -- migrate\n',
  });
});
