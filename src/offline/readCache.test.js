import { createMemoryStorage } from '../../test/storage';
import { openReadCache } from './readCache';
import { openShelf } from './storage';

let cache;

beforeEach(async () => {
  const shelf = await openShelf(createMemoryStorage(), 'user', () => {});
  cache = await openReadCache({
    shelf,
    isPinned: path => path === '/pinned',
    onChange: () => {},
  });
});

const fill = (count, data) =>
  Promise.all(
    Array.from({ length: count }, (_, at) =>
      cache.put({ path: `/filler/${at}` }, data),
    ),
  );

test('the oldest answer goes when there are too many', async () => {
  await cache.put({ path: '/old' }, 1);

  await fill(500, 1);

  expect(await cache.restore('/old')).toBeUndefined();
});

test('the oldest answer goes when they are too large together', async () => {
  await cache.put({ path: '/old' }, 1);

  await fill(17, 'x'.repeat(1_000_000));

  expect(await cache.restore('/old')).toBeUndefined();
});

test('an answer that waiting changes rest on is never dropped', async () => {
  await cache.put({ path: '/pinned' }, 1);

  await fill(500, 1);

  expect((await cache.restore('/pinned')).data).toBe(1);
});

test('a slow answer does not replace a newer one', async () => {
  const stamp = cache.nextStamp();
  await cache.put({ path: '/order' }, 'newer');

  await cache.put({ path: '/order' }, 'older', { stamp });

  expect((await cache.restore('/order')).data).toBe('newer');
});
