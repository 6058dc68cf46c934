// Two devices edit one draft over bad links. SEEDS=1000 runs it at length.
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { orderQuery } from '../src/api/orders';
import { selectDraft } from '../src/redux/slices/copiesSlice';
import { selectEntries } from '../src/redux/slices/outboxSlice';
import { deleteDraft, editLines } from '../src/redux/thunks/drafts';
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

// Both step the shared product up and down. Only one types quantities for each of the others, so
// that the right result doesn't depend on which device gets through first.
const SHARED = priced(products.atorvastatin);
const OWN = [products.lisinopril, products.ibuprofen].map(priced);

const UPSETS = ['send', 'refresh', 'restart', 'expire'];

const storyOf = (seed, deeds) =>
  fc.sample(
    fc.record({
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
          what: fc.constantFrom(...deeds, ...UPSETS),
          count: fc.integer({ min: 1, max: 20 }),
          thenWaitMs: fc.integer({ min: 0, max: 12 }),
        }),
        { minLength: 25, maxLength: 25 },
      ),
    }),
    { seed, numRuns: 1, unbiased: true },
  )[0];

const editOf = ({ who, what, count }) =>
  ({
    share: { product: SHARED, add: count },
    minus: { product: SHARED, add: -1 },
    clear: { product: SHARED, remove: true },
    add: { product: OWN[who], add: count },
    type: { product: OWN[who], qty: count },
    remove: { product: OWN[who], remove: true },
  })[what];

const rightResult = (start, steps) => {
  const quantities = { [SHARED.name]: start };
  for (const { product, add, qty, remove } of steps
    .map(editOf)
    .filter(Boolean)) {
    quantities[product.name] = remove
      ? undefined
      : (qty ?? (quantities[product.name] ?? 0) + add);
  }
  return quantities;
};

const shownOn = (device, { id }) =>
  Object.fromEntries(
    device
      .select(selectDraft, id)
      ?.lines.map(line => [line.product.name, line.qty]) ?? [],
  );

const startDevices = async (draft, fates) => {
  const devices = [
    await startHeadless(server, 'north'),
    await startHeadless(server, 'colleague'),
  ];
  for (const device of devices) {
    await device.fetch(orderQuery(draft.id));
    device.link.fate = () => fates.shift();
  }
  return devices;
};

// Sends and refreshes are left running, so that they overlap the steps that follow.
const play = async (step, device, draft) => {
  const query = orderQuery(draft.id);
  if (editOf(step)) {
    device.dispatch(editLines(draft.id, [editOf(step)]));
  } else if (step.what === 'delete') {
    device.dispatch(deleteDraft(draft.id));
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

const mendLinks = async (devices, draft) => {
  devices.forEach(device => device.goOnline());
  await pause(100);
  await Promise.all(devices.map(device => device.send()));
  await Promise.all(devices.map(device => device.fetch(orderQuery(draft.id))));
};

test.each(SEEDS)(
  'seed %i: no edit is lost or doubled, and both devices end on the server’s order',
  async seed => {
    const { steps, fates } = storyOf(seed, [
      'share',
      'share',
      'minus',
      'minus',
      'add',
      'type',
      'remove',
    ]);
    // Enough that no run of minuses empties the line.
    const start = steps.length + 1;
    const draft = await givenDraft(server.north, [[SHARED, start]]);
    const devices = await startDevices(draft, fates);

    let most = start;
    for (const step of steps) {
      await play(step, devices[step.who], draft);
      most += step.what === 'share' ? step.count : 0;
      expect(
        shownOn(devices[step.who], draft)[SHARED.name],
      ).toBeLessThanOrEqual(most);
    }
    await mendLinks(devices, draft);

    const expected = rightResult(start, steps);
    expect(await quantitiesOn(await server.signIn('north'), draft)).toEqual(
      expected,
    );
    expect(devices.map(device => shownOn(device, draft))).toEqual([
      expected,
      expected,
    ]);
    expect(devices.flatMap(device => device.select(selectEntries))).toEqual([]);
  },
);

describe.each([
  ['removing a line', 'clear'],
  ['deleting the draft', 'delete'],
])('%s', (_name, what) => {
  test.each(SEEDS)('seed %i: takes no more than its author saw', async seed => {
    const { steps, fates } = storyOf(seed, [
      'share',
      'share',
      'share',
      'minus',
    ]);
    const removal = steps[steps[0].count];
    removal.what = what;
    const draft = await givenDraft(server.north);
    const devices = await startDevices(draft, fates);

    let owed = 0;
    for (const step of steps) {
      const device = devices[step.who];
      if (device.select(selectDraft, draft.id)) {
        const seen = shownOn(device, draft)[SHARED.name] ?? 0;
        owed += step === removal ? -seen : (editOf(step)?.add ?? 0);
        await play(step, device, draft);
      }
    }
    await mendLinks(devices, draft);

    const setAside = devices
      .flatMap(device => device.select(selectEntries))
      .flatMap(entry => entry.payload.edit?.lines ?? []);
    const onDraft = shownOn(devices[0], draft)[SHARED.name] ?? 0;
    expect(
      onDraft + sumBy(setAside, line => line.add ?? 0),
    ).toBeGreaterThanOrEqual(owed);
  });
});
