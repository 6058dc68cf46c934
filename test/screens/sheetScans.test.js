// A scan that comes while a sheet is open, or opening.
import { act, screen } from '@testing-library/react-native';
import range from 'lodash/range';
import { givenDraft, givenRecall } from '../given';
import { caseCode, dataMatrix, products, UNKNOWN_UPC } from '../products';
import { setUpServer } from '../server';
import { openTote } from './clerk';
import { openApp } from './device';
import {
  field,
  openDraft,
  openFromMore,
  pressKeys,
  quantity,
  scanWithKeyboard,
  sendKeys,
  tap,
  text,
  untilGone,
} from './user';

const server = setUpServer();
const { atorvastatin, bigVial, lisinopril } = products;

describe('when "How many?" opens in the middle of the next scan', () => {
  let device;

  beforeEach(async () => {
    ({ device } = await openTote(server));
    await scanWithKeyboard(caseCode(atorvastatin));
    await text('How many?');
  });

  const scanSplitAt = (code, at) =>
    act(async () => {
      const [behind, inSheet] = screen.getAllByTestId('scan-catcher', {
        includeHiddenElements: true,
      });
      sendKeys(code.slice(0, at), { into: behind });
      inSheet.props.onFocus();
      sendKeys(code.slice(at), { into: inSheet });
      inSheet.props.onSubmitEditing();
    });

  test("the code's last digits are not taken for the number", async () => {
    await scanSplitAt(dataMatrix(lisinopril, { lot: 'A017' }), -3);

    expect(screen.getByRole('button', { name: 'Count them' })).toBeDisabled();
  });

  test('a code that may have lost keys gets the miss sound', async () => {
    await scanSplitAt(dataMatrix(lisinopril), 20);

    expect(device.sounds.at(-1)).toBe('unknown');
  });

  test('a whole UPC is counted wherever it is split', async () => {
    for (const at of range(13)) {
      await scanSplitAt(lisinopril.upc, at);
    }

    expect(
      await screen.findByLabelText('Items counted: 13 of 20'),
    ).toBeOnTheScreen();
  });
});

describe('while a recall is being acknowledged', () => {
  let device;

  beforeEach(async () => {
    await givenRecall(server, atorvastatin);
    device = await openApp(server);
    await openFromMore('News and recalls');
    await tap(/^Recall of/);
    await tap('Enter a count');
    await text('Acknowledge this recall');
    await scanWithKeyboard(lisinopril.upc);
  });

  test('a scan does not open its product behind the sheet', () => {
    expect(
      screen.queryByText(lisinopril.name, { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('the user hears and reads that it was not used', async () => {
    expect(await text('That scan was not used')).toBeOnTheScreen();
    expect(device.sounds).toEqual(['unknown']);
  });
});

test('"Which product is it?" turns a scan away', async () => {
  await openApp(server);
  await scanWithKeyboard(bigVial.innerNdcs[0]);
  await text('Which product is it?');

  await scanWithKeyboard(lisinopril.upc);

  expect(await text('That scan was not used')).toBeOnTheScreen();
});

test('the camera behind a sheet does not cut a half-typed quantity short', async () => {
  const { device } = await openTote(server);
  await tap('Scan');
  await tap(`Quantity of ${atorvastatin.name}`);
  await pressKeys(1);

  await act(async () =>
    device.services.camera.showFrame([dataMatrix(lisinopril)]),
  );

  expect(screen.getByLabelText('Quantity: 1')).toBeOnTheScreen();
});

describe('in a product picker', () => {
  const scanInPicker = async code => {
    const draft = await givenDraft(server.north);
    await openApp(server);
    await openDraft(draft);
    await tap('Add product');
    await scanWithKeyboard(code, { into: await field('Find a product') });
  };

  test('a scan picks', async () => {
    await scanInPicker(lisinopril.upc);

    await untilGone('Add a product');
    expect(await quantity(lisinopril, 1)).toBeOnTheScreen();
  });

  test('a miss is said in the picker', async () => {
    await scanInPicker(UNKNOWN_UPC);

    await text('No product for this barcode');
    expect(screen.getByText('Add a product')).toBeOnTheScreen();
  });
});

test('"Type the code" uses all that was typed, even if Enter comes before the screen has redrawn', async () => {
  await openApp(server);
  await tap('Scan');
  await tap('Type the code');

  await scanWithKeyboard('12345', {
    into: await field('NDC, UPC or item number'),
  });

  expect(await text('12345')).toBeOnTheScreen();
});
