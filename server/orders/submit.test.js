import { bodyOf } from '../../test/client';
import { givenDraft, givenPrice, givenProductChange } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

let draft;

beforeEach(async () => {
  draft = await givenDraft(server.north, [[atorvastatin, 20]]);
});

const shownIn = order =>
  order.lines.map(({ productId, qty, unitPrice, status, product }) => ({
    productId,
    qty,
    unitPrice,
    status,
    qtyAvailable: product.price.qtyAvailable,
  }));
const submit = (order = draft, confirm = false) =>
  server.north.post(`/orders/${order.id}/submit`, {
    confirm,
    shown: shownIn(order),
  });
const reasonsIn = ({ body }) => body.changes?.flatMap(change => change.reasons);
const reload = () => bodyOf(server.north.get(`/orders/${draft.id}`));
const colleagueEdits = lines =>
  server.colleague.patch(`/orders/${draft.id}`, { lines });

test('stock going from 900 to 899 is no change', async () => {
  await givenProductChange(server, atorvastatin, { qtyAvailable: 899 });

  expect((await submit()).body.status).toBe('submitted');
});

test('a new price is 409 with both prices', async () => {
  await givenPrice(server, atorvastatin, '5.00');

  expect(await submit()).toMatchObject({
    status: 409,
    body: {
      code: 'order_changed',
      changes: [{ was: { unitPrice: '4.50' }, now: { unitPrice: '5.00' } }],
    },
  });
});

test('a price that changed since the line was added is reported, though the screen shows it', async () => {
  await givenPrice(server, atorvastatin, '5.00');

  expect(reasonsIn(await submit(await reload()))).toEqual(['price']);
});

test.each([
  [15, ['short']],
  [0, ['status', 'short']],
])('stock of %i is reported as %j', async (qtyAvailable, reasons) => {
  await givenProductChange(server, atorvastatin, { qtyAvailable });

  expect(reasonsIn(await submit())).toEqual(reasons);
});

test.each([
  [[{ productId: atorvastatin.id, add: 1 }], ['qty']],
  [[{ productId: lisinopril.id, add: 1 }], ['added']],
  [
    [
      { productId: lisinopril.id, add: 1 },
      { productId: atorvastatin.id, remove: true },
    ],
    ['added', 'removed'],
  ],
])("a colleague's edit %j is reported as %j", async (lines, reasons) => {
  await colleagueEdits(lines);

  expect(reasonsIn(await submit())).toEqual(reasons);
});

describe('confirming', () => {
  let reviewed;

  beforeEach(async () => {
    await givenPrice(server, atorvastatin, '5.00');
    reviewed = (await submit()).body.order;
  });

  test('accepts what was shown', async () => {
    expect((await submit(reviewed, true)).body).toMatchObject({
      status: 'submitted',
      total: '100.00',
    });
  });

  test('does not accept a price that changed again', async () => {
    await givenPrice(server, atorvastatin, '50.00');

    expect(reasonsIn(await submit(reviewed, true))).toEqual(['price']);
  });

  test('does not accept a shortage that came after the review', async () => {
    await givenProductChange(server, atorvastatin, { qtyAvailable: 15 });

    expect(reasonsIn(await submit(reviewed, true))).toEqual(['short']);
  });
});

test("a colleague's raised quantity is reported with the shortage that it causes", async () => {
  await colleagueEdits([{ productId: atorvastatin.id, qty: 901 }]);

  expect(reasonsIn(await submit(draft, true))).toEqual(['qty', 'short']);
});

test('a note other than the one shown is 409', async () => {
  await server.colleague.patch(`/orders/${draft.id}`, { note: 'Side door' });

  expect(
    await server.north.post(`/orders/${draft.id}/submit`, {
      confirm: true,
      shownDetails: { poNumber: null, note: null },
    }),
  ).toMatchObject({ status: 409, body: { changedDetails: ['note'] } });
});

test('a discontinued line blocks even a confirmed submit', async () => {
  await givenProductChange(server, atorvastatin, { discontinued: true });

  expect(await submit(await reload(), true)).toMatchObject({
    status: 422,
    body: { code: 'lines_blocked', productIds: [atorvastatin.id] },
  });
});

test('an empty order is 422 order_empty', async () => {
  expect((await submit(await givenDraft(server.north))).body.code).toBe(
    'order_empty',
  );
});

test('an order past the total limit is refused', async () => {
  await givenPrice(server, atorvastatin, '500000.01');

  expect((await submit(await reload(), true)).body.code).toBe(
    'order_too_large',
  );
});

test('submitting freezes the prices', async () => {
  await submit();
  await givenPrice(server, atorvastatin, '5.00');

  expect((await reload()).total).toBe('90.00');
});

test('a second submit answers with the same submitted order', async () => {
  const { submittedAt } = await bodyOf(submit());

  expect((await submit()).body).toMatchObject({
    status: 'submitted',
    submittedAt,
  });
});

test('a submit is told if a colleague already sent the order with other lines', async () => {
  await submit(
    await bodyOf(colleagueEdits([{ productId: lisinopril.id, add: 1 }])),
  );

  expect((await submit()).body.code).toBe('order_not_draft');
});
