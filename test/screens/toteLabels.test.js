// Finding the tote to receive, in the list or by its label.
import { screen } from '@testing-library/react-native';
import { dateIn, givenInvoice } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { finish, openTote, receiptsOn } from './clerk';
import { openApp } from './device';
import { openTab, scanWithKeyboard, tap, text } from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const ONE_PACK = [[atorvastatin, 1]];

test("a finished tote's label says that it is already received", async () => {
  const { totes } = await givenInvoice(server, ONE_PACK);
  await server.colleague.post(`/totes/${totes[0].id}/receipt`, { lines: [] });
  await openApp(server);
  await openTab('Receiving');

  await scanWithKeyboard('TOTE-A');

  expect(await text('Already received')).toBeOnTheScreen();
});

test('the device that finished a tote knows its label offline too', async () => {
  const { device } = await openTote(server, ONE_PACK);
  await finish();
  await text(/is waiting for the wholesaler/);
  await tap('Back');
  await text('Nothing to receive');
  device.goOffline();

  await scanWithKeyboard('TOTE-A');

  expect(await text('Already received')).toBeOnTheScreen();
});

test("a new tote's label, scanned inside another tote, offers to open it", async () => {
  await openTote(server, ONE_PACK);
  await givenInvoice(server, [[lisinopril, 1, 'TOTE-B']], { number: '9002' });

  await scanWithKeyboard('TOTE-B');
  await tap('Open it');

  expect(await text('Receive TOTE-B')).toBeOnTheScreen();
});

test("an item scanned before its tote has loaded doesn't sound counted", async () => {
  const device = await openApp(server);
  await openTab('Receiving');
  device.link.fate = request => request.startsWith('GET /totes/') && 'hang';
  await givenInvoice(server, ONE_PACK);
  await scanWithKeyboard('TOTE-A');
  await screen.findByRole('heading', { name: 'Tote' });

  await scanWithKeyboard(atorvastatin.upc);

  expect(device.sounds.at(-1)).toBe('unknown');
});

test('lines with no tote can be received', async () => {
  await givenInvoice(server, [[atorvastatin, 2, null]]);
  await openApp(server);
  await openTab('Receiving');

  await tap('No tote');
  await tap('Receive entire container');
  await finish();

  expect(await receiptsOn(server)).toMatchObject([
    { lines: [{ receivedQty: 2 }] },
  ]);
});

describe('a refrigerated item', () => {
  beforeEach(async () => {
    await server
      .db('products')
      .where({ id: lisinopril.id })
      .update({ refrigerated: true });
    await givenInvoice(server, [
      [atorvastatin, 1],
      [atorvastatin, 1, 'TOTE-B'],
      [lisinopril, 1, 'TOTE-B'],
    ]);
    await openApp(server);
    await openTab('Receiving');
  });

  test('puts its tote first, which says why', async () => {
    const [first] = await screen.findAllByRole('button', { name: /^TOTE-/ });

    expect(first).toHaveTextContent(/TOTE-B.*Refrigerated/);
  });

  test('comes first in its tote', async () => {
    await tap('TOTE-B');
    await tap('Count item by item');

    const [first] = await screen.findAllByTestId(/^line-/);

    expect(first).toHaveTextContent(/LISINOPRIL.*Refrigerated/);
  });
});

describe('a tote that nobody scanned weeks ago', () => {
  beforeEach(async () => {
    await givenInvoice(server, ONE_PACK);
    await givenInvoice(server, [[lisinopril, 1, 'TOTE-OLD']], {
      number: '8001',
      date: dateIn(-20),
    });
    await openApp(server);
    await openTab('Receiving');
    await text('TOTE-A');
  });

  test("is not among today's", () => {
    expect(screen.queryByText('TOTE-OLD')).toBeNull();
  });

  test('is under Older', async () => {
    await tap('Older (1)', 'tab');

    expect(await text('TOTE-OLD')).toBeOnTheScreen();
  });
});
