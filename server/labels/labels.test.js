import { bodyOf } from '../../test/client';
import { givenBatch } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

let path;

beforeEach(async () => {
  path = `/label-batches/${(await givenBatch(server.north, [[atorvastatin, 5]])).id}`;
});

const put = (items, removed) =>
  server.north.put(`${path}/items`, {
    items: items.map(([{ id }, copies]) => ({ productId: id, copies })),
    removed,
  });

test('items that a write does not name stay', async () => {
  expect((await bodyOf(put([[lisinopril, 2]]))).labelCount).toBe(7);
});

test('an item can be removed', async () => {
  expect((await bodyOf(put([], [atorvastatin.id]))).items).toEqual([]);
});

test.each([0, 100, 1.5])('%d copies is 400', async copies => {
  expect((await put([[lisinopril, copies]])).status).toBe(400);
});

test.each([
  [5, 200],
  [6, 400],
])('495 labels and %i more is %i', async (copies, status) => {
  await bodyOf(
    put(
      Object.values(products)
        .slice(1, 6)
        .map(product => [product, 99]),
    ),
  );

  expect((await put([[atorvastatin, copies]])).status).toBe(status);
});

test('a batch is not marked printed if it has gained labels since', async () => {
  await put([[lisinopril, 1]]);

  expect(
    (
      await bodyOf(
        server.north.patch(path, {
          status: 'printed',
          printed: { [atorvastatin.id]: 5 },
        }),
      )
    ).status,
  ).toBe('open');
});

test('editing a printed batch reopens it', async () => {
  await server.north.patch(path, { status: 'printed' });

  expect((await bodyOf(put([[lisinopril, 1]]))).status).toBe('open');
});

test('a deleted batch is gone', async () => {
  await server.north.delete(path);

  expect((await server.north.get(path)).status).toBe(404);
});

const edit = item =>
  server.north.put(`${path}/items`, {
    items: [{ productId: atorvastatin.id, ...item }],
  });

test.each([
  [2, 7],
  [-2, 3],
  [-5, 0],
  [-9, 0],
])('adding %i to 5 copies leaves %i', async (add, labelCount) => {
  expect(await bodyOf(edit({ add }))).toMatchObject({ labelCount });
});

test('additions made at once all count', async () => {
  await Promise.all(Array.from({ length: 10 }, () => edit({ add: 1 })));

  expect((await bodyOf(server.north.get(path))).labelCount).toBe(15);
});

test('an addition past 99 copies is refused, and names its product', async () => {
  expect((await edit({ add: 95 })).body).toMatchObject({
    code: 'past_limit',
    productIds: [atorvastatin.id],
  });
});

test.each([{}, { copies: 1, add: 1 }])('an item with %j is 400', async item => {
  expect((await edit(item)).status).toBe(400);
});

test.each([
  [4, 409],
  [5, 204],
  [6, 204],
])(
  'deleting a batch of 5 labels that was shown with %i is %i',
  async (copies, status) => {
    const shown = { [atorvastatin.id]: copies };

    expect((await server.north.post(`${path}/delete`, { shown })).status).toBe(
      status,
    );
  },
);
