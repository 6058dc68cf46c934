// Printing a batch of 2 products × 3 copies.
import { screen, waitFor } from '@testing-library/react-native';
import { bodyOf } from '../client';
import { givenBatch } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import {
  lineOf,
  openBatch,
  openTab,
  pairPrinter,
  pressKeys,
  scanWithKeyboard,
  tap,
  text,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

let device;
let batch;

beforeEach(async () => {
  batch = await givenBatch(server.north, [
    [atorvastatin, 3],
    [lisinopril, 3],
  ]);
  device = await openApp(server);
  await pairPrinter(device);
  await openBatch();
});

const onServer = () => bodyOf(server.north.get(`/label-batches/${batch.id}`));
const itemsPrinted = () =>
  device.zebra.printed.map(zpl => /Item (\d+)/.exec(zpl)[1]);
const SIX_LABELS = [atorvastatin, lisinopril].flatMap(({ itemNumber }) => [
  itemNumber,
  itemNumber,
  itemNumber,
]);

test('acceptance 10: Print makes six labels and the batch shows printed', async () => {
  await tap('Print');

  expect(await text('Printed')).toBeOnTheScreen();
  expect(itemsPrinted()).toEqual(SIX_LABELS);
});

test('acceptance 11: with the printer off, Print offers a retry and the batch stays open', async () => {
  device.zebra.isOn = false;

  await tap('Print');

  expect(
    await screen.findByRole('button', { name: 'Retry' }),
  ).toBeOnTheScreen();
  await tap('Close');
  expect(await text('Open')).toBeOnTheScreen();
});

test("the store's cost is left off the labels", async () => {
  await tap('Print');
  await text('Printed');

  expect(device.zebra.printed.join()).not.toContain('$');
});

test('a batch printed offline is marked printed on the server after reconnecting', async () => {
  device.goOffline();
  await tap('Print');
  await text('Printed');

  device.goOnline();

  await waitFor(async () => expect((await onServer()).status).toBe('printed'));
});

test('a printed batch can be printed again', async () => {
  await tap('Print');

  await tap('Reprint');

  await waitFor(() =>
    expect(itemsPrinted()).toEqual([...SIX_LABELS, ...SIX_LABELS]),
  );
});

test('editing a printed batch reopens it', async () => {
  await tap('Print');
  await text('Printed');

  await tap(`One more ${lisinopril.name}`);

  expect(await text('Open')).toBeOnTheScreen();
});

test('when the link drops mid-label, the user says whether it came out', async () => {
  device.zebra.dropsAt = written =>
    written.includes('^FO') && device.zebra.printed.length === 2;
  await tap('Print');
  await text('Did this label come out?');
  device.zebra.dropsAt = () => false;

  await tap('No, print it again');
  await text('Printed');

  expect(itemsPrinted()).toEqual(SIX_LABELS);
});

test('when a fault comes just as a label finishes, it is not printed twice', async () => {
  device.zebra.onPrint = () => {
    device.zebra.isHeadOpen = device.zebra.printed.length === 2;
  };
  await tap('Print');
  await text('Did this label come out?');
  device.zebra.isHeadOpen = false;

  await tap('Yes, go on to the next');
  await text('Printed');

  expect(itemsPrinted()).toEqual(SIX_LABELS);
});

test('a printer in journal mode prints once the user agrees to switch it', async () => {
  device.zebra.mediaType = 'journal';
  await tap('Print');

  await tap('Switch it to labels and print');
  await text('Printed');

  expect(device.zebra.mediaType).toBe('label');
});

test('a printed batch that gains a label needs only that one', async () => {
  await tap('Print');
  await text('Printed');
  await scanWithKeyboard(atorvastatin.upc);

  await tap('Resume');
  await text('Printed');

  expect(itemsPrinted()).toEqual([...SIX_LABELS, atorvastatin.itemNumber]);
});

test("it is not called printed while a colleague's new label is left", async () => {
  await bodyOf(
    server.colleague.put(`/label-batches/${batch.id}/items`, {
      items: [{ productId: lisinopril.id, add: 1 }],
    }),
  );

  await tap('Print');

  expect(
    await text('A colleague has added labels to Aisle 4'),
  ).toBeOnTheScreen();
  expect(await text('6 of 7 labels')).toBeOnTheScreen();
});

test("a retail price prints on its own product's labels alone", async () => {
  await tap(`Set retail price for ${lisinopril.name}`);
  await pressKeys('12.5');
  await tap('Save for our store');

  await tap('Print');
  await text('Printed');

  expect(device.zebra.printed.filter(zpl => zpl.includes('$12.50'))).toEqual(
    Array(3).fill(expect.stringContaining(lisinopril.itemNumber)),
  );
});

describe('when the paper ran out after 4', () => {
  beforeEach(async () => {
    device.zebra.labelsOnRoll = 4;
    await tap('Print');
    await tap('No, print it again');
    await screen.findByRole('button', { name: 'Retry' });
    await tap('Close');
    device.zebra.loadPaper();
  });

  test('the batch shows how far it came', async () => {
    expect(await text('4 of 6 labels')).toBeOnTheScreen();
    expect(
      (await lineOf(lisinopril)).getByText('1 of 3 printed'),
    ).toBeOnTheScreen();
  });

  test('the list shows how far it came, after a restart', async () => {
    await device.restart();
    await openTab('Labels');

    expect(await text('4 of 6 printed')).toBeOnTheScreen();
  });

  test('Resume goes on from the label that failed, after a restart', async () => {
    await device.restart();
    await openBatch();

    await tap('Resume');
    await text('Printed');

    expect(itemsPrinted()).toEqual(SIX_LABELS);
  });

  test('Start over prints all six', async () => {
    await tap('Start over');
    await text('Printed');

    expect(itemsPrinted().slice(4)).toEqual(SIX_LABELS);
  });

  test('switching the cost on says that those four are out of date', async () => {
    await tap('Print our cost on the labels', 'switch');

    expect(
      await text('4 labels came out before a price was changed'),
    ).toBeOnTheScreen();
  });

  test('after switching the cost on, all six are printed with it', async () => {
    await tap('Print our cost on the labels', 'switch');

    await tap('Print');
    await text('Printed');

    expect(device.zebra.printed.slice(4)).toEqual(
      Array(6).fill(expect.stringContaining('Cost $')),
    );
  });
});
