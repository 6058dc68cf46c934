import { screen } from '@testing-library/react-native';
import { givenInvoice, givenRecall } from '../given';
import { dataMatrix, products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import {
  fill,
  openFromMore,
  scanWithKeyboard,
  search,
  tap,
  text,
} from './user';

const server = setUpServer();
const { atorvastatin } = products;

const scanPack = fields => scanWithKeyboard(dataMatrix(atorvastatin, fields));
const record = () => screen.findByTestId('pack-record');

beforeEach(async () => {
  const { totes } = await givenInvoice(server, [
    [{ ...atorvastatin, unitPrice: '3.95' }, 2],
  ]);
  await server.colleague.post(`/totes/${totes[0].id}/receipt`, {
    lines: [
      {
        productId: atorvastatin.id,
        receivedQty: 2,
        units: ['S1', 'S2'].map(serial => ({ lot: 'AB17', serial })),
      },
    ],
  });
});

test('a scanned pack shows its invoice, the price paid and who received it', async () => {
  await openApp(server);

  await scanPack({ serial: 'S1' });

  expect(await record()).toHaveTextContent(
    /No open recall.*SerialS1Quantity1.*9001.*\$3\.95.*North Colleague/,
  );
});

test('its record follows a recall that came after it did', async () => {
  await givenRecall(server, atorvastatin);
  await openApp(server);

  await scanPack({ serial: 'S1' });

  expect(await record()).toHaveTextContent(/Recalled lot/);
});

test("a serial that never came in doesn't pass for one of its lot that did", async () => {
  await openApp(server);

  await scanPack({ serial: 'S9' });

  expect(await text('Serial S9 was not scanned in')).toBeOnTheScreen();
});

test('a pack of a lot that never came in has no record', async () => {
  await openApp(server);

  await scanPack({ lot: 'ZZ1' });

  expect(await text('No record of this pack')).toBeOnTheScreen();
});

test('offline, a pack is not said to have no record', async () => {
  (await openApp(server)).goOffline();

  await scanPack({ serial: 'S1' });

  expect(await text("This pack's record didn't load")).toBeOnTheScreen();
});

test('a lot typed into the product search leads to its record', async () => {
  await openApp(server);

  await search('ab17');
  await tap('View record');

  expect(await record()).toHaveTextContent(/SerialsS1, S2/);
});

test('the record of a typed serial can be shared', async () => {
  const shareText = jest.fn();
  await openApp(server, { shareText });
  await openFromMore('Find a pack');
  await fill('Lot or serial number', 'S2');

  await tap('Share record');

  expect(shareText.mock.calls[0][0].text).toMatch(
    /^ATORVASTATIN.*Serial: S2\n.*Invoice: 9001.*North Pharmacy/s,
  );
});
