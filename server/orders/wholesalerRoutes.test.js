import { bodyOf } from '../../test/client';
import { givenDraft, givenStatus, givenSubmitted } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();

const LINES = [[products.atorvastatin, 20]];

const listed = async path => (await bodyOf(server.wholesaler.get(path))).items;
const move = ({ id }, status) =>
  server.wholesaler.post(`/orders/${id}/status`, { status });

test("a submitted order is listed with its store's account number", async () => {
  const { id } = await givenSubmitted(server.north, LINES);

  expect(await listed('/orders?status=submitted')).toMatchObject([
    { id, accountNumber: '100' },
  ]);
});

test('a draft is not listed', async () => {
  await givenDraft(server.north, LINES);

  expect(await listed('/orders')).toEqual([]);
});

test("a draft can't be moved", async () => {
  const draft = await givenDraft(server.north, LINES);

  expect((await move(draft, 'processing')).status).toBe(409);
});

test.each([
  ['processing', 'shipped', 200],
  ['processing', 'cancelled', 200],
  ['shipped', 'processing', 409],
  ['processing', 'draft', 409],
  ['cancelled', 'shipped', 409],
  ['invoiced', 'cancelled', 409],
])('moving an order from %s to %s is %i', async (from, to, status) => {
  const order = await givenSubmitted(server.north, LINES);
  await givenStatus(server, order, from);

  expect((await move(order, to)).status).toBe(status);
});
