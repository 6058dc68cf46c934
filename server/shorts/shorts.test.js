import { subDays } from 'date-fns/subDays';
import { bodyOf } from '../../test/client';
import {
  givenConfirmation,
  givenDelivered,
  givenDraft,
  givenInvoice,
  givenStatus,
  givenSubmitted,
} from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin, brandStatin, lisinopril, outOfStock, ibuprofen } =
  products;

const shorts = async (client = server.north) =>
  (await bodyOf(client.get('/shorts'))).items;

describe('with 3 of 5 shipped', () => {
  let order;
  let invoice;

  beforeEach(async () => {
    ({ order, invoice } = await givenDelivered(
      server,
      [[atorvastatin, 5]],
      [[atorvastatin, 3]],
    ));
  });

  const dismiss = dismissedQty =>
    bodyOf(
      server.north.patch('/shorts', {
        items: [
          { orderId: order.id, productId: atorvastatin.id, dismissedQty },
        ],
      }),
    );

  const receive = receivedQty =>
    bodyOf(
      server.north.post(`/totes/${invoice.totes[0].id}/receipt`, {
        lines: [{ productId: atorvastatin.id, receivedQty }],
      }),
    );

  test('2 are short', async () => {
    expect(await shorts()).toMatchObject([
      {
        productId: atorvastatin.id,
        product: { name: atorvastatin.name },
        qty: 2,
        orderId: order.id,
      },
    ]);
  });

  test('what is missing from the tote is short too', async () => {
    await receive(2);

    expect(await shorts()).toMatchObject([{ qty: 3 }]);
  });

  test('what was missing is not short once a later invoice sends it again', async () => {
    await receive(2);

    await givenInvoice(server, [[atorvastatin, 3, 'TOTE-B']], {
      orderId: order.id,
      number: '9002',
    });

    expect(await shorts()).toEqual([]);
  });

  test('ordering it again ends the short', async () => {
    await givenSubmitted(server.north, [[atorvastatin, 2]]);

    expect(await shorts()).toEqual([]);
  });

  test('ordering an equivalent ends the short', async () => {
    await givenSubmitted(server.north, [[brandStatin, 2]]);

    expect(await shorts()).toEqual([]);
  });

  test("a draft doesn't end the short", async () => {
    await givenDraft(server.north, [[atorvastatin, 2]]);

    expect(await shorts()).toHaveLength(1);
  });

  test('short again, it is listed once, for the later order', async () => {
    const again = await givenSubmitted(server.north, [[atorvastatin, 2]]);
    await givenConfirmation(server, again, [[atorvastatin, 0]]);

    expect(await shorts()).toMatchObject([{ orderId: again.id, qty: 2 }]);
  });

  test('the short is dropped after 14 days', async () => {
    await server.db('orders').update({ listedAt: subDays(Date.now(), 15) });

    expect(await shorts()).toEqual([]);
  });

  test('a dismissal holds for colleagues', async () => {
    await dismiss(2);

    expect(await shorts(server.colleague)).toEqual([]);
  });

  test('a dismissed short comes back if it grows', async () => {
    await dismiss(2);

    await receive(0);

    expect(await shorts()).toMatchObject([{ qty: 5 }]);
  });
});

test('a short that is still out of stock has an equivalent', async () => {
  await givenDelivered(
    server,
    [
      [outOfStock, 2],
      [ibuprofen, 1],
    ],
    [[ibuprofen, 1]],
  );

  expect(await shorts()).toMatchObject([{ equivalent: { id: lisinopril.id } }]);
});

test('a substitute that is missing from its tote leaves what was ordered short', async () => {
  const { invoice } = await givenDelivered(
    server,
    [[atorvastatin, 2]],
    [[brandStatin, 2]],
  );

  await server.north.post(`/totes/${invoice.totes[0].id}/receipt`, {
    lines: [{ productId: brandStatin.id, receivedQty: 1 }],
  });

  expect(await shorts()).toMatchObject([
    { productId: atorvastatin.id, qty: 1 },
  ]);
});

test("a cancelled order's lines are short, with its reason", async () => {
  const order = await givenSubmitted(server.north, [[atorvastatin, 5]]);

  await givenStatus(server, order, 'cancelled', { reason: 'Credit hold' });

  expect(await shorts()).toMatchObject([
    { qty: 5, reason: 'Order cancelled: Credit hold' },
  ]);
});
