import { screen, waitFor } from '@testing-library/react-native';
import { bodyOf } from '../client';
import { givenDraft, quantitiesOn } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import {
  openDraft,
  openFromMore,
  openTab,
  quantity,
  scanWithKeyboard,
  search,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

let device;
let draft;

beforeEach(async () => {
  draft = await givenDraft(server.north, [[atorvastatin, 3]]);
  device = await openApp(server);
  await device.untilStored('"extendedPrice"');
});

const editOffline = async () => {
  device.goOffline();
  await openDraft(draft);
  await typeQuantity(atorvastatin, '8');
};

test('acceptance 5: a quantity edited in airplane mode reaches the server on reconnecting', async () => {
  await editOffline();

  device.goOnline();

  await waitFor(async () =>
    expect(await quantitiesOn(server.north, draft)).toEqual({
      [atorvastatin.name]: 8,
    }),
  );
});

test('the banner counts the changes that wait', async () => {
  await editOffline();

  expect(await text('Offline · 1 change waiting')).toBeOnTheScreen();
});

test('an offline edit is still there after the app is killed', async () => {
  await editOffline();
  await device.untilStored('"editOrder"');

  await device.restart();
  await openDraft(draft);

  expect(await quantity(atorvastatin, 8)).toBeOnTheScreen();
});

test('offline search finds what was never searched for, with prices marked "as of"', async () => {
  device.goOffline();
  await device.restart();

  await search('lisin 10');

  expect(await text(lisinopril.name)).toBeOnTheScreen();
  expect(await text(/^Prices as of .*\d:\d\d [AP]M$/)).toBeOnTheScreen();
});

test('what is not saved on the device says so at once', async () => {
  device.goOffline();
  device.link.fate = () => 'hang';

  await openTab('Orders');
  await tap('Submitted', 'tab');

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a draft started offline is in the list', async () => {
  device.goOffline();
  await openTab('Orders');
  await tap('New order');
  await scanWithKeyboard(lisinopril.upc);

  await tap('Back');

  expect(
    await screen.findByRole('button', { name: /^Order \w+ \d+/ }),
  ).toHaveTextContent(/\$4\.35/);
});

test('submitting is refused offline', async () => {
  await editOffline();

  await tap('Submit');

  expect(await text('Submitting needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit order' })).toBeDisabled();
});

describe('when a colleague submits the draft that was edited offline', () => {
  beforeEach(async () => {
    await editOffline();
    await bodyOf(server.colleague.post(`/orders/${draft.id}/submit`));
    device.goOnline();
    await tap('1 change set aside');
  });

  test('the order is untouched', async () => {
    expect(await quantitiesOn(server.north, draft)).toEqual({
      [atorvastatin.name]: 3,
    });
  });

  test('what was not ordered is offered as a new draft', async () => {
    await tap('Move to a new draft');

    expect(await quantity(atorvastatin, 5)).toBeOnTheScreen();
  });

  test('the edits can be discarded', async () => {
    await tap('Discard');
    await tap('Discard for good');

    expect(await text('Nothing is waiting')).toBeOnTheScreen();
  });
});

test('signing out with waiting changes warns first', async () => {
  await editOffline();

  await openFromMore('Sign out');

  expect(await text('1 change not sent yet')).toBeOnTheScreen();
});

test('storage that fails is reported', async () => {
  device.services.storage.isFull = true;

  await editOffline();

  expect(await text(/This device can't save/)).toBeOnTheScreen();
});
