import { TIMINGS } from '@amberline/rules/timings';
import { screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { createPush } from '../../src/services/push';
import { bodyOf } from '../client';
import { givenInvoice, givenRecall, givenSubmitted } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import { openFromMore, openTab, tap, text, untilGone } from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const RECALLED = `Recall: Recall of ${atorvastatin.name}`;
const SHIPPED = 'Restock has shipped';

let order;

beforeEach(async () => {
  order = await givenSubmitted(server.north, [[atorvastatin, 1]]);
  await givenInvoice(server, [[atorvastatin, 1]]);
});

const ship = () =>
  bodyOf(
    server.wholesaler.post(`/orders/${order.id}/status`, { status: 'shipped' }),
  );

const openListening = () =>
  openApp(server, { push: createPush(), timings: { ...TIMINGS, syncMs: 150 } });

test('a toast opens its subject', async () => {
  await openListening();

  await ship();
  await tap(SHIPPED);

  expect(
    await screen.findByRole('heading', { name: 'Order' }),
  ).toBeOnTheScreen();
});

test('a shipment that comes with a recall does not hide it', async () => {
  const device = await openListening();
  device.goOffline();
  await givenRecall(server, atorvastatin);
  await ship();

  device.goOnline();

  expect(
    await screen.findByRole('button', { name: new RegExp(SHIPPED) }),
  ).toHaveTextContent(new RegExp(RECALLED));
});

test('a recall that widens after it was answered is announced', async () => {
  const { id } = await givenRecall(server, atorvastatin);
  await bodyOf(
    server.north.put(`/articles/${id}/acknowledgement`, { qtyFound: 0 }),
  );
  await openListening();

  await server.db('articles').update({ lotNumbers: 'AB17\nCD20' });

  expect(await text(/^Recall widened/)).toBeOnTheScreen();
});

test('a line that is billed after its tote was counted is announced, and opens the tote', async () => {
  const [tote] = (await givenInvoice(server, [[atorvastatin, 1]])).totes;
  await bodyOf(
    server.north.post(`/totes/${tote.id}/receipt`, {
      lines: [{ productId: atorvastatin.id, receivedQty: 1 }],
    }),
  );
  await openListening();

  await givenInvoice(server, [
    [atorvastatin, 1],
    [lisinopril, 2],
  ]);
  await tap(/^Invoice 9001 now bills/);

  expect(await text(/TOTE-A/)).toBeOnTheScreen();
});

describe('a recall that comes while a sheet is open', () => {
  beforeEach(async () => {
    await givenRecall(server, lisinopril);
    await openListening();
    await openFromMore('News and recalls');
    await tap(/^Recall of/);
    await tap('Enter a count');
    await text('Packages found');
    await givenRecall(server, atorvastatin);
    await text(RECALLED);
  });

  test('shows over the sheet', () => {
    expect(
      within(screen.UNSAFE_getByType(Modal)).getByText(RECALLED),
    ).toBeOnTheScreen();
  });

  test('stays when the sheet closes', async () => {
    await tap('Close');
    await untilGone('Packages found');

    expect(await text(RECALLED)).toBeOnTheScreen();
  });
});

describe('the list under More', () => {
  let device;

  beforeEach(async () => {
    await ship();
    await givenRecall(server, atorvastatin);
    device = await openApp(server);
  });

  const rowOf = name => screen.findByRole('button', { name });

  test('marks what is unread', async () => {
    await openFromMore('Notifications');

    expect(await rowOf(SHIPPED)).toHaveTextContent(/Unread/);
  });

  test('remembers what was opened, after a restart too', async () => {
    await openFromMore('Notifications');
    await tap(SHIPPED);
    await device.untilStored(`["${order.id}:shipped"]`);

    await device.restart();
    await openTab('More');

    expect(await text('1 unread')).toBeOnTheScreen();
  });

  test('can all be marked read', async () => {
    await openFromMore('Notifications');

    await tap('Mark all read');

    expect(await rowOf(RECALLED)).not.toHaveTextContent(/Unread/);
  });

  test('counts an answered recall as read', async () => {
    await openFromMore('Recalls to check');
    await tap(/^None found of/);

    await tap('Back');

    expect(await text('1 unread')).toBeOnTheScreen();
  });
});
