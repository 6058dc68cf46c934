import { bodyOf } from '../../test/client';
import { givenInvoice } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { followPortalInvoices } from '../invoices/followPortal';

const server = setUpServer();
const { lisinopril } = products;
const drug = { ...products.atorvastatin, unitPrice: '100.00' };
const productId = drug.id;

const receive = (tote, line, fields) =>
  bodyOf(
    server.north.post(`/totes/${tote.id}/receipt`, {
      lines: [{ productId, ...line }],
      ...fields,
    }),
  );

const givenTote = async () =>
  (await givenInvoice(server, [[drug, 10]])).totes[0];

test('a claim has a line for each reason', async () => {
  const { claim } = await receive(await givenTote(), {
    receivedQty: 9,
    damagedQty: 2,
    units: [{ lot: 'AB17', serial: 'S1', claimReason: 'recalled' }],
  });

  expect(claim).toMatchObject({
    amount: '400.00',
    lines: [
      { reason: 'short', qty: 1, amount: '100.00', itemNumber: '5000001' },
      { reason: 'recalled', qty: 1, lot: 'AB17', serial: 'S1' },
      { reason: 'damaged', qty: 2, amount: '200.00' },
    ],
  });
});

test('having been shown more than is billed claims only what is billed', async () => {
  const { claim } = await receive(
    await givenTote(),
    { receivedQty: 0 },
    { shown: [{ productId, expectedQty: 99 }] },
  );

  expect(claim.amount).toBe('1000.00');
});

describe('with 3 of 10 received, and $700 claimed', () => {
  let claim;

  beforeEach(async () => {
    ({ claim } = await receive(await givenTote(), { receivedQty: 3 }));
  });

  const credit = () =>
    server.wholesaler.post(`/claims/${claim.id}/status`, {
      status: 'credited',
    });

  test.each([
    ['corrected to 5', '200.00', [[drug, 5]]],
    ['corrected to fewer than arrived', '0.00', [[drug, 2]]],
    ['raised to 20', '700.00', [[drug, 20]]],
    ['repriced', '350.00', [[{ ...drug, unitPrice: '50.00' }, 10]]],
    ['given a new tote label', '700.00', [[drug, 10, 'TOTE-B']]],
    ['given no tote label', '700.00', [[drug, 10, null]]],
    [
      'given a line of -4',
      '300.00',
      [
        [drug, 10],
        [drug, -4],
      ],
    ],
    [
      'given a line of -14',
      '0.00',
      [
        [drug, 10],
        [drug, -14],
      ],
    ],
    [
      'split, with the rest to come',
      '0.00',
      [
        [drug, 3],
        [drug, 7, 'TOTE-B'],
      ],
    ],
    ['emptied', '0.00', []],
  ])('an invoice that is %s makes it $%s', async (_how, amount, lines) => {
    const { claims } = await givenInvoice(server, lines);

    expect(claims).toMatchObject([{ id: claim.id, amount }]);
  });

  test('a correction that is taken back restores the claim', async () => {
    await givenInvoice(server, [[drug, 3]]);

    const { claims } = await givenInvoice(server, [[drug, 10]]);

    expect(claims).toMatchObject([{ amount: '700.00' }]);
  });

  test('the claim follows a correction that the portal wrote', async () => {
    await server.db('invoice_lines').update({ qtyShipped: 5 });

    await followPortalInvoices(server);

    expect(await server.db('claims').pluck('amount')).toEqual(['200.00']);
  });

  test('two servers that follow one correction claim it once', async () => {
    await server.db('invoice_lines').update({ qtyShipped: 5 });

    await Promise.all([
      followPortalInvoices(server),
      followPortalInvoices(server),
    ]);

    expect(await server.db('claim_lines').pluck('amount')).toEqual(['200.00']);
  });

  test('once credited, it no longer follows', async () => {
    await credit();

    const { claims } = await givenInvoice(server, [[drug, 5]]);

    expect(claims).toMatchObject([{ amount: '700.00' }]);
  });

  test('what was credited is not claimed again from another tote', async () => {
    await credit();
    const { totes } = await givenInvoice(server, [
      [lisinopril, 1],
      [drug, 10, 'TOTE-B'],
    ]);

    const second = await receive(totes[1], { receivedQty: 0 });

    expect(second.claim.amount).toBe('300.00');
  });
});

test('a tote that never came and is sent again is expected, and no longer claimed', async () => {
  await receive(await givenTote(), { receivedQty: 0 });

  expect(await givenInvoice(server, [[drug, 10, 'TOTE-B']])).toMatchObject({
    totes: [{ status: 'received' }, { status: 'expected' }],
    claims: [{ amount: '0.00' }],
  });
});

test('a claim stands when two received totes swap labels', async () => {
  const { totes } = await givenInvoice(server, [
    [drug, 10],
    [lisinopril, 1, 'TOTE-B'],
  ]);
  await receive(totes[0], { receivedQty: 3 });
  await receive(totes[1], { productId: lisinopril.id, receivedQty: 1 });

  const { claims } = await givenInvoice(server, [
    [drug, 10, 'TOTE-B'],
    [lisinopril, 1],
  ]);

  expect(claims).toMatchObject([{ amount: '700.00' }]);
});
