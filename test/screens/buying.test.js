import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import {
  dateIn,
  givenDraft,
  givenInvoice,
  givenPrice,
  givenPromotion,
  givenSubmitted,
} from '../given';
import { products } from '../products';
import { NORTH, setUpServer } from '../server';
import { travelTo } from '../time';
import { openApp } from './device';
import {
  openDraft,
  openFromMore,
  openTab,
  quantity,
  scanWithKeyboard,
  tap,
  text,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

describe('buying again', () => {
  test("a past order is copied into a draft at today's prices", async () => {
    await givenSubmitted(server.north, [[atorvastatin, 2]]);
    await givenPrice(server, atorvastatin, '5.00');
    await openApp(server);
    await openTab('Orders');
    await tap('Submitted', 'tab');
    await tap('Restock');

    await tap('Buy again');

    expect(
      await screen.findByLabelText('Subtotal, 1 line: $10.00'),
    ).toBeOnTheScreen();
  });

  const openOrder = async () => {
    await openTab('Orders');
    await tap('Submitted', 'tab');
    await tap('Restock');
  };

  const openInvoice = async () => {
    await openFromMore('Invoices');
    await tap('Invoice 9001');
  };

  test.each([
    ['an order', openOrder],
    ['an invoice', openInvoice],
  ])(
    "offline, %s is copied at the catalog's prices and not its own",
    async (_what, open) => {
      await givenSubmitted(server.north, [[atorvastatin, 2]]);
      await givenInvoice(server, [[atorvastatin, 2]]);
      const device = await openApp(server);
      await open();
      await text('2 × $4.50');
      await givenPrice(server, atorvastatin, '5.77');
      travelTo(addDays(Date.now(), 1));
      await device.restart();
      await device.untilStored('5.77');
      await device.untilStored(
        `"asOf":"${new Date(Date.now()).toISOString().slice(0, 10)}`,
      );
      device.goOffline();
      await open();

      await tap('Buy again');

      expect(
        await screen.findByLabelText('Subtotal, 1 line: $11.54'),
      ).toBeOnTheScreen();
    },
  );

  test('an invoice is copied into a draft', async () => {
    await givenInvoice(server, [[lisinopril, 4]]);
    await openApp(server);
    await openFromMore('Invoices');
    await tap('Invoice 9001');

    await tap('Buy again');

    expect(await quantity(lisinopril, 4)).toBeOnTheScreen();
  });

  test('the empty search shows what the store orders most', async () => {
    await givenSubmitted(server.north, [[lisinopril, 2]]);

    await openApp(server);

    expect(await text(lisinopril.name)).toBeOnTheScreen();
  });

  test('a product says what is on order and when it was last bought', async () => {
    await givenSubmitted(server.north, [[lisinopril, 2]]);
    await givenInvoice(server, [[lisinopril, 4]], { date: '2026-05-31' });
    await openApp(server);

    await scanWithKeyboard(lisinopril.upc);

    expect(await text('2 already on order')).toBeOnTheScreen();
    expect(
      await text('Last bought May 31, 2026: 4 at $4.35'),
    ).toBeOnTheScreen();
  });
});

describe('in a draft', () => {
  test("the time left and the delivery day follow the store's time zone", async () => {
    await server
      .db('stores')
      .where({ id: NORTH.id })
      .update({ cutoffTime: '19:00' });
    const draft = await givenDraft(server.north);
    travelTo('2027-01-07T21:29:01Z');
    await openApp(server);

    await openDraft(draft);

    expect(await text('2 h 30 min left for Fri delivery')).toBeOnTheScreen();
  });
});

describe('promotions', () => {
  beforeEach(() =>
    givenPromotion(server, atorvastatin, '3.99', { endsAt: dateIn(2) }),
  );

  test("a campaign's product is added to the order at its promo price", async () => {
    await openApp(server);
    await tap('Promotions');
    await tap('Heart health');

    await tap('Add to order');
    await tap(/^Active order/);

    expect(
      await screen.findByLabelText('Subtotal, 1 line: $3.99'),
    ).toBeOnTheScreen();
  });

  test('a draft drops a promo price that ends while the device is offline', async () => {
    const draft = await givenDraft(server.north, [[atorvastatin, 1]]);
    const device = await openApp(server);
    await device.untilStored('"extendedPrice"');
    device.goOffline();
    travelTo(addDays(Date.now(), 5));
    await device.restart();

    await openDraft(draft);

    expect(
      await screen.findByLabelText('Subtotal, 1 line: $4.50'),
    ).toBeOnTheScreen();
  });
});
