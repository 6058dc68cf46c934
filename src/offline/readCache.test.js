import { createMemoryStorage } from '../../test/storage';
import { createReadCache } from './readCache';
import { createFolder } from './storage';

let cache;

beforeEach(() => {
  cache = createReadCache({
    folder: createFolder(createMemoryStorage(), 'user'),
    pathsInUse: () => new Set(['/pinned']),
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

test('an answer that is in use is never dropped', async () => {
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

const openWork = {
  path: '/draft',
  isOpenWork: order => order.status === 'draft',
};

test('open work is never dropped', async () => {
  await cache.put(openWork, { status: 'draft' });

  await fill(17, 'x'.repeat(1_000_000));

  expect(await cache.restore('/draft')).toBeDefined();
});

test('open work takes no room from the rest', async () => {
  await cache.put({ path: '/invoice' }, 1);

  await cache.put(openWork, { status: 'draft', note: 'x'.repeat(17_000_000) });

  expect(await cache.restore('/invoice')).toBeDefined();
});
