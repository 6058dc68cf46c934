import { randomUUID } from 'node:crypto';
import { bodyOf } from '../../test/client';
import {
  givenDraft,
  givenPromotion,
  givenSubmitted,
  quantitiesOn,
} from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { travelTo } from '../../test/time';

const server = setUpServer();
const { atorvastatin, brandStatin, lisinopril, scheduleTwo } = products;

let draft;

beforeEach(async () => {
  draft = await givenDraft(server.north, [[atorvastatin, 3]]);
});

const edit = (lines, headers) =>
  server.north.patch(`/orders/${draft.id}`, { lines }, headers);
const quantities = () => quantitiesOn(server.north, draft);
const productId = atorvastatin.id;

test("a new draft is named with the store's date", async () => {
  travelTo('2027-04-01T03:30Z');

  expect(
    (await bodyOf((await server.signIn('north')).post('/orders'))).name,
  ).toBe('Order Mar 31, 2027');
});

test('creating a draft again with its id changes nothing', async () => {
  expect(
    await bodyOf(server.north.post('/orders', { id: draft.id, name: 'Other' })),
  ).toMatchObject({ name: 'Restock', lineCount: 1 });
});

test('a repeated create with a key and no id answers with the same draft', async () => {
  const create = () =>
    bodyOf(server.north.post('/orders', {}, { 'Idempotency-Key': 'k' }));

  expect((await create()).id).toBe((await create()).id);
});

test('3 × 19.99 and 7 × 4.35 total 90.42', async () => {
  expect(
    (
      await givenDraft(server.north, [
        [brandStatin, 3],
        [lisinopril, 7],
      ])
    ).total,
  ).toBe('90.42');
});

test("a draft's line follows today's promotion", async () => {
  await givenPromotion(server, atorvastatin, '4.00');

  expect(
    (await bodyOf(server.north.get(`/orders/${draft.id}`))).lines[0]
      .extendedPrice,
  ).toBe('12.00');
});

test('lines that an edit does not name stay', async () => {
  await edit([{ productId: lisinopril.id, add: 2 }]);

  expect(await quantities()).toEqual({
    [atorvastatin.name]: 3,
    [lisinopril.name]: 2,
  });
});

test('adds made at the same moment all count', async () => {
  await Promise.all(
    Array.from({ length: 10 }, () => edit([{ productId, add: 1 }])),
  );

  expect(await quantities()).toEqual({ [atorvastatin.name]: 13 });
});

test('requests that race with one Idempotency-Key count once', async () => {
  const headers = { 'Idempotency-Key': randomUUID() };

  await Promise.all(
    Array.from({ length: 5 }, () =>
      bodyOf(edit([{ productId, add: 1 }], headers)),
    ),
  );

  expect(await quantities()).toEqual({ [atorvastatin.name]: 4 });
});

test('the key of a refused write can be used again', async () => {
  const headers = { 'Idempotency-Key': randomUUID() };
  await edit([{ productId, add: 9999 }], headers);
  await edit([{ productId, remove: true }]);

  await edit([{ productId, add: 9999 }], headers);

  expect(await quantities()).toEqual({ [atorvastatin.name]: 9999 });
});

test.each([
  { qty: 0 },
  { qty: 10_000 },
  { qty: 1.5 },
  { qty: '3' },
  { add: 0 },
  { add: 9997 },
  { qty: 1, add: 1 },
  {},
])('the edit %j is 400', async change => {
  expect((await edit([{ productId, ...change }])).status).toBe(400);
});

test('an edit with one bad line changes nothing', async () => {
  await edit([
    { productId, qty: 9 },
    { productId: randomUUID(), qty: 1 },
  ]);

  expect(await quantities()).toEqual({ [atorvastatin.name]: 3 });
});

test('a Schedule II product is refused with where to order it', async () => {
  expect(
    (await edit([{ productId: scheduleTwo.id, qty: 1 }])).body.message,
  ).toMatch(/CSOS or with DEA Form 222/);
});

test('a negative add takes some off', async () => {
  await edit([{ productId, add: -1 }]);

  expect(await quantities()).toEqual({ [atorvastatin.name]: 2 });
});

test('a line goes when a negative add leaves nothing of it', async () => {
  await edit([{ productId, add: -4 }]);

  expect(await quantities()).toEqual({});
});

describe('an edit that says what its author saw', () => {
  test('removes a line that has shrunk since', async () => {
    await edit([{ productId, remove: true, seenQty: 5 }]);

    expect(await quantities()).toEqual({});
  });

  test('does not remove a line that has grown since', async () => {
    expect(await edit([{ productId, remove: true, seenQty: 2 }])).toMatchObject(
      { status: 409, body: { code: 'draft_changed', productIds: [productId] } },
    );
  });

  test('does not type a line back that has gone since', async () => {
    await edit([{ productId, remove: true }]);

    expect((await edit([{ productId, qty: 2, seenQty: 3 }])).status).toBe(409);
  });

  test('does not double a swap that a colleague has made too', async () => {
    const swap = [
      { productId, remove: true, seenQty: 3 },
      { productId: brandStatin.id, add: 3 },
    ];

    await edit(swap);
    await edit(swap);

    expect(await quantities()).toEqual({ [brandStatin.name]: 3 });
  });

  test('keeps the lowest price that anyone added the line at', async () => {
    const { lines } = await bodyOf(
      edit([{ productId, add: 1, seenPrice: '0.45' }]),
    );

    expect(lines).toMatchObject([{ unitPrice: '4.50', addedPrice: '0.45' }]);
  });
});

test.each([
  [3, 204],
  [2, 409],
])(
  'deleting a draft of 3 that was shown with %i is %i',
  async (qty, status) => {
    expect(
      await server.north.post(`/orders/${draft.id}/delete`, {
        shown: { [productId]: qty },
      }),
    ).toMatchObject({ status });
  },
);

test('a deleted draft is gone', async () => {
  await server.north.delete(`/orders/${draft.id}`);

  expect((await server.north.get(`/orders/${draft.id}`)).status).toBe(404);
});

test.each(['PATCH', 'DELETE'])(
  '%s of a submitted order is 409 order_not_draft',
  async method => {
    const { id } = await givenSubmitted(server.north, [[atorvastatin, 1]]);

    expect(
      await server.north.send(method, `/orders/${id}`, { note: 'late' }),
    ).toMatchObject({ status: 409, body: { code: 'order_not_draft' } });
  },
);

test('text that looks like SQL stays text', async () => {
  const note = "'; DROP TABLE orders; -- ? :id \\ 💊";

  expect(
    (await bodyOf(server.north.patch(`/orders/${draft.id}`, { note }))).note,
  ).toBe(note);
});

test('an order made between two pages shifts nothing', async () => {
  await givenDraft(server.north, [], 'Second');
  const first = await bodyOf(server.north.get('/orders?limit=1'));
  await givenDraft(server.north, [], 'Third');

  const second = await bodyOf(
    server.north.get(`/orders?limit=1&cursor=${first.nextCursor}`),
  );

  expect([
    first.items[0].name,
    second.items[0].name,
    second.nextCursor,
  ]).toEqual(['Second', 'Restock', null]);
});

test("adding a product doesn't wait for an unfinished update of its stock", async () => {
  const portal = await server.db.transaction();
  await portal('stock').update({ qtyAvailable: 5 });

  const { status } = await edit([{ productId: lisinopril.id, add: 1 }]);
  await portal.rollback();

  expect(status).toBe(200);
});

test('an empty filter is no filter', async () => {
  expect(
    (await bodyOf(server.north.get('/orders?status=&cursor='))).items,
  ).toHaveLength(1);
});

describe('edits that are sent together', () => {
  const editTogether = (...lines) =>
    server.north.post(`/orders/${draft.id}/edits`, {
      edits: lines.map((line, at) => ({ key: `key${at}`, line })),
    });

  test('are made in turn', async () => {
    await editTogether({ productId, qty: 10 }, { productId, add: 2 });

    expect(await quantities()).toEqual({ [atorvastatin.name]: 12 });
  });

  test('leave out one that was sent alone before', async () => {
    await edit([{ productId, add: 10 }], { 'Idempotency-Key': 'key0' });

    await editTogether({ productId, add: 10 }, { productId, add: 2 });

    expect(await quantities()).toEqual({ [atorvastatin.name]: 15 });
  });

  test('are all refused if one is', async () => {
    await editTogether(
      { productId, add: 1 },
      { productId: scheduleTwo.id, add: 1 },
    );

    expect(await quantities()).toEqual({ [atorvastatin.name]: 3 });
  });
});
