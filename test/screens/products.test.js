import { screen } from '@testing-library/react-native';
import { givenDraft, givenPrice, givenPromotion } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { pause } from '../time';
import { openApp, PHONE, TABLET, turnTo } from './device';
import { field, scanWithKeyboard, search, tap, text } from './user';

const server = setUpServer();
const { atorvastatin, lisinopril, outOfStock, scheduleTwo } = products;

test('a result shows the name, size, codes, price and availability', async () => {
  await openApp(server);

  await search('lisinopril 10mg');

  expect(
    await screen.findByRole('button', { name: lisinopril.name }),
  ).toHaveTextContent(
    /100 EA.*NDC 91560-0570-1.*5000003.*\$4\.35.*\$0\.0435\/unit.*In stock/,
  );
});

test('one character is not searched for', async () => {
  const { link } = await openApp(server);

  await search('a');
  await pause(600);

  expect(link.count(/products\?q=/)).toBe(0);
});

test('a word typed in one go is searched for once', async () => {
  const { link } = await openApp(server);

  await Promise.all([search('at'), search('ato'), search('ator')]);
  await text('Current prices and stock');

  expect(link.count(/products\?q=/)).toBe(1);
});

test('a corrected spelling is labelled', async () => {
  await openApp(server);

  await search('lisinoprl');

  expect(await text('Spelling corrected to “lisinopril”')).toBeOnTheScreen();
});

test('a promoted product shows its promo price and end date', async () => {
  await givenPromotion(server, atorvastatin, '3.99', { endsAt: '2099-03-31' });
  await openApp(server);

  await scanWithKeyboard(atorvastatin.upc);

  expect(await text('$3.99')).toBeOnTheScreen();
  expect(await text('Promo to Mar 31')).toBeOnTheScreen();
});

test('a product fetches its price again when it opens', async () => {
  await openApp(server);
  await search('lisinopril');
  await text('Current prices and stock');
  await givenPrice(server, lisinopril, '5.10');

  await tap(lisinopril.name);

  expect(await text('$5.10')).toBeOnTheScreen();
});

test('a product with no picture has a drawing of its form', async () => {
  await openApp(server);

  await scanWithKeyboard(lisinopril.upc);

  expect(await screen.findByLabelText('Drawing of tablets')).toBeOnTheScreen();
});

test('an out-of-stock product lists its substitutes', async () => {
  await openApp(server);

  await scanWithKeyboard(outOfStock.upc);

  expect(await text('Substitutes in stock')).toBeOnTheScreen();
  expect(await text(lisinopril.name)).toBeOnTheScreen();
});

test('adding a product with no draft starts one, which the header counts', async () => {
  await openApp(server);
  await scanWithKeyboard(atorvastatin.upc);

  await tap('Add to order');

  expect(
    await screen.findByLabelText(
      /^Active order: Order \w+ \d+, \d{4}, 1 line$/,
    ),
  ).toBeOnTheScreen();
});

test('the draft that gets an "Add" can be switched', async () => {
  await givenDraft(server.north, [[atorvastatin, 2]], 'Friday');
  await openApp(server);
  await scanWithKeyboard(atorvastatin.upc);

  await tap('Change');
  await tap('Friday', 'radio');
  await text(/^Adds to Friday/);
  await tap('Add to order');

  expect(await text('Adds to Friday · 3 on it now')).toBeOnTheScreen();
});

test('a new order is offered before the drafts, which may be many', async () => {
  await givenDraft(server.north, [], 'Friday');
  await openApp(server);
  await scanWithKeyboard(atorvastatin.upc);

  await tap('Change');

  const [first] = await screen.findAllByRole('radio');
  expect(first).toHaveTextContent(/A new order/);
});

test('a Schedule II product says where to order it', async () => {
  await openApp(server);

  await scanWithKeyboard(scheduleTwo.upc);

  expect(await text(/CSOS or with DEA Form 222/)).toBeOnTheScreen();
  expect(screen.queryByText('Add to order')).toBeNull();
});

test('a user who is no buyer is told why they cannot order', async () => {
  await openApp(server, { username: 'trainee' });

  await scanWithKeyboard(atorvastatin.upc);

  expect(await text(/Only a buyer can change orders/)).toBeOnTheScreen();
});

describe('on a tablet', () => {
  beforeEach(async () => {
    turnTo(TABLET);
    await openApp(server);
    await search('lisinopril');
    await tap(lisinopril.name);
  });

  test('the results stay beside the product', async () => {
    expect(await text('Add to order')).toBeOnTheScreen();
    expect(await field('Name, NDC or item number')).toBeOnTheScreen();
  });

  test('narrowing the window keeps the open product and its quantity', async () => {
    await tap(`One more ${lisinopril.name}`);

    turnTo(PHONE);

    expect(await field(`Quantity of ${lisinopril.name}`)).toHaveTextContent(
      '2',
    );
  });

  test('narrowing the window keeps the search', async () => {
    turnTo(PHONE);
    await tap('Back');

    expect(await field('Name, NDC or item number')).toHaveDisplayValue(
      'lisinopril',
    );
  });
});
