import { act, screen, waitFor } from '@testing-library/react-native';
import { bodyOf } from '../client';
import { givenInvoice } from '../given';
import { caseCode, dataMatrix, products, UNKNOWN_UPC } from '../products';
import { setUpServer } from '../server';
import { pause, travelTo } from '../time';
import { openApp, signInAs } from './device';
import {
  fill,
  lineOf,
  openFromMore,
  openTab,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, brandStatin, lisinopril, ibuprofen, blisters, bigVial } =
  products;

const FIVE_LINES = [
  [atorvastatin, 10],
  [brandStatin, 2],
  [lisinopril, 3],
  [ibuprofen, 4],
  [blisters, 1],
];

const scanToteLabel = async () => {
  await openTab('Receiving');
  await text('TOTE-A');
  await scanWithKeyboard('TOTE-A');
};

const openTote = async (lines = FIVE_LINES) => {
  const invoice = await givenInvoice(server, lines);
  const device = await openApp(server);
  await scanToteLabel();
  await tap('Count item by item');
  return { device, tote: invoice.totes[0] };
};

const openToteInMode = async mode => {
  await givenInvoice(server, FIVE_LINES);
  await openApp(server);
  await openFromMore('Settings');
  await tap(mode, 'radio');
  await scanToteLabel();
};

const finish = async () => {
  await tap('Finish');
  await tap('Save receipt');
};

const lastScan = () => screen.findByTestId('last-scan');

const receipts = () =>
  waitFor(async () => {
    const { items } = await bodyOf(server.wholesaler.get('/receipts'));
    expect(items).not.toEqual([]);
    return items;
  });

test('acceptance 7: in container mode, "Receive entire container" receives all five lines in full', async () => {
  await openToteInMode('Whole container');

  await tap('Receive entire container');

  for (const [product, qty] of FIVE_LINES) {
    expect(
      await (await lineOf(product)).findByText(`${qty} of ${qty}`),
    ).toBeOnTheScreen();
  }
});

test('in item mode, counting starts with no question', async () => {
  await openToteInMode('Item by item');

  await text('Items counted');

  expect(screen.queryByText('Count item by item')).toBeNull();
});

test('acceptance 8: a DataMatrix on non-serialized stock counts on the right line', async () => {
  await openTote();

  await scanWithKeyboard(dataMatrix(ibuprofen, { serial: 'X9' }));

  expect(await quantity(ibuprofen, 1)).toBeOnTheScreen();
});

test('acceptance 9: an item that is not on the shipment becomes an overage line', async () => {
  await openTote();

  await scanWithKeyboard(bigVial.upc);

  expect(
    await (await lineOf(bigVial)).findByText('Overage of 1'),
  ).toBeOnTheScreen();
});

test('one scan of ten expected is one line, 1 of 10', async () => {
  await openTote();

  await scanWithKeyboard(atorvastatin.upc);

  expect(
    await (await lineOf(atorvastatin)).findByText('1 of 10'),
  ).toBeOnTheScreen();
});

test('counted, over and unknown each have their own sound', async () => {
  const { device } = await openTote();

  await scanWithKeyboard(blisters.upc);
  await scanWithKeyboard(blisters.upc);
  await scanWithKeyboard(UNKNOWN_UPC);
  await text('No product for this barcode');

  expect(device.sounds.slice(-3)).toEqual(['counted', 'over', 'unknown']);
});

test('the camera stays open between items', async () => {
  const { device } = await openTote();
  await tap('Scan');

  await device.showToCamera(dataMatrix(atorvastatin, { serial: 'S1' }));
  await device.showToCamera(dataMatrix(atorvastatin, { serial: 'S2' }));

  expect(await quantity(atorvastatin, 2)).toBeOnTheScreen();
});

test.each([
  ['serialized', atorvastatin, 1],
  ['non-serialized', ibuprofen, 2],
])(
  'the same serial scanned twice on %s stock',
  async (_kind, product, counted) => {
    await openTote();

    await scanWithKeyboard(dataMatrix(product, { serial: 'X9' }));
    await scanWithKeyboard(dataMatrix(product, { serial: 'X9' }));

    expect(
      screen.getByLabelText(`Quantity of ${product.name}`),
    ).toHaveDisplayValue(String(counted));
  },
);

test.each([
  ['261200', /Exp\. Dec 31, 2026.*Expired/],
  ['270531', /Exp\. May 31, 2027.*Expires within 6 months/],
])(
  'on January 7, 2027, the expiry %s is flagged at the scan',
  async (expiry, flag) => {
    travelTo('2027-01-07T17:00Z');
    await openTote();

    await scanWithKeyboard(dataMatrix(ibuprofen, { expiry }));

    expect(await lastScan()).toHaveTextContent(flag);
  },
);

test("a DataMatrix that the camera reads after the pack's UPC adds the lot and no second count", async () => {
  const { device } = await openTote();
  await tap('Scan');
  await device.showToCamera(atorvastatin.upc);
  await act(() => pause(250));

  act(() =>
    device.services.camera.showFrame([
      dataMatrix(atorvastatin, { serial: 'S1' }),
    ]),
  );

  expect(await lastScan()).toHaveTextContent(/Lot AB17.*1 of 10/);
});

test('a DataMatrix that lost its separators says to check the pack', async () => {
  await openTote();

  await scanWithKeyboard(
    dataMatrix(atorvastatin, { serial: 'S1' }).replaceAll('\x1d', ''),
  );

  expect(await lastScan()).toHaveTextContent(/check the lot and expiry/);
});

test("another tote's label does not drop a scan that waits for an answer", async () => {
  await openTote([
    [atorvastatin, 10],
    [lisinopril, 3, 'TOTE-B'],
  ]);
  await scanWithKeyboard(caseCode(atorvastatin));

  await scanWithKeyboard('TOTE-B');

  expect(await text('How many?')).toBeOnTheScreen();
});

test('a count can be undone', async () => {
  await openTote();
  await typeQuantity(atorvastatin, '6');
  await scanWithKeyboard(atorvastatin.upc);

  await tap('Undo');

  expect(await quantity(atorvastatin, 6)).toBeOnTheScreen();
});

test('a count cannot go below zero', async () => {
  await openTote();

  expect(
    await screen.findByRole('button', {
      name: `One fewer ${atorvastatin.name}`,
    }),
  ).toBeDisabled();
});

test('a case code asks how many', async () => {
  await openTote();

  await scanWithKeyboard(caseCode(atorvastatin));
  await fill('Packages', '8');
  await tap('Count them');

  expect(await quantity(atorvastatin, 8)).toBeOnTheScreen();
});

test('an item from another tote of the delivery can be counted there', async () => {
  await openTote([
    [atorvastatin, 1],
    [lisinopril, 3, 'TOTE-B'],
  ]);

  await scanWithKeyboard(lisinopril.upc);
  await tap('Count it in TOTE-B');
  await scanWithKeyboard('TOTE-B');

  expect(await quantity(lisinopril, 1)).toBeOnTheScreen();
});

test('an unknown code goes to the wholesaler with its note', async () => {
  await openTote();
  await scanWithKeyboard(UNKNOWN_UPC);

  await tap('Keep with a note');
  await fill('What is it, and how many?', 'Two boxes of gauze');
  await tap('Keep it');
  await finish();

  expect((await receipts())[0].unknownItems).toEqual([
    { code: UNKNOWN_UPC, note: 'Two boxes of gauze' },
  ]);
});

test('once counting has begun, receiving the whole container asks first and keeps unexpected items', async () => {
  await openTote();
  await scanWithKeyboard(bigVial.upc);

  await tap('Receive entire container');
  await tap('Receive everything');

  expect(
    await screen.findByLabelText('Items counted: 21 of 20'),
  ).toBeOnTheScreen();
});

test('finishing shows the discrepancies and what will be claimed', async () => {
  await openTote([[atorvastatin, 10]]);
  await typeQuantity(atorvastatin, '8');
  await tap(`Mark damaged: ${atorvastatin.name}`);
  await fill('How many are damaged?', '1');
  await tap('Save');

  await tap('Finish');

  expect(await text('2 short')).toBeOnTheScreen();
  expect(await text(/Saving claims \$13\.50/)).toBeOnTheScreen();
});

test('the receipt carries the note, and the lot, expiry and serial of a scan', async () => {
  await openTote([[atorvastatin, 1]]);
  await scanWithKeyboard(dataMatrix(atorvastatin, { serial: 'X9' }));

  await tap('Finish');
  await fill('Note for the wholesaler', 'Lid cracked');
  await tap('Save receipt');

  expect(await receipts()).toMatchObject([
    {
      note: 'Lid cracked',
      lines: [{ units: [{ lot: 'AB17', expiry: '2035-05-31', serial: 'X9' }] }],
    },
  ]);
});

test('a received tote says who received it', async () => {
  await openTote();

  await finish();

  expect(await text(/^Received by North Manager, /)).toBeOnTheScreen();
});

test('half a tote counted offline, a restart, the rest, and a reconnect make exactly one receipt', async () => {
  await givenInvoice(server, [[atorvastatin, 2]]);
  const device = await openApp(server);
  await device.untilStored('TOTE-A');
  device.goOffline();
  await scanToteLabel();
  await scanWithKeyboard(atorvastatin.upc);
  await device.untilStored('"receivedQty":1');

  await device.restart();
  await scanToteLabel();
  await scanWithKeyboard(atorvastatin.upc);
  await finish();
  await text(/^Received by/);
  device.goOnline();

  expect(await receipts()).toMatchObject([
    { isRecount: false, lines: [{ receivedQty: 2 }] },
  ]);
});

test('the next clerk on the tablet carries on a half-counted tote', async () => {
  await openTote();
  await typeQuantity(atorvastatin, '4');
  await waitFor(async () =>
    expect((await server.db('totes').first()).status).toBe('in_progress'),
  );
  await openFromMore('Waiting changes');
  await text('Nothing is waiting');
  await tap('Back');
  await tap('Sign out');

  await signInAs('colleague');
  await scanToteLabel();

  expect(await quantity(atorvastatin, 4)).toBeOnTheScreen();
});

test('the second tablet to finish a tote is told that its counts are a recount', async () => {
  const { device, tote } = await openTote();
  device.goOffline();
  await finish();
  await server.colleague.post(`/totes/${tote.id}/receipt`, { lines: [] });

  device.goOnline();

  expect(
    await text(/North Colleague had already received this tote/),
  ).toBeOnTheScreen();
  expect(await text('Recount 1')).toBeOnTheScreen();
});

test('a label that two open totes share asks which', async () => {
  await givenInvoice(server, [[atorvastatin, 1]], { number: '9001' });
  await givenInvoice(server, [[lisinopril, 1]], { number: '9002' });
  await openApp(server);

  await scanToteLabel();

  expect(await text('More than one tote has this label')).toBeOnTheScreen();
});

test('a tote invoiced after the list was fetched is found by its label', async () => {
  await openApp(server);
  await openTab('Receiving');
  await text('Nothing to receive');
  await givenInvoice(server, FIVE_LINES);

  await scanWithKeyboard('TOTE-A');

  expect(await text('Receive TOTE-A')).toBeOnTheScreen();
});
