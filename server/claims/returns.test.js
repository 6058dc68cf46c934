import { randomUUID } from 'node:crypto';
import { bodyOf } from '../../test/client';
import {
  dateIn,
  givenInvoice,
  givenReturn,
  givenSettled,
} from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { lisinopril, scheduleTwo } = products;
const drug = { ...products.atorvastatin, unitPrice: '100.00' };

const claims = async () => (await bodyOf(server.north.get('/claims'))).items;

const receive = ({ totes }, line) =>
  bodyOf(
    server.north.post(`/totes/${totes[0].id}/receipt`, {
      lines: [{ productId: drug.id, ...line }],
    }),
  );

describe('against an invoice for 10 at $100', () => {
  let invoice;

  beforeEach(async () => {
    invoice = await givenInvoice(server, [[drug, 10]]);
  });

  const giveBack = (qty, fields) =>
    givenReturn(server, invoice, drug, qty, fields);

  const bodyFor = (...quantities) => ({
    invoiceId: invoice.id,
    lines: quantities.map(qty => ({
      productId: drug.id,
      qty,
      reason: 'expired',
    })),
  });

  test("a return is priced from the invoice, and not from today's catalog", async () => {
    expect(await giveBack(2)).toMatchObject({
      status: 'open',
      amount: '200.00',
      creditedAmount: null,
    });
  });

  test('more than was billed is refused', async () => {
    await expect(giveBack(11)).rejects.toThrow('422: Only 10 of');
  });

  test("a return's lines count together", async () => {
    expect((await server.north.post('/claims', bodyFor(6, 6))).status).toBe(
      422,
    );
  });

  test('something that was not billed is refused', async () => {
    await expect(givenReturn(server, invoice, lisinopril, 1)).rejects.toThrow(
      '422: No LISINOPRIL',
    );
  });

  test("what a receipt has claimed can't be returned", async () => {
    await receive(invoice, { receivedQty: 3 });

    await expect(giveBack(4)).rejects.toThrow('Only 3 of');
  });

  test("what was returned can't be claimed by a later receipt", async () => {
    await giveBack(4);

    expect((await receive(invoice, { receivedQty: 0 })).claim.amount).toBe(
      '600.00',
    );
  });

  test('what was declined can be returned again', async () => {
    await givenSettled(server, await giveBack(10), 'declined');

    expect((await giveBack(10)).amount).toBe('1000.00');
  });

  test('of five tablets that return 4 at once, two succeed', async () => {
    const replies = await Promise.all(
      Array.from({ length: 5 }, () => server.north.post('/claims', bodyFor(4))),
    );

    expect(replies.map(reply => reply.status).sort()).toEqual([
      201, 201, 422, 422, 422,
    ]);
  });

  test('a return that is sent twice with its id is made once', async () => {
    const body = { ...bodyFor(1), id: randomUUID() };

    await Promise.all([
      server.north.post('/claims', body),
      server.north.post('/claims', body),
    ]);

    expect(await claims()).toMatchObject([{ amount: '100.00' }]);
  });

  test("one serial can't be returned twice", async () => {
    await giveBack(1, { serial: 'S1' });

    await expect(giveBack(1, { serial: 'S1' })).rejects.toThrow(
      'The pack with serial S1 is already claimed.',
    );
  });

  test('a serial is one pack', async () => {
    await expect(giveBack(2, { serial: 'S1' })).rejects.toThrow(
      'A serial number is one pack.',
    );
  });

  test('a serial that was returned is not claimed again by its receipt', async () => {
    await giveBack(1, { serial: 'S1' });

    const { claim } = await receive(invoice, {
      receivedQty: 10,
      units: ['S1', 'S2'].map(serial => ({ serial, claimReason: 'expired' })),
    });

    expect(claim.lines).toMatchObject([{ serial: 'S2' }]);
  });

  test.each([
    ['credited', ['S1']],
    ['declined', []],
  ])(
    "once a serial's return is %s, another invoice's tote lists %j as claimed",
    async (status, claimedSerials) => {
      await givenSettled(server, await giveBack(1, { serial: 'S1' }), status);

      const { totes } = await givenInvoice(server, [[drug, 1, 'TOTE-B']], {
        number: '9002',
      });

      expect(
        await bodyOf(server.north.get(`/totes/${totes[0].id}`)),
      ).toMatchObject({ lines: [{ claimedSerials }] });
    },
  );

  test.each([
    ['repriced', '200.00', [[{ ...drug, unitPrice: '50.00' }, 10]]],
    ['corrected to 3', '300.00', [[drug, 3]]],
    ['emptied', '0.00', []],
  ])(
    'an open return of 4 follows an invoice that is %s, to $%s',
    async (_how, amount, lines) => {
      await giveBack(4);

      expect((await givenInvoice(server, lines)).claims).toMatchObject([
        { amount },
      ]);
    },
  );

  test.each([
    ['buyer', 201],
    ['receiver', 201],
    ['shelf_manager', 403],
  ])("a %s's return is %i", async (roles, status) => {
    await server.db('users').update({ roles });

    expect((await server.north.post('/claims', bodyFor(1))).status).toBe(
      status,
    );
  });
});

test('Schedule II is refused, with where to go', async () => {
  const invoice = await givenInvoice(server, [[scheduleTwo, 1]]);

  await expect(givenReturn(server, invoice, scheduleTwo, 1)).rejects.toThrow(
    /422.*DEA Form 222/,
  );
});

test("a product whose schedule can't be read is refused, since it may be Schedule II", async () => {
  const invoice = await givenInvoice(server, [[drug, 1]]);
  await server.db('products').update({ deaSchedule: 'NARC' });

  await expect(givenReturn(server, invoice, drug, 1)).rejects.toThrow(
    /422.*“NARC”/,
  );
});

describe('from the shelf, with 2 on each of three invoices', () => {
  let oldest;

  beforeEach(async () => {
    const bill = (number, days) =>
      givenInvoice(server, [[drug, 2]], { number, date: dateIn(days) });
    oldest = await bill('OLDEST', -60);
    await bill('LATEST', -30);
    await bill('ON-ITS-WAY', 0);
  });

  const giveBack = (qty, fields) =>
    server.north.post(`/products/${drug.id}/claims`, {
      qty,
      reason: 'recalled',
      ...fields,
    });

  test('a return goes to the latest invoice that has arrived', async () => {
    expect((await giveBack(1)).body.invoiceNumber).toBe('LATEST');
  });

  test('a return goes to the invoice that brought its lot', async () => {
    await receive(oldest, { receivedQty: 2, units: [{ lot: 'AB17', qty: 2 }] });

    expect((await giveBack(1, { lot: 'ab-17' })).body.invoiceNumber).toBe(
      'OLDEST',
    );
  });

  test('more than one invoice holds makes a claim on the next too', async () => {
    await giveBack(3);

    expect(await claims()).toMatchObject([
      { invoiceNumber: 'OLDEST', amount: '100.00' },
      { invoiceNumber: 'LATEST', amount: '200.00' },
    ]);
  });

  test('more than they all hold makes no claim', async () => {
    await giveBack(7);

    expect(await claims()).toEqual([]);
  });

  test('two tablets at once each get an invoice', async () => {
    const replies = await Promise.all([giveBack(2), giveBack(2)]);

    expect(replies.map(reply => reply.body.invoiceNumber).sort()).toEqual([
      'LATEST',
      'OLDEST',
    ]);
  });
});
