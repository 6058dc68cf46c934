import { screen } from '@testing-library/react-native';
import { dateIn, givenDraft, givenInvoice, givenReturn } from '../given';
import { makeProduct, products } from '../products';
import { setUpServer } from '../server';
import { install, openApp, signInAs, TABLET, turnTo } from './device';
import { quantity, search, tap, text } from './user';

const server = setUpServer();
const { atorvastatin } = products;

test('a store with nothing to do is shown no part of Today', async () => {
  await openApp(server);

  expect(screen.getByTestId('today')).toBeEmptyElement();
});

test("a day that hasn't loaded yet doesn't pass for one with nothing to do", async () => {
  await server.db('stores').update({ cutoffTime: '19:00' });
  const { link } = await install(server);
  link.fate = request => /^GET/.test(request) && 'hang';

  await signInAs('north');

  expect(await screen.findByTestId('today')).toHaveTextContent(
    'Loading your day',
  );
});

test("the store's draft is one tap away", async () => {
  await givenDraft(server.colleague, [[atorvastatin, 3]]);
  await openApp(server);

  await tap('Draft: Restock');

  expect(await quantity(atorvastatin, 3)).toBeOnTheScreen();
});

test("a draft that Add wouldn't go to says so", async () => {
  await givenDraft(server.colleague, [[atorvastatin, 3]]);

  await openApp(server);

  expect(await text(/Open it to add to it/)).toBeOnTheScreen();
});

test('the cut-off shows before there is any draft', async () => {
  await server.db('stores').update({ cutoffTime: '19:00' });

  await openApp(server);

  expect(screen.getByTestId('today')).toHaveTextContent(
    /Start an order.* left for \w+ delivery/,
  );
});

test('credits that are awaited lead to their claims', async () => {
  const invoice = await givenInvoice(server, [[atorvastatin, 2]], {
    date: dateIn(-30),
  });
  await givenReturn(server, invoice, atorvastatin, 2);
  await openApp(server);

  await tap('1 credit awaited');

  expect(
    await text('A claim for $9.00 is waiting for the wholesaler'),
  ).toBeOnTheScreen();
});

describe('with a plain tote and a cold one coming', () => {
  beforeEach(async () => {
    const insulin = makeProduct('7', 'INSULIN 100 UNIT/ML VIAL', null, {
      refrigerated: true,
    });
    await server.addProducts([insulin]);
    await givenInvoice(server, [
      [atorvastatin, 1, 'TOTE-A'],
      [insulin, 1, 'TOTE-B'],
    ]);
  });

  test('a tablet lists the cold one first', async () => {
    turnTo(TABLET);

    await openApp(server);

    expect(screen.getByTestId('today')).toHaveTextContent(
      /2 totes to receive.*TOTE-B.*Refrigerated.*TOTE-A/,
    );
  });

  test('on a phone, the cold one is one tap from being counted', async () => {
    await openApp(server);

    await tap('TOTE-B');

    expect(await text('Count item by item')).toBeOnTheScreen();
  });

  test("on a phone, a search takes Today's place", async () => {
    await openApp(server);
    await text('2 totes to receive');

    await search('atorv');
    await text(atorvastatin.name);

    expect(screen.queryByTestId('today')).toBeNull();
  });
});
