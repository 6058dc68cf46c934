// Two devices edit one draft over bad links. SEEDS=1000 runs it at length.
import { addMinutes } from 'date-fns';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { orderQuery } from '../src/api/orders';
import { selectData } from '../src/redux/slices/copiesSlice';
import { selectEntries } from '../src/redux/slices/outboxSlice';
import { editLines } from '../src/redux/thunks/drafts';
import { givenDraft, quantitiesOn } from './given';
import { startHeadless } from './headlessDevice';
import { page } from './link';
import { priced, products } from './products';
import { setUpServer } from './server';
import { pause, travelTo } from './time';

const server = setUpServer();

const SEEDS = Array.from(
  { length: Number(process.env.SEEDS ?? 15) },
  (_, index) => index + 1,
);

// Both add to the shared product. Only one types quantities for each of the others, so that
// the right result doesn't depend on which device gets through first.
const SHARED = priced(products.atorvastatin);
const OWN = [products.lisinopril, products.ibuprofen].map(priced);

const story = fc.record({
  fates: fc.array(
    fc.constantFrom(
      null,
      null,
      'lose request',
      'lose reply',
      500,
      null,
      ...[200, 403, 413, 502].map(page),
      'lose reply to a page',
    ),
    { minLength: 30, maxLength: 30 },
  ),
  steps: fc.array(
    fc.record({
      who: fc.constantFrom(0, 1),
      what: fc.constantFrom(
        'share',
        'share',
        'share',
        'add',
        'type',
        'remove',
        'send',
        'refresh',
        'restart',
        'expire',
      ),
      count: fc.integer({ min: 1, max: 20 }),
      thenWaitMs: fc.integer({ min: 0, max: 12 }),
    }),
    { minLength: 25, maxLength: 25 },
  ),
});

const editOf = ({ who, what, count }) =>
  ({
    share: { product: SHARED, add: count },
    add: { product: OWN[who], add: count },
    type: { product: OWN[who], qty: count },
    remove: { product: OWN[who], remove: true },
  })[what];

const rightResult = steps => {
  const quantities = {};
  for (const { product, add, qty, remove } of steps
    .map(editOf)
    .filter(Boolean)) {
    quantities[product.name] = remove
      ? undefined
      : (qty ?? (quantities[product.name] ?? 0) + add);
  }
  return quantities;
};

const shownOn = (device, query) =>
  Object.fromEntries(
    device
      .select(selectData, query)
      .lines.map(line => [line.product.name, line.qty]),
  );

// Sends and refreshes are left running, so that they overlap the steps that follow.
const play = async (step, device, draft) => {
  const query = orderQuery(draft.id);
  if (editOf(step)) {
    device.dispatch(editLines(draft.id, [editOf(step)]));
  } else if (step.what === 'restart') {
    await device.restart();
    await device.read(query);
  } else if (step.what === 'expire') {
    travelTo(addMinutes(Date.now(), 20));
  } else {
    Promise.allSettled([
      step.what === 'send' ? device.send() : device.fetch(query),
    ]);
  }
  await pause(step.thenWaitMs);
};

test.each(SEEDS)(
  'seed %i: no edit is lost or doubled, and both devices end on the server’s order',
  async seed => {
    const [{ steps, fates }] = fc.sample(story, {
      seed,
      numRuns: 1,
      unbiased: true,
    });
    const draft = await givenDraft(server.north);
    const query = orderQuery(draft.id);
    const devices = [
      await startHeadless(server, 'north'),
      await startHeadless(server, 'colleague'),
    ];
    for (const device of devices) {
      await device.fetch(query);
      device.link.fate = () => fates.shift();
    }

    for (const [done, step] of steps.entries()) {
      await play(step, devices[step.who], draft);
      const addedSoFar = sumBy(
        steps.slice(0, done + 1).filter(({ what }) => what === 'share'),
        'count',
      );
      expect(
        shownOn(devices[step.who], query)[SHARED.name] ?? 0,
      ).toBeLessThanOrEqual(addedSoFar);
    }

    fates.length = 0;
    await pause(100);
    await Promise.all(devices.map(device => device.send()));
    await Promise.all(devices.map(device => device.fetch(query)));

    const expected = rightResult(steps);
    expect(await quantitiesOn(await server.signIn('north'), draft)).toEqual(
      expected,
    );
    expect(devices.map(device => shownOn(device, query))).toEqual([
      expected,
      expected,
    ]);
    expect(devices.flatMap(device => device.select(selectEntries))).toEqual([]);
  },
);
