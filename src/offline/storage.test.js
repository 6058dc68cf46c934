import { createMemoryStorage } from '../../test/storage';
import { openShelf } from './storage';

let storage;
const open = (name = 'a') => openShelf(storage, name, () => {});

beforeEach(() => {
  storage = createMemoryStorage();
});

const LONG_TEXT = '💊€'.repeat(400_000);

test('a large value comes back whole', async () => {
  await (await open()).write({ big: LONG_TEXT });

  expect((await (await open()).read('big')) === LONG_TEXT).toBe(true);
});

test('no entry reaches 1 MB or ends inside a character', async () => {
  await (await open()).write({ big: `x${LONG_TEXT}` });

  expect(
    [...storage.texts.values()].filter(
      text => Buffer.byteLength(text) >= 1e6 || !text.isWellFormed(),
    ),
  ).toHaveLength(0);
});

test('a small value replaces all of a large one', async () => {
  const shelf = await open();
  await shelf.write({ big: LONG_TEXT });

  await shelf.write({ big: 'small' });

  expect([...storage.texts]).toEqual([['a/big', '"small"']]);
});

test('a failed write lands with the next one', async () => {
  const shelf = await open();
  storage.isFull = true;
  await shelf.write({ first: 1 });
  storage.isFull = false;

  await shelf.write({ second: 2 });

  expect(await (await open()).readAll()).toEqual({ first: 1, second: 2 });
});

test("a shelf doesn't see its neighbour", async () => {
  await (await open('ab')).write({ secret: 1 });

  expect(await (await open('a')).readAll()).toEqual({});
});
