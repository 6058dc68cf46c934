// An ERP that follows "Collecting orders, receipts and claims" in docs/api.md.
import { randomUUID } from 'node:crypto';
import times from 'lodash/times.js';
import pLimit from 'p-limit';
import { apiClient, bodyOf } from '../test/client';
import { givenInvoice, givenReturn } from '../test/given';
import { products } from '../test/products';
import { NORTH, setUpServer, startSecondServer } from '../test/server';
import { pause } from '../test/time';
import { inTransaction } from './database';
import { saveReceipt } from './receiving/saveReceipt';

const server = setUpServer();
const { settings, logger } = server;
const { atorvastatin } = products;

const QUEUES = {
  orders: { waiting: 'submitted', done: () => ({ status: 'processing' }) },
  receipts: { waiting: 'new', done: () => ({ status: 'collected' }) },
  claims: {
    waiting: 'open',
    done: claim => ({ status: 'credited', seenAmount: claim.amount }),
  },
};

const idsAt = async path =>
  (await bodyOf(server.wholesaler.get(path))).items.map(item => item.id);

const collect = async (queue, save, client = server.wholesaler) => {
  const { waiting, done } = QUEUES[queue];
  let cursor = '';
  while (cursor !== null) {
    const page = await bodyOf(
      client.get(`/${queue}?status=${waiting}&limit=3&cursor=${cursor}`),
    );
    for (const item of page.items) {
      save(item.id);
      await bodyOf(client.post(`/${queue}/${item.id}/status`, done(item)));
    }
    cursor = page.nextCursor;
  }
};

const newTote = async () =>
  (await givenInvoice(server, [[atorvastatin, 2]], { number: randomUUID() }))
    .totes[0];

/** An order as the portal writes it, and a receipt with its claim. They commit once `meanwhile` is done. */
const writeOneOfEach = async (meanwhile = () => {}) => {
  const tote = await newTote();
  const user = await server.db('users').where({ username: 'north' }).first();
  await inTransaction(server.db, async trx => {
    await trx('orders').insert({
      id: randomUUID(),
      storeId: NORTH.id,
      createdBy: user.id,
      name: 'From the portal',
      status: 'submitted',
    });
    await saveReceipt(
      trx,
      { store: NORTH, user },
      { id: randomUUID(), toteId: tote.id, lines: [], unknownItems: [] },
    );
    await meanwhile();
  });
};

describe.each(Object.keys(QUEUES))('of the %s', queue => {
  const allIds = () => server.db(queue).orderBy('id').pluck('id');

  test('one that commits after a later one was collected still comes, once', async () => {
    const saved = [];
    await writeOneOfEach(async () => {
      await writeOneOfEach();
      await collect(queue, id => saved.push(id));
    });

    await collect(queue, id => saved.push(id));

    expect(saved.sort()).toEqual(await allIds());
  });

  test('one that the ERP read and failed to save comes again', async () => {
    const saved = [];
    await writeOneOfEach();
    await collect(queue, () => {
      throw new Error('The ERP has crashed.');
    }).catch(() => {});

    await collect(queue, id => saved.push(id));

    expect(saved).toEqual(await allIds());
  });

  test('none is missed on two servers while commits land out of order', async () => {
    const saved = new Set();
    const save = id => saved.add(id);
    const inTurn = pLimit(8);

    const writes = times(60, at =>
      inTurn(() => writeOneOfEach(() => pause((at * 37) % 100))),
    );
    const second = await startSecondServer(settings, { logger });
    const client = apiClient(
      `${second.url}/wholesaler`,
      settings.WHOLESALER_API_KEY,
    );
    try {
      do {
        await Promise.all([collect(queue, save), collect(queue, save, client)]);
      } while (inTurn.activeCount > 0);
    } finally {
      await second.stop();
    }
    await Promise.all(writes);
    await collect(queue, save);

    expect([...saved].sort()).toEqual(await allIds());
  });
});

describe('with two receipts', () => {
  let oldestFirst;

  beforeEach(async () => {
    await writeOneOfEach();
    await writeOneOfEach();
    oldestFirst = await server.db('receipts').orderBy('createdAt').pluck('id');
  });

  test('the new ones come oldest first', async () => {
    expect(await idsAt('/receipts?status=new')).toEqual(oldestFirst);
  });

  test('the whole list keeps those collected, newest first', async () => {
    await collect('receipts', () => {});

    expect(await idsAt('/receipts')).toEqual(oldestFirst.reverse());
  });
});

test('a receipt that does not exist cannot be collected', async () => {
  const { body } = await server.wholesaler.post(
    `/receipts/${randomUUID()}/status`,
    { status: 'collected' },
  );

  expect(body.message).toBe('That receipt was not found.');
});

describe('a claim that was read at $9.00', () => {
  let credit;

  beforeEach(async () => {
    const invoice = await givenInvoice(server, [[atorvastatin, 2]]);
    const { id } = await givenReturn(server, invoice, atorvastatin, 2);
    credit = seenAmount =>
      server.wholesaler.post(`/claims/${id}/status`, {
        status: 'credited',
        seenAmount,
      });
  });

  const CHANGED = {
    status: 409,
    body: { code: 'claim_changed', claim: { status: 'open', amount: '8.00' } },
  };

  test('is not settled once its invoice is sent again for less', async () => {
    await givenInvoice(server, [[{ ...atorvastatin, unitPrice: '4.00' }, 2]]);

    expect(await credit('9.00')).toMatchObject(CHANGED);
  });

  test('is not settled just after the portal has lowered its invoice', async () => {
    await server.db('invoice_lines').update({ unitPrice: '4.00' });

    expect(await credit('9.00')).toMatchObject(CHANGED);
  });

  test('is settled at the amount that the refusal gave', async () => {
    await server.db('invoice_lines').update({ unitPrice: '4.00' });
    const { claim } = (await credit('9.00')).body;

    expect((await credit(claim.amount)).body.creditedAmount).toBe('8.00');
  });

  test('can be settled again by an ERP that lost the answer', async () => {
    await credit('9.00');

    expect((await credit('9.00')).body.creditedAmount).toBe('9.00');
  });
});
