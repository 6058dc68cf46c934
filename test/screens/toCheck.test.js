import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import {
  givenDraft,
  givenPrice,
  givenProductChange,
  givenRecall,
  givenSubmitted,
  quantitiesOn,
} from '../given';
import { products, WARFARINS } from '../products';
import { setUpServer } from '../server';
import { openDraftOf } from './buyer';
import { openApp } from './device';
import {
  lineOf,
  openDraft,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, brandStatin, ibuprofen, lisinopril, outOfStock } =
  products;

const showToCheck = count => tap(`To check ${count}`, 'tab');

describe('with a line that is out of stock', () => {
  let draft;

  beforeEach(async () => {
    ({ draft } = await openDraftOf(server, [
      [outOfStock, 3],
      [ibuprofen, 1],
    ]));
  });

  test('To check holds that line and no other', async () => {
    await showToCheck(1);

    expect(screen.getByTestId(/^line-/)).toHaveTextContent(/Out of stock/);
  });

  test('one tap swaps it, keeping its quantity', async () => {
    await showToCheck(1);

    await tap(`Swap: ${outOfStock.name}`);
    await tap('All 2', 'tab');

    expect(await quantity(lisinopril, 3)).toBeOnTheScreen();
  });

  test('the swap can be undone', async () => {
    await showToCheck(1);
    await tap(`Swap: ${outOfStock.name}`);

    await tap('Undo');

    expect(
      await screen.findByLabelText('Subtotal, 2 lines: $12.10'),
    ).toBeOnTheScreen();
  });

  test('keeping it leaves nothing to check', async () => {
    await showToCheck(1);

    await tap(`Keep: ${outOfStock.name}`);

    expect(await text('Nothing to check')).toBeOnTheScreen();
  });

  test.each([
    ['confirmation', [], 'Submit order'],
    ['review', ['Submit order'], 'Submit anyway'],
  ])('it can be swapped in the submit %s', async (_step, taps, lastTap) => {
    for (const label of ['Submit', ...taps]) {
      await tap(label);
    }
    await text(lastTap);

    await tap(`Swap: ${outOfStock.name}`);
    await tap(lastTap);

    await text('Order submitted');
    expect(await quantitiesOn(server.north, draft)).toEqual({
      [ibuprofen.name]: 1,
      [lisinopril.name]: 3,
    });
  });
});

test('a short line can be lowered to what there is', async () => {
  await givenProductChange(server, ibuprofen, { qtyAvailable: 4 });
  await openDraftOf(server, [[ibuprofen, 6]]);
  await showToCheck(1);

  await tap(`Make it 4: ${ibuprofen.name}`);

  expect(await text('To check 0')).toBeOnTheScreen();
});

test('a line that was short all along is not called a change at submit', async () => {
  await givenProductChange(server, ibuprofen, { qtyAvailable: 4 });
  await openDraftOf(server, [[ibuprofen, 6]]);

  await tap('Submit');
  await tap('Submit order');

  expect(await text('Not enough in stock')).toBeOnTheScreen();
});

describe.each([
  ['2 already on order', () => givenSubmitted(server.north, [[lisinopril, 2]])],
  [
    '4 in Weekend',
    () => givenDraft(server.north, [[lisinopril, 4]], 'Weekend'),
  ],
  ['Under recall', () => givenRecall(server, lisinopril)],
  [
    'Out of stock',
    () => givenProductChange(server, lisinopril, { qtyAvailable: 0 }),
  ],
])('offline after a restart, "%s"', (warning, given) => {
  let device;

  beforeEach(async () => {
    await given();
    ({ device } = await openDraftOf(server, [[ibuprofen, 1]]));
    device.goOffline();
    await device.restart();
  });

  test('is said at the scan, which still counts', async () => {
    await tap(/^Active order/);

    await scanWithKeyboard(lisinopril.upc);

    expect(await text(`1 on this order · ${warning}`)).toBeOnTheScreen();
    expect(device.sounds).toEqual(['caution']);
  });

  test('is said at the add', async () => {
    await scanWithKeyboard(lisinopril.upc);
    await text(/^Adds to/);

    await tap('Add to order');

    expect(await text(`${warning}. Tap to open it.`)).toBeOnTheScreen();
  });
});

test('a line in a draft that nobody has touched for a week is no warning', async () => {
  const { id } = await givenDraft(server.north, [[ibuprofen, 4]], 'Old');
  await server
    .db('orders')
    .where({ id })
    .update({ updatedAt: subDays(Date.now(), 7) });

  await openDraftOf(server, [[ibuprofen, 1]]);

  expect(await text('To check 0')).toBeOnTheScreen();
});

test("a list's own Add to order warns too", async () => {
  await givenSubmitted(server.north, [[ibuprofen, 2]]);
  await openApp(server);

  await tap('Add to order');

  expect(await text(/^2 already on order/)).toBeOnTheScreen();
});

test('far more than the store usually buys is pointed out', async () => {
  await givenSubmitted(server.north, [[ibuprofen, 2]]);
  await openDraftOf(server, [[ibuprofen, 1]]);

  await typeQuantity(ibuprofen, 30);

  expect(await text('You usually buy 2')).toBeOnTheScreen();
});

test.each([
  ['4.00', 'Up from $3.10', 1],
  ['2.00', 'Down from $3.10', 0],
])(
  'a new price of %s shows "%s", with %i to check',
  async (price, badge, count) => {
    const draft = await givenDraft(server.north, [[ibuprofen, 1]]);
    await givenPrice(server, ibuprofen, price);

    await openApp(server);
    await openDraft(draft);

    expect((await lineOf(ibuprofen)).getByText(badge)).toBeOnTheScreen();
    expect(await text(`To check ${count}`)).toBeOnTheScreen();
  },
);

test('offline, a swap is found in the catalog copy', async () => {
  const { device } = await openDraftOf(server, [[ibuprofen, 1]]);
  device.goOffline();
  await scanWithKeyboard(outOfStock.upc);
  await showToCheck(1);

  await tap(`Swap: ${outOfStock.name}`);

  expect(
    await text(`Swapped ${outOfStock.name} for ${lisinopril.name}`),
  ).toBeOnTheScreen();
});

test('a swap to a product under recall says so', async () => {
  await givenRecall(server, lisinopril);
  await openDraftOf(server, [[outOfStock, 1]]);

  await showToCheck(1);

  expect(await text('This one is under recall')).toBeOnTheScreen();
});

describe('with lines that have cheaper equivalents', () => {
  const [dearWarfarin] = WARFARINS;

  const openSavings = async () => {
    await openDraftOf(server, [
      [brandStatin, 2],
      [lisinopril, 1],
      [dearWarfarin, 1],
    ]);
    await tap(/^Save \$.* lines$/);
  };

  const choiceOf = ({ name }) => screen.findByRole('checkbox', { name });

  beforeEach(async () => {
    await server.addProducts(WARFARINS);
    await givenProductChange(server, outOfStock, { qtyAvailable: 50 });
  });

  test('no swap comes ticked', async () => {
    await openSavings();
    await choiceOf(brandStatin);

    expect(screen.queryAllByRole('checkbox', { checked: true }).length).toBe(0);
  });

  test.each([
    ['Brand to generic', brandStatin],
    ['Narrow therapeutic index', dearWarfarin],
  ])('a swap is marked "%s"', async (mark, product) => {
    await openSavings();

    expect(await choiceOf(product)).toHaveTextContent(new RegExp(mark));
  });

  test('only the line that is ticked is swapped', async () => {
    await openSavings();

    await tap(lisinopril.name, 'checkbox');
    await tap('Swap 1 line and save $1.35');

    expect(
      await screen.findByLabelText('Subtotal, 3 lines: $62.98'),
    ).toBeOnTheScreen();
  });

  test('swapping all leaves out a drug with a narrow therapeutic index', async () => {
    await openSavings();

    await tap('All 2 without a warning', 'checkbox');
    await tap('Swap 2 lines and save $32.33');

    expect(
      await screen.findByLabelText('Subtotal, 3 lines: $32.00'),
    ).toBeOnTheScreen();
  });

  test('a product under recall is not offered to save money', async () => {
    await givenRecall(server, atorvastatin);

    await openSavings();
    await choiceOf(lisinopril);

    expect(
      screen.queryByRole('checkbox', { name: brandStatin.name }),
    ).toBeNull();
  });
});
