// One finger taps twice on one spot, and the second tap lands on whatever is there by then.
import { TIMINGS } from '@amberline/rules/timings';
import { fireEvent, screen } from '@testing-library/react-native';
import uniqueId from 'lodash/uniqueId';
import { givenPrice, givenProductChange, givenSubmitted } from '../given';
import { caseCode, products } from '../products';
import { setUpServer } from '../server';
import { openDraftOf } from './buyer';
import { openTote } from './clerk';
import { openApp, TABLET, turnTo } from './device';
import {
  fingerTapping,
  openTab,
  pressKeys,
  quantity,
  scanWithKeyboard,
  tap,
  text,
} from './user';

const server = setUpServer();
const { atorvastatin, brandStatin, outOfStock } = products;

const tapInARow = async (...controls) => {
  const finger = fingerTapping(200);
  for (const control of controls) {
    await finger(control);
  }
};

const tapTwiceBeforeRedraw = async label => {
  const control = await screen.findByLabelText(label);
  const spot = { pageX: 0, pageY: 100 * Number(uniqueId()) };
  [0, 200].forEach(timestamp =>
    fireEvent.press(control, { nativeEvent: { ...spot, timestamp } }),
  );
};

test('Submit does not get past its confirmation', async () => {
  await openDraftOf(server, [[atorvastatin, 1]]);

  await tapInARow('Submit', 'Submit order');

  expect(screen.getByRole('button', { name: 'Submit order' })).not.toBeBusy();
});

test.each([200, 2000])(
  'a price change that appears under the finger is not accepted by a tap %i ms after the first',
  async apartMs => {
    // However slow this machine, the second tap comes just after the review appears.
    await openDraftOf(server, [[atorvastatin, 1]], {
      timings: { ...TIMINGS, doubleTapMs: 1900 },
    });
    await tap('Submit');
    await givenPrice(server, atorvastatin, '45.00');
    const finger = fingerTapping(apartMs);

    await finger('Submit order');
    await screen.findByRole('button', {
      name: 'Accept changes and submit',
      disabled: false,
    });
    await finger('Accept changes and submit');

    expect(
      screen.getByRole('button', { name: 'Accept changes and submit' }),
    ).not.toBeBusy();
  },
);

test("Upload's Add adds each quantity once", async () => {
  await openApp(server, {
    pickFile: async () =>
      new File([`NDC,Qty\n${atorvastatin.ndc},3`], 'list.csv'),
  });
  await openTab('Orders');
  await tap('Upload');

  await tapTwiceBeforeRedraw('Add 1 row to the order');

  expect(await quantity(atorvastatin, 3)).toBeOnTheScreen();
});

test.each([
  ['Orders', 'New order'],
  ['Labels', 'New batch'],
])('in %s, %s makes one', async (tab, button) => {
  turnTo(TABLET);
  const device = await openApp(server);
  device.goOffline();
  await openTab(tab);

  await tapTwiceBeforeRedraw(button);

  expect(await text('Offline · 1 change waiting')).toBeOnTheScreen();
});

test("a row's Add to order is not undone by the bin that takes its place", async () => {
  await givenSubmitted(server.north, [[atorvastatin, 1]]);
  await openApp(server);

  await tapInARow('Add to order', `Remove ${atorvastatin.name}`);

  expect(await quantity(atorvastatin, 1)).toBeOnTheScreen();
});

test('Swap does not swap the next line too', async () => {
  await givenProductChange(server, brandStatin, { qtyAvailable: 0 });
  await openDraftOf(server, [
    [brandStatin, 1],
    [outOfStock, 1],
  ]);
  await tap('To check 2', 'tab');

  await tapInARow(/^Swap: /, /^Swap: /);

  expect(await text('To check 1')).toBeOnTheScreen();
});

test('"Count them" does not also change the tab', async () => {
  await openTote(server);
  await scanWithKeyboard(caseCode(atorvastatin));
  await pressKeys(8);

  await tapInARow('Count them', 'Labels tab');

  expect(await quantity(atorvastatin, 8)).toBeOnTheScreen();
});

test('plus takes every tap', async () => {
  await openDraftOf(server, [[atorvastatin, 1]]);

  await tapInARow(...Array(3).fill(`One more ${atorvastatin.name}`));

  expect(await quantity(atorvastatin, 4)).toBeOnTheScreen();
});

test('a run of taps on minus stops at 1, short of the bin', async () => {
  await openDraftOf(server, [[atorvastatin, 3]]);

  await tapInARow(
    ...Array(2).fill(`One fewer ${atorvastatin.name}`),
    ...Array(4).fill(`Remove ${atorvastatin.name}`),
  );

  expect(await quantity(atorvastatin, 1)).toBeOnTheScreen();
});
