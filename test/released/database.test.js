import isMatch from 'lodash/isMatch';
import sortBy from 'lodash/sortBy';
import { bodyOf } from '../client';
import { products } from '../products';
import { setUpUpgradedServer } from '.';

const server = setUpUpgradedServer();
const { atorvastatin } = products;

const get = path => bodyOf(server.north.get(path));
const find = async (path, fields) =>
  (await get(path)).items.find(item => isMatch(item, fields));
const invoice = async number =>
  get(`/invoices/${(await find('/invoices', { number })).id}`);

test('a draft can be submitted', async () => {
  const { id } = await find('/orders', { name: 'Restock' });

  expect(await bodyOf(server.north.post(`/orders/${id}/submit`))).toMatchObject(
    { status: 'submitted', total: '31.60' },
  );
});

test('an expected tote can be received', async () => {
  const [tote] = (await invoice('9001')).totes;

  const { claim } = await bodyOf(
    server.north.post(`/totes/${tote.id}/receipt`, {
      lines: [{ productId: atorvastatin.id, receivedQty: 2 }],
    }),
  );

  expect(claim.amount).toBe('8.70');
});

test('a receipt has its lots, serials, notes and recount', async () => {
  const [tote] = (await invoice('9000')).totes;

  expect(await get(`/totes/${tote.id}`)).toMatchObject({
    note: 'One missing',
    unknownItems: [{ note: 'A box of gloves' }],
    lines: [
      {
        units: [
          { lot: 'AB17', serial: 'S1' },
          { lot: 'AB17', serial: 'S2' },
        ],
      },
    ],
    recounts: [{ receivedBy: 'North Colleague' }],
  });
});

test('every receipt waits to be collected, since the ERP may have missed any', async () => {
  const { items } = await bodyOf(server.wholesaler.get('/receipts?status=new'));

  expect(items.map(receipt => receipt.status)).toEqual(
    (await server.db('receipts')).map(() => 'new'),
  );
});

test('claims keep their amounts and outcomes', async () => {
  expect(sortBy((await invoice('9000')).claims, 'amount')).toMatchObject([
    { amount: '3.10', status: 'credited' },
    { amount: '4.50', status: 'open' },
  ]);
});

test('claims are in the list, and a credited one was credited in full', async () => {
  expect(sortBy((await get('/claims')).items, 'amount')).toMatchObject([
    { creditedAmount: '3.10', invoiceNumber: '9000' },
    { creditedAmount: null, invoiceNumber: '9000' },
  ]);
});

test('claims get their lines from their receipts', async () => {
  expect(sortBy((await invoice('9000')).claims, 'amount')).toMatchObject([
    { lines: [{ reason: 'damaged', qty: 1, amount: '3.10' }] },
    { lines: [{ reason: 'short', qty: 1, amount: '4.50' }] },
  ]);
});

test('a stored serial can be looked up', async () => {
  expect((await get('/packs?q=S1')).items).toMatchObject([
    { lot: 'AB17', expiry: '2035-05-31', invoiceNumber: '9000' },
  ]);
});

test('a recall keeps its acknowledgement and the lot that was received', async () => {
  expect(
    await find('/articles?kind=recall', { lotNumbers: ['IB4'] }),
  ).toMatchObject({
    acknowledgement: { qtyFound: 3 },
    receivedLots: [{ lot: 'IB4', qty: 4 }],
  });
});

test('a batch keeps its labels', async () => {
  expect((await find('/label-batches', { name: 'Aisle 4' })).labelCount).toBe(
    6,
  );
});

test('an acknowledged recall comes back when it gains a lot', async () => {
  const { id } = await find('/articles?kind=recall', { lotNumbers: ['IB4'] });

  await server.db('articles').where({ id }).update({ lotNumbers: 'IB4\nIB5' });

  expect(await get(`/articles/${id}`)).toMatchObject({
    acknowledgement: null,
    acknowledgements: [{ qtyFound: 3 }],
  });
});
