import { screen, waitFor } from '@testing-library/react-native';
import { bodyOf } from '../client';
import {
  givenDelivered,
  givenDraft,
  givenProductChange,
  givenRecall,
  quantitiesOn,
} from '../given';
import { makeProduct, products, WARFARINS } from '../products';
import { setUpServer } from '../server';
import { openDraftOf } from './buyer';
import { openApp } from './device';
import { lineOf, openTab, quantity, tap, text, untilGone } from './user';

const server = setUpServer();
const { atorvastatin, lisinopril, outOfStock, ibuprofen } = products;

const itemsAt = async (client, path) => (await bodyOf(client.get(path))).items;

const openShorts = async options => {
  const device = await openApp(server, options);
  await tap(/lines short/);
  await text('Current prices and stock');
  return device;
};

// One can be had again, one has an equivalent, and one has neither.
beforeEach(async () => {
  await givenDelivered(
    server,
    [
      [atorvastatin, 5],
      [outOfStock, 4],
      [ibuprofen, 3],
    ],
    [[atorvastatin, 3]],
  );
  await givenProductChange(server, ibuprofen, { qtyAvailable: 0 });
});

test('four taps from Today order again all that can be had', async () => {
  await openApp(server);

  await tap('3 lines short');
  await tap('Add 2 lines');
  await tap('Submit');
  await tap('Submit order');
  await text('Order submitted');

  const [reorder] = await itemsAt(
    server.wholesaler,
    '/orders?status=submitted',
  );
  expect(await quantitiesOn(server.north, reorder)).toEqual({
    [atorvastatin.name]: 2,
    [lisinopril.name]: 4,
  });
});

test("a short that was just submitted again doesn't come back on Today", async () => {
  await openDraftOf(server, [[atorvastatin, 2]]);
  await tap('Submit');
  await tap('Submit order');
  await text('Order submitted');

  await openTab('Products');

  expect(await text('2 lines short')).toBeOnTheScreen();
});

test('the list says what is back in stock', async () => {
  await openShorts();

  expect(
    (await lineOf(atorvastatin)).getByText('Back in stock'),
  ).toBeOnTheScreen();
});

test('the list shows the equivalent that it would add', async () => {
  await openShorts();

  expect(
    (await lineOf(outOfStock)).getByText(lisinopril.name),
  ).toBeOnTheScreen();
});

test('with too few in stock and no equivalent, what there is is offered', async () => {
  await givenProductChange(server, ibuprofen, { qtyAvailable: 2 });
  await openShorts();

  await tap('Add 3 lines');

  expect(await quantity(ibuprofen, 2)).toBeOnTheScreen();
});

test('an equivalent under recall is not added with the rest', async () => {
  await givenRecall(server, lisinopril);

  await openShorts();

  expect(await text('Add 1 line')).toBeOnTheScreen();
});

test('an equivalent with a narrow therapeutic index is not added with the rest', async () => {
  await server.addProducts(WARFARINS);
  await givenDelivered(server, [[WARFARINS[0], 2]], [[WARFARINS[0], 1]], {
    number: '9002',
  });
  await givenProductChange(server, WARFARINS[0], { qtyAvailable: 0 });

  await openShorts();

  expect(await text(/^Add \d lines$/)).toHaveTextContent('Add 2 lines');
});

test('a user who is no buyer is offered no way to add or dismiss', async () => {
  await openShorts({ username: 'trainee' });

  expect(screen.queryAllByLabelText(/^(Add|Dismiss) /).length).toBe(0);
});

test("a short that is in a colleague's draft is not offered again", async () => {
  await givenDraft(server.colleague, [[atorvastatin, 2]], 'Afternoon');

  await openShorts();

  expect(
    await (await lineOf(atorvastatin)).findByText('In Afternoon'),
  ).toBeOnTheScreen();
  expect(await text('Add 1 line')).toBeOnTheScreen();
});

test("two buyers who reorder one short at once don't double it", async () => {
  const draft = await givenDraft(server.colleague, [], 'Afternoon');
  const device = await openShorts();
  device.goOffline();
  await tap('Add 2 lines');
  await server.colleague.patch(`/orders/${draft.id}`, {
    lines: [{ productId: atorvastatin.id, qty: 2 }],
  });

  device.goOnline();

  await waitFor(async () =>
    expect(await quantitiesOn(server.north, draft)).toEqual({
      [atorvastatin.name]: 2,
      [lisinopril.name]: 4,
    }),
  );
});

test('shorts can be added offline, after a restart', async () => {
  const device = await openApp(server);
  device.goOffline();
  await device.restart();

  await tap('3 lines short');
  await tap('Add 2 lines');

  expect(await quantity(lisinopril, 4)).toBeOnTheScreen();
});

test('a dismissal made offline reaches the server', async () => {
  const device = await openShorts();
  device.goOffline();

  await tap(`Dismiss ${ibuprofen.name}`);
  await device.restart();
  await text('2 lines short');
  device.goOnline();

  await waitFor(async () =>
    expect(await itemsAt(server.colleague, '/shorts')).toHaveLength(2),
  );
});

test('a dismissal can be undone', async () => {
  await openShorts();
  await tap('Dismiss these 3');
  await text('Nothing is short');

  await tap('Tap to undo.');
  await untilGone('Nothing is short');

  expect(screen.getAllByTestId(/^line-/)).toHaveLength(3);
});

test('with no equivalent of its size, enough of another size is added', async () => {
  await givenProductChange(server, lisinopril, { qtyAvailable: 0 });
  const large = makeProduct('7', 'LISINOPRIL 10 MG TAB', null, {
    size: '500 EA',
    units: 500,
    equivalenceGroup: 'LISI',
  });
  await server.addProducts([large]);
  await openShorts();
  await text('Another size: 1 × 500 EA');

  await tap('Add 2 lines');

  expect(await quantity(large, 1)).toBeOnTheScreen();
});
