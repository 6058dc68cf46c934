// Today's app opens on a tablet that 1.0 left with work to finish.
import { screen } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import { bodyOf } from '../client';
import { dataMatrix, products } from '../products';
import { releasedTablet, setUpUpgradedServer } from '../released';
import { scanToteLabel } from './clerk';
import { install } from './device';
import {
  openFromMore,
  openTab,
  quantity,
  scanWithKeyboard,
  search,
  tap,
  text,
} from './user';

const server = setUpUpgradedServer();
const { atorvastatin, ibuprofen, lisinopril } = products;

let device;

beforeEach(async () => {
  device = await install(server, releasedTablet());
  device.goOffline();
  await text('Offline · 1 change set aside · 17 changes waiting');
});

const itemsAt = async path => (await bodyOf(server.north.get(path))).items;

const sendEverything = async () => {
  device.goOnline();
  await text('1 change set aside');
};

const receiptOf = async toteBarcode =>
  (await bodyOf(server.wholesaler.get('/receipts'))).items.find(
    receipt => receipt.toteBarcode === toteBarcode,
  );

describe('still offline', () => {
  test('the catalog has its prices and stock', async () => {
    await search('lisin 10');

    expect(
      await screen.findByRole('button', { name: lisinopril.name }),
    ).toHaveTextContent(/\$4\.35.*In stock/);
  });

  test('a recalled lot is caught', async () => {
    await scanWithKeyboard(dataMatrix(atorvastatin, { lot: 'AB17' }));

    expect(await text('Recalled lot: set it aside')).toBeOnTheScreen();
  });

  test.each([
    ['stored', ibuprofen, '3 found'],
    ['waiting', atorvastatin, '2 found'],
  ])('a recall opens with its %s answer', async (_which, product, answer) => {
    await openFromMore('News and recalls');

    await tap(`Recall of ${product.name}`);
    await text('Bought in the last 12 months');

    expect(await text(answer)).toBeOnTheScreen();
  });

  test('the active draft shows its waiting edits', async () => {
    await tap('Active order: Restock, 2 lines');

    expect(await quantity(atorvastatin, 5)).toBeOnTheScreen();
  });

  test('an invoice that had been opened can be read', async () => {
    await openFromMore('Invoices');
    await tap('Invoice 9000');

    expect(await text('A claim for $3.10 was credited')).toBeOnTheScreen();
  });
});

describe('once online, the waiting changes reach', () => {
  beforeEach(sendEverything);

  test('the drafts', async () => {
    expect(sortBy(await itemsAt('/orders?status=draft'), 'name')).toMatchObject(
      [
        {
          name: 'Restock',
          poNumber: 'PO-17',
          lines: [
            { productId: atorvastatin.id, qty: 5 },
            { productId: ibuprofen.id, qty: 7 },
          ],
        },
        { name: 'Weekend', lines: [{ productId: lisinopril.id, qty: 4 }] },
      ],
    );
  });

  test('the batches', async () => {
    expect(sortBy(await itemsAt('/label-batches'), 'name')).toMatchObject([
      { name: 'Aisle 4', labelCount: 6 },
      { name: 'Fridge', labelCount: 1 },
      { name: 'Front', labelCount: 5 },
    ]);
  });

  test('the finished tote', async () => {
    expect((await receiptOf('TOTE-B')).claim.amount).toBe('6.20');
  });

  test('the recall', async () => {
    expect(
      await itemsAt(`/open-recalls?productId=${atorvastatin.id}`),
    ).toMatchObject([{ acknowledgement: { qtyFound: 2 } }]);
  });
});

test('the change that was set aside can be moved to a new draft', async () => {
  await tap(/1 change set aside/);
  await tap('Move to a new draft');

  expect(await quantity(lisinopril, 6)).toBeOnTheScreen();
});

test('the half-counted tote can be finished', async () => {
  await scanToteLabel();
  await screen.findByLabelText('Items counted: 2 of 4');
  await scanWithKeyboard(
    dataMatrix(atorvastatin, { serial: 'S8', lot: 'CD20' }),
  );
  await scanWithKeyboard(lisinopril.upc);
  await tap('Finish');
  await tap('Save receipt');

  await sendEverything();

  expect((await receiptOf('TOTE-A')).lines).toEqual(
    expect.arrayContaining([
      expect.objectContaining({
        receivedQty: 2,
        units: ['S7', 'S8'].map(serial => expect.objectContaining({ serial })),
      }),
      expect.objectContaining({ productId: lisinopril.id, receivedQty: 2 }),
    ]),
  );
});

test('the stopped print goes on from its fifth label', async () => {
  await openTab('Labels');
  await tap('Aisle 4');

  await tap('Resume');
  await text('Aisle 4 is printed');

  expect(device.zebra.printed).toEqual(
    Array(2).fill(expect.stringContaining(lisinopril.itemNumber)),
  );
});
