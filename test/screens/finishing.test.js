// What Finish shows of a tote's problems, and what the app then says of its receipt.
import { TIMINGS } from '@amberline/rules/timings';
import { screen } from '@testing-library/react-native';
import { givenInvoice, givenRecall, givenReturn, givenSettled } from '../given';
import { dataMatrix, products } from '../products';
import { setUpServer } from '../server';
import { travelTo } from '../time';
import { openInvoice } from './buyer';
import { finish, markDamaged, openTote, receiptsOn } from './clerk';
import { openApp } from './device';
import {
  lineOf,
  openFromMore,
  openTab,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, scheduleTwo } = products;

const ONE_PACK = [[atorvastatin, 1]];

const claimSaved = async () => {
  await tap('Save receipt');
  return (await receiptsOn(server))[0].claim;
};

const finishWith = async fields => {
  await openTote(server, ONE_PACK);
  await scanWithKeyboard(dataMatrix(atorvastatin, fields));
  await tap('Finish');
};

describe('8 of 10, of which one is damaged', () => {
  beforeEach(async () => {
    await openTote(server, [[atorvastatin, 10]]);
    await typeQuantity(atorvastatin, '8');
    await markDamaged(atorvastatin, 1);
    await tap('Finish');
  });

  test('is listed as 2 short', async () => {
    expect(await text('2 short')).toBeOnTheScreen();
  });

  test('is said to claim all three', async () => {
    expect(await text(/Saving claims \$13\.50/)).toBeOnTheScreen();
  });
});

describe('what was returned before its tote is finished is not said to be claimed again', () => {
  const TWO_PACKS = [[atorvastatin, 2]];

  const openSyncingOften = () =>
    openTote(server, TWO_PACKS, { timings: { ...TIMINGS, syncMs: 150 } });

  const openWithColleaguesReturn = async fields => {
    const { device, tote } = await openSyncingOften();
    await givenReturn(server, { id: tote.invoiceId }, atorvastatin, 1, fields);
    await device.untilStored('"unclaimed":{"qty":1');
  };

  test('if a colleague returned it', async () => {
    await openWithColleaguesReturn();

    await markDamaged(atorvastatin, 2);
    await tap('Finish');

    expect(await text(/Saving claims \$4\.50/)).toBeOnTheScreen();
  });

  test('and the clerk is told why the claim is smaller', async () => {
    await openWithColleaguesReturn();

    await markDamaged(atorvastatin, 2);
    await tap('Finish');

    expect(await text(/1 pack is already on a return/)).toBeOnTheScreen();
  });

  const finishWithExpiredS1 = async () => {
    await scanWithKeyboard(
      dataMatrix(atorvastatin, { serial: 'S1', expiry: '200131' }),
    );
    await scanWithKeyboard(atorvastatin.upc);
    await tap('Finish');
  };

  test('if its serial is on the return', async () => {
    await openWithColleaguesReturn({ serial: 'S1' });

    await finishWithExpiredS1();

    expect(await text(/^1 pack is already on a return/)).toBeOnTheScreen();
  });

  test('if its serial is on a return that is already credited', async () => {
    const { device, tote } = await openSyncingOften();
    // So that the device never holds the return among its open claims.
    device.goOffline();
    const invoice = { id: tote.invoiceId };
    const claim = await givenReturn(server, invoice, atorvastatin, 1, {
      serial: 'S1',
    });
    await givenSettled(server, claim, 'credited');
    device.goOnline();
    await device.untilStored('"unclaimed":{"qty":1');

    await finishWithExpiredS1();

    expect(await text(/^1 pack is already on a return/)).toBeOnTheScreen();
  });

  test('if the return still waits on this device', async () => {
    const { device } = await openTote(server, TWO_PACKS);
    await openInvoice();
    await tap(/^Return/);
    device.goOffline();
    await tap('Damaged', 'radio');
    await tap('Save return');
    await openTab('Receiving');

    await markDamaged(atorvastatin, 2);
    await tap('Finish');

    expect(await text(/Saving claims \$4\.50/)).toBeOnTheScreen();
  });
});

describe('a pack of a recalled lot', () => {
  beforeEach(async () => {
    await givenRecall(server, atorvastatin);
    await finishWith({ serial: 'S1' });
  });

  test('is not said to match the invoice', async () => {
    expect(await text('1 pack to check')).toBeOnTheScreen();
    expect(screen.queryByText('Every line matches the invoice')).toBeNull();
  });

  test('is claimed with its reason, lot and serial', async () => {
    expect(await claimSaved()).toMatchObject({
      amount: '4.50',
      lines: [{ reason: 'recalled', lot: 'AB17', serial: 'S1' }],
    });
  });

  test('can be left out of the claim', async () => {
    await tap('Claim 1 as recalled', 'switch');

    expect(await claimSaved()).toBeNull();
  });
});

describe('a recalled pack and a good one, of which one is damaged', () => {
  beforeEach(async () => {
    await givenRecall(server, atorvastatin);
    await openTote(server, [[atorvastatin, 2]]);
    await scanWithKeyboard(dataMatrix(atorvastatin, { serial: 'S1' }));
    await scanWithKeyboard(
      dataMatrix(atorvastatin, { lot: 'GOOD', serial: 'S2' }),
    );
    await markDamaged(atorvastatin, 1);
    await tap('Finish');
  });

  test("can't be saved until the clerk says which", async () => {
    expect(
      await screen.findByRole('button', { name: 'Save receipt' }),
    ).toBeDisabled();
  });

  test('are one loss if it is the recalled pack', async () => {
    await tap('Yes, the same pack');

    expect((await claimSaved()).lines).toMatchObject([{ reason: 'recalled' }]);
  });

  test('are two losses if it is the other', async () => {
    await tap('No, another pack');

    expect((await claimSaved()).amount).toBe('9.00');
  });
});

test('an expired pack is claimed', async () => {
  await finishWith({ expiry: '200131' });

  expect((await claimSaved()).lines).toMatchObject([{ reason: 'expired' }]);
});

test('an expired pack that is an overage is not said to be claimed', async () => {
  await openTote(server, ONE_PACK);
  await scanWithKeyboard(atorvastatin.upc);
  await scanWithKeyboard(dataMatrix(atorvastatin, { expiry: '200131' }));

  await tap('Finish');
  await text('Saving claims nothing.');

  expect(screen.queryAllByRole('switch').length).toBe(0);
});

test('of two expired packs where one was billed, one is offered for the claim', async () => {
  await openTote(server, ONE_PACK);
  await scanWithKeyboard(dataMatrix(atorvastatin, { expiry: '200131' }));
  await scanWithKeyboard(dataMatrix(atorvastatin, { expiry: '200131' }));

  await tap('Finish');

  expect(await screen.findByRole('switch')).toHaveAccessibleName(
    'Claim 1 as expired',
  );
});

describe('a short-dated pack', () => {
  beforeEach(async () => {
    travelTo('2027-01-07T17:00Z');
    await finishWith({ expiry: '270331' });
  });

  test('is kept unless the clerk says otherwise', async () => {
    expect(await claimSaved()).toBeNull();
  });

  test('can be claimed', async () => {
    await tap('Claim 1 as short-dated', 'switch');

    expect((await claimSaved()).lines).toMatchObject([
      { reason: 'short_dated' },
    ]);
  });
});

describe('a whole container with a recall of all lots', () => {
  beforeEach(async () => {
    await givenRecall(server, atorvastatin, { lotNumbers: [] });
    await openTote(server, [[atorvastatin, 2]]);
    await tap('Receive entire container');
  });

  test('shows the recall on its line', async () => {
    expect((await lineOf(atorvastatin)).getByText(/recall/i)).toBeOnTheScreen();
  });

  test('can claim it with no lot scanned', async () => {
    await tap('Finish');
    await tap('Claim 2 as recalled', 'switch');

    expect((await claimSaved()).amount).toBe('9.00');
  });
});

test('a controlled item is marked', async () => {
  await openTote(server, [[scheduleTwo, 1]]);

  expect(
    (await lineOf(scheduleTwo)).getByText('Controlled CII'),
  ).toBeOnTheScreen();
});

describe('a receipt made offline', () => {
  let device;

  beforeEach(async () => {
    await givenInvoice(server, ONE_PACK);
    device = await openApp(server);
    await openFromMore('Invoices');
    await tap('Invoice 9001');
    await tap('TOTE-A');
    await tap('Count item by item');
    device.goOffline();
    await finish();
  });

  const toteLink = () => screen.findByRole('button', { name: 'TOTE-A' });

  test('says that its claim is not sent yet', async () => {
    expect(await text('A claim for $4.50 is not sent yet')).toBeOnTheScreen();
  });

  test('says so on its invoice', async () => {
    await tap('Back');

    expect(await toteLink()).toHaveTextContent(/Not sent yet/);
  });

  test('says so in Receiving', async () => {
    await openTab('Receiving');

    expect(await toteLink()).toHaveTextContent(/Not sent yet/);
  });

  test('waits for the wholesaler only once it has gone', async () => {
    device.goOnline();

    expect(await text(/is waiting for the wholesaler/)).toBeOnTheScreen();
  });
});
