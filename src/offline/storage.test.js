import { createMemoryStorage, cutShort } from '../../test/storage';
import { createFolder, removalOf } from './storage';

let storage;
const open = (name = 'a') => createFolder(storage, name);

beforeEach(() => {
  storage = createMemoryStorage();
});

const LONG_TEXT = '💊€'.repeat(400_000);

test('a large value comes back whole', async () => {
  await open().write({ big: LONG_TEXT });

  expect((await open().read('big')) === LONG_TEXT).toBe(true);
});

test('no entry reaches 1 MB or ends inside a character', async () => {
  await open().write({ big: `x${LONG_TEXT}` });

  expect(
    [...storage.texts.values()].filter(
      text => Buffer.byteLength(text) >= 1e6 || !text.isWellFormed(),
    ),
  ).toHaveLength(0);
});

test('a small value replaces all of a large one', async () => {
  const folder = open();
  await folder.write({ big: LONG_TEXT });

  await folder.write({ big: 'small' });

  expect([...storage.texts]).toEqual([['a/big', '"small"']]);
});

test('a failed write lands with the next one', async () => {
  const folder = open();
  storage.isFull = true;
  await folder.write({ first: 1 });
  storage.isFull = false;

  await folder.write({ second: 2 });

  expect(await open().readAll()).toEqual({ first: 1, second: 2 });
});

test("a folder doesn't see its neighbour", async () => {
  await open('ab').write({ secret: 1 });

  expect(await open('a').readAll()).toEqual({});
});

describe('with more keys than SQLite takes at once', () => {
  const keys = Array.from({ length: 1000 }, (_, at) => `key${at}`);

  beforeEach(() => open().write(Object.fromEntries(keys.map(key => [key, 1]))));

  test('all are read', async () => {
    expect(Object.keys(await open().readAll())).toEqual(keys);
  });

  test('all are removed', async () => {
    await open().write(removalOf(keys));

    expect(storage.texts.size).toBe(0);
  });
});

test('a value that is cut short keeps no other from being read', async () => {
  await open().write({ first: 'whole', second: 'whole' });
  cutShort(storage, /first/);

  expect(await open().readAll()).toEqual({ second: 'whole' });
});
