import { waitFor } from '@testing-library/react-native';
import { dataMatrix, products } from '../products';
import { setUpServer } from '../server';
import { until } from '../time';
import { openApp } from './device';
import {
  field,
  openFromMore,
  pairPrinter,
  scanWithKeyboard,
  tap,
  text,
} from './user';

const server = setUpServer();
const { atorvastatin } = products;

describe('pairing', () => {
  test.each([
    ['Printer', 'bluetooth_denied', /needs Bluetooth access/],
    ['Printer', 'bluetooth_off', /Bluetooth is off/],
    ['Scanner', 'bluetooth_denied', /needs Bluetooth access/],
    ['Scanner', 'bluetooth_off', /Bluetooth is off/],
  ])('the %s screen explains %s', async (name, problem, words) => {
    const { zebra } = await openApp(server);
    zebra.bluetoothProblem = problem;

    await openFromMore(name);

    expect(await text(words)).toBeOnTheScreen();
  });

  test.each(['Printer', 'Scanner'])(
    "the %s screen's notice goes once Bluetooth is allowed",
    async name => {
      const { zebra } = await openApp(server);
      zebra.bluetoothProblem = 'bluetooth_denied';
      await openFromMore(name);
      const notice = await text(/needs Bluetooth access/);

      zebra.allowBluetooth();

      await waitFor(() => expect(notice).not.toBeOnTheScreen());
    },
  );

  test('a test scan pairs the scanner', async () => {
    await openApp(server);
    await openFromMore('Scanner');
    await tap('Make a test scan');

    await scanWithKeyboard(atorvastatin.upc, {
      into: await field('Scanned code'),
    });

    expect(await text('The scanner works')).toBeOnTheScreen();
  });

  describe('a paired printer', () => {
    let device;

    beforeEach(async () => {
      device = await openApp(server);
      await pairPrinter(device);
    });

    test('prints a test label', async () => {
      await tap('Print a test label');
      await until(() => device.zebra.printed.length > 0);

      expect(device.zebra.printed).toEqual([
        expect.stringContaining('AMBERLINE TEST'),
      ]);
    });

    test('can be forgotten', async () => {
      await tap('Forget printer');

      expect(await text('No printer is paired')).toBeOnTheScreen();
    });

    test('is not claimed by another tablet that the settings are restored onto', async () => {
      device.services.deviceIdentity = async () => 'second tablet';
      await device.restart();

      await openFromMore('Printer');

      expect(await text('No printer is paired')).toBeOnTheScreen();
    });
  });
});

describe('the test scan', () => {
  const WITH_SERIAL = dataMatrix(atorvastatin, { serial: 'X9' });

  test.each([
    ['a UPC', atorvastatin.upc, /Now scan the small square code/],
    ['a DataMatrix', WITH_SERIAL, 'Lots and expiry dates get through'],
    [
      'a DataMatrix with ~ for separators',
      WITH_SERIAL.replaceAll('\x1d', '~'),
      'Lots and expiry dates get through',
    ],
    [
      'a DataMatrix with no separators',
      WITH_SERIAL.replaceAll('\x1d', ''),
      /set it to type ~/,
    ],
    ['three keys', '123', /too slow or too short/],
  ])('answers %s', async (_name, code, words) => {
    await openApp(server);
    await openFromMore('Scanner');
    await tap('Make a test scan');

    await scanWithKeyboard(code, { into: await field('Scanned code') });

    expect(await text(words)).toBeOnTheScreen();
  });
});

test('with scan sounds off, a scan is silent', async () => {
  const { sounds } = await openApp(server);
  await openFromMore('Settings');
  await tap('Scan sounds', 'switch');

  await scanWithKeyboard(atorvastatin.upc);
  await text('Add to order');

  expect(sounds).toEqual([]);
});

test('a notification toggle registers the remaining topics with the push service', async () => {
  const { services } = await openApp(server);
  await openFromMore('Settings');

  await tap('Promotions', 'switch');

  expect(services.push.token.topics).toEqual(['orderStatus', 'recalls']);
});
