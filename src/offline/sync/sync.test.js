import times from 'lodash/times';
import { bodyOf } from '../../../test/client';
import {
  givenBatch,
  givenDraft,
  givenInvoice,
  givenRecall,
} from '../../../test/given';
import { startHeadless } from '../../../test/headlessDevice';
import { priced, products } from '../../../test/products';
import { setUpServer } from '../../../test/server';
import { cutShort } from '../../../test/storage';
import { articleQuery } from '../../api/articles';
import { invoiceQuery } from '../../api/invoices';
import { batchQuery } from '../../api/labels';
import { notificationsQuery } from '../../api/notifications';
import { orderQuery } from '../../api/orders';
import { toteQuery } from '../../api/receiving';
import {
  selectActiveDraft,
  selectOpenRecalls,
} from '../../redux/slices/copiesSlice';
import { addToNewDraft } from '../../redux/thunks/drafts';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

let device;

beforeEach(async () => {
  device = await startHeadless(server);
});

const requestsOfNextSync = async () => {
  device.link.requests.length = 0;
  await device.sync();
  return device.link.requests.filter(request => !request.includes('/catalog'));
};

const recalledLots = () =>
  device.select(selectOpenRecalls).flatMap(recall => recall.lotNumbers);

const inTurn = async (count, make) => {
  const made = [];
  for (const at of times(count)) {
    made.push(await make(at));
  }
  return made;
};

test('when nothing has changed, a sync is one question', async () => {
  await givenDraft(server.north, [[atorvastatin, 1]]);
  await givenInvoice(server, [[atorvastatin, 1]]);
  await givenRecall(server, atorvastatin);
  await device.sync();

  expect(await requestsOfNextSync()).toEqual(['GET /sync']);
});

test('a change to one draft does not fetch another', async () => {
  const [changed, other] = await inTurn(2, () => givenDraft(server.north));
  await device.sync();
  await server.colleague.patch(`/orders/${changed.id}`, { note: 'Rush' });

  expect(await requestsOfNextSync()).not.toContain(`GET /orders/${other.id}`);
});

test("a line that the portal writes reaches the device's draft", async () => {
  const { id } = await givenDraft(server.north, [[atorvastatin, 1]]);
  await device.sync();
  await server.db('order_lines').update({ qty: 7 });

  await device.sync();

  expect((await device.read(orderQuery(id))).lines[0].qty).toBe(7);
});

test('a draft that was started here and submitted elsewhere between two syncs stops being the active one', async () => {
  await device.sync();
  const { id } = device.dispatch(
    addToNewDraft([{ product: priced(atorvastatin), qty: 1 }]),
  );
  await device.send();
  await bodyOf(server.colleague.post(`/orders/${id}/submit`));

  await device.sync();

  expect(device.select(selectActiveDraft)).toBeNull();
});

test.each([
  ['drafts', () => givenDraft(server.north), orderQuery],
  ['open batches', () => givenBatch(server.north), batchQuery],
  [
    'expected totes',
    async at =>
      (await givenInvoice(server, [[atorvastatin, 1]], { number: `N${at}` }))
        .totes[0],
    toteQuery,
  ],
  ['recalls to check', () => givenRecall(server, lisinopril), articleQuery],
])('all of 40 %s are on the device', async (_name, make, queryFor) => {
  await givenInvoice(server, [[lisinopril, 1]]);
  const ids = (await inTurn(40, make)).map(({ id }) => id);
  await device.sync();
  await device.restart();

  const saved = await Promise.all(ids.map(id => device.read(queryFor(id))));

  expect(saved.map(thing => thing?.id)).toEqual(ids);
});

describe('the open recalls', () => {
  let recall;

  beforeEach(async () => {
    recall = await givenRecall(server, atorvastatin);
    await device.sync();
  });

  test('gain a new one without the others, the purchases or the notifications being fetched', async () => {
    const { id } = await givenRecall(server, lisinopril);

    expect(await requestsOfNextSync()).toEqual([
      'GET /sync',
      'GET /sync/recalls',
      `GET /open-recalls?ids=${id}`,
      'GET /articles?kind=recall',
    ]);
  });

  test('stop affecting the store when a product that one gained leaves its invoice', async () => {
    await givenInvoice(server, [[lisinopril, 1]]);
    await device.sync();
    await server
      .db('article_products')
      .insert({ articleId: recall.id, productId: lisinopril.id });
    await device.sync();
    await givenInvoice(server, [[products.ibuprofen, 1]]);

    await device.sync();

    expect(device.select(selectOpenRecalls)[0].affected).toBe(false);
  });

  test('gain a lot that the portal adds', async () => {
    await server.db('articles').update({ lotNumbers: 'AB17\nCD20' });

    await device.sync();

    expect(recalledLots()).toEqual(['AB17', 'CD20']);
  });

  test('gain a product that the portal adds', async () => {
    await server
      .db('article_products')
      .insert({ articleId: recall.id, productId: lisinopril.id });

    await device.sync();

    expect(device.select(selectOpenRecalls)[0].productIds).toContain(
      lisinopril.id,
    );
  });

  test('lose one that is terminated', async () => {
    await server.db('articles').update({ isTerminated: true });

    await device.sync();

    expect(recalledLots()).toEqual([]);
  });

  test('affect the store once it is invoiced for the product', async () => {
    await givenInvoice(server, [[atorvastatin, 1]]);

    await device.sync();

    expect(device.select(selectOpenRecalls)[0].affected).toBe(true);
  });

  test('outlast any amount of other reading', async () => {
    await inTurn(20, at =>
      device.workspace.cache.put(invoiceQuery(at), 'x'.repeat(1_000_000)),
    );

    await device.restart();

    expect(recalledLots()).toEqual(['AB17']);
  });

  test('are fetched again if their saved copy is cut short', async () => {
    cutShort(device.services.storage, /read\/open-recalls/);
    device.services.reportError = () => {};
    await device.restart();

    await device.sync();

    expect(recalledLots()).toEqual(['AB17']);
  });
});

test('syncs that are asked for at once run as one', async () => {
  await Promise.all(times(5, device.sync));

  expect(device.link.count(/\/sync$/)).toBe(1);
});

test('a topic that the app has never met leaves the notifications readable', () => {
  const message = {
    id: '1',
    topic: 'shortages',
    subjectId: '2',
    title: 'A',
    createdAt: '2027-01-01T00:00:00Z',
  };

  expect(
    notificationsQuery().schema.parse({ items: [message], nextCursor: null })
      .items,
  ).toEqual([message]);
});
