import { bodyOf } from '../../test/client';
import { givenInvoice } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin, lisinopril, ibuprofen } = products;
const productId = atorvastatin.id;

let tote;

beforeEach(async () => {
  [tote] = (
    await givenInvoice(server, [
      [atorvastatin, 6],
      [atorvastatin, 4],
    ])
  ).totes;
});

const receive = (lines, client = server.north, headers = {}) =>
  client.post(`/totes/${tote.id}/receipt`, { lines }, headers);
const shipments = async () =>
  (await bodyOf(server.north.get('/shipments'))).items;
const receipts = async () =>
  (await bodyOf(server.wholesaler.get('/receipts'))).items;

test('two invoice lines of one product are one expected line', async () => {
  expect(await shipments()).toMatchObject([
    {
      number: '9001',
      totes: [{ status: 'expected', lines: [{ productId, expectedQty: 10 }] }],
    },
  ]);
});

test('a started tote is in progress, not received', async () => {
  await server.north.post(`/totes/${tote.id}/start`);

  expect((await shipments())[0].totes[0].status).toBe('in_progress');
});

test('a shipment leaves the list when its last tote is received', async () => {
  await receive([]);

  expect(await shipments()).toEqual([]);
});

test.each([
  [10, false],
  [11, true],
])(
  '%i received of 10 expected has overage %s',
  async (receivedQty, overage) => {
    expect(
      (await bodyOf(receive([{ productId, receivedQty, expectedQty: 99 }])))
        .lines,
    ).toMatchObject([{ expectedQty: 10, overage }]);
  },
);

test('a negative quantity is 400', async () => {
  expect((await receive([{ productId, receivedQty: -1 }])).status).toBe(400);
});

test('shortage and damage become a claim at the invoiced price', async () => {
  expect(
    (await bodyOf(receive([{ productId, receivedQty: 8, damagedQty: 1 }])))
      .claim,
  ).toMatchObject({ amount: '13.50', status: 'open' });
});

test('a tote received in full makes no claim', async () => {
  expect(
    (await bodyOf(receive([{ productId, receivedQty: 10 }]))).claim,
  ).toBeNull();
});

test('one serial listed twice is refused', async () => {
  expect(
    (
      await receive([
        {
          productId,
          receivedQty: 2,
          units: [{ serial: 'S' }, { serial: 'S' }],
        },
      ])
    ).status,
  ).toBe(400);
});

test("a non-serialized product's serial is not kept", async () => {
  const { lines } = await bodyOf(
    receive([
      {
        productId: ibuprofen.id,
        receivedQty: 1,
        units: [{ lot: 'L', serial: 'S' }],
      },
    ]),
  );

  expect(lines.at(-1).units).toEqual([
    { lot: 'L', serial: null, expiry: null, qty: 1 },
  ]);
});

test('a receipt sent again with its key is not a recount', async () => {
  await receive([], server.north, { 'Idempotency-Key': 'k' });

  expect(
    (await receive([], server.north, { 'Idempotency-Key': 'k' })).status,
  ).toBe(200);
  expect(await receipts()).toHaveLength(1);
});

test('of two receipts at the same moment, one stands and the other is 409', async () => {
  const replies = await Promise.all([
    receive([]),
    receive([], server.colleague),
  ]);

  expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
});

test("the wholesaler sees a recount's counts and lots, and it claims nothing", async () => {
  await receive([{ productId, receivedQty: 10 }]);
  await receive(
    [{ productId, receivedQty: 7, units: [{ lot: 'AB17' }] }],
    server.colleague,
  );

  expect((await receipts())[0]).toMatchObject({
    isRecount: true,
    claim: null,
    lines: [{ receivedQty: 7, units: [{ lot: 'AB17' }] }],
  });
});

test('sending the invoice again, even without that tote, keeps its receipt', async () => {
  await receive([{ productId, receivedQty: 9 }]);

  await givenInvoice(server, [[lisinopril, 1, 'TOTE-B']]);

  expect(await bodyOf(server.north.get(`/totes/${tote.id}`))).toMatchObject({
    status: 'received',
    lines: [{ expectedQty: 10, receivedQty: 9 }],
  });
});

test("an invoice number can't be moved to another store", async () => {
  await expect(
    givenInvoice(server, [], { accountNumber: '200' }),
  ).rejects.toThrow('409');
});

describe('a tote that the invoice no longer names', () => {
  beforeEach(() => givenInvoice(server, [[atorvastatin, 10, 'TOTE-B']]));

  test('is no longer expected', async () => {
    expect((await shipments())[0].totes).toMatchObject([{ barcode: 'TOTE-B' }]);
  });

  test('still takes a receipt that was counted offline', async () => {
    expect((await receive([{ productId, receivedQty: 10 }])).status).toBe(200);
  });
});
