// A clerk does anything at all to a container that two invoices share, while the wholesaler keeps
// changing them. SEEDS=100 runs it at length.
import { dollars, sum } from '@amberline/rules/money';
import { TIMINGS } from '@amberline/rules/timings';
import { act, screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { bodyOf } from '../client';
import { givenInvoice, givenRecall } from '../given';
import { dataMatrix, products } from '../products';
import { setUpServer } from '../server';
import { until } from '../time';
import { markDamaged, receiptsOn, scanToteLabel } from './clerk';
import { openApp } from './device';
import { scanWithKeyboard, tap, text } from './user';

const server = setUpServer();
const { atorvastatin, lisinopril, ibuprofen, blisters } = products;

const SEEDS = range(1, Number(process.env.SEEDS ?? 5) + 1);
const DRUGS = [atorvastatin, lisinopril, ibuprofen];
const NUMBERS = ['9001', '9002'];

const LOTS = [
  { lot: 'GOOD', expiry: '350531' },
  { lot: 'AB17', expiry: '350531' },
  { lot: 'OLD', expiry: '200131' },
];

const anyStep = fc.record({
  what: fc.constantFrom(
    ...Array(5).fill('scanPack'),
    ...['scanUpc', 'plus', 'minus', 'minus', 'damage', 'undo', 'undo'],
    ...['resend', 'resend'],
  ),
  product: fc.constantFrom(...DRUGS),
  lot: fc.constantFrom(...LOTS),
  serial: fc.nat(5),
  qty: fc.nat(3),
  number: fc.constantFrom(...NUMBERS),
  qtys: fc.array(fc.nat(3), { minLength: 3, maxLength: 3 }),
  unitPrice: fc.constantFrom('3.33', '100.00'),
});

const row = product => screen.queryByTestId(`line-${product.itemNumber}`);

const tapIfThere = async name => {
  if (screen.queryAllByRole('button', { name, disabled: false }).length > 0) {
    await tap(name);
  }
};

// The blisters keep both invoices in the container.
const sendInvoice = ({ number, qtys, unitPrice }) =>
  givenInvoice(
    server,
    [
      [blisters, 1],
      ...DRUGS.map((drug, at) => [{ ...drug, unitPrice }, qtys[at]]),
    ],
    { number },
  );

const untilShown = async (device, { totes: [{ id }] }) => {
  const { lines } = await bodyOf(server.north.get(`/totes/${id}`));
  const summary = tote =>
    tote.lines.map(line => [line.productId, line.billed]).join();
  await until(() =>
    [...device.services.storage.texts].some(
      ([key, copy]) =>
        key.endsWith(`read/totes/${id}`) &&
        summary(JSON.parse(copy).data) === summary({ lines }),
    ),
  );
  await act(async () => {});
};

const shownFor = product => {
  const words = row(product)
    ? within(row(product))
        .getAllByText(/./)
        .map(node => node.props.children)
        .join('\n')
    : '0 of 0';
  const [, receivedQty, expectedQty] = /(\d+) of (\d+)/.exec(words);
  return {
    receivedQty: Number(receivedQty),
    expectedQty: Number(expectedQty),
    damagedQty: Number(/(\d+) damaged/.exec(words)?.[1] ?? 0),
    lots: [...words.matchAll(/Lot\s(\w+)/g)].map(match => match[1]).sort(),
  };
};

const takeOneOut = async product => {
  const before = shownFor(product).receivedQty;
  await tapIfThere(`One fewer ${product.name}`);
  const isAskingWhich = before > 0 && shownFor(product).receivedQty === before;
  if (isAskingWhich) {
    await tap(/^Lot /);
  }
};

const ACTS = {
  scanPack: ({ product, lot, serial }) =>
    scanWithKeyboard(dataMatrix(product, { ...lot, serial: `S${serial}` })),
  scanUpc: ({ product }) => scanWithKeyboard(product.upc),
  plus: ({ product }) => tapIfThere(`One more ${product.name}`),
  minus: ({ product }) => takeOneOut(product),
  damage: ({ product, qty }) => row(product) && markDamaged(product, qty),
  undo: () => tapIfThere('Undo'),
  resend: async (step, device) => untilShown(device, await sendInvoice(step)),
};

const savedFor = (receipts, product) => {
  const lines = receipts
    .flatMap(receipt => receipt.lines)
    .filter(line => line.productId === product.id);
  return {
    receivedQty: sumBy(lines, 'receivedQty'),
    expectedQty: sumBy(lines, 'expectedQty'),
    damagedQty: sumBy(lines, 'damagedQty'),
    lots: uniq(lines.flatMap(line => line.units).map(unit => unit.lot)).sort(),
  };
};

const shownClaim = async () =>
  /\$[\d,]+\.\d\d/.exec(
    (await text(/each get a receipt/)).props.children,
  )?.[0] ?? '$0.00';

test.each(SEEDS)(
  'seed %i: the receipts are what the screen showed',
  async seed => {
    await givenRecall(server, atorvastatin);
    for (const number of NUMBERS) {
      await sendInvoice({ number, qtys: [2, 1, 0], unitPrice: '4.50' });
    }
    const device = await openApp(server, {
      timings: { ...TIMINGS, syncMs: 150 },
    });
    await scanToteLabel();
    await tap('Count item by item');

    for (const step of fc.sample(anyStep, {
      seed,
      numRuns: 30,
      unbiased: true,
    })) {
      await ACTS[step.what](step, device);
    }
    const lines = DRUGS.map(shownFor);
    await tap('Finish');
    await text('Save receipt');
    while (screen.queryAllByText('No, another pack').length > 0) {
      await tap('No, another pack');
    }
    const claim = await shownClaim();
    await tap('Save receipt');

    const receipts = await receiptsOn(server, 2);
    expect({
      lines: DRUGS.map(drug => savedFor(receipts, drug)),
      claim: dollars(sum(receipts.map(receipt => receipt.claim?.amount ?? 0))),
    }).toEqual({ lines, claim });
  },
);
