import { addDays } from 'date-fns/addDays';
import { givenDraft, givenInvoice, quantitiesOn } from '../../test/given';
import { startHeadless } from '../../test/headlessDevice';
import { page } from '../../test/link';
import { priced, products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { travelTo, until } from '../../test/time';
import { orderQuery } from '../api/orders';
import { selectActiveDraft, selectData } from '../redux/slices/copiesSlice';
import { selectEntries } from '../redux/slices/outboxSlice';
import { finishCount } from '../redux/thunks/counts';
import { chooseDraft, editLines } from '../redux/thunks/drafts';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

let device;
let draft;

beforeEach(async () => {
  draft = await givenDraft(server.north);
  device = await startHeadless(server);
  await device.fetch(orderQuery(draft.id));
});

const edit = (change, order = draft) =>
  device.dispatch(
    editLines(order.id, [{ product: priced(atorvastatin), ...change }]),
  );
const states = () => device.select(selectEntries).map(entry => entry.state);
const shownQuantities = () =>
  device.select(selectData, orderQuery(draft.id)).lines.map(line => line.qty);
const serverQuantity = async (order = draft) =>
  (await quantitiesOn(await server.signIn('north'), order))[atorvastatin.name];

const queueOffline = async (...changes) => {
  device.goOffline();
  changes.forEach(change => edit(change));
  await device.send();
};

test('"add 3" lands once when two replays start at once', async () => {
  await queueOffline({ add: 3 });
  device.goOnline();

  await Promise.all([device.send(), device.send()]);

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

  await device.send();

  expect(await serverQuantity()).toBe(23);
});

test('an entry is saved before it is sent', async () => {
  let storedWhenSent;
  device.link.fate = () => {
    storedWhenSent ??= [...device.services.storage.texts.keys()];
  };

  edit({ add: 1 });
  await device.send();

  expect(storedWhenSent).toContainEqual(expect.stringContaining('/outbox/'));
});

test('an edit whose reply was lost is not applied twice', async () => {
  device.link.once(/PATCH/, 'lose reply');
  edit({ add: 3 });
  await device.send();

  await device.send();

  expect(await serverQuantity()).toBe(3);
});

test('an edit whose reply was lost is not shown twice after a refresh', async () => {
  device.link.fate = request => request.startsWith('PATCH') && 'lose reply';
  edit({ add: 3 });

  await Promise.allSettled([device.fetch(orderQuery(draft.id))]);

  expect(shownQuantities()).toEqual([3]);
});

test("a refresh brings a colleague's line and keeps the waiting edit", async () => {
  await queueOffline({ add: 3 });
  await server.colleague.patch(`/orders/${draft.id}`, {
    lines: [{ productId: lisinopril.id, qty: 7 }],
  });
  device.goOnline();

  await device.fetch(orderQuery(draft.id));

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
  await device.send();

  expect(states()).toEqual(['waiting']);
});

test('an order that the server keeps failing on holds up no other', async () => {
  const other = await givenDraft(server.north);
  await device.fetch(orderQuery(other.id));
  device.link.fate = request => request.includes(draft.id) && 500;

  edit({ add: 1 });
  edit({ add: 2 }, other);
  await device.send();

  expect(await serverQuantity(other)).toBe(2);
});

describe.each([page(403), page(413), page(502), 'lose request'])(
  'when every edit of one order meets %j',
  fate => {
    let other;

    beforeEach(async () => {
      other = await givenDraft(server.north);
      await device.fetch(orderQuery(other.id));
      device.link.fate = request =>
        request === `PATCH /orders/${draft.id}` && fate;
      edit({ add: 1 });
      await device.send();
    });

    test("another order's edit goes", async () => {
      edit({ add: 2 }, other);
      await device.send();

      expect(await serverQuantity(other)).toBe(2);
    });

    test('the edit keeps waiting', () => {
      expect(states()).toEqual(['waiting']);
    });
  },
);

test('an entry that is discarded on its way does not come back', async () => {
  device.link.fate = request => {
    device.workspace.outbox.discard(device.select(selectEntries));
    return request.startsWith('PATCH') && page(502);
  };
  edit({ add: 1 });
  await device.send();

  await device.restart();

  expect(states()).toEqual([]);
});

test('the app opens with 1,000 changes waiting', async () => {
  await queueOffline(...Array(1000).fill({ add: 1 }));

  await device.restart();

  expect(shownQuantities()).toEqual([1000]);
});

describe('with 250 scans waiting', () => {
  beforeEach(async () => {
    await queueOffline(...Array(250).fill({ add: 1 }));
    device.goOnline();
    device.link.requests = [];
  });

  test('they go a hundred at a time', async () => {
    await device.send();

    expect(device.link.count(/orders/)).toBe(4);
  });

  test('each counts once when a reply is lost', async () => {
    device.link.once(/orders/, 'lose reply');
    await device.send();

    await device.send();

    expect(await serverQuantity()).toBe(250);
  });

  test('only those past the limit of a line are set aside', async () => {
    await server.colleague.patch(`/orders/${draft.id}`, {
      lines: [{ productId: atorvastatin.id, qty: 9999 - 240 }],
    });

    await device.send();

    expect(states().filter(state => state === 'refused')).toHaveLength(10);
  });
});

describe('when a product is no longer offered', () => {
  const { ibuprofen } = products;
  const add = (...added) =>
    device.dispatch(
      editLines(
        draft.id,
        added.map(product => ({ product: priced(product), add: 2 })),
      ),
    );

  beforeEach(() =>
    server.db('prices').where({ productId: lisinopril.id }).delete(),
  );

  test('the other lines of its add go in', async () => {
    add(atorvastatin, lisinopril, ibuprofen);
    await device.send();

    expect(await quantitiesOn(server.north, draft)).toEqual({
      [atorvastatin.name]: 2,
      [ibuprofen.name]: 2,
    });
  });

  test('only its line is set aside', async () => {
    add(atorvastatin, lisinopril, ibuprofen);
    await device.send();

    expect(device.select(selectEntries)).toMatchObject([
      { state: 'refused', payload: { products: [{ id: lisinopril.id }] } },
    ]);
  });

  test('later edits of the draft are not held up', async () => {
    add(lisinopril);
    add(atorvastatin);
    await device.send();

    expect(await serverQuantity()).toBe(2);
  });

  test('a swap to it leaves the old line on the draft', async () => {
    add(atorvastatin);
    device.dispatch(
      editLines(draft.id, [
        { product: priced(atorvastatin), remove: true },
        { product: priced(lisinopril), add: 2 },
      ]),
    );
    await device.send();

    expect(await serverQuantity()).toBe(2);
  });
});

test('after a sync, a draft that a colleague deleted is no longer the active one', async () => {
  device.dispatch(chooseDraft(draft.id));
  await server.colleague.delete(`/orders/${draft.id}`);

  await device.sync();

  expect(device.select(selectActiveDraft)).toBeNull();
});

describe('a refused entry', () => {
  beforeEach(async () => {
    device.link.once(/PATCH/, 422);
    edit({ qty: 5 });
    edit({ add: 1 });
    await device.send();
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
    await device.fetch(orderQuery(other.id));

    edit({ add: 2 }, other);
    await device.send();

    expect(await serverQuantity(other)).toBe(2);
  });

  test('goes through on a retry, followed by those it held up', async () => {
    device.workspace.outbox.retry(device.select(selectEntries)[0]);
    await device.send();

    expect(await serverQuantity()).toBe(6);
  });
});

test('of a good edit, a refused edit and a receipt, the first and third land once and the second is kept', async () => {
  const [tote] = (await givenInvoice(server, [[lisinopril, 1]])).totes;
  await queueOffline({ add: 3 }, { add: 9990 });
  await device.dispatch(
    finishCount({ totes: [tote] }, [{ ...tote, lines: [] }]),
  );
  await server.colleague.patch(`/orders/${draft.id}`, {
    lines: [{ productId: atorvastatin.id, add: 100 }],
  });
  device.goOnline();

  await device.send();

  expect(await serverQuantity()).toBe(103);
  expect(await server.db('receipts')).toHaveLength(1);
  expect(device.select(selectEntries)).toMatchObject([
    { refusal: { message: 'A line holds up to 9,999.' } },
  ]);
});

test('an entry older than the server remembers keys is set aside', async () => {
  await queueOffline({ add: 1 });
  travelTo(addDays(Date.now(), 91));

  await device.send();

  expect(device.select(selectEntries)[0].refusal.code).toBe('too_old');
});

test('an edit is still sent when storage is full', async () => {
  device.services.storage.isFull = true;

  edit({ add: 3 });
  await device.send();

  expect(await serverQuantity()).toBe(3);
});

describe('an edit that an earlier app delivered in other words, and whose reply was lost', () => {
  beforeEach(async () => {
    await queueOffline({ add: 3 });
    await server.north.patch(
      `/orders/${draft.id}`,
      { lines: [{ productId: atorvastatin.id, add: 3 }] },
      { 'Idempotency-Key': device.select(selectEntries)[0].id },
    );
    device.goOnline();
  });

  test('counts once, and leaves the outbox', async () => {
    await device.send();
    await until(() => !states().includes('delivered'));

    expect(states()).toEqual([]);
    expect(shownQuantities()).toEqual([3]);
  });

  test('holds up no later edit', async () => {
    edit({ add: 1 });
    await device.send();

    expect(await serverQuantity()).toBe(4);
  });
});

test('an add of a product that the portal holds waits, and lands when it is let go', async () => {
  const portal = await server.db.transaction();
  await portal('products').where({ id: atorvastatin.id }).forUpdate();
  edit({ add: 3 });
  await until(() => device.select(selectEntries)[0].failure);

  await portal.commit();
  await until(() => states().length === 0);

  expect(await serverQuantity()).toBe(3);
});
