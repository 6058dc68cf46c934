import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { givenInvoice, givenPrice, givenSubmitted } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { travelTo } from '../time';
import { openInvoice, openSubmitted } from './buyer';
import { openApp } from './device';
import { scanWithKeyboard, tap, text } from './user';

const server = setUpServer();
const { atorvastatin } = products;

beforeEach(async () => {
  await givenSubmitted(server.north, [[atorvastatin, 2]]);
  await givenInvoice(server, [[atorvastatin, 2]], { date: '2026-05-31' });
});

describe.each([
  ['an order', openSubmitted],
  ['an invoice', openInvoice],
])('Buy again on %s', (_what, open) => {
  test("copies it into a draft at today's prices", async () => {
    await givenPrice(server, atorvastatin, '5.00');
    await openApp(server);
    await open();

    await tap('Buy again');

    expect(
      await screen.findByLabelText('Subtotal, 1 line: $10.00'),
    ).toBeOnTheScreen();
  });

  test("uses the catalog's prices offline, and not its own", async () => {
    const device = await openApp(server);
    await open();
    await text('2 × $4.50');
    await givenPrice(server, atorvastatin, '5.77');
    const tomorrow = addDays(Date.now(), 1);
    travelTo(tomorrow);
    await device.restart();
    await device.untilStored('5.77');
    await device.untilStored(`"asOf":"${tomorrow.toISOString().slice(0, 10)}`);
    device.goOffline();
    await open();

    await tap('Buy again');

    expect(
      await screen.findByLabelText('Subtotal, 1 line: $11.54'),
    ).toBeOnTheScreen();
  });
});

test('the empty search shows what the store orders most', async () => {
  await openApp(server);

  expect(await text(atorvastatin.name)).toBeOnTheScreen();
});

test.each(['2 already on order', 'Last bought May 31, 2026: 2 at $4.50'])(
  'a product says "%s"',
  async words => {
    await openApp(server);

    await scanWithKeyboard(atorvastatin.upc);

    expect(await text(words)).toBeOnTheScreen();
  },
);
