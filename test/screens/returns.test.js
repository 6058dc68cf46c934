import { screen, waitFor } from '@testing-library/react-native';
import { bodyOf } from '../client';
import {
  dateIn,
  givenInvoice,
  givenRecall,
  givenReturn,
  givenSettled,
} from '../given';
import { dataMatrix, products } from '../products';
import { setUpServer } from '../server';
import { openInvoice } from './buyer';
import { openApp } from './device';
import {
  fill,
  openFromMore,
  pressKeys,
  scanWithKeyboard,
  search,
  tap,
  text,
  typeQuantity,
  untilGone,
} from './user';

const server = setUpServer();
const { lisinopril, scheduleTwo } = products;
const drug = { ...products.atorvastatin, unitPrice: '3.29' };

let invoice;

beforeEach(async () => {
  invoice = await givenInvoice(
    server,
    [
      [drug, 5],
      [scheduleTwo, 1],
    ],
    { date: dateIn(-30) },
  );
});

/** The wholesaler's first claim, once there is one. */
const claimOnServer = () =>
  waitFor(async () => {
    const { items } = await bodyOf(server.wholesaler.get('/claims'));
    expect(items).toHaveLength(1);
    return items[0];
  });

const openSavedInvoice = async options => {
  const device = await openApp(server, options);
  await openInvoice();
  await device.untilStored('"qtyShipped"');
  return device;
};

const findTwoRecalled = async () => {
  await tap('1 recall to check');
  await tap(drug.name);
  await tap('Enter a count');
  await pressKeys(2);
  await tap('Save');
};

test('a recalled bottle goes from the shelf to its part credit', async () => {
  await givenRecall(server, drug);
  await openApp(server);
  await findTwoRecalled();
  await tap('Return for credit');
  await text('Saving claims $6.58');
  await tap('Save return');

  await givenSettled(server, await claimOnServer(), 'credited', {
    creditedAmount: '3.00',
    note: 'One was opened.',
  });
  await openFromMore('Claims and returns');
  await text('$3.00 of a claim for $6.58 was credited');

  expect(screen.getByTestId('claim')).toHaveTextContent(
    /One was opened\..*Lot AB17.*2 recalled/,
  );
});

test('what a recall found can be returned offline', async () => {
  await givenRecall(server, drug);
  const device = await openApp(server);
  device.goOffline();
  await findTwoRecalled();

  await tap('Return for credit');
  await tap('Save return');
  await text('This return is not sent yet');
  await device.restart();
  device.goOnline();

  expect(await claimOnServer()).toMatchObject({
    invoiceId: invoice.id,
    amount: '6.58',
  });
});

test("a recall doesn't offer to return what a colleague has returned", async () => {
  await givenRecall(server, drug);
  await givenReturn(server, invoice, drug, 1, { reason: 'recalled' });
  await openApp(server);

  await findTwoRecalled();

  expect(await text('1 pack found and not yet claimed')).toBeOnTheScreen();
});

test("a return of another recall's lot leaves this recall's packs to claim", async () => {
  await givenRecall(server, drug);
  await givenReturn(server, invoice, drug, 3, {
    reason: 'recalled',
    lot: 'ZZ99',
  });
  await openApp(server);

  await findTwoRecalled();

  expect(await text('2 packs found and not yet claimed')).toBeOnTheScreen();
});

test('a pack scanned offline is returned with its lot, its serial and its fault', async () => {
  const device = await openApp(server);
  device.goOffline();
  await scanWithKeyboard(dataMatrix(drug, { serial: 'S1', expiry: '200131' }));

  await tap('Return this pack');
  await tap('Save return');
  device.goOnline();

  expect((await claimOnServer()).lines).toMatchObject([
    { qty: 1, reason: 'expired', lot: 'AB17', serial: 'S1' },
  ]);
});

test("a pack that is already returned can't be saved again", async () => {
  await givenReturn(server, invoice, drug, 1, { serial: 'S1' });
  await openApp(server);
  await scanWithKeyboard(dataMatrix(drug, { serial: 'S1', expiry: '200131' }));

  await tap('Return this pack');

  expect(
    await screen.findByRole('button', { name: 'Save return' }),
  ).toBeDisabled();
});

test('a product that was bought can be returned without a scan', async () => {
  await openApp(server);
  await search(drug.name);
  await tap(drug.name);

  await tap('Return');

  expect(await text('On invoice 9001')).toBeOnTheScreen();
});

test('a product that was never bought offers no return', async () => {
  await openApp(server);
  await search(lisinopril.name);

  await tap(lisinopril.name);
  await text('Add to order');

  expect(screen.queryByLabelText(/^Return/)).toBeNull();
});

test("an invoice's line is returned with a typed quantity, a reason and a note", async () => {
  await openSavedInvoice();
  await tap(`Return ${drug.name}`);

  await tap('Ordered in error', 'radio');
  await fill('Note for the wholesaler', 'Meant the 40 mg');
  await typeQuantity(drug, 3);
  await tap('Save return');

  expect(await claimOnServer()).toMatchObject({
    note: 'Meant the 40 mg',
    lines: [{ qty: 3, reason: 'ordered_in_error' }],
  });
});

test("offline, a second return can't take what the first did", async () => {
  const device = await openSavedInvoice();
  device.goOffline();
  await tap(`Return ${drug.name}`);
  await tap('Damaged', 'radio');
  await typeQuantity(drug, 4);
  await tap('Save return');

  await tap(`Return ${drug.name}`);
  await tap('Damaged', 'radio');
  await tap(`One more ${drug.name}`);

  expect(await text(/^Only 1 of/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save return' })).toBeDisabled();
});

test('a return that a colleague got in first is set aside, with the reason', async () => {
  const device = await openSavedInvoice();
  device.goOffline();
  await tap(`Return ${drug.name}`);
  await tap('Damaged', 'radio');
  await tap('Save return');
  await givenReturn(server, invoice, drug, 5);

  device.goOnline();
  await untilGone('A claim for $3.29 is not sent yet');
  await tap(/set aside/);

  expect(
    await text(/It was not billed, or is already claimed/),
  ).toBeOnTheScreen();
});

test('Schedule II says where to go instead', async () => {
  await openSavedInvoice();

  await tap(`Return ${scheduleTwo.name}`);

  expect(await text(/DEA Form 222/)).toBeOnTheScreen();
});

test('a user who is neither buyer nor receiver is told who may', async () => {
  await openSavedInvoice({ username: 'trainee' });

  await tap(`Return ${drug.name}`);

  expect(await text(/Only a buyer or a receiver can return/)).toBeOnTheScreen();
});

test('closing a return with a typed note asks first', async () => {
  await openSavedInvoice();
  await tap(`Return ${drug.name}`);
  await fill('Note for the wholesaler', 'Cracked cap');

  await tap('Close');
  await tap('Keep editing');

  expect(await screen.findByDisplayValue('Cracked cap')).toBeOnTheScreen();
});

describe("a receipt's claim", () => {
  let claim;

  beforeEach(async () => {
    ({ claim } = await bodyOf(
      server.north.post(`/totes/${invoice.totes[0].id}/receipt`, { lines: [] }),
    ));
  });

  test('is in the same list, with its lines and its tote', async () => {
    await openApp(server);

    await openFromMore('Claims and returns');

    expect(await screen.findByTestId('claim')).toHaveTextContent(
      /5 short.*Invoice 9001TOTE-A/,
    );
  });

  test('opens from the notification of its outcome', async () => {
    await givenSettled(server, claim, 'declined', {
      note: 'It was signed for.',
    });
    await openApp(server);
    await openFromMore('Notifications');

    await tap('A claim for $26.45 was declined, on invoice 9001');

    expect(
      await text(/The wholesaler says: It was signed for/),
    ).toBeOnTheScreen();
  });
});

test('a return that takes two invoices shows as both its claims at once', async () => {
  await givenInvoice(server, [[drug, 1]], {
    number: '9002',
    date: dateIn(-20),
  });
  await givenRecall(server, drug);
  await openApp(server);
  await findTwoRecalled();

  await tap('Return for credit');
  await tap('Save return');

  expect(
    await screen.findAllByText(
      'A claim for $3.29 is waiting for the wholesaler',
    ),
  ).toHaveLength(2);
});
