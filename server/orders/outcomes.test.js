import { bodyOf } from '../../test/client';
import {
  givenConfirmation,
  givenDelivered,
  givenDraft,
  givenInvoice,
  givenStatus,
  givenSubmitted,
  inPlaceOf,
} from '../../test/given';
import { makeProduct, products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin, brandStatin, lisinopril, ibuprofen } = products;

const read = ({ id }) => bodyOf(server.north.get(`/orders/${id}`));
const firstLineOf = async order => (await read(order)).lines[0];

const titles = async () =>
  (await bodyOf(server.north.get('/notifications'))).items.map(
    ({ title }) => title,
  );

test('a draft has no outcome', async () => {
  expect(await givenDraft(server.north, [[atorvastatin, 5]])).toMatchObject({
    orderNumber: null,
    invoices: [],
    lines: [{ confirmedQty: null, shippedQty: null, billedPrice: null }],
  });
});

describe('an order of 5 atorvastatin and 2 lisinopril', () => {
  let order;

  beforeEach(async () => {
    order = await givenSubmitted(server.north, [
      [atorvastatin, 5],
      [lisinopril, 2],
    ]);
  });

  const bill = (lines, number = '9001') =>
    givenInvoice(server, lines, { orderId: order.id, number });
  const close = () => givenStatus(server, order, 'invoiced');

  test('has no outcome until the wholesaler says more than its status', async () => {
    await givenStatus(server, order, 'processing');

    expect(await firstLineOf(order)).toMatchObject({
      confirmedQty: null,
      shippedQty: null,
      billedPrice: null,
      shortQty: 0,
    });
  });

  test('keeps its number and delivery date through later statuses', async () => {
    const details = { orderNumber: 'SO-77', deliveryDate: '2027-03-02' };
    await givenStatus(server, order, 'processing', details);

    await givenStatus(server, order, 'shipped');

    expect(await read(order)).toMatchObject(details);
  });

  test('is short by its confirmation, before any invoice', async () => {
    await givenConfirmation(server, order, [
      [atorvastatin, 3, 'On allocation'],
    ]);

    expect(await firstLineOf(order)).toMatchObject({
      confirmedQty: 3,
      shippedQty: null,
      shortQty: 2,
      reason: 'On allocation',
    });
  });

  test('has a line that the confirmation leaves out confirmed in full', async () => {
    await givenConfirmation(server, order, [[lisinopril, 0]]);

    expect(await firstLineOf(order)).toMatchObject({ confirmedQty: 5 });
  });

  test('refuses a confirmation of something that is not on it', async () => {
    await expect(
      givenConfirmation(server, order, [[ibuprofen, 1]]),
    ).rejects.toThrow('400: Item 5000007 is not on this order.');
  });

  test('counts only what is confirmed as on order', async () => {
    await givenConfirmation(server, order, [[atorvastatin, 3]]);

    expect(
      await bodyOf(server.north.get(`/products/${atorvastatin.id}/history`)),
    ).toMatchObject({ onOrderQty: 3 });
  });

  test('is not short while another invoice may come', async () => {
    await bill([[atorvastatin, 3]]);
    await givenStatus(server, order, 'shipped');

    expect((await read(order)).lines).toMatchObject([
      { shippedQty: 3, shortQty: 0 },
      { shippedQty: null, shortQty: 0 },
    ]);
  });

  test('is short of what its invoices lack, once it is invoiced', async () => {
    await bill([[atorvastatin, 3]]);
    await bill([[atorvastatin, 1]], '9002');
    await close();

    expect((await read(order)).lines).toMatchObject([
      { shippedQty: 4, shortQty: 1 },
      { shippedQty: 0, shortQty: 2, billedPrice: null },
    ]);
  });

  test('is not short for being called invoiced ahead of its invoice', async () => {
    await close();

    expect(await firstLineOf(order)).toMatchObject({
      shippedQty: null,
      shortQty: 0,
    });
  });

  test('is all short when its only invoice has no goods', async () => {
    await bill([]);
    await close();

    expect(await firstLineOf(order)).toMatchObject({ shortQty: 5 });
  });

  test('is not short when the portal gives its invoice a total and no lines', async () => {
    await bill([[atorvastatin, 5]]);
    await close();

    await server.db('invoice_lines').delete();

    expect(await firstLineOf(order)).toMatchObject({ shortQty: 0 });
  });

  test('is not short of what ships in spite of the confirmation', async () => {
    await givenConfirmation(server, order, [[atorvastatin, 0]]);

    await bill([[atorvastatin, 5]]);

    expect(await firstLineOf(order)).toMatchObject({ shortQty: 0 });
  });

  test('names its invoices and their totes', async () => {
    await bill([[atorvastatin, 5]]);
    await bill([[lisinopril, 2, 'TOTE-B']], '9002');

    expect((await read(order)).invoices).toMatchObject([
      { number: '9001', totes: [{ barcode: 'TOTE-A' }] },
      { number: '9002', totes: [{ barcode: 'TOTE-B' }] },
    ]);
  });

  test('shows the part that was billed above the submitted price', async () => {
    await bill([
      [atorvastatin, 3],
      [{ ...atorvastatin, unitPrice: '24.50' }, 2],
    ]);

    expect(await firstLineOf(order)).toMatchObject({
      billedPrice: '24.50',
      overcharge: '40.00',
    });
  });

  test('is not made short by a credit memo for a return', async () => {
    await bill([[atorvastatin, 5]]);
    await close();

    await bill([[atorvastatin, -2, null]], 'CM-1');

    expect(await firstLineOf(order)).toMatchObject({
      shippedQty: 5,
      shortQty: 0,
    });
  });

  test('is right again once a wrong price is credited and billed anew', async () => {
    const dear = { ...atorvastatin, unitPrice: '45.00' };
    await bill([[dear, 5]]);
    await bill([[dear, -5, null]], 'CM-1');
    await bill([[atorvastatin, 5]], '9002');

    expect(await firstLineOf(order)).toMatchObject({
      shippedQty: 5,
      billedPrice: '4.50',
      overcharge: '0.00',
    });
  });

  test('lists what came and was not ordered', async () => {
    await bill([[ibuprofen, 1]]);

    expect((await read(order)).extras).toMatchObject([
      { product: { name: ibuprofen.name }, shippedQty: 1 },
    ]);
  });

  test('is announced with how many lines are short', async () => {
    await givenConfirmation(server, order, [
      [atorvastatin, 3],
      [lisinopril, 0],
    ]);

    expect(await titles()).toEqual([
      'Restock is being prepared: 2 lines short',
    ]);
  });

  test('is announced with the reason when it is cancelled', async () => {
    await givenStatus(server, order, 'cancelled', { reason: 'Credit hold' });

    expect(await titles()).toEqual(['Restock was cancelled: Credit hold']);
  });

  test("doesn't give an earlier status's reason for its cancellation", async () => {
    await givenStatus(server, order, 'processing', { reason: 'Late truck' });

    expect(await givenStatus(server, order, 'cancelled')).toMatchObject({
      reason: null,
    });
  });
});

describe('a substitute', () => {
  const lineAfter = async (qty, shipped) =>
    firstLineOf(
      (await givenDelivered(server, [[atorvastatin, qty]], shipped)).order,
    );

  test('that the invoice names fills the line', async () => {
    expect(
      await lineAfter(2, [[inPlaceOf(atorvastatin, ibuprofen), 2]]),
    ).toMatchObject({
      shippedQty: 0,
      shortQty: 0,
      substitutes: [{ product: { name: ibuprofen.name }, shippedQty: 2 }],
    });
  });

  test('is known by being an equivalent, where the invoice says nothing', async () => {
    expect(await lineAfter(2, [[brandStatin, 2]])).toMatchObject({
      shortQty: 0,
      substitutes: [{ productId: brandStatin.id, billedPrice: '19.99' }],
    });
  });

  test('for part of a line leaves the rest short', async () => {
    expect(
      await lineAfter(5, [
        [atorvastatin, 1],
        [brandStatin, 2],
      ]),
    ).toMatchObject({ shortQty: 2 });
  });

  describe('of another size', () => {
    const [large, otherLarge] = ['7', '8'].map(itemNumber =>
      makeProduct(itemNumber, 'ATORVASTATIN 20 MG TABLET', null, {
        size: '500 EA',
        units: 500,
        equivalenceGroup: 'ATOR',
      }),
    );

    beforeEach(() => server.addProducts([large, otherLarge]));

    test('counts by what it holds', async () => {
      expect(await lineAfter(6, [[large, 1]])).toMatchObject({ shortQty: 1 });
    });

    test('makes good by what it holds a line that was billed and never came', async () => {
      const ordered = [[atorvastatin, 5]];
      const { order, invoice } = await givenDelivered(server, ordered, ordered);
      await server.north.post(`/totes/${invoice.totes[0].id}/receipt`, {
        lines: [],
      });

      await givenInvoice(server, [[inPlaceOf(atorvastatin, large), 1]], {
        orderId: order.id,
        number: '9002',
      });

      expect(await firstLineOf(order)).toMatchObject({
        missingQty: 5,
        unsuppliedQty: 0,
      });
    });

    test.each([
      [
        'fills its line though it was also ordered',
        [
          [large, 1],
          [inPlaceOf(atorvastatin, large), 1],
        ],
      ],
      [
        'fills the line of its own size, where two lack some',
        [
          [brandStatin, 5],
          [otherLarge, 1],
        ],
      ],
    ])('%s', async (_name, shipped) => {
      const ordered = [
        [atorvastatin, 5],
        [large, 1],
      ];

      const { order } = await givenDelivered(server, ordered, shipped);

      expect((await read(order)).lines).toMatchObject([
        { shortQty: 0 },
        { shortQty: 0 },
      ]);
    });
  });
});
