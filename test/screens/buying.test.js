import { fireEvent, screen, within } from '@testing-library/react-native';
import { addDays } from 'date-fns';
import { bodyOf } from '../client';
import {
  dateIn,
  givenDraft,
  givenInvoice,
  givenPrice,
  givenPromotion,
  givenSubmitted,
  quantitiesOn,
} from '../given';
import { makeProduct, products } from '../products';
import { NORTH, setUpServer } from '../server';
import { travelTo } from '../time';
import { openApp } from './device';
import {
  openDraft,
  openFromMore,
  openTab,
  pressKeys,
  quantity,
  scanWithKeyboard,
  tap,
  text,
} from './user';

const server = setUpServer();
const { atorvastatin, brandStatin, lisinopril, outOfStock } = products;

describe('uploading', () => {
  const upload = async content => {
    await openApp(server, {
      pickFile: async () => new File([content], 'reorder.csv'),
    });
    await openTab('Orders');
    await tap('Upload');
  };

  test('a 90-line file becomes a submitted order in four taps and the choice of file', async () => {
    const many = Array.from({ length: 90 }, (_, at) =>
      makeProduct(`60000${10 + at}`, `DRUG ${at} MG`, `93000-${100 + at}-01`),
    );
    await server.addProducts(many);

    await upload(
      ['NDC,Quantity', ...many.map(({ ndc }) => `${ndc},2`)].join('\n'),
    );
    await tap('Add 90 rows to the order');
    await tap('Submit');
    await tap('Submit order');
    await text('Order submitted');

    expect(
      (await bodyOf(server.wholesaler.get('/orders'))).items,
    ).toMatchObject([{ lineCount: 90, total: '1800.00' }]);
  });

  test('the buyer finds a product for a row that matched none', async () => {
    await upload(
      `NDC,Name,Qty\n${atorvastatin.ndc},,1\n9.16E+10,Lisinopril 10 mg,4`,
    );

    await tap('Find a product');
    await tap(lisinopril.name);
    await tap('Add 2 rows to the order');

    expect(await quantity(lisinopril, 4)).toBeOnTheScreen();
  });

  test('the buyer enters a quantity that could not be read', async () => {
    await upload(`NDC,Qty\n${atorvastatin.ndc},1\n${lisinopril.ndc},a few`);

    await tap('Enter the quantity');
    await pressKeys(6);
    await tap('Save');

    expect(await text('2 rows matched')).toBeOnTheScreen();
  });

  test('rows that need attention are left out only after a question', async () => {
    await upload(`NDC,Qty\n${atorvastatin.ndc},1\n99999-999-99,4`);

    await tap('Add 1 row to the order');

    expect(await text('Leave out 1 row?')).toBeOnTheScreen();
  });

  test('leaving after fixing a row asks first', async () => {
    await upload(`NDC,Name,Qty\n9.16E+10,Lisinopril 10 mg,4`);
    await tap('Find a product');
    await tap(lisinopril.name);

    await tap('Back');

    expect(await text('Leave this screen?')).toBeOnTheScreen();
  });

  test('a product on two rows gets their sum', async () => {
    await upload(`NDC,Qty\n${atorvastatin.ndc},1\n${atorvastatin.ndc},4`);

    await tap('Add 2 rows to the order');

    expect(await quantity(atorvastatin, 5)).toBeOnTheScreen();
  });

  test('the buyer is asked when the columns are unclear', async () => {
    await upload(`${atorvastatin.ndc},40,3`);
    const choose = async (question, name) =>
      fireEvent.press(
        within(await screen.findByLabelText(question)).getByRole('radio', {
          name,
        }),
      );

    await choose(/product code/, 'Column 1');
    await choose(/quantity/, 'Column 3');
    await tap('Read the file');

    expect(await text('× 3')).toBeOnTheScreen();
  });
});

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
  test('a dearer line offers a swap with its saving, and nothing is swapped unasked', async () => {
    const draft = await givenDraft(server.north, [[brandStatin, 2]]);
    await openApp(server);

    await openDraft(draft);

    expect(await text('Save $30.98 with an equivalent')).toBeOnTheScreen();
    expect(await quantitiesOn(server.north, draft)).toEqual({
      [brandStatin.name]: 2,
    });
  });

  test('one tap swaps an out-of-stock line, keeping its quantity', async () => {
    const draft = await givenDraft(server.north, [[outOfStock, 3]]);
    await openApp(server);
    await openDraft(draft);

    await tap('Swap');

    expect(
      await screen.findByLabelText('Subtotal, 1 line: $13.05'),
    ).toBeOnTheScreen();
  });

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
