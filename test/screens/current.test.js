// An open screen follows what colleagues and the wholesaler do, with nobody touching it.
import { TIMINGS } from '@amberline/rules/timings';
import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { TOPICS } from '../../src/utils/topics';
import {
  givenBatch,
  givenDelivered,
  givenDraft,
  givenInvoice,
  givenPrice,
  givenRecall,
  givenSubmitted,
} from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { travelTo } from '../time';
import { openSubmitted } from './buyer';
import { openApp } from './device';
import {
  openDraft,
  openFromMore,
  openTab,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  untilGone,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const open = (timings, services) =>
  openApp(server, {
    timings: { ...TIMINGS, syncMs: 150, ...timings },
    ...services,
  });

test("a draft shows a colleague's line, with every notification switched off", async () => {
  const draft = await givenDraft(server.north, [[atorvastatin, 1]]);
  await open();
  await openFromMore('Settings');
  for (const { label } of Object.values(TOPICS)) {
    await tap(label, 'switch');
  }
  await openDraft(draft);
  await text('Current prices and stock');

  await server.colleague.patch(`/orders/${draft.id}`, {
    lines: [{ productId: lisinopril.id, add: 2 }],
  });

  expect(await quantity(lisinopril, 2)).toBeOnTheScreen();
});

test("a batch shows a colleague's labels", async () => {
  const batch = await givenBatch(server.north, [[atorvastatin, 1]]);
  await open();
  await openTab('Labels');
  await tap(batch.name);
  await quantity(atorvastatin, 1);

  await server.colleague.put(`/label-batches/${batch.id}/items`, {
    items: [{ productId: lisinopril.id, copies: 4 }],
  });

  expect(await quantity(lisinopril, 4)).toBeOnTheScreen();
});

test('an order shows its new status', async () => {
  const order = await givenSubmitted(server.north, [[atorvastatin, 1]]);
  await open();
  await openSubmitted();
  await text('Buy again');

  await server.wholesaler.post(`/orders/${order.id}/status`, {
    status: 'cancelled',
  });

  expect(await text(/The wholesaler cancelled/)).toBeOnTheScreen();
});

test('an order shows its corrected invoice', async () => {
  const lines = [[atorvastatin, 3]];
  const { order } = await givenDelivered(server, lines, lines);
  await open();
  await openSubmitted();
  await text('Invoice 9001');

  await givenInvoice(server, [[atorvastatin, 1]], { orderId: order.id });

  expect(await text('2 short')).toBeOnTheScreen();
});

test('Receiving shows that a colleague has started a tote', async () => {
  const [tote] = (await givenInvoice(server, [[atorvastatin, 1]])).totes;
  await open();
  await openTab('Receiving');
  await text('Expected');

  await server.colleague.post(`/totes/${tote.id}/start`);

  expect(await text('In progress')).toBeOnTheScreen();
});

test('the More tab counts a new recall', async () => {
  await givenInvoice(server, [[atorvastatin, 1]]);
  await open();

  await givenRecall(server, atorvastatin);

  expect(
    await screen.findByLabelText('More tab, 1 recall to check'),
  ).toBeOnTheScreen();
});

test('a draft says so when its buyer loses the role', async () => {
  const draft = await givenDraft(server.north, [[atorvastatin, 1]]);
  await open();
  await openDraft(draft);

  await server.db('users').update({ roles: 'receiver' });

  expect(await text(/Only a buyer can/)).toBeOnTheScreen();
});

test('a price stops being called current', async () => {
  await open({ currentPriceMs: 1000 });
  await scanWithKeyboard(atorvastatin.upc);
  await text('Current prices and stock');

  expect(await text(/^Prices as of/)).toBeOnTheScreen();
});

test("an open draft follows the catalog's new price", async () => {
  const draft = await givenDraft(server.north, [[atorvastatin, 1]]);
  await open({ catalogMs: 150 });
  await openDraft(draft);
  await text('Current prices and stock');

  await givenPrice(server, atorvastatin, '6.00');

  expect(await text('$6.00 each')).toBeOnTheScreen();
});

test('offline, stock that is older than its price says so', async () => {
  const device = await openApp(server);
  travelTo(addMinutes(Date.now(), 10));
  await openFromMore('Waiting changes');
  await tap('Sync now');
  await untilGone(/prices as of (.*), and stock as of \1\./);
  device.goOffline();

  await scanWithKeyboard(atorvastatin.upc);

  expect(await text(/^Prices as of .*, stock as of/)).toBeOnTheScreen();
});
