// A count stays true through corrections, colleagues and changes to its invoice.
import { screen } from '@testing-library/react-native';
import { givenInvoice } from '../given';
import { dataMatrix, products, UNKNOWN_UPC } from '../products';
import { setUpServer } from '../server';
import {
  finish,
  markDamaged,
  openTote,
  receiptsOn,
  scanToteLabel,
} from './clerk';
import { openApp } from './device';
import {
  openFromMore,
  openTab,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const TWO_TOTES = [
  [atorvastatin, 1],
  [atorvastatin, 1, 'TOTE-B'],
  [lisinopril, 3, 'TOTE-B'],
];

const PACK = dataMatrix(atorvastatin, { serial: 'S1' });

const toteId = async barcode =>
  (await server.db('totes').where({ barcode }).first()).id;

test('a pack that is marked damaged and then scanned is counted once, and claimed', async () => {
  await openTote(server, [[atorvastatin, 3]]);
  await markDamaged(atorvastatin, 1);

  for (const serial of ['S1', 'S2', 'S3']) {
    await scanWithKeyboard(dataMatrix(atorvastatin, { serial }));
  }
  await finish();

  expect(await receiptsOn(server)).toMatchObject([
    { lines: [{ receivedQty: 3 }], claim: { amount: '4.50' } },
  ]);
});

describe('with packs of three lots counted', () => {
  beforeEach(async () => {
    await openTote(server, [[atorvastatin, 3]]);
    for (const lot of ['A1', 'B2', 'C3']) {
      await scanWithKeyboard(dataMatrix(atorvastatin, { lot }));
    }
  });

  const lotsSaved = async () => {
    await finish();
    return (await receiptsOn(server))[0].lines[0].units.map(unit => unit.lot);
  };

  test('the clerk chooses which one minus takes out', async () => {
    await tap(`One fewer ${atorvastatin.name}`);
    await tap(/^Lot A1/);

    expect(await lotsSaved()).toEqual(['B2', 'C3']);
  });

  test('the clerk chooses which ones a lower number takes out', async () => {
    await typeQuantity(atorvastatin, 1);
    await tap(/^Lot A1/);
    await tap(/^Lot C3/);

    expect(await lotsSaved()).toEqual(['B2']);
  });
});

describe('a serial is not counted again in a second tote', () => {
  const scanInSecondTote = async () => {
    await scanWithKeyboard('TOTE-B');
    await text('Receive TOTE-B');
    await scanWithKeyboard(PACK);
    return text('Already counted in TOTE-A');
  };

  test('while the first is being counted', async () => {
    await openTote(server, TWO_TOTES);
    await scanWithKeyboard(PACK);

    expect(await scanInSecondTote()).toBeOnTheScreen();
  });

  test('after the first was finished offline', async () => {
    const { device } = await openTote(server, TWO_TOTES);
    device.goOffline();
    await scanWithKeyboard(PACK);
    await finish();

    expect(await scanInSecondTote()).toBeOnTheScreen();
  });

  test('after a colleague received the first', async () => {
    await givenInvoice(server, TWO_TOTES);
    await server.colleague.post(`/totes/${await toteId('TOTE-A')}/receipt`, {
      lines: [
        {
          productId: atorvastatin.id,
          receivedQty: 1,
          units: [{ serial: 'S1' }],
        },
      ],
    });
    const device = await openApp(server);
    await openTab('Receiving');
    await tap('TOTE-B');
    await device.untilStored('"serial":"S1"');

    await scanWithKeyboard(PACK);

    expect(await text('Already counted in TOTE-A')).toBeOnTheScreen();
  });
});

test('Undo takes back the last scan, though it was made on another screen', async () => {
  await openTote(server);
  await scanWithKeyboard(atorvastatin.upc);
  await openFromMore('Invoices');
  await tap('Invoice 9001');
  await tap('TOTE-A');
  await text('Items counted');
  for (let scans = 0; scans < 5; scans++) {
    await scanWithKeyboard(atorvastatin.upc);
  }
  await openTab('Receiving');

  await tap('Undo');

  expect(await quantity(atorvastatin, 5)).toBeOnTheScreen();
});

describe('a pack that was counted in another tote', () => {
  beforeEach(async () => {
    await openTote(server, TWO_TOTES);
    await scanWithKeyboard(lisinopril.upc);
    await tap('Count it in TOTE-B');
  });

  test('is announced once a colleague has finished that tote', async () => {
    await server.colleague.post(`/totes/${await toteId('TOTE-B')}/receipt`, {
      lines: [],
    });

    await tap('Back');

    expect(
      await text('TOTE-B was closed without your count'),
    ).toBeOnTheScreen();
  });

  test('comes out of it again with Undo', async () => {
    await tap('Undo');

    await scanWithKeyboard('TOTE-B');

    expect(
      await screen.findByLabelText('Items counted: 0 of 4'),
    ).toBeOnTheScreen();
  });
});

test('opening a tote that someone is counting says so', async () => {
  const { totes } = await givenInvoice(server, TWO_TOTES);
  await server.colleague.post(`/totes/${totes[0].id}/start`, {
    deviceId: 'second tablet',
  });
  await openApp(server);

  await scanToteLabel();

  expect(
    await text('North Colleague is counting this tote on another device'),
  ).toBeOnTheScreen();
});

test('a device is not warned of its own count', async () => {
  const { device } = await openTote(server);

  await scanWithKeyboard(PACK);
  await device.untilStored('"counters":[{');
  await tap('Finish');

  expect(screen.queryByText(/on another device/)).toBeNull();
});

test('packs whose line is taken off the invoice become an overage, with their serials', async () => {
  await openTote(server);
  await scanWithKeyboard(PACK);
  await tap('Back');
  await givenInvoice(server, [[lisinopril, 1]]);

  await scanToteLabel();
  await text('Overage of 1');
  await finish();

  expect((await receiptsOn(server))[0].lines).toContainEqual(
    expect.objectContaining({
      overage: true,
      units: [expect.objectContaining({ serial: 'S1' })],
    }),
  );
});

describe('a line that the clerk never saw', () => {
  beforeEach(async () => {
    const { device } = await openTote(server, [[atorvastatin, 1]]);
    device.goOffline();
    await scanWithKeyboard(PACK);
    await finish();
    await givenInvoice(server, [
      [atorvastatin, 1],
      [lisinopril, 3],
    ]);
    device.goOnline();
  });

  test('is told of', async () => {
    expect(await text(/The invoice has gained 1 line/)).toBeOnTheScreen();
  });

  test('is not claimed', async () => {
    expect((await receiptsOn(server))[0].claim).toBeNull();
  });
});

test('two invoices that share a tote are counted once, and each gets a receipt', async () => {
  await givenInvoice(server, [[lisinopril, 1]], { number: '9002' });
  await openTote(server, [[atorvastatin, 1]]);

  await scanWithKeyboard(atorvastatin.upc);
  await scanWithKeyboard(lisinopril.upc);
  await finish();

  expect(await receiptsOn(server, 2)).toMatchObject(
    [atorvastatin, lisinopril].map(({ id }) => ({
      lines: [{ productId: id, receivedQty: 1, overage: false }],
    })),
  );
});

describe('an unknown code', () => {
  beforeEach(async () => {
    await openTote(server);
    await scanWithKeyboard(UNKNOWN_UPC);
    await scanWithKeyboard(PACK);
  });

  test('stays listed after the next scan', async () => {
    expect(await text(`Unknown code ${UNKNOWN_UPC}`)).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await tap(`Remove ${UNKNOWN_UPC}`);
    await finish();

    expect((await receiptsOn(server))[0].unknownItems).toEqual([]);
  });
});

test('a recount says that it claims nothing', async () => {
  const { tote } = await openTote(server);
  await scanWithKeyboard(PACK);
  await server.colleague.post(`/totes/${tote.id}/receipt`, { lines: [] });
  await tap('Back');
  await tap('Review');
  await text('North Colleague has already received this tote');

  await tap('Finish');

  expect(
    await text(/Yours is a recount, and claims nothing\.$/),
  ).toBeOnTheScreen();
});
