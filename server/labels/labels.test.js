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
