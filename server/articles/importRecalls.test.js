import { strToU8, zipSync } from 'fflate';
import { bodyOf } from '../../test/client';
import { fileWith } from '../../test/files';
import { givenInvoice } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { importRecalls } from './importRecalls.js';

const server = setUpServer();
const { atorvastatin, lisinopril, bigVial, smallVials } = products;

const list = async (search = 'kind=recall') =>
  (await bodyOf(server.north.get(`/articles?${search}`))).items;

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

const importFile = content =>
  importRecalls(server.db, fileWith(content), { report: () => {} });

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

test('a recall that the wholesaler withdrew is not published by the next import', async () => {
  await importFile(download());
  await bodyOf(server.wholesaler.delete(`/articles/${(await list())[0].id}`));

  await importFile(download());

  expect(await list()).toEqual([]);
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

test.each([
  ['NDC: a) 90117032601, b) 90117040025.', [atorvastatin, smallVials]],
  ['NDC 90117 326 01', [atorvastatin]],
  ['NDC 90117326-01', [atorvastatin]],
  ['NDC 090117-326-01', [atorvastatin]],
  ['NDC 90117-400-2.', [bigVial, smallVials]],
  ['NDC # 90117-400, Brookfield', [bigVial, smallVials]],
  ['NDC 90117-400-50', []],
  ['Unit doses. The drug is from NDC # 90117-400', []],
])('"%s" links the packages that it may mean', async (text, expected) => {
  await importFile(download({ product_description: text }));

  expect(new Set((await list())[0].productIds)).toEqual(
    new Set(expected.map(product => product.id)),
  );
});

test('a lot that only the description names is kept', async () => {
  await importFile(
    download({ product_description: 'NDC 90117-326-01 Lot #: CD20' }),
  );

  expect((await list())[0].lotNumbers).toContain('CD20');
});

describe('a recall that the store has answered', () => {
  beforeEach(async () => {
    await givenInvoice(server, [[atorvastatin, 3]]);
    await importFile(download());
    const [{ id }] = await list();
    await bodyOf(
      server.north.put(`/articles/${id}/acknowledgement`, { qtyFound: 2 }),
    );
  });

  test('stays answered when it is imported again', async () => {
    await importFile(download({ classification: 'Class II' }));

    expect((await list())[0].acknowledgement.qtyFound).toBe(2);
  });

  test.each([
    ['a lot', { more_code_info: '18, CD20, Exp. 06/2028' }],
    [
      'a product',
      { product_description: `${atorvastatin.ndc} ${lisinopril.ndc}` },
    ],
  ])('comes back when FDA adds %s', async (_what, fields) => {
    await importFile(download(fields));

    expect((await list())[0].acknowledgement).toBeNull();
  });
});
