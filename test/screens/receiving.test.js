import { screen, waitFor } from '@testing-library/react-native';
import { dateIn, givenInvoice } from '../given';
import { dataMatrix, products, UNKNOWN_UPC } from '../products';
import { setUpServer } from '../server';
import {
  finish,
  FIVE_LINES,
  openTote,
  receiptsOn,
  scanToteLabel,
} from './clerk';
import { openApp, signInAs } from './device';
import {
  fill,
  lineOf,
  openFromMore,
  openTab,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril, bigVial } = products;

const openToteInMode = async mode => {
  await givenInvoice(server, FIVE_LINES);
  await openApp(server);
  await openFromMore('Settings');
  await tap(mode, 'radio');
  await scanToteLabel();
};

test('acceptance 7: in container mode, "Receive entire container" receives all five lines in full', async () => {
  await openToteInMode('Whole container');

  await tap('Receive entire container');

  for (const [product, qty] of FIVE_LINES) {
    expect(
      await (await lineOf(product)).findByText(`${qty} of ${qty}`),
    ).toBeOnTheScreen();
  }
});

test('in item mode, counting starts with no question', async () => {
  await openToteInMode('Item by item');

  await text('Items counted');

  expect(screen.queryByText('Count item by item')).toBeNull();
});

test.each(['Done', 'Close'])(
  'after %s, an unknown code goes to the wholesaler with its note',
  async button => {
    await openTote(server);
    await scanWithKeyboard(UNKNOWN_UPC);

    await tap('Add a note');
    await fill('What is it, and how many?', 'Two boxes of gauze');
    await tap(button);
    await finish();

    expect((await receiptsOn(server))[0].unknownItems).toEqual([
      { code: UNKNOWN_UPC, note: 'Two boxes of gauze' },
    ]);
  },
);

test('once counting has begun, receiving the whole container asks first and keeps unexpected items', async () => {
  await openTote(server);
  await scanWithKeyboard(bigVial.upc);

  await tap('Receive entire container');
  await tap('Receive everything');

  expect(
    await screen.findByLabelText('Items counted: 21 of 20'),
  ).toBeOnTheScreen();
});

test('the receipt carries the note, and the lot, expiry and serial of a scan', async () => {
  await openTote(server, [[atorvastatin, 1]]);
  await scanWithKeyboard(dataMatrix(atorvastatin, { serial: 'X9' }));

  await tap('Finish');
  await fill('Note for the wholesaler', 'Lid cracked');
  await tap('Save receipt');

  expect(await receiptsOn(server)).toMatchObject([
    {
      note: 'Lid cracked',
      lines: [{ units: [{ lot: 'AB17', expiry: '2035-05-31', serial: 'X9' }] }],
    },
  ]);
});

test('someone who is no receiver is offered no change to a line', async () => {
  await givenInvoice(server, FIVE_LINES);
  await openApp(server, { username: 'trainee' });

  await scanToteLabel();

  expect(
    (await lineOf(atorvastatin)).queryAllByLabelText(/^(One more|Mark damaged)/)
      .length,
  ).toBe(0);
});

test('a received tote says who received it', async () => {
  await openTote(server);

  await finish();

  expect(await text(/^Received by North Manager, /)).toBeOnTheScreen();
});

test('half a tote counted offline, a restart, the rest, and a reconnect make exactly one receipt', async () => {
  await givenInvoice(server, [[atorvastatin, 2]]);
  const device = await openApp(server);
  await device.untilStored('TOTE-A');
  device.goOffline();
  await scanToteLabel();
  await scanWithKeyboard(atorvastatin.upc);
  await device.untilStored('"packs":');

  await device.restart();
  await scanToteLabel();
  await scanWithKeyboard(atorvastatin.upc);
  await finish();
  await text(/^Received by/);
  device.goOnline();

  expect(await receiptsOn(server)).toMatchObject([
    { isRecount: false, lines: [{ receivedQty: 2 }] },
  ]);
});

test('the next clerk on the tablet carries on a half-counted tote', async () => {
  await openTote(server);
  await typeQuantity(atorvastatin, '4');
  await waitFor(async () =>
    expect((await server.db('totes').first()).status).toBe('in_progress'),
  );
  await openFromMore('Waiting changes');
  await text('Nothing is waiting');
  await tap('Back');
  await tap('Sign out');

  await signInAs('colleague');
  await scanToteLabel();

  expect(await quantity(atorvastatin, 4)).toBeOnTheScreen();
});

test('the second tablet to finish a tote is told that its counts are a recount', async () => {
  const { device, tote } = await openTote(server);
  device.goOffline();
  await finish();
  await server.colleague.post(`/totes/${tote.id}/receipt`, { lines: [] });

  device.goOnline();

  expect(
    await text(/North Colleague had already received this tote/),
  ).toBeOnTheScreen();
  expect(await text('Recount 1')).toBeOnTheScreen();
});

test('a label that open totes of two days share asks which', async () => {
  await givenInvoice(server, [[atorvastatin, 1]], { number: '9001' });
  await givenInvoice(server, [[lisinopril, 1]], {
    number: '9002',
    date: dateIn(-2),
  });
  await openApp(server);

  await scanToteLabel();

  expect(await text('More than one tote has this label')).toBeOnTheScreen();
});

test('a tote invoiced after the list was fetched is found by its label', async () => {
  await openApp(server);
  await openTab('Receiving');
  await text('Nothing to receive');
  await givenInvoice(server, FIVE_LINES);

  await scanWithKeyboard('TOTE-A');

  expect(await text('Receive TOTE-A')).toBeOnTheScreen();
});
