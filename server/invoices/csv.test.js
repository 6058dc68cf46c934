import Papa from 'papaparse';
import { bodyOf } from '../../test/client';
import { givenInvoice } from '../../test/given';
import { makeProduct, products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin } = products;

const fileFor = (search = '', client = server.north) =>
  bodyOf(client.get(`/invoices.csv?${search}`));

const rowsFor = async (...request) =>
  Papa.parse(String(await fileFor(...request)), {
    header: true,
    skipEmptyLines: true,
  }).data;

const givenCharge = (description, amount, fields) =>
  givenInvoice(server, [], { charges: [{ description, amount }], ...fields });

test('there is a row for each line and each charge', async () => {
  await givenInvoice(server, [[atorvastatin, 2]], {
    charges: [{ description: 'Freight', amount: '5.00' }],
  });

  expect(await rowsFor()).toMatchObject([
    { Invoice: '9001', NDC: '90117-326-01', Quantity: '2', Amount: '9.00' },
    { Invoice: '9001', Description: 'Freight', Quantity: '', Amount: '5.00' },
  ]);
});

test('only the period is in it, oldest first', async () => {
  for (const date of ['2026-06-01', '2026-05-31', '2026-05-01', '2026-04-30']) {
    await givenCharge('Fee', '1.00', { number: `N${date}`, date });
  }

  expect(
    (await rowsFor('from=2026-05-01&to=2026-05-31')).map(row => row.Date),
  ).toEqual(['2026-05-01', '2026-05-31']);
});

test("another store's invoices are not in it", async () => {
  await givenCharge('Fee', '1.00');

  expect(await rowsFor('', server.south)).toEqual([]);
});

test('an NDC of bare digits gets hyphens, so that Excel keeps its zeros', async () => {
  const bare = makeProduct('7', 'WARFARIN 5 MG TABLET', '00093227701');
  await server.addProducts([bare]);
  await givenInvoice(server, [[bare, 1]]);

  expect(await rowsFor()).toMatchObject([{ NDC: '00093-2277-01' }]);
});

test.each([
  '=SUM(A1:A9)',
  '+1',
  '-2+3',
  '@cmd',
  '=1\n2',
  '00417',
  '12E5',
  '3-15',
])('a spreadsheet is kept from taking %j for anything but text', async text => {
  await givenCharge(text, '1.00');

  expect(await rowsFor()).toMatchObject([{ Description: `'${text}` }]);
});

test('commas, quotes and accents come through', async () => {
  await givenCharge('Crème, "cold" pack', '1.00');

  expect(await rowsFor()).toMatchObject([
    { Description: 'Crème, "cold" pack' },
  ]);
});

test('it starts with the mark by which Excel knows UTF-8', async () => {
  expect([...(await fileFor()).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('a credit stays a number', async () => {
  await givenCharge('Rebate', '-3.50');

  expect(await rowsFor()).toMatchObject([
    { Type: 'Credit memo', Amount: '-3.50' },
  ]);
});
