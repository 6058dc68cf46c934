import { execFileSync } from 'node:child_process';
import { bodyOf } from '../../test/client';
import { givenInvoice } from '../../test/given';
import { makeProduct, products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin, brandStatin, lisinopril } = products;

// In a process of its own, since PDF.js needs real ES modules.
const READ_PAGES = `
  require('unpdf').extractText(new Uint8Array(fs.readFileSync(0))).then(({ text }) => console.log(JSON.stringify(text)))`;

const pagesOf = async lines => {
  const { id } = await givenInvoice(server, lines);
  const input = await bodyOf(server.north.get(`/invoices/${id}/pdf`));
  return JSON.parse(
    execFileSync(process.execPath, ['-e', READ_PAGES], { input })
      .toString()
      .trim()
      .split('\n')
      .at(-1),
  );
};

const numbersFor = async search =>
  (await bodyOf(server.north.get(`/invoices?${search}`))).items.map(
    invoice => invoice.number,
  );

test('a date range includes both its ends', async () => {
  for (const day of ['01', '02', '03', '04']) {
    await givenInvoice(server, [], { number: day, date: `2026-05-${day}` });
  }

  expect(await numbersFor('from=2026-05-02&to=2026-05-03&number=')).toEqual([
    '03',
    '02',
  ]);
});

test('invoices of one day are paged without a repeat', async () => {
  await givenInvoice(server, [], { number: 'A' });
  await givenInvoice(server, [], { number: 'B' });

  const { nextCursor } = await bodyOf(server.north.get('/invoices?limit=1'));

  expect(await numbersFor(`cursor=${nextCursor}`)).toEqual(['A']);
});

test('a percent sign in a number search is no wildcard', async () => {
  await givenInvoice(server, []);

  expect(await numbersFor('number=%25')).toEqual([]);
});

test('the PDF of 3 × 19.99 and 7 × 4.35 totals 90.42', async () => {
  expect(
    (
      await pagesOf([
        [brandStatin, 3],
        [lisinopril, 7],
      ])
    )[0],
  ).toContain('Total $90.42');
});

test('the PDF has the letterhead, the store and the NDCs', async () => {
  expect((await pagesOf([[atorvastatin, 1]]))[0]).toMatch(
    /Test Wholesale.*North Pharmacy.*90117-326-01/s,
  );
});

test('the PDF keeps accents', async () => {
  const cream = makeProduct('7', 'CRÈME ČAJ 5 μg', null);
  await server.addProducts([cream]);

  expect((await pagesOf([[cream, 1]]))[0]).toContain('CRÈME ČAJ 5 μg');
});

test('every page of a long PDF has the column titles', async () => {
  const pages = await pagesOf(Array(100).fill([atorvastatin, 1]));

  expect(pages.map(page => page.includes('NDC or UPC'))).toEqual([
    true,
    true,
    true,
    true,
  ]);
});
