import { bodyOf } from '../../test/client';
import { givenDraft, givenInvoice } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { blisters } = products;

const FREIGHT_AND_TAX = [
  { description: 'Freight', amount: '5.00' },
  { description: 'Sales tax', amount: '1.00' },
];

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

test.each(['#700101', '# 700101', 'Invoice #700101'])(
  '%j finds its invoice',
  async typed => {
    await givenInvoice(server, [], { number: '700101' });

    expect(await numbersFor(`number=${encodeURIComponent(typed)}`)).toEqual([
      '700101',
    ]);
  },
);

test('$10 of goods with freight and tax totals $16', async () => {
  expect(
    await givenInvoice(server, [[blisters, 1]], { charges: FREIGHT_AND_TAX }),
  ).toMatchObject({ total: '16.00', charges: FREIGHT_AND_TAX });
});

test('sending an invoice again replaces its charges', async () => {
  await givenInvoice(server, [[blisters, 1]], { charges: FREIGHT_AND_TAX });

  expect(await givenInvoice(server, [[blisters, 1]])).toMatchObject({
    total: '10.00',
    charges: [],
  });
});

test('a credit memo needs no lines', async () => {
  const memo = {
    accountNumber: '100',
    date: '2026-05-01',
    charges: [{ description: 'Rebate', amount: '-3' }],
  };

  expect(
    await bodyOf(server.wholesaler.put('/invoices/CM-1', memo)),
  ).toMatchObject({ total: '-3.00' });
});

test('a credit memo for goods has no tote to receive', async () => {
  expect(await givenInvoice(server, [[blisters, -1, null]])).toMatchObject({
    total: '-10.00',
    totes: [],
  });
});

test("what the portal's total holds beyond its lines is shown as a charge", async () => {
  const { id } = await givenInvoice(server, [[blisters, 1]]);

  await server.db('invoices').update({ total: '16.00' });

  expect((await bodyOf(server.north.get(`/invoices/${id}`))).charges).toEqual([
    { description: 'Not itemized', amount: '6.00' },
  ]);
});

test("a period's total covers every page, less its credits", async () => {
  await givenInvoice(server, [[blisters, 9]], {
    number: 'EARLY',
    date: '2026-04-30',
  });
  await givenInvoice(server, [[blisters, 3]], {
    number: 'A',
    date: '2026-05-01',
  });
  await givenInvoice(server, [[blisters, -1]], {
    number: 'B',
    date: '2026-05-02',
  });

  expect(
    await bodyOf(server.north.get('/invoices?from=2026-05-01&limit=1')),
  ).toMatchObject({ count: 2, total: '20.00' });
});

test('an invoice for an order that is still a draft is refused, with the reason', async () => {
  const { id } = await givenDraft(server.north, [[blisters, 1]]);

  await expect(
    givenInvoice(server, [[blisters, 1]], { orderId: id }),
  ).rejects.toThrow(/409.*still a draft/);
});

test("an invoice opens whatever id the portal gave it, even a property's name", async () => {
  const { storeId, date } = await givenInvoice(server, [
    [products.atorvastatin, 1],
  ]);
  await server
    .db('invoices')
    .insert({ id: 'constructor', number: 'C', storeId, date, total: '0.00' });

  expect(await server.north.get('/invoices/constructor')).toMatchObject({
    status: 200,
    body: { lines: [], charges: [] },
  });
});
