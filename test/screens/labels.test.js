import { screen, waitFor } from '@testing-library/react-native';
import { bodyOf } from '../client';
import { givenBatch, givenInvoice, givenRetailPrice } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import {
  fill,
  lineOf,
  openBatch,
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

describe('with a batch open', () => {
  let device;
  let batch;

  beforeEach(async () => {
    batch = await givenBatch(server.north, [
      [atorvastatin, 3],
      [lisinopril, 3],
    ]);
    device = await openApp(server);
    await openBatch();
  });

  const onServer = () => bodyOf(server.north.get(`/label-batches/${batch.id}`));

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

  test('the preview shows the cost once the batch turns it on', async () => {
    await tap('Print our cost on the labels', 'switch');

    expect(
      await screen.findByLabelText(/^Label preview: .*\$4\.35/),
    ).toBeOnTheScreen();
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
});

describe('someone who is no shelf manager', () => {
  beforeEach(async () => {
    await givenBatch(server.north, [[atorvastatin, 3]]);
    await openApp(server, { username: 'trainee' });
  });

  test('is told so in place of "New batch"', async () => {
    await openTab('Labels');
    await text('Aisle 4');

    expect(screen.getByText(/^Only a shelf manager/)).toBeOnTheScreen();
  });

  test('is offered no change to a line', async () => {
    await openBatch();

    expect(
      (await lineOf(atorvastatin)).queryAllByLabelText(
        /^(One more|Set retail price)/,
      ).length,
    ).toBe(0);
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
