import { addDays, addMinutes } from 'date-fns';
import { givenDraft, givenInvoice, quantitiesOn } from '../../test/given';
import { startHeadless } from '../../test/headlessDevice';
import { priced, products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { travelTo, until } from '../../test/time';
import { draftsQuery, orderQuery } from '../api/orders';
import { finishTote } from '../redux/slices/countsSlice';
import {
  retryChange,
  selectEntries,
  sendChanges,
} from '../redux/slices/outboxSlice';
import {
  fetchQuery,
  restoreQuery,
  selectData,
} from '../redux/slices/readsSlice';
import { selectSession } from '../redux/slices/sessionSlice';
import {
  chooseDraft,
  editLines,
  selectActiveDraft,
} from '../redux/thunks/drafts';
import { signOut } from '../redux/thunks/session';
import { syncEverything } from '../redux/thunks/sync';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

let device;
let draft;

beforeEach(async () => {
  draft = await givenDraft(server.north);
  device = await startHeadless(server);
  await device.dispatch(fetchQuery(orderQuery(draft.id)));
});

const edit = (change, order = draft) =>
  device.dispatch(
    editLines(order.id, [{ product: priced(atorvastatin), ...change }]),
  );
const tryToSend = () => device.dispatch(sendChanges());
const states = () => device.select(selectEntries).map(entry => entry.state);
const shownQuantities = () =>
  device.select(selectData, orderQuery(draft.id)).lines.map(line => line.qty);
const serverQuantity = async (order = draft) =>
  (await quantitiesOn(await server.signIn('north'), order))[atorvastatin.name];

const queueOffline = async (...changes) => {
  device.goOffline();
  changes.forEach(change => edit(change));
  await tryToSend();
};

test('"add 3" lands once when two replays start at once', async () => {
  await queueOffline({ add: 3 });
  device.goOnline();

  await Promise.all([tryToSend(), tryToSend()]);

  expect(await serverQuantity()).toBe(3);
});

test('entries replay in order after a restart', async () => {
  await queueOffline(
    { add: 1 },
    { qty: 10 },
    { add: 2 },
    { qty: 20 },
    { add: 3 },
  );
  await device.restart();
  device.goOnline();

  await tryToSend();

  expect(await serverQuantity()).toBe(23);
});

test('an entry is saved before it is sent', async () => {
  let storedWhenSent;
  device.link.fate = () => {
    storedWhenSent ??= [...device.services.storage.texts.keys()];
  };

  edit({ add: 1 });
  await tryToSend();

  expect(storedWhenSent).toContainEqual(expect.stringContaining('/outbox/'));
});

test('an edit whose reply was lost is not applied twice', async () => {
  device.link.once(/PATCH/, 'lose reply');
  edit({ add: 3 });
  await tryToSend();

  await tryToSend();

  expect(await serverQuantity()).toBe(3);
});

test('an edit whose reply was lost is not shown twice after a refresh', async () => {
  device.link.fate = request => request.startsWith('PATCH') && 'lose reply';
  edit({ add: 3 });

  await Promise.allSettled([device.dispatch(fetchQuery(orderQuery(draft.id)))]);

  expect(shownQuantities()).toEqual([3]);
});

test("a refresh brings a colleague's line and keeps the waiting edit", async () => {
  await queueOffline({ add: 3 });
  await server.colleague.patch(`/orders/${draft.id}`, {
    lines: [{ productId: lisinopril.id, qty: 7 }],
  });
  device.goOnline();

  await device.dispatch(fetchQuery(orderQuery(draft.id)));

  expect(shownQuantities()).toEqual([7, 3]);
});

test('a failed send is tried again on a timer', async () => {
  device.link.once(/PATCH/, 500);

  edit({ add: 3 });
  await until(() => states().length === 0);

  expect(await serverQuantity()).toBe(3);
});

test.each([401, 408, 429, 500, 503])('a %i is not a refusal', async status => {
  device.link.fate = request => request.startsWith('PATCH') && status;

  edit({ add: 1 });
  await tryToSend();

  expect(states()).toEqual(['waiting']);
});

test('an order that the server keeps failing on holds up no other', async () => {
  const other = await givenDraft(server.north);
  await device.dispatch(fetchQuery(orderQuery(other.id)));
  device.link.fate = request => request.includes(draft.id) && 500;

  edit({ add: 1 });
  edit({ add: 2 }, other);
  await tryToSend();

  expect(await serverQuantity(other)).toBe(2);
});

test('after a sync, a draft that a colleague deleted is no longer the active one', async () => {
  device.dispatch(chooseDraft(draft.id));
  await server.colleague.delete(`/orders/${draft.id}`);

  await device.dispatch(syncEverything());

  expect(device.select(selectActiveDraft)).toBeNull();
});

describe('a refused entry', () => {
  beforeEach(async () => {
    device.link.once(/PATCH/, 422);
    edit({ qty: 5 });
    edit({ add: 1 });
    await tryToSend();
  });

  test('is kept with its reason', () => {
    expect(device.select(selectEntries)[0].refusal.message).toBe(
      'Staged failure 422.',
    );
  });

  test('holds up later entries for its order', () => {
    expect(states()).toEqual(['refused', 'waiting']);
  });

  test('holds up no other order', async () => {
    const other = await givenDraft(server.north);
    await device.dispatch(fetchQuery(orderQuery(other.id)));

    edit({ add: 2 }, other);
    await tryToSend();

    expect(await serverQuantity(other)).toBe(2);
  });

  test('goes through on a retry, followed by those it held up', async () => {
    device.dispatch(retryChange(device.select(selectEntries)[0]));
    await tryToSend();

    expect(await serverQuantity()).toBe(6);
  });
});

test('of a good edit, a refused edit and a receipt, the first and third land once and the second is kept', async () => {
  const [tote] = (await givenInvoice(server, [[lisinopril, 1]])).totes;
  await queueOffline({ add: 3 }, { add: 9990 });
  await device.dispatch(finishTote({ ...tote, lines: [] }));
  await server.colleague.patch(`/orders/${draft.id}`, {
    lines: [{ productId: atorvastatin.id, add: 100 }],
  });
  device.goOnline();

  await tryToSend();

  expect(await serverQuantity()).toBe(103);
  expect(await server.db('receipts')).toHaveLength(1);
  expect(device.select(selectEntries)).toMatchObject([
    { refusal: { message: 'A line holds up to 9,999.' } },
  ]);
});

test('an entry older than the server remembers keys is set aside', async () => {
  await queueOffline({ add: 1 });
  travelTo(addDays(Date.now(), 91));

  await tryToSend();

  expect(device.select(selectEntries)[0].refusal.code).toBe('too_old');
});

test('an edit is still sent when storage is full', async () => {
  device.services.storage.isFull = true;

  edit({ add: 3 });
  await tryToSend();

  expect(await serverQuantity()).toBe(3);
});

describe('the sign-in', () => {
  beforeEach(() => travelTo(addMinutes(Date.now(), 20)));

  test('is renewed once for many requests', async () => {
    await Promise.all(
      [1, 2, 3].map(() => device.dispatch(fetchQuery(draftsQuery()))),
    );

    expect(device.link.count(/auth\/refresh/)).toBe(1);
  });

  test.each(['lose reply', 500])(
    'survives a renewal that meets "%s"',
    async fate => {
      device.link.once(/auth\/refresh/, fate);

      await Promise.allSettled([device.dispatch(fetchQuery(draftsQuery()))]);
      await device.dispatch(fetchQuery(draftsQuery()));

      expect(device.select(selectSession).status).toBe('signedIn');
    },
  );
});

describe('on a shared tablet', () => {
  beforeEach(async () => {
    await queueOffline({ add: 3 });
    await device.dispatch(signOut());
    device.goOnline();
  });

  test("the next user doesn't send the last user's edits", async () => {
    await device.signIn('colleague');
    await tryToSend();

    expect(await serverQuantity()).toBeUndefined();
  });

  test("another store's user doesn't see the cached draft", async () => {
    await device.signIn('south');
    await device.dispatch(restoreQuery(orderQuery(draft.id)));

    expect(device.select(selectData, orderQuery(draft.id))).toBeUndefined();
  });

  test('the edits go when their author is back', async () => {
    await device.signIn('north');
    await tryToSend();

    expect(await serverQuantity()).toBe(3);
  });
});
