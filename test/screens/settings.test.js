import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { products } from '../products';
import { setUpServer } from '../server';
import { until } from '../time';
import { openApp } from './device';
import { field, openFromMore, scanWithKeyboard, tap, text } from './user';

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
      await openFromMore('Printer');
      await tap('Find printers');
      await tap(device.zebra.name, 'radio');
      await text('Paired with this device.');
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

describe('the community', () => {
  const site = () => screen.findByTestId('site');

  beforeEach(async () => {
    await openApp(server);
    await openFromMore('Community');
  });

  test('opens at a signed address', async () => {
    expect((await site()).props.url).toMatch(
      /^https:\/\/community\.example\/sso\?ticket=ey/,
    );
  });

  test('keeps its own pages in the app', async () => {
    expect(
      (await site()).props.mayLoad('https://community.example/topics'),
    ).toBe(true);
  });

  test('sends other sites to the system browser', async () => {
    expect(
      (await site()).props.mayLoad('https://community.example.other.example/'),
    ).toBe(false);
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://community.example.other.example/',
    );
  });

  test('gets a new ticket when it is tried again after an error', async () => {
    const { url } = (await site()).props;
    fireEvent(await site(), 'error');

    await tap('Try again');

    expect((await site()).props.url).not.toBe(url);
  });

  test('offers Back once there is a page to go back to', async () => {
    const { onChange } = (await site()).props;

    act(() => onChange({ canGoBack: true }));

    expect(screen.getByRole('button', { name: 'Previous page' })).toBeEnabled();
  });
});
