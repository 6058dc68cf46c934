import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createCamera } from '../../dev/standIns/camera';
import { givenDraft, givenProductChange } from '../given';
import { dataMatrix, makeProduct, products, UNKNOWN_UPC } from '../products';
import { setUpServer } from '../server';
import { pause } from '../time';
import { openApp } from './device';
import {
  field,
  fill,
  openDraft,
  openTab,
  pressKeys,
  quantity,
  scanCatcher,
  scanWithKeyboard,
  tap,
  text,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril, bigVial, smallVials, scheduleTwo } = products;

describe('with the camera', () => {
  test('acceptance 2: a UPC opens the product with a price and availability fetched after the scan', async () => {
    const device = await openApp(server);
    await tap('Scan');
    await givenProductChange(server, lisinopril, {
      qtyAvailable: 4,
      prices: { standard: '6.25' },
    });

    await device.showToCamera(lisinopril.upc);

    expect(await text('$6.25')).toBeOnTheScreen();
    expect(await text('Low')).toBeOnTheScreen();
  });

  test('acceptance 12: with access denied, the scanner explains why and offers Settings', async () => {
    await openApp(server, { camera: createCamera({ answer: 'denied' }) });

    await tap('Scan');
    await tap('Open Settings');

    expect(
      await text(/uses the camera only to read barcodes/),
    ).toBeOnTheScreen();
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('access granted in Settings starts the camera', async () => {
    const camera = createCamera({ status: 'denied' });
    await openApp(server, { camera });
    await tap('Scan');

    act(() => camera.setPermission('granted'));

    expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  });

  test('the camera stops when its screen is left', async () => {
    const device = await openApp(server);
    await tap('Scan');

    await device.showToCamera(lisinopril.upc);
    await text('Add to order');

    expect(
      screen.queryByTestId('camera', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('the torch can be switched on', async () => {
    await openApp(server);
    await tap('Scan');

    await tap('Torch', 'switch');

    expect(screen.getByTestId('camera-with-torch')).toBeOnTheScreen();
  });

  test('a code can be typed instead', async () => {
    await openApp(server);
    await tap('Scan');
    await tap('Type the code');

    await fill('NDC, UPC or item number', lisinopril.ndc);
    await tap('Use this code');

    expect(await text(lisinopril.name)).toBeOnTheScreen();
  });

  test('a miss says so and offers a text search', async () => {
    const device = await openApp(server);
    await tap('Scan');
    await device.showToCamera(UNKNOWN_UPC);
    await text('No product for this barcode');

    await tap('Search by name');

    expect(await field('Name, NDC or item number')).toBeOnTheScreen();
  });
});

describe('with a keyboard scanner, in a draft', () => {
  let device;

  beforeEach(async () => {
    const draft = await givenDraft(server.north, [[atorvastatin, 3]]);
    device = await openApp(server);
    await openDraft(draft);
  });

  test('acceptance 6: a scan adds 1 to the matching line', async () => {
    await scanWithKeyboard(atorvastatin.upc);

    expect(await quantity(atorvastatin, 4)).toBeOnTheScreen();
  });

  test('12 digits, 13 digits and a DataMatrix of one product make one line of 3', async () => {
    await scanWithKeyboard(lisinopril.upc);
    await scanWithKeyboard(`0${lisinopril.upc}`);
    await scanWithKeyboard(dataMatrix(lisinopril, { serial: 'X9' }));

    expect(await quantity(lisinopril, 3)).toBeOnTheScreen();
  });

  test('a scan that starts 20 ms after the last, in a field not yet cleared, counts too', async () => {
    await scanWithKeyboard(atorvastatin.upc);
    await pause(20);
    await scanWithKeyboard(atorvastatin.upc, { before: atorvastatin.upc });

    expect(await quantity(atorvastatin, 5)).toBeOnTheScreen();
  });

  test('a scan while a quantity is being asked for adds 1 and types no quantity', async () => {
    await tap(`Quantity of ${atorvastatin.name}`);
    await text('How many?');

    await scanWithKeyboard(lisinopril.upc);

    expect(
      await screen.findByLabelText('Subtotal, 2 lines: $17.85'),
    ).toBeOnTheScreen();
  });

  test('a scan into the PO field adds 1 and leaves the field as it was', async () => {
    await tap('PO and note');
    await fill('PO number', 'PO-3');
    await pause(1000);

    await scanWithKeyboard(atorvastatin.upc, {
      into: await field('PO number'),
      before: 'PO-3',
    });
    await tap('Done');

    expect(await text('PO PO-3')).toBeOnTheScreen();
    expect(await quantity(atorvastatin, 4)).toBeOnTheScreen();
  });

  test('the tail of an interrupted scan is not taken for a code', async () => {
    fireEvent.changeText(scanCatcher(), '39015');
    await pause(150);

    await scanWithKeyboard(lisinopril.itemNumber, { before: '39015' });

    await waitFor(() => expect(device.sounds).toEqual(['unknown']));
  });

  test('in a field that is never cleared, the scan after a broken one is read by itself', async () => {
    const first = dataMatrix(atorvastatin);
    await scanWithKeyboard(first);
    fireEvent.changeText(scanCatcher(), `${first}39156`);
    await pause(150);
    fireEvent(scanCatcher(), 'submitEditing');

    await scanWithKeyboard(lisinopril.upc, { before: `${first}39156` });

    expect(await quantity(lisinopril, 1)).toBeOnTheScreen();
  });

  test('a scan adds to a quantity that was typed just before it', async () => {
    await tap(`Quantity of ${atorvastatin.name}`);
    await pressKeys(12);

    await scanWithKeyboard(atorvastatin.upc);

    expect(await quantity(atorvastatin, 13)).toBeOnTheScreen();
  });

  test('a code that lost two digits matches nothing', async () => {
    await scanWithKeyboard(
      atorvastatin.upc.slice(0, 4) + atorvastatin.upc.slice(6),
    );

    expect(await text('No product for this barcode')).toBeOnTheScreen();
  });

  test('a miss sounds different from a hit', async () => {
    await scanWithKeyboard(atorvastatin.upc);
    await scanWithKeyboard(UNKNOWN_UPC);
    await text('No product for this barcode');

    expect(device.sounds).toEqual(['counted', 'unknown']);
  });

  test('a code that several products share asks which', async () => {
    await scanWithKeyboard(bigVial.innerNdcs[0]);
    await text('Which product is it?');

    await tap(smallVials.name);

    expect(await quantity(smallVials, 1)).toBeOnTheScreen();
  });

  test('a scan counts while the network hangs', async () => {
    device.link.fate = () => 'hang';

    await scanWithKeyboard(lisinopril.upc);

    expect(
      screen.getByLabelText(`Quantity of ${lisinopril.name}`),
    ).toHaveTextContent('1');
  });

  test('a product that is newer than the copy on the device is found on the server', async () => {
    const newcomer = makeProduct(
      '5000099',
      'NEWCOMER 1 MG TABLET',
      '90117-999-01',
    );
    await server.addProducts([newcomer]);

    await scanWithKeyboard(newcomer.upc);

    expect(await quantity(newcomer, 1)).toBeOnTheScreen();
  });

  test('a code that has to ask a slow server shows a spinner', async () => {
    device.link.fate = () => 'hang';

    await scanWithKeyboard(UNKNOWN_UPC);

    expect(await text('Looking up this code')).toBeOnTheScreen();
  });

  test("a UPC that lost its first digit, and so is another drug's NDC, asks which", async () => {
    const tail = atorvastatin.upc.slice(1);
    await server.addProducts([
      makeProduct('5000098', 'ARIPIPRAZOLE 15 MG TABLET', tail),
    ]);

    await scanWithKeyboard(tail);

    expect(await text('Which product is it?')).toBeOnTheScreen();
  });

  test('a Schedule II product is not added', async () => {
    await scanWithKeyboard(scheduleTwo.upc);

    expect(await text(/is Schedule II/)).toBeOnTheScreen();
    expect(await text('Subtotal, 1 line')).toBeOnTheScreen();
  });
});

test("a scan made before its draft has loaded doesn't sound added", async () => {
  const device = await openApp(server);
  device.link.fate = request => request.startsWith('GET /orders/') && 'hang';
  await givenDraft(server.north);
  await openTab('Orders');
  await tap('Restock');
  await screen.findByRole('heading', { name: 'Order' });

  await scanWithKeyboard(atorvastatin.upc);

  expect(device.sounds).toEqual(['unknown']);
});
