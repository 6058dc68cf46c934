import { act, screen } from '@testing-library/react-native';
import { bodyOf } from '../client';
import { givenInvoice, givenSubmitted } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import { fill, openFromMore, tap, text, untilGone } from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const sharePdf = jest.fn();
let device;
let invoice;

beforeEach(async () => {
  const order = await givenSubmitted(server.north, [[atorvastatin, 3]]);
  invoice = await givenInvoice(server, [[atorvastatin, 3]], {
    number: '9001',
    date: '2026-05-31',
    orderId: order.id,
  });
  await givenInvoice(server, [[lisinopril, 1]], {
    number: '9002',
    date: '2026-06-01',
  });
  device = await openApp(server, { sharePdf });
  await openFromMore('Invoices');
  await text('Invoice 9001');
});

test('a row shows the number, total, date and item count', () => {
  expect(
    screen.getByRole('button', { name: 'Invoice 9001' }),
  ).toHaveTextContent(/\$13\.50May 31, 2026 · 3 items/);
});

test('invoices can be searched by number', async () => {
  await fill('Invoice number', '002');
  await untilGone('Invoice 9001');

  expect(await text('Invoice 9002')).toBeOnTheScreen();
});

test('invoices can be searched by date', async () => {
  await tap('To');
  act(() =>
    screen.getByTestId('calendar').props.onPick(new Date(2026, 4, 31, 23, 30)),
  );
  await untilGone('Invoice 9002');

  expect(await text('Invoice 9001')).toBeOnTheScreen();
});

test('an invoice leads to its order', async () => {
  await tap('Invoice 9001');

  await tap('View order');

  expect(await text('Restock')).toBeOnTheScreen();
});

test('an invoice that was opened can be read offline after a restart', async () => {
  await tap('Invoice 9001');
  await device.untilStored('"qtyShipped"');
  device.goOffline();
  await device.restart();

  await openFromMore('Invoices');
  await tap('Invoice 9001');

  expect(await text('3 × $4.50')).toBeOnTheScreen();
});

test('the PDF that is shown is the one that is shared', async () => {
  await tap('Invoice 9001');
  await tap('View PDF');

  await tap('Share PDF');

  expect(sharePdf).toHaveBeenCalledWith({
    uri: screen.getByTestId('pdf').props.uri,
    title: 'Invoice 9001',
  });
});

test('a PDF that was opened opens again offline', async () => {
  await tap('Invoice 9001');
  await tap('View PDF');
  await screen.findByTestId('pdf');
  await tap('Back');
  device.goOffline();

  await tap('View PDF');

  expect(await screen.findByTestId('pdf')).toBeOnTheScreen();
});

test("the invoice shows a claim's outcome", async () => {
  const { claim } = await bodyOf(
    server.north.post(`/totes/${invoice.totes[0].id}/receipt`, { lines: [] }),
  );
  await server.wholesaler.post(`/claims/${claim.id}/status`, {
    status: 'credited',
  });

  await tap('Invoice 9001');

  expect(await text('A claim for $13.50 was credited')).toBeOnTheScreen();
});
