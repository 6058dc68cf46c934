import { todayIn } from '@amberline/rules/calendar';
import { act, screen, waitFor } from '@testing-library/react-native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { bodyOf } from '../client';
import { givenInvoice, givenSubmitted } from '../given';
import { products } from '../products';
import { NORTH, setUpServer } from '../server';
import { openApp } from './device';
import { fill, openFromMore, tap, text, untilGone } from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const shareFile = jest.fn();
let device;
let invoice;

beforeEach(async () => {
  shareFile.mockClear();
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
  device = await openApp(server, { shareFile });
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

  expect(shareFile).toHaveBeenCalledWith({
    uri: screen.getByTestId('pdf').props.uri,
    type: 'application/pdf',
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

test('a number is found with a hash before it', async () => {
  await fill('Invoice number', '#9002');
  await untilGone('Invoice 9001');

  expect(await text('Invoice 9002')).toBeOnTheScreen();
});

test('saved invoices can be searched offline', async () => {
  device.goOffline();

  await fill('Invoice number', '#9002');
  await text('Only recent and opened invoices were searched');

  expect(screen.getAllByText(/^Invoice 9/)).toEqual([
    await text('Invoice 9002'),
  ]);
});

test('an old invoice that was once opened is found offline', async () => {
  await tap('Invoice 9001');
  await device.untilStored('"qtyShipped"');
  for (let day = 1; day <= 30; day++) {
    await givenInvoice(server, [], { number: `LATER-${day}` });
  }
  await device.restart();
  await device.untilStored('LATER-30');
  device.goOffline();
  await openFromMore('Invoices');

  await fill('Invoice number', '9001');

  expect(await text('Invoice 9001')).toBeOnTheScreen();
});

test('an invoice shows its charges and when it is due', async () => {
  await givenInvoice(server, [[atorvastatin, 3]], {
    date: '2026-05-31',
    dueDate: '2026-06-30',
    charges: [{ description: 'Freight', amount: '5.00' }],
  });

  await tap('Invoice 9001');
  await text('May 31, 2026 · Due Jun 30');
  await text('Freight');

  expect(screen.getByLabelText('Total, 3 items: $18.50')).toBeOnTheScreen();
});

describe('with an invoice and a credit memo last month', () => {
  beforeEach(async () => {
    const date = format(
      subMonths(parseISO(todayIn(NORTH.timeZone)), 1),
      'yyyy-MM-15',
    );
    await givenInvoice(server, [[atorvastatin, 2]], { number: '9003', date });
    await givenInvoice(server, [], {
      number: 'CM-1',
      date,
      charges: [{ description: 'Rebate', amount: '-3.00' }],
    });
    await tap('Last month', 'tab');
    await text('Credit memo CM-1');
  });

  test('the month shows its total', async () => {
    expect(
      await screen.findByLabelText('Total, 2 invoices: $6.00'),
    ).toBeOnTheScreen();
  });

  test('the third tap from More shares the month as one CSV', async () => {
    await tap('Share CSV');
    await waitFor(() => expect(shareFile).toHaveBeenCalled());

    const [{ uri }] = shareFile.mock.lastCall;
    expect(await (await fetch(uri)).text()).toMatch(
      /^Invoice,.*\r\n9003,.*9\.00\r\nCM-1,.*-3\.00\r\n$/,
    );
  });

  test('offline, sharing says that it needs a connection', async () => {
    device.goOffline();

    await tap('Share CSV');

    expect(await text(/Can't reach the wholesaler/)).toBeOnTheScreen();
  });
});
