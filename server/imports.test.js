// The admin's imports, beside each other and beside buyers.
import times from 'lodash/times.js';
import { fileWith } from '../test/files';
import { givenDraft, ZESTRIL } from '../test/given';
import { startNode } from '../test/processes';
import { products } from '../test/products';
import { setUpServer } from '../test/server';
import { until } from '../test/time';
import { databaseName } from './database.js';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const start = (command, content) =>
  startNode(['server/admin.js', command, fileWith(content)], server.settings);

let portal;
beforeEach(async () => {
  portal = await server.db.transaction();
});
afterEach(() => portal.isCompleted() || portal.rollback());

const statementLike = async pattern =>
  (await server.db.raw('SHOW FULL PROCESSLIST'))[0].find(
    ({ db, Info }) =>
      db === databaseName(server.settings.DATABASE_URL) && pattern.test(Info),
  );

const NEW_PRODUCTS = times(1500, at => `N${at},ZINC`).join('\n');
const RECALL = {
  status: 'Ongoing',
  product_description: 'Zinc',
  report_date: '20260101',
};

test.each([
  ['import-catalog', 'products', `item_number,name\n${NEW_PRODUCTS}`],
  ['import-drug-names', 'drug_names', ZESTRIL],
  ['import-recalls', 'articles', JSON.stringify({ results: [RECALL] })],
])(
  'a second %s says that it is waiting, and both finish',
  async (command, table, content) => {
    await portal.raw('LOCK TABLES ?? READ', [table]);
    const runs = [start(command, content), start(command, content)];
    try {
      await until(() =>
        runs.some(({ stderr }) =>
          stderr.includes('Another import is running. Waiting for it…\n'),
        ),
      );
    } finally {
      await portal.raw('UNLOCK TABLES');
    }

    expect(await Promise.all(runs.map(run => run.ended))).toMatchObject([
      { status: 0 },
      { status: 0 },
    ]);
  },
);

describe('while an import is held up at its last row', () => {
  let run;
  beforeEach(async () => {
    await start('import-catalog', `item_number,name\n${NEW_PRODUCTS}`).ended;
    await portal('products').where({ id: lisinopril.id }).forUpdate();
    run = start(
      'import-catalog',
      [
        'item_number,name',
        `${atorvastatin.itemNumber},FIRST`,
        NEW_PRODUCTS.replaceAll('ZINC', 'IRON'),
        `${lisinopril.itemNumber},LAST`,
      ].join('\n'),
    );
    await until(() => statementLike(/'LAST'/));
  });
  afterEach(async () => {
    await portal.rollback();
    await run.ended;
  });

  test('a buyer can add the product of its first row', async () => {
    const { lines } = await givenDraft(server.north, [[atorvastatin, 1]]);

    expect(lines).toHaveLength(1);
  });

  test('a lost connection is told in one line, without the SQL', async () => {
    await server.db.raw('KILL ?', [(await statementLike(/'LAST'/)).Id]);

    expect(await run.ended).toEqual({
      status: 1,
      stderr: expect.stringMatching(
        /\nThe (connection to the )?database .{1,100}\n$/,
      ),
    });
  });
});

describe('a row that only the database refuses', () => {
  const importIt = () =>
    start(
      'import-catalog',
      `item_number,name\n${atorvastatin.itemNumber},RENAMED\n${NEW_PRODUCTS}\nE1,CRÈME\nÉ1,CRÈME`,
    ).ended;

  test('is told without the SQL', async () => {
    expect(await importIt()).toEqual({
      status: 1,
      stderr: expect.stringMatching(
        /\nThe database refused: Duplicate entry 'É1' .{1,50}\n$/,
      ),
    });
  });

  test('changes nothing', async () => {
    await importIt();

    expect(
      await server.db('products').whereIn('name', ['RENAMED', 'ZINC']),
    ).toEqual([]);
  });
});

test('while an import of recalls is held up at its last, a store can answer its first', async () => {
  const results = times(150, at => ({ ...RECALL, recall_number: `D-${at}` }));
  await start('import-recalls', JSON.stringify({ results })).ended;
  const [first, last] = await Promise.all(
    ['D-0', 'D-149'].map(recallNumber =>
      server.db('articles').where({ recallNumber }).first('id'),
    ),
  );
  await portal('articles').where(last).forUpdate();
  const run = start('import-recalls', JSON.stringify({ results }));
  await until(() => statementLike(/'D-149'/));

  const { status } = await server.north.put(
    `/articles/${first.id}/acknowledgement`,
    { qtyFound: 0 },
  );

  await portal.rollback();
  await run.ended;
  expect(status).toBe(200);
});

test('a bad report at the end of a download keeps every recall out', async () => {
  const results = times(150, at => ({ ...RECALL, recall_number: `D-${at}` }));
  results.push({ ...RECALL, recall_number: '1'.repeat(41) });

  const { status } = await start('import-recalls', JSON.stringify({ results }))
    .ended;

  expect(status).toBe(1);
  expect(await server.db('articles')).toEqual([]);
});

test('an import refuses a schema that is behind', async () => {
  const rename = (from, to) =>
    server.db('knex_migrations').where({ name: from }).update({ name: to });
  await rename('007_sync', 'another');

  const run = start('import-drug-names', ZESTRIL);
  await run.ended;
  await rename('another', '007_sync');

  expect(run.stderr).toBe(
    'The schema is not up to date. Run: npm run admin -- migrate\n',
  );
});
