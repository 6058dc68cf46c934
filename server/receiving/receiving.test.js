import { bodyOf } from '../../test/client';
import { givenInvoice } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { followPortalInvoices } from '../invoices/followPortal';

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

describe('a recount', () => {
  beforeEach(async () => {
    await receive([{ productId, receivedQty: 10 }]);
    await receive(
      [{ productId, receivedQty: 7, units: [{ lot: 'AB17' }] }],
      server.colleague,
    );
  });

  test('reaches the wholesaler with its counts and lots', async () => {
    expect((await receipts())[0]).toMatchObject({
      isRecount: true,
      lines: [{ receivedQty: 7, units: [{ lot: 'AB17' }] }],
    });
  });

  test('claims nothing', async () => {
    expect((await receipts())[0].claim).toBeNull();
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

test('a tote says who has begun to count it', async () => {
  const deviceId = 'second tablet';

  const { counters } = await bodyOf(
    server.colleague.post(`/totes/${tote.id}/start`, { deviceId }),
  );

  expect(counters).toMatchObject([{ deviceId, name: 'North Colleague' }]);
});

test('a tote that gets a new label is the same tote', async () => {
  const { totes } = await givenInvoice(server, [[atorvastatin, 10, 'TOTE-B']]);

  expect(totes).toMatchObject([{ id: tote.id, barcode: 'TOTE-B' }]);
});

test.each([
  ['in its tote', 'TOTE-A'],
  ['in no tote', null],
])('a line of 10 and one of -4 %s expect 6', async (_where, label) => {
  await givenInvoice(server, [
    [atorvastatin, 10],
    [atorvastatin, -4, label],
  ]);

  expect((await shipments())[0].totes).toMatchObject([
    { lines: [{ expectedQty: 6, billed: '27.00' }] },
  ]);
});

test('a tote whose lines cancel out is not expected', async () => {
  await givenInvoice(server, [
    [atorvastatin, 10],
    [atorvastatin, -10],
  ]);

  expect(await shipments()).toEqual([]);
});

test('lines with no tote are expected together', async () => {
  await givenInvoice(server, [
    [lisinopril, 1, null],
    [ibuprofen, 2, null],
  ]);

  expect((await shipments())[0].totes).toMatchObject([
    { barcode: 'No tote', lines: [{ expectedQty: 2 }, { expectedQty: 1 }] },
  ]);
});

test('lines that the portal wrote with no tote are given one', async () => {
  await server.db('invoice_lines').update({ toteId: null });

  await followPortalInvoices(server);

  expect((await shipments())[0].totes).toMatchObject([{ barcode: 'No tote' }]);
});

describe('a line that was invoiced while the clerk counted', () => {
  let received;

  beforeEach(async () => {
    await givenInvoice(server, [
      [atorvastatin, 10],
      [lisinopril, 3],
    ]);
    received = await bodyOf(
      server.north.post(`/totes/${tote.id}/receipt`, {
        shown: [{ productId, expectedQty: 10 }],
        lines: [{ productId, receivedQty: 10 }],
      }),
    );
  });

  test('is not claimed', () => {
    expect(received.claim).toBeNull();
  });

  test('is listed with its tote', () => {
    expect(received.addedLines).toMatchObject([
      { productId: lisinopril.id, qty: 3 },
    ]);
  });

  test('is a notification', async () => {
    expect(
      (await bodyOf(server.north.get('/notifications'))).items,
    ).toMatchObject([
      { toteId: tote.id, title: expect.stringContaining(lisinopril.name) },
    ]);
  });
});

describe('what is invoiced after the count', () => {
  const addedLines = async () =>
    (await bodyOf(server.north.get(`/totes/${tote.id}`))).addedLines;

  test('leaves out an overage that the clerk counted', async () => {
    await receive([{ productId, receivedQty: 12 }]);

    await givenInvoice(server, [[atorvastatin, 13]]);

    expect(await addedLines()).toMatchObject([{ productId, qty: 1 }]);
  });

  test('leaves out a line that was counted in another tote', async () => {
    const { totes } = await givenInvoice(server, [
      [atorvastatin, 10],
      [lisinopril, 3, 'TOTE-B'],
    ]);
    await receive([{ productId, receivedQty: 10 }]);
    await server.north.post(`/totes/${totes[1].id}/receipt`, {
      lines: [{ productId: lisinopril.id, receivedQty: 3 }],
    });

    await givenInvoice(server, [
      [atorvastatin, 10],
      [lisinopril, 3],
    ]);

    expect(await addedLines()).toEqual([]);
  });
});
