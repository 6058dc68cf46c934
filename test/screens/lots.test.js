// A pack's lot and expiry get through, whatever reads its code.
import { act, screen, waitFor } from '@testing-library/react-native';
import { givenRecall } from '../given';
import { dataMatrix, products } from '../products';
import { setUpServer } from '../server';
import { pause, until } from '../time';
import { lastScan, openTote } from './clerk';
import { openApp } from './device';
import { scanWithKeyboard, tap, text } from './user';

const server = setUpServer();
const { atorvastatin, bigVial, lisinopril } = products;

const EXPIRED = '200131';

// It is lot AB4521X9, or lot AB45 and serial X9.
const withTwoReadings = (expiry = '350531', serial = 'X9') =>
  `0100${atorvastatin.upc}17${expiry}10AB4521${serial}`;

test("the camera's word is taken for where a lot ends", async () => {
  const { device } = await openTote(server);
  await tap('Scan');

  await device.showToCamera(withTwoReadings());

  expect(await lastScan()).toHaveTextContent(/Lot AB4521X9/);
});

test("a scanner's word is taken for where a lot ends, once it has sent a separator", async () => {
  await openTote(server);
  await scanWithKeyboard(`0100${lisinopril.upc}21S1~1735053110L1`);

  await scanWithKeyboard(withTwoReadings());

  expect(await lastScan()).toHaveTextContent(/Lot AB4521X9/);
});

describe('a code with two readings', () => {
  test('is counted with the lot that the clerk confirms', async () => {
    await openTote(server);

    await scanWithKeyboard(withTwoReadings());
    await tap(/^Lot AB45 /);

    expect(await lastScan()).toHaveTextContent(/Lot AB45 .*1 of 10/);
  });

  test('is not asked about again for the next pack of that lot', async () => {
    await openTote(server);
    await scanWithKeyboard(withTwoReadings());
    await tap(/^Lot AB45 /);

    await scanWithKeyboard(withTwoReadings('350531', 'X8'));

    expect(await lastScan()).toHaveTextContent(/Lot AB45 .*2 of 10/);
  });

  test('is not counted twice', async () => {
    await openTote(server);
    await scanWithKeyboard(withTwoReadings(EXPIRED));
    await tap(/^Lot AB45 /);

    await scanWithKeyboard(withTwoReadings(EXPIRED));

    expect(await text('Already counted in TOTE-A')).toBeOnTheScreen();
  });

  test('sounds the alert if either lot is recalled', async () => {
    await givenRecall(server, atorvastatin, { lotNumbers: ['AB45'] });
    const { device } = await openTote(server);

    await scanWithKeyboard(withTwoReadings());

    expect(device.sounds.at(-1)).toBe('alert');
  });

  test('warns in lookup that the pack is expired', async () => {
    const device = await openApp(server);

    await scanWithKeyboard(withTwoReadings(EXPIRED));

    expect(await text(/^Expired/)).toBeOnTheScreen();
    expect(device.sounds).toEqual(['alert']);
  });
});

describe("when the camera sees a pack's UPC, and its DataMatrix 350 ms later", () => {
  const showBoth = async (device, product, fields) => {
    await tap('Scan');
    await screen.findByTestId('camera');
    await act(async () => {});
    device.services.camera.showFrame([product.upc]);
    await pause(350);
    device.services.camera.showFrame([dataMatrix(product, fields)]);
  };

  test('a tote gets the lot and no second count', async () => {
    const { device } = await openTote(server);

    await showBoth(device, atorvastatin, { serial: 'S1' });

    await waitFor(async () =>
      expect(await lastScan()).toHaveTextContent(/Lot AB17.*1 of 10/),
    );
  });

  test('an expired overage is flagged', async () => {
    const { device } = await openTote(server);

    await showBoth(device, bigVial, { expiry: EXPIRED });

    await waitFor(async () =>
      expect(await lastScan()).toHaveTextContent(/1 of 0.*Expired/),
    );
  });

  test("another tote's pack takes its lot there", async () => {
    const { device } = await openTote(server, [
      [atorvastatin, 1],
      [lisinopril, 3, 'TOTE-B'],
    ]);
    await showBoth(device, lisinopril, { expiry: EXPIRED });
    await until(() => device.sounds.includes('alert'));

    await tap('Count it in TOTE-B');

    expect(await lastScan()).toHaveTextContent(/Lot AB17.*1 of 3/);
  });

  test('lookup says that it is expired', async () => {
    await showBoth(await openApp(server), atorvastatin, { expiry: EXPIRED });

    expect(await text('Expired')).toBeOnTheScreen();
  });
});
