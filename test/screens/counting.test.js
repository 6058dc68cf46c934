import { screen } from '@testing-library/react-native';
import { givenRecall } from '../given';
import { caseCode, dataMatrix, products, UNKNOWN_UPC } from '../products';
import { setUpServer } from '../server';
import { travelTo } from '../time';
import { lastScan, markDamaged, openTote } from './clerk';
import {
  lineOf,
  pressKeys,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril, ibuprofen, blisters, bigVial } = products;

test('acceptance 8: a DataMatrix on non-serialized stock counts on the right line', async () => {
  await openTote(server);

  await scanWithKeyboard(dataMatrix(ibuprofen, { serial: 'X9' }));

  expect(await quantity(ibuprofen, 1)).toBeOnTheScreen();
});

test('acceptance 9: an item that is not on the shipment becomes an overage line', async () => {
  await openTote(server);

  await scanWithKeyboard(bigVial.upc);

  expect(
    await (await lineOf(bigVial)).findByText('Overage of 1'),
  ).toBeOnTheScreen();
});

test('one scan of ten expected is one line, 1 of 10', async () => {
  await openTote(server);

  await scanWithKeyboard(atorvastatin.upc);

  expect(
    await (await lineOf(atorvastatin)).findByText('1 of 10'),
  ).toBeOnTheScreen();
});

test('counted, over and unknown each have their own sound', async () => {
  const { device } = await openTote(server);

  await scanWithKeyboard(blisters.upc);
  await scanWithKeyboard(blisters.upc);
  await scanWithKeyboard(UNKNOWN_UPC);
  await text('No product for this barcode');

  expect(device.sounds.slice(-3)).toEqual(['counted', 'caution', 'unknown']);
});

test('the camera stays open between items', async () => {
  const { device } = await openTote(server);
  await tap('Scan');

  await device.showToCamera(dataMatrix(atorvastatin, { serial: 'S1' }));
  await device.showToCamera(dataMatrix(atorvastatin, { serial: 'S2' }));

  expect(await quantity(atorvastatin, 2)).toBeOnTheScreen();
});

test.each([
  ['serialized', atorvastatin, 1],
  ['non-serialized', ibuprofen, 2],
])(
  'the same serial scanned twice on %s stock',
  async (_kind, product, counted) => {
    await openTote(server);

    await scanWithKeyboard(dataMatrix(product, { serial: 'X9' }));
    await scanWithKeyboard(dataMatrix(product, { serial: 'X9' }));

    expect(
      screen.getByLabelText(`Quantity of ${product.name}`),
    ).toHaveTextContent(String(counted));
  },
);

test.each([
  ['261200', /Exp\. Dec 31, 2026.*Expired/],
  ['270531', /Exp\. May 31, 2027.*Expires within 6 months/],
])(
  'on January 7, 2027, the expiry %s is flagged at the scan',
  async (expiry, flag) => {
    travelTo('2027-01-07T17:00Z');
    await openTote(server);

    await scanWithKeyboard(dataMatrix(ibuprofen, { expiry }));

    expect(await lastScan()).toHaveTextContent(flag);
  },
);

test("another tote's label does not drop a scan that waits for an answer", async () => {
  await openTote(server, [
    [atorvastatin, 10],
    [lisinopril, 3, 'TOTE-B'],
  ]);
  await scanWithKeyboard(caseCode(atorvastatin));

  await scanWithKeyboard('TOTE-B');

  expect(await text('How many?')).toBeOnTheScreen();
});

test('a count can be undone', async () => {
  await openTote(server);
  await typeQuantity(atorvastatin, '6');
  await scanWithKeyboard(atorvastatin.upc);

  await tap('Undo');

  expect(await quantity(atorvastatin, 6)).toBeOnTheScreen();
});

test('a count cannot go below zero', async () => {
  await openTote(server);

  expect(
    await screen.findByRole('button', {
      name: `One fewer ${atorvastatin.name}`,
    }),
  ).toBeDisabled();
});

test('a case code asks how many', async () => {
  await openTote(server);

  await scanWithKeyboard(caseCode(atorvastatin));
  await pressKeys(8);
  await tap('Count them');

  expect(await quantity(atorvastatin, 8)).toBeOnTheScreen();
});

test('an item from another tote of the delivery can be counted there', async () => {
  await openTote(server, [
    [atorvastatin, 1],
    [lisinopril, 3, 'TOTE-B'],
  ]);

  await scanWithKeyboard(lisinopril.upc);
  await tap('Count it in TOTE-B');
  await scanWithKeyboard('TOTE-B');

  expect(await quantity(lisinopril, 1)).toBeOnTheScreen();
});

describe('with one product in two totes', () => {
  beforeEach(() =>
    openTote(server, [
      [atorvastatin, 1],
      [atorvastatin, 1, 'TOTE-B'],
    ]),
  );

  test.each([
    ['taken on trust', () => tap('Receive entire container')],
    ['marked damaged', () => markDamaged(atorvastatin, 1)],
  ])('a scan of the pack that was %s stays in its tote', async (_how, step) => {
    await step();

    await scanWithKeyboard(dataMatrix(atorvastatin, { serial: 'S1' }));

    expect(
      await (await lineOf(atorvastatin)).findByText(/AB17/),
    ).toBeOnTheScreen();
  });

  test('a scan too many is offered to the other tote', async () => {
    await tap('Receive entire container');

    await scanWithKeyboard(atorvastatin.upc);
    await scanWithKeyboard(atorvastatin.upc);

    expect(await text('Count it in TOTE-B')).toBeOnTheScreen();
  });

  test('a scan too many is an overage if the other tote was taken on trust', async () => {
    await tap('Receive entire container');
    await scanWithKeyboard('TOTE-B');
    await tap('Count item by item');

    await scanWithKeyboard(atorvastatin.upc);
    await scanWithKeyboard(atorvastatin.upc);

    expect(await text('Overage of 1')).toBeOnTheScreen();
  });
});

test('after "Receive entire container" is undone, the tote opens with its prompt again', async () => {
  await openTote(server);
  await tap('Receive entire container');
  await tap('Undo');
  await tap('Back');

  await tap('TOTE-A');

  expect(await text('Count item by item')).toBeOnTheScreen();
});

test("a scan's result is under the lines, where it moves none from under a finger", async () => {
  await openTote(server);

  await scanWithKeyboard(atorvastatin.upc);
  await lastScan();

  expect(screen.getAllByTestId(/^(line-|last-scan)/).at(-1)).toHaveProp(
    'testID',
    'last-scan',
  );
});

test("a scan of the open tote's own label is answered", async () => {
  await openTote(server);

  await scanWithKeyboard('TOTE-A');

  expect(screen.getByText('This tote is already open')).toBeOnTheScreen();
});

test('a line with a recalled lot and packs still to scan has one recall badge', async () => {
  await givenRecall(server, atorvastatin);
  await openTote(server);

  await scanWithKeyboard(dataMatrix(atorvastatin, { serial: 'S1' }));
  await lastScan();

  expect((await lineOf(atorvastatin)).getByText(/recall/i)).toHaveTextContent(
    'Recalled lot: set it aside',
  );
});
