// This tablet and a colleague work on one draft.
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { bodyOf } from '../client';
import { quantitiesOn } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openDraftOf } from './buyer';
import {
  openTab,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
  untilGone,
} from './user';

const server = setUpServer();
const { atorvastatin, brandStatin, ibuprofen, lisinopril } = products;

let device;
let draft;

beforeEach(async () => {
  ({ draft, device } = await openDraftOf(server, [
    [atorvastatin, 5],
    [ibuprofen, 1],
  ]));
});

const colleagueEdits = (...lines) =>
  bodyOf(server.colleague.patch(`/orders/${draft.id}`, { lines }));

const colleagueSubmits = () =>
  bodyOf(server.colleague.post(`/orders/${draft.id}/submit`));

const deleteDraft = async () => {
  await tap('PO and note');
  await tap('Delete order');
  await tap('Delete order');
};

const sendEverything = async () => {
  device.goOnline();
  await untilGone(/^Offline/);
  await waitFor(() =>
    expect([...device.services.storage.texts.keys()].join()).not.toMatch(
      'outbox/',
    ),
  );
};

const newDraftQuantities = () =>
  waitFor(async () => {
    const { items } = await bodyOf(server.north.get('/orders?status=draft'));
    expect(items[0].lineCount).toBeGreaterThan(0);
    return quantitiesOn(server.north, items[0]);
  });

test("the colleague's line appears when the draft is looked at again", async () => {
  await openTab('Products');
  await colleagueEdits({ productId: lisinopril.id, add: 2 });

  await openTab('Orders');

  expect(await quantity(lisinopril, 2)).toBeOnTheScreen();
});

test("the colleague's line appears on pull to refresh", async () => {
  await colleagueEdits({ productId: lisinopril.id, add: 2 });

  fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

  expect(await quantity(lisinopril, 2)).toBeOnTheScreen();
});

describe('offline', () => {
  beforeEach(() => device.goOffline());

  test('minus takes one off what the colleague has scanned', async () => {
    await colleagueEdits({ productId: atorvastatin.id, add: 10 });
    await tap(`One fewer ${atorvastatin.name}`);

    device.goOnline();

    expect(await quantity(atorvastatin, 14)).toBeOnTheScreen();
  });

  test('minus does not bring back a line that the colleague swapped', async () => {
    await colleagueEdits(
      { productId: atorvastatin.id, remove: true },
      { productId: brandStatin.id, add: 5 },
    );
    await tap(`One fewer ${atorvastatin.name}`);

    await sendEverything();

    expect(await quantitiesOn(server.north, draft)).toEqual({
      [brandStatin.name]: 5,
      [ibuprofen.name]: 1,
    });
  });

  test('removing a line that the colleague has added to is set aside', async () => {
    await colleagueEdits({ productId: ibuprofen.id, add: 10 });
    await tap(`Remove ${ibuprofen.name}`);

    device.goOnline();

    expect(
      await text(
        `A colleague has changed ${ibuprofen.name} to 11, so it was left as it is.`,
      ),
    ).toBeOnTheScreen();
    expect(await quantity(ibuprofen, 11)).toBeOnTheScreen();
  });

  test('deleting a draft that the colleague has added to is set aside', async () => {
    await colleagueEdits({ productId: lisinopril.id, add: 2 });
    await deleteDraft();

    device.goOnline();
    await tap('1 change set aside');

    expect(
      await text('A colleague has added to this order, so it was not deleted.'),
    ).toBeOnTheScreen();
  });

  test('deleting a draft whose note the colleague has changed is set aside', async () => {
    await server.colleague.patch(`/orders/${draft.id}`, { note: 'Side door' });
    await deleteDraft();

    device.goOnline();
    await tap('1 change set aside');

    expect(
      await text(/changed this order's PO number or note/),
    ).toBeOnTheScreen();
  });
});

test("undoing a removal that was set aside leaves the colleague's quantity", async () => {
  await colleagueEdits({ productId: ibuprofen.id, add: 10 });
  await tap(`Remove ${ibuprofen.name}`);
  await quantity(ibuprofen, 11);

  await tap('Undo');

  expect(await quantity(ibuprofen, 11)).toBeOnTheScreen();
});

describe('when the colleague submits before offline edits arrive', () => {
  beforeEach(async () => {
    device.goOffline();
    await typeQuantity(atorvastatin, 4);
    await tap(`Remove ${ibuprofen.name}`);
    await scanWithKeyboard(lisinopril.upc);
    await quantity(lisinopril, 1);
    await colleagueSubmits();
    device.goOnline();
    await tap('3 changes set aside');
  });

  test('what came too late is named', async () => {
    expect(
      await text('Too late: 5 ordered, and you wanted 4.'),
    ).toBeOnTheScreen();
    expect(
      await text('Too late: 1 ordered, and you wanted none.'),
    ).toBeOnTheScreen();
  });

  test('only what was not ordered moves to a new draft', async () => {
    await tap('Move to a new draft');

    expect(await newDraftQuantities()).toEqual({ [lisinopril.name]: 1 });
  });
});

describe.each([
  ['submits', colleagueSubmits],
  ['deletes', () => server.colleague.delete(`/orders/${draft.id}`)],
])('when the colleague %s the draft between two scans', (_verb, close) => {
  beforeEach(async () => {
    await close();
    await scanWithKeyboard(lisinopril.upc);
    await untilGone('Submit');
    await scanWithKeyboard(lisinopril.upc);
    await text(`Kept for a new draft: ${lisinopril.name}`);
  });

  test('the scan after it sounds different', () => {
    expect(device.sounds).toEqual(['counted', 'alert']);
  });

  test('both scans move to a new draft', async () => {
    await tap('2 changes set aside');
    await tap('Move to a new draft');

    expect(await newDraftQuantities()).toEqual({ [lisinopril.name]: 2 });
  });
});
