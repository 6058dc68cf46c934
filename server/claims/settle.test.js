import { bodyOf } from '../../test/client';
import { givenInvoice, givenReturn, givenSettled } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const drug = { ...products.atorvastatin, unitPrice: '3.29' };

let invoice;
let claim;

beforeEach(async () => {
  invoice = await givenInvoice(server, [[drug, 10]]);
  claim = await givenReturn(server, invoice, drug, 2);
});

const settle = (status, fields) => givenSettled(server, claim, status, fields);
const itemsAt = async (client, path) => (await bodyOf(client.get(path))).items;

test('a credit is for the whole claim by default', async () => {
  expect((await settle('credited')).creditedAmount).toBe('6.58');
});

test("the store sees a part credit, and the wholesaler's note", async () => {
  await settle('credited', { creditedAmount: '3', note: 'One was opened.' });

  expect(await itemsAt(server.north, '/claims')).toMatchObject([
    {
      amount: '6.58',
      creditedAmount: '3.00',
      wholesalerNote: 'One was opened.',
    },
  ]);
});

test('a credit for more than the claim is refused', async () => {
  await expect(settle('credited', { creditedAmount: '65.80' })).rejects.toThrow(
    '400: creditedAmount',
  );
});

test.each([
  ['declined', {}],
  ['credited', { creditedAmount: '1.00' }],
])("a credited claim can't be %s anew with %j", async (status, fields) => {
  await settle('credited');

  await expect(settle(status, fields)).rejects.toThrow(
    '409: This claim has already been credited with $6.58.',
  );
});

test('saying the same outcome again changes nothing', async () => {
  const settled = await settle('credited', { creditedAmount: '3.00' });

  expect(await settle('credited', { creditedAmount: '3.00' })).toEqual(settled);
});

test('of a credit and a decline at once, one stands', async () => {
  const results = await Promise.allSettled([
    settle('credited'),
    settle('declined'),
  ]);

  expect(results.map(result => result.status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

test('an outcome is notified', async () => {
  await settle('credited', { creditedAmount: '3.00' });

  expect(await itemsAt(server.north, '/notifications')).toMatchObject([
    {
      claimId: claim.id,
      title: '$3.00 of a claim for $6.58 was credited, on invoice 9001',
    },
  ]);
});

test("the store's list can be of one status", async () => {
  await settle('declined');

  expect(await itemsAt(server.north, '/claims?status=open')).toEqual([]);
});

test("the wholesaler's list is oldest first, with account numbers", async () => {
  const later = await givenReturn(server, invoice, drug, 1);

  expect(await itemsAt(server.wholesaler, '/claims?status=open')).toMatchObject(
    [
      { id: claim.id, accountNumber: '100' },
      { id: later.id, accountNumber: '100' },
    ],
  );
});
