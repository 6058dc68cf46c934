import { whyNotOrderable } from '@amberline/rules/orders';
import { bodyOf } from '../../test/client';
import { givenDraft, givenInvoice } from '../../test/given';
import { startHeadless } from '../../test/headlessDevice';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin: product } = products;

const portalWrites = deaSchedule =>
  server.db('products').where({ id: product.id }).update({ deaSchedule });

describe.each(['II', '2', 'cii', 'C-II', 'Schedule II', 'NARC'])(
  'a product whose schedule the portal wrote as %s',
  written => {
    test("can't be added to an order", async () => {
      const { id } = await givenDraft(server.north);
      await portalWrites(written);

      const { body } = await server.north.patch(`/orders/${id}`, {
        lines: [{ productId: product.id, qty: 1 }],
      });

      expect(body.code).toBe('schedule_ii');
    });

    test('blocks the submit of a draft that has it', async () => {
      const { id } = await givenDraft(server.north, [[product, 1]]);
      await portalWrites(written);

      const { body } = await server.north.post(`/orders/${id}/submit`, {
        confirm: true,
      });

      expect(body.code).toBe('lines_blocked');
    });

    test("can't be ordered from a device's copy", async () => {
      await portalWrites(written);
      const { catalog } = (await startHeadless(server)).workspace;

      await catalog.sync();

      expect(whyNotOrderable(catalog.withIds([product.id])[0])?.code).toBe(
        'schedule_ii',
      );
    });
  },
);

test('the API gives a schedule in one spelling', async () => {
  await portalWrites('4');

  expect(
    (await bodyOf(server.north.get(`/products/${product.id}`))).deaSchedule,
  ).toBe('CIV');
});

test.each([
  ['0', false],
  ['', false],
  ['4', true],
])(
  'a tote of schedule "%s" has hasControlled %s',
  async (written, expected) => {
    await portalWrites(written);
    await givenInvoice(server, [[product, 1]]);

    const { items } = await bodyOf(server.north.get('/shipments?lines=false'));

    expect(items[0].totes[0].hasControlled).toBe(expected);
  },
);
