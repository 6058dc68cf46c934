import { screen, waitFor } from '@testing-library/react-native';
import { bodyOf } from '../client';
import { givenBatch, givenInvoice } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import {
  fill,
  openFromMore,
  openTab,
  pressKeys,
  quantity,
  scanWithKeyboard,
  tap,
  text,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const openBatch = async (name = 'Aisle 4') => {
  await openTab('Labels');
  await tap(name);
  await text('Add product');
};

describe('building a batch', () => {
  test('a repeat scan adds a copy', async () => {
    await openApp(server);
    await openBatch('New batch');

    await scanWithKeyboard(atorvastatin.upc);
    await scanWithKeyboard(atorvastatin.upc);

    expect(await quantity(atorvastatin, 2)).toBeOnTheScreen();
  });

  test('a product can be added by search', async () => {
    await openApp(server);
    await openBatch('New batch');

    await tap('Add product');
    await fill('Find a product', 'lisin');
    await tap(lisinopril.name);

    expect(await quantity(lisinopril, 1)).toBeOnTheScreen();
  });

  test('a product can be added from its own screen', async () => {
    await openApp(server);
    await scanWithKeyboard(lisinopril.upc);

    await tap('Add to label batch');
    await tap(/^Added to Labels/);

    expect(await quantity(lisinopril, 1)).toBeOnTheScreen();
  });

  test('everything on an invoice can be added', async () => {
    await givenInvoice(server, [
      [atorvastatin, 5],
      [lisinopril, 2],
    ]);
    await openApp(server);
    await openFromMore('Invoices');
    await tap('Invoice 9001');

    await tap('Label everything');

    expect(await text('2 labels. Tap to open it.')).toBeOnTheScreen();
  });
});

describe('with a batch of 2 products × 3 copies', () => {
  let device;
  let batch;

  beforeEach(async () => {
    batch = await givenBatch(server.north, [
      [atorvastatin, 3],
      [lisinopril, 3],
    ]);
    device = await openApp(server);
    await openFromMore('Printer');
    await tap('Find printers');
    await tap(device.zebra.name, 'radio');
    await text('Paired with this device.');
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

  test('100 copies are refused', async () => {
    await tap(`Quantity of ${atorvastatin.name}`);
    await pressKeys(100);

    expect(await text('Enter a whole number from 1 to 99.')).toBeOnTheScreen();
  });

  test('the batch can be renamed', async () => {
    await tap('Rename or delete');
    await fill('Name', 'Fridge');
    await tap('Done');

    await waitFor(async () => expect((await onServer()).name).toBe('Fridge'));
  });

  test("the store's cost is left off the labels", async () => {
    await tap('Print');
    await text('Printed');

    expect(device.zebra.printed.join()).not.toContain('$');
  });

  test('the preview shows the cost once the batch turns it on', async () => {
    await tap('Print our cost on the labels', 'switch');

    expect(
      await screen.findByLabelText(/^Label preview: .*\$4\.35/),
    ).toBeOnTheScreen();
  });

  test('a batch printed offline is marked printed on the server after reconnecting', async () => {
    device.goOffline();
    await tap('Print');
    await text('Printed');

    device.goOnline();

    await waitFor(async () =>
      expect((await onServer()).status).toBe('printed'),
    );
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

  test('after the paper runs out and the app restarts, printing resumes at the label that failed', async () => {
    device.zebra.labelsOnRoll = 4;
    await tap('Print');
    await text(/out of labels/);
    device.zebra.loadPaper();
    await device.restart();

    await openBatch();
    await tap('Print');
    await text('Printed');

    expect(itemsPrinted()).toEqual(SIX_LABELS);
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
});
