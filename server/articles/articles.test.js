import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { addDays } from 'date-fns';
import { strToU8, zipSync } from 'fflate';
import { bodyOf } from '../../test/client';
import {
  dateIn,
  givenArticle,
  givenInvoice,
  givenPromotion,
  givenRecall,
} from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { importRecalls } from './importRecalls.js';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const list = async (search = 'kind=recall') =>
  (await bodyOf(server.north.get(`/articles?${search}`))).items;

test('HTML that the portal wrote straight to the table is made safe', async () => {
  await givenArticle(server);
  await server.db('articles').update({
    body: '<p onclick="x()">Hi<script>x()</script><a href="javascript:x()">there</a></p>',
  });

  expect((await list('kind=news'))[0].body).toBe('<p>Hi<a>there</a></p>');
});

test('an article dated in the future is not shown yet', async () => {
  await givenArticle(server, { publishedAt: addDays(Date.now(), 1) });

  expect(await list('')).toEqual([]);
});

test.each([
  [-360, true],
  [-370, false],
])(
  'a purchase %i days from today makes affected %s',
  async (days, affected) => {
    await givenInvoice(server, [[atorvastatin, 3]], { date: dateIn(days) });
    await givenRecall(server, atorvastatin);

    expect((await list())[0].affected).toBe(affected);
  },
);

describe('with an old recall that affects the store and a new one that does not', () => {
  beforeEach(async () => {
    await givenInvoice(server, [[atorvastatin, 3]]);
    await givenRecall(server, atorvastatin, {
      publishedAt: addDays(Date.now(), -50),
    });
    await givenRecall(server, lisinopril);
  });

  test('the affected one comes first, across pages', async () => {
    const pages = [
      await list('kind=recall&limit=1'),
      await list('kind=recall&limit=1&cursor=1'),
    ];

    expect(pages).toMatchObject([[{ affected: true }], [{ affected: false }]]);
  });

  test('it names the invoice and the quantity', async () => {
    expect(await list('affected=true')).toMatchObject([
      { purchases: [{ number: '9001', qtyShipped: 3 }] },
    ]);
  });

  test('only it is a notification', async () => {
    expect(
      (await bodyOf(server.north.get('/notifications'))).items,
    ).toMatchObject([{ title: `Recall: Recall of ${atorvastatin.name}` }]);
  });
});

test('"All lots" given as a lot number means checking all lots', async () => {
  await givenRecall(server, atorvastatin, { lotNumbers: ['All lots'] });

  expect((await list())[0].checkAllLots).toBe(true);
});

test('only running promotions are listed', async () => {
  await givenPromotion(server, atorvastatin, '3.99');
  await givenPromotion(server, lisinopril, '3.99', {
    title: 'Over',
    startsAt: dateIn(-9),
    endsAt: dateIn(-3),
  });

  expect((await bodyOf(server.north.get('/promotions'))).items).toMatchObject([
    { productIds: [atorvastatin.id] },
  ]);
});

describe('importing from openFDA', () => {
  const folder = mkdtempSync(join(tmpdir(), 'amberline-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  const download = fields =>
    JSON.stringify({
      results: [
        {
          recall_number: 'D-0001-2026',
          status: 'Ongoing',
          report_date: '20260114',
          product_description: 'Atorvastatin <20 mg>, NDC 90117-326-01',
          code_info: 'Lot #: AB17, Exp. 05/2028; AB',
          more_code_info: '18, Exp. 06/2028',
          openfda: { package_ndc: [lisinopril.ndc] },
          ...fields,
        },
      ],
    });

  const importFile = content => {
    writeFileSync(join(folder, 'recalls'), content);
    return importRecalls(server.db, join(folder, 'recalls'), {
      report: () => {},
    });
  };

  test.each([
    ['plain', download()],
    ['zipped', zipSync({ 'drug-enforcement.json': strToU8(download()) })],
  ])(
    'a %s download gives the NDCs and lots in its text',
    async (_how, content) => {
      await importFile(content);

      expect(await list('q=D-0001')).toMatchObject([
        {
          productIds: [atorvastatin.id],
          lotNumbers: ['AB17', 'AB18'],
          checkAllLots: false,
        },
      ]);
    },
  );

  test('importing again updates the recall and adds no second', async () => {
    await importFile(download());
    await importFile(download({ status: 'Terminated' }));

    expect(await list()).toMatchObject([{ isTerminated: true }]);
  });

  test("where lots can't be told, all are to be checked and FDA's wording is shown as text", async () => {
    await importFile(
      download({ code_info: 'Everything <sold> in May', more_code_info: '' }),
    );

    expect(await list()).toMatchObject([
      {
        checkAllLots: true,
        body: expect.stringContaining('Everything &lt;sold&gt; in May'),
      },
    ]);
  });

  test('another kind of JSON is refused by name', async () => {
    await expect(importFile('{"rows":[]}')).rejects.toThrow(
      "not openFDA's drug enforcement download",
    );
  });
});
