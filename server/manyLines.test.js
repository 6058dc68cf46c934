// bench/largest has the timings. These see that what keeps them short loses nothing.
import times from 'lodash/times.js';
import { bodyOf } from '../test/client';
import {
  givenDraft,
  givenInvoice,
  givenRecall,
  givenStatus,
  givenSubmitted,
} from '../test/given';
import { makeProduct, products } from '../test/products';
import { setUpServer } from '../test/server';

const server = setUpServer();

// Two documents of these don't fit on one page.
const MANY = times(2501, at => makeProduct(`M${at}`, `DRUG ${at}`, null));
const LINES = MANY.map(product => [product, 1]);

beforeEach(() => server.addProducts(MANY));

/** How many items each page has. */
const pageSizes = async (client, path) => {
  const sizes = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await bodyOf(client.get(`${path}&cursor=${cursor}`));
    sizes.push(page.items.length);
    cursor = page.nextCursor;
  }
  return sizes;
};

const receive = ({ totes }, lines = []) =>
  server.north.post(`/totes/${totes[0].id}/receipt`, { lines });

describe('with two long orders and a short one', () => {
  let orders;

  beforeEach(async () => {
    orders = [
      await givenSubmitted(server.north, LINES),
      await givenSubmitted(server.north, LINES.slice(1)),
      await givenSubmitted(server.north, LINES.slice(-1)),
    ];
  });

  test("the ERP's page ends at 5,000 lines", async () => {
    expect(await pageSizes(server.wholesaler, '/orders?limit=200')).toEqual([
      1, 2,
    ]);
  });

  test("a store's page ends at 5,000 lines", async () => {
    expect(await pageSizes(server.north, '/orders?limit=200')).toEqual([2, 1]);
  });

  test('a page without lines has them all', async () => {
    expect(await pageSizes(server.north, '/orders?lines=false')).toEqual([3]);
  });

  describe('of which the long ones are cancelled', () => {
    beforeEach(async () => {
      await givenStatus(server, orders[0], 'cancelled');
      await givenStatus(server, orders[1], 'cancelled');
    });

    test('each has its notification', async () => {
      const { items } = await bodyOf(server.north.get('/notifications'));

      expect(items.map(item => item.subjectId)).toEqual([
        orders[1].id,
        orders[0].id,
      ]);
    });

    test('every product is short once, unless it was ordered again', async () => {
      const { items } = await bodyOf(server.north.get('/shorts'));

      expect(items.map(short => short.productId).sort()).toEqual(
        MANY.slice(0, -1)
          .map(product => product.id)
          .sort(),
      );
    });
  });
});

test('a page of drafts ends at 5,000 lines, since their totals need every price', async () => {
  await givenDraft(server.north, LINES);
  await givenDraft(server.north, LINES);

  expect(await pageSizes(server.north, '/orders?lines=false')).toEqual([1, 1]);
});

test('an edit that would take a draft past 5,000 lines is refused', async () => {
  const others = times(2500, at => makeProduct(`N${at}`, `OTHER ${at}`, null));
  await server.addProducts(others);
  const { id } = await givenDraft(server.north, LINES);

  const { body } = await server.north.patch(`/orders/${id}`, {
    lines: others.map(product => ({ productId: product.id, add: 1 })),
  });

  expect(body.message).toMatch(/An order holds up to 5,000 lines/);
});

describe('with two long invoices', () => {
  let invoices;

  beforeEach(async () => {
    invoices = [
      await givenInvoice(server, LINES),
      await givenInvoice(server, LINES, { number: '9002' }),
    ];
  });

  test('a page of shipments ends at 5,000 lines', async () => {
    expect(await pageSizes(server.north, '/shipments?limit=200')).toEqual([
      1, 1,
    ]);
  });

  test.each(['receipts', 'claims'])(
    'a page of their %s ends at 5,000 lines',
    async list => {
      await Promise.all(invoices.map(invoice => bodyOf(receive(invoice))));

      expect(await pageSizes(server.wholesaler, `/${list}?limit=200`)).toEqual([
        1, 1,
      ]);
    },
  );

  test('a tote comes with its latest recounts, up to 5,000 lines', async () => {
    await receive(invoices[0]);
    await receive(invoices[0]);

    const { body } = await server.colleague.post(
      `/totes/${invoices[0].totes[0].id}/receipt`,
      { lines: [] },
    );

    expect(body.tote.recounts.map(recount => recount.receivedBy)).toEqual([
      'North Colleague',
    ]);
  });
});

test('a receipt with more than 20,000 lots and serials is refused', async () => {
  const { atorvastatin } = products;
  const invoice = await givenInvoice(server, [[atorvastatin, 20_001]]);

  const { body } = await receive(invoice, [
    {
      productId: atorvastatin.id,
      receivedQty: 20_001,
      units: times(20_001, () => ({})),
    },
  ]);

  expect(body.message).toBe(
    'lines: A receipt holds up to 20,000 lots and serials.',
  );
});

test("a recall lists up to 5,000 of the store's purchases", async () => {
  await givenInvoice(server, LINES, { number: '1' });
  await givenInvoice(server, LINES, { number: '2' });
  const { id } = await givenRecall(server, MANY[0], {
    itemNumbers: MANY.map(product => product.itemNumber),
  });

  const { purchases } = await bodyOf(server.north.get(`/articles/${id}`));

  expect(purchases).toHaveLength(5000);
});
