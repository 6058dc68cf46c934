import { TIMINGS } from '@amberline/rules/timings';
import times from 'lodash/times';
import without from 'lodash/without';
import { dateIn, givenDraft, givenInvoice } from '../../../test/given';
import { startHeadless } from '../../../test/headlessDevice';
import { page } from '../../../test/link';
import { priced, products } from '../../../test/products';
import { setUpServer } from '../../../test/server';
import { createMemoryStorage, cutShort } from '../../../test/storage';
import { travelTo, until } from '../../../test/time';
import { invoicesQuery } from '../../api/invoices';
import { orderQuery } from '../../api/orders';
import { toteQuery } from '../../api/receiving';
import { addToNewDraft } from '../../redux/thunks/drafts';

const server = setUpServer();
const { atorvastatin } = products;

let device;

beforeEach(async () => {
  device = await startHeadless(server);
});

test('the app opens whichever stored value is cut short', async () => {
  await givenInvoice(server, [[atorvastatin, 1]]);
  await device.sync();
  device.goOffline();
  device.dispatch(addToNewDraft([{ product: priced(atorvastatin), qty: 1 }]));
  await device.send();
  const { texts } = device.services.storage;
  const statuses = new Set();

  for (const key of without([...texts.keys()], 'format')) {
    const storage = createMemoryStorage(
      new Map(texts).set(key, texts.get(key).slice(0, -2)),
    );
    Object.assign(device.services, { storage, reportError: () => {} });
    await device.restart();
    statuses.add(device.session.getState().status);
  }

  expect([...statuses]).toEqual(['signedIn']);
});

describe('when a proxy fails every request for a tote', () => {
  beforeEach(async () => {
    await givenInvoice(
      server,
      times(20, at => [atorvastatin, 1, `TOTE-${at}`]),
    );
    device.link.fate = request => request.includes('/totes/') && page(502);
  });

  test('a sync tries only a few of them', async () => {
    await device.sync();

    expect(device.link.count(/\/totes\//)).toBe(3);
  });

  test('what comes after them is still fetched', async () => {
    await device.sync();

    expect((await device.read(invoicesQuery())).items).toHaveLength(1);
  });
});

test('totes that keep failing hold up no other', async () => {
  await givenInvoice(
    server,
    times(3, at => [atorvastatin, 1, `TOTE-${at}`]),
  );
  const [good] = (
    await givenInvoice(server, [[atorvastatin, 1]], {
      number: 'older',
      date: dateIn(-3),
    })
  ).totes;
  device.link.fate = request =>
    request.includes('/totes/') && !request.includes(good.id) && page(502);
  await device.sync();

  await device.sync();

  expect(await device.read(toteQuery(good.id))).toBeDefined();
});

test('drafts that hang for a whole round hold up no tote', async () => {
  const drafts = [
    await givenDraft(server.north),
    await givenDraft(server.north),
  ];
  const [tote] = (await givenInvoice(server, [[atorvastatin, 1]])).totes;
  device.link.fate = request => {
    if (drafts.some(({ id }) => request.includes(id))) {
      travelTo(Date.now() + TIMINGS.requestMs);
      return 'lose request';
    }
  };
  await device.sync();

  await device.sync();

  expect(await device.read(toteQuery(tote.id))).toBeDefined();
});

test('a catalog download that finds the server busy soon carries on', async () => {
  device = await startHeadless(server, 'north', {
    timings: { ...TIMINGS, firstRetryMs: 10 },
  });
  device.link.once(/catalog\//, 'busy');

  await device.workspace.sync.start();
  await until(device.workspace.catalog.isComplete);

  expect(device.workspace.catalog.withCode(atorvastatin.upc)).toHaveLength(1);
});

test('a draft whose copy is cut short is fetched again before anyone opens it', async () => {
  const draft = await givenDraft(server.north);
  await device.sync();
  cutShort(device.services.storage, new RegExp(`read/orders/${draft.id}`));
  device.services.reportError = () => {};
  await device.restart();

  await device.sync();
  await device.sync();

  expect(await device.read(orderQuery(draft.id))).toBeDefined();
});
