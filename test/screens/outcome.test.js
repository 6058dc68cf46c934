import { screen } from '@testing-library/react-native';
import {
  givenConfirmation,
  givenDelivered,
  givenInvoice,
  givenStatus,
  givenSubmitted,
  inPlaceOf,
} from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openSubmitted } from './buyer';
import { openApp } from './device';
import { lineOf, tap, text } from './user';

const server = setUpServer();
const { atorvastatin, brandStatin, lisinopril, ibuprofen, blisters } = products;

const openOrder = async () => {
  await openApp(server);
  await openSubmitted();
};

describe('an order with a line out, one substituted and one billed higher', () => {
  beforeEach(async () => {
    await givenDelivered(
      server,
      [
        [atorvastatin, 2],
        [ibuprofen, 1],
        [lisinopril, 2],
        [blisters, 3],
      ],
      [
        [inPlaceOf(atorvastatin, brandStatin), 2],
        [ibuprofen, 1],
        [{ ...lisinopril, unitPrice: '24.35' }, 2],
      ],
    );
    await openOrder();
  });

  test('says so at the top', async () => {
    expect(
      await text('1 line short, 1 substituted, 1 billed higher'),
    ).toBeOnTheScreen();
  });

  test('lists those lines first', async () => {
    const rows = await screen.findAllByTestId(/^line-/);

    expect(rows.map(row => row.props.testID)).toEqual(
      [blisters, atorvastatin, lisinopril, ibuprofen].map(
        ({ itemNumber }) => `line-${itemNumber}`,
      ),
    );
  });

  test('names the substitute', async () => {
    expect(
      (await lineOf(atorvastatin)).getByText(brandStatin.name),
    ).toBeOnTheScreen();
  });

  test('says by how much the line was billed higher', async () => {
    expect(
      (await lineOf(lisinopril)).getByText('Billed $40.00 higher'),
    ).toBeOnTheScreen();
  });

  test('shows what was invoiced beside what was ordered', async () => {
    await screen.findByLabelText('Invoiced: $91.78');

    expect(screen.getByText('Ordered $50.80')).toBeOnTheScreen();
  });

  test('leads to its invoice', async () => {
    await tap('Invoice 9001');

    expect(await text(`In place of ${atorvastatin.name}`)).toBeOnTheScreen();
  });

  test('leads to its tote', async () => {
    await tap('TOTE-A');

    expect(await text('Count item by item')).toBeOnTheScreen();
  });
});

describe('an order of 5', () => {
  let order;

  beforeEach(async () => {
    order = await givenSubmitted(server.north, [[atorvastatin, 5]]);
  });

  test("shows a cut as soon as it is confirmed, with the warehouse's reason", async () => {
    await givenConfirmation(server, order, [
      [atorvastatin, 3, 'On allocation'],
    ]);

    await openOrder();

    expect(await screen.findByTestId(/^line-/)).toHaveTextContent(
      /2 short.*3 confirmed.*On allocation/,
    );
  });

  test.each([
    ['Order no. SO-77', { orderNumber: 'SO-77' }],
    ['Delivery Tue, Mar 2', { deliveryDate: '2027-03-02' }],
  ])('shows "%s" once the wholesaler says so', async (words, fields) => {
    await givenStatus(server, order, 'processing', fields);

    await openOrder();

    expect(await text(words)).toBeOnTheScreen();
  });

  test('calls nothing short while another invoice may come', async () => {
    await givenInvoice(server, [[atorvastatin, 3]], { orderId: order.id });

    await openOrder();
    await text('More may come on another invoice.');

    expect(screen.queryByText(/short/)).toBeNull();
  });

  test('says why it was cancelled', async () => {
    await givenStatus(server, order, 'cancelled', { reason: 'Credit hold' });

    await openOrder();

    expect(await text('Credit hold')).toBeOnTheScreen();
  });
});
