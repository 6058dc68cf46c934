import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';
import { bodyOf } from '../client';
import {
  givenDraft,
  givenPrice,
  givenProductChange,
  givenRecall,
  givenSubmitted,
  quantitiesOn,
} from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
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

const open = async draft => {
  const device = await openApp(server);
  await openDraft(draft);
  await text('Current prices and stock');
  return device;
};

const openDraftOf = async lines => {
  const draft = await givenDraft(server.north, lines);
  return { draft, device: await open(draft) };
};

const showToCheck = count => tap(`To check ${count}`, 'tab');

describe('with a line that is out of stock', () => {
  let draft;

  beforeEach(async () => {
    ({ draft } = await openDraftOf([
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
    ['review', ['Submit order'], 'Accept changes and submit'],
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
  await openDraftOf([[ibuprofen, 6]]);
  await showToCheck(1);

  await tap(`Make it 4: ${ibuprofen.name}`);

  expect(await text('To check 0')).toBeOnTheScreen();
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
    ({ device } = await openDraftOf([[ibuprofen, 1]]));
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

  await openDraftOf([[ibuprofen, 1]]);

  expect(await text('To check 0')).toBeOnTheScreen();
});

test("a list's own Add to order warns too", async () => {
  await givenSubmitted(server.north, [[ibuprofen, 2]]);
  await openApp(server);

  await tap(/^Add.* to order$/);

  expect(await text('2 already on order')).toBeOnTheScreen();
});

test('far more than the store usually buys is pointed out', async () => {
  await givenSubmitted(server.north, [[ibuprofen, 2]]);
  await openDraftOf([[ibuprofen, 1]]);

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

    await open(draft);

    expect((await lineOf(ibuprofen)).getByText(badge)).toBeOnTheScreen();
    expect(await text(`To check ${count}`)).toBeOnTheScreen();
  },
);

test('offline, a swap is found in the catalog copy', async () => {
  const { device } = await openDraftOf([[ibuprofen, 1]]);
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
  await openDraftOf([[outOfStock, 1]]);

  await showToCheck(1);

  expect(await text('This one is under recall')).toBeOnTheScreen();
});

test('among many swaps, one to a product under recall is not chosen for the buyer', async () => {
  await givenRecall(server, lisinopril);
  await openDraftOf([[outOfStock, 1]]);
  await showToCheck(1);

  await tap('Review 1 swap');

  expect(await screen.findByRole('checkbox')).not.toBeChecked();
});

test('the server suggests no product under recall to save money', async () => {
  await givenRecall(server, atorvastatin);
  const { id } = await givenDraft(server.north, [[brandStatin, 1]]);

  expect((await bodyOf(server.north.get(`/orders/${id}/swaps`))).items).toEqual(
    [],
  );
});

describe('with two lines that have cheaper equivalents', () => {
  beforeEach(async () => {
    await givenProductChange(server, outOfStock, { qtyAvailable: 50 });
    await openDraftOf([
      [brandStatin, 2],
      [lisinopril, 1],
    ]);
    await tap('Save $32.33 on 2 lines');
  });

  test('a change from brand to generic is marked, beside both names', async () => {
    expect(
      await screen.findByRole('checkbox', { name: brandStatin.name }),
    ).toHaveTextContent(/ATORVASTATIN 20 MG TABLET.*Brand to generic/);
  });

  test('both are swapped together', async () => {
    await tap('Swap 2 lines and save $32.33');

    expect(
      await screen.findByLabelText('Subtotal, 2 lines: $12.00'),
    ).toBeOnTheScreen();
  });

  test('one can be left as it is', async () => {
    await tap(brandStatin.name, 'checkbox');

    await tap('Swap 1 line and save $1.35');

    expect(await quantity(brandStatin, 2)).toBeOnTheScreen();
  });
});
