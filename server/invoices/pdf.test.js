import { execFileSync } from 'node:child_process';
import { bodyOf } from '../../test/client';
import { givenInvoice, inPlaceOf } from '../../test/given';
import { makeProduct, products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin, brandStatin, lisinopril, bigVial, smallVials } = products;

// In a process of its own, since PDF.js needs real ES modules.
const READ_PAGES = `
  require('unpdf').extractText(new Uint8Array(fs.readFileSync(0))).then(({ text }) => console.log(JSON.stringify(text)))`;

const pagesOf = async (lines, fields) => {
  const { id } = await givenInvoice(server, lines, fields);
  const input = await bodyOf(server.north.get(`/invoices/${id}/pdf`));
  return JSON.parse(
    execFileSync(process.execPath, ['-e', READ_PAGES], { input })
      .toString()
      .trim()
      .split('\n')
      .at(-1),
  );
};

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

  expect(pages.map(page => page.includes('NDC or UPC'))).toEqual(
    Array(5).fill(true),
  );
});

test('the PDF has the charges, and a total that includes them', async () => {
  const charges = [{ description: 'Freight', amount: '5.00' }];

  expect((await pagesOf([[atorvastatin, 2]], { charges }))[0]).toMatch(
    /Freight \$5\.00.*Total \$14\.00/s,
  );
});

test('the PDF has the due date', async () => {
  expect((await pagesOf([], { dueDate: '2027-02-10' }))[0]).toContain(
    'Due February 10, 2027',
  );
});

test("a credit memo's PDF says what it is", async () => {
  const charges = [{ description: 'Rebate', amount: '-3.00' }];

  expect((await pagesOf([], { charges }))[0]).toMatch(
    /Credit memo 9001.*Total -\$3\.00/s,
  );
});

test('the PDF tells 25 small vials from one large one', async () => {
  expect(
    (
      await pagesOf([
        [bigVial, 1],
        [smallVials, 1],
      ])
    )[0],
  ).toMatch(/50 ML, Alder.*50 ML, pack of 25/s);
});

test('the PDF says what a substitute stands for', async () => {
  expect(
    (await pagesOf([[inPlaceOf(brandStatin, atorvastatin), 1]]))[0],
  ).toContain('In place of STATORA');
});
