import { screen, waitFor } from '@testing-library/react-native';
import { bodyOf } from '../client';
import { givenBatch, givenInvoice, givenRetailPrice } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import {
  field,
  fill,
  lineOf,
  openFromMore,
  openTab,
  pressKeys,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const colleaguePuts = (batch, product, edit) =>
  bodyOf(
    server.colleague.put(`/label-batches/${batch.id}/items`, {
      items: [{ productId: product.id, ...edit }],
    }),
  );

const openBatch = async (name = 'Aisle 4') => {
  await openTab('Labels');
  await tap(name);
  await field('Find or add');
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

  test("a colleague's retail price is on a new batch's label, offline too", async () => {
    await givenRetailPrice(server.colleague, lisinopril, '8.99');
    const device = await openApp(server);
    device.goOffline();
    await device.restart();
    await openBatch('New batch');

    await scanWithKeyboard(lisinopril.upc);

    expect(
      await screen.findByLabelText(/^Label preview: .*\$8\.99/),
    ).toBeOnTheScreen();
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
    await colleaguePuts(batch, lisinopril, { add: 1 });

    await tap('Print');

    expect(
      await text('A colleague has added labels to Aisle 4'),
    ).toBeOnTheScreen();
    expect(await text('6 of 7 labels')).toBeOnTheScreen();
  });

  describe('and a retail price typed offline', () => {
    const pricesOnServer = async () =>
      (await bodyOf(server.colleague.get('/retail-prices'))).items;

    beforeEach(async () => {
      device.goOffline();
      await tap(`Set retail price for ${lisinopril.name}`);
      await pressKeys('12.5');
      await tap('Save for our store');
    });

    test("it prints on that product's labels alone", async () => {
      await tap('Print');
      await text('Printed');

      expect(
        device.zebra.printed.filter(zpl => zpl.includes('$12.50')),
      ).toEqual(Array(3).fill(expect.stringContaining(lisinopril.itemNumber)));
    });

    test('it reaches colleagues after a restart and a reconnection', async () => {
      await device.restart();

      device.goOnline();

      await waitFor(async () =>
        expect(await pricesOnServer()).toEqual([
          { productId: lisinopril.id, price: '12.50' },
        ]),
      );
    });

    test('it can be removed', async () => {
      await tap(`Retail $12.50 for ${lisinopril.name}`);
      await tap('Remove price');

      expect(
        await screen.findByLabelText(/^Label preview: [^$]*$/),
      ).toBeOnTheScreen();
    });
  });

  describe('and the paper ran out after 4', () => {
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

    test('so does the list, after a restart', async () => {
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
});

describe('offline, on a batch of 3 copies that a colleague changes', () => {
  let device;
  let batch;

  beforeEach(async () => {
    batch = await givenBatch(server.north, [[atorvastatin, 3]]);
    device = await openApp(server);
    await openBatch();
    device.goOffline();
  });

  const colleagueDeletes = () =>
    server.colleague.delete(`/label-batches/${batch.id}`);

  test.each([
    ['a scan', 11, () => scanWithKeyboard(atorvastatin.upc)],
    ['plus', 11, () => tap(`One more ${atorvastatin.name}`)],
    ['minus', 9, () => tap(`One fewer ${atorvastatin.name}`)],
    ['a typed 5', 5, () => typeQuantity(atorvastatin, '5')],
  ])('their typed 10 and then %s make %i', async (_name, copies, edit) => {
    await colleaguePuts(batch, atorvastatin, { copies: 10 });
    await edit();

    device.goOnline();

    expect(await quantity(atorvastatin, copies)).toBeOnTheScreen();
  });

  test('removing the product leaves the copies that they added', async () => {
    await colleaguePuts(batch, atorvastatin, { add: 4 });
    await tap(`One fewer ${atorvastatin.name}`);
    await tap(`One fewer ${atorvastatin.name}`);
    await tap(`Remove ${atorvastatin.name}`);

    device.goOnline();

    expect(await quantity(atorvastatin, 4)).toBeOnTheScreen();
  });

  test('a scan that their 99 leaves no room for holds up no other', async () => {
    await colleaguePuts(batch, atorvastatin, { copies: 99 });
    await scanWithKeyboard(atorvastatin.upc);
    await scanWithKeyboard(lisinopril.upc);

    device.goOnline();

    await waitFor(async () =>
      expect(
        await bodyOf(server.north.get(`/label-batches/${batch.id}`)),
      ).toMatchObject({ labelCount: 100 }),
    );
  });

  test('deleting the batch is set aside if they added to it', async () => {
    await colleaguePuts(batch, lisinopril, { add: 1 });
    await tap('Rename or delete');
    await tap('Delete batch');
    await tap('Delete batch');

    device.goOnline();
    await tap(/1 change set aside/);

    expect(await text(/so it was not deleted/)).toBeOnTheScreen();
  });

  test('scans that come after their deletion can be moved to a new batch', async () => {
    await colleagueDeletes();
    await scanWithKeyboard(lisinopril.upc);
    await scanWithKeyboard(lisinopril.upc);
    device.goOnline();

    await tap(/2 changes set aside/);
    await tap('Move to a new batch');

    expect(await quantity(lisinopril, 2)).toBeOnTheScreen();
  });

  test('scanning on after a refusal brings the refused scan into the new batch', async () => {
    await colleagueDeletes();
    await scanWithKeyboard(lisinopril.upc);
    device.goOnline();
    await text('This batch was deleted');

    await scanWithKeyboard(lisinopril.upc);

    expect(await quantity(lisinopril, 2)).toBeOnTheScreen();
  });

  test('once their deletion is known, a scan starts a new batch', async () => {
    await colleagueDeletes();
    device.goOnline();
    await text('This batch was deleted');

    await scanWithKeyboard(lisinopril.upc);

    expect(await quantity(lisinopril, 1)).toBeOnTheScreen();
  });
});
