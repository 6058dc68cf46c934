import { TIMINGS } from '@amberline/rules/timings';
import { screen, waitFor } from '@testing-library/react-native';
import { bodyOf } from '../client';
import { dateIn, givenInvoice, givenRecall } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { install, openApp, signInAs } from './device';
import { fill, openFromMore, tap, text, untilGone } from './user';

const server = setUpServer();
const { atorvastatin, lisinopril, ibuprofen, blisters } = products;

const QUICK_SYNC = { timings: { ...TIMINGS, syncMs: 150 } };
const FDA_PROSE = 'Tablets, USP, Rx only, Manufactured for…';

let tote;

beforeEach(async () => {
  const bought = [atorvastatin, lisinopril, ibuprofen, blisters];
  [tote] = (
    await givenInvoice(
      server,
      bought.map(product => [product, 1]),
    )
  ).totes;
});

const openList = async services => {
  const device = await openApp(server, services);
  await openFromMore('Recalls to check');
  return device;
};

const listed = async () =>
  (await screen.findAllByLabelText(/^None found of/)).map(button =>
    button.props.accessibilityLabel.replace('None found of ', ''),
  );

const untilAnswersAre = counts =>
  waitFor(async () =>
    expect(
      await server
        .db('recall_acknowledgements')
        .orderBy('id')
        .pluck('qtyFound'),
    ).toEqual(counts),
  );

const colleagueFinds = ({ id }, qtyFound) =>
  bodyOf(server.colleague.put(`/articles/${id}/acknowledgement`, { qtyFound }));

test('lots that the store scanned in lead the list, and then the gravest class', async () => {
  await bodyOf(
    server.north.post(`/totes/${tote.id}/receipt`, {
      lines: [
        {
          productId: ibuprofen.id,
          receivedQty: 1,
          units: [{ lot: 'AB17', qty: 1 }],
        },
      ],
    }),
  );
  await givenRecall(server, ibuprofen, { classification: 'Class III' });
  await givenRecall(server, lisinopril, { classification: 'Class I' });
  await givenRecall(server, blisters, { classification: 'Class III' });
  await givenRecall(server, atorvastatin, { classification: 'Class II' });

  await openList();

  expect(await listed()).toEqual(
    [ibuprofen, lisinopril, atorvastatin, blisters].map(({ name }) => name),
  );
});

test('a row names the package that the store bought, in our words', async () => {
  await givenRecall(server, atorvastatin, {
    title: FDA_PROSE,
    itemNumbers: [products.bigVial.itemNumber, atorvastatin.itemNumber],
  });

  await openList();

  expect(
    await screen.findByRole('button', { name: /^ATORVASTATIN/ }),
  ).toHaveTextContent(
    new RegExp(`^${atorvastatin.name}${atorvastatin.size}.*Lot AB17$`),
  );
});

test('"None found" is one tap', async () => {
  await givenRecall(server, atorvastatin);
  await openList();

  await tap(/^None found of/);

  expect(await text('Nothing to check')).toBeOnTheScreen();
  await untilAnswersAre([0]);
});

test('a mistaken "None found" can be changed', async () => {
  await givenRecall(server, atorvastatin);
  await openList();
  await tap(/^None found of/);

  await tap('Change');

  expect(await text('Change my count')).toBeOnTheScreen();
});

test('until the recalls have reached the device, the list is not called clear', async () => {
  await givenRecall(server, atorvastatin);
  const device = await install(server);
  device.link.fate = request => request.includes('/open-recalls') && 500;
  await signInAs('north');

  await openFromMore('Recalls to check');

  expect(await text(/haven't reached this device/)).toBeOnTheScreen();
});

describe('recalls whose lots had expired before the store bought', () => {
  beforeEach(async () => {
    await givenRecall(server, atorvastatin);
    await givenRecall(server, lisinopril, { lastExpiry: dateIn(-900) });
    await givenRecall(server, ibuprofen, { lastExpiry: dateIn(-30) });
    await openList();
  });

  test('are set apart', async () => {
    expect(await listed()).toEqual([atorvastatin.name]);
  });

  test('are cleared together, leaving the others', async () => {
    await tap('Expired lots (2)', 'tab');

    await tap('Clear 2 recalls');
    await tap('Record none found');

    await untilAnswersAre([0, 0]);
    expect(await listed()).toEqual([atorvastatin.name]);
  });
});

test('an answered recall that gains a lot comes back, with that lot and the earlier answer', async () => {
  await colleagueFinds(await givenRecall(server, atorvastatin), 7);
  await openList(QUICK_SYNC);
  await text('Nothing to check');

  await server.db('articles').update({ lotNumbers: 'AB17\nCD20' });
  await tap(/^ATORVASTATIN/);

  expect(await text('Lot CD20')).toBeOnTheScreen();
  expect(await text('Earlier: 7 found')).toBeOnTheScreen();
});

test('"None found" while a colleague finds 7 keeps both, and says so', async () => {
  const recall = await givenRecall(server, atorvastatin);
  const device = await openList();
  device.goOffline();
  await tap(/^ATORVASTATIN/);
  await colleagueFinds(recall, 7);

  await tap('None found');
  device.goOnline();

  expect(await text('Colleagues gave different counts')).toBeOnTheScreen();
  expect(await text('7 found')).toBeOnTheScreen();
});

test('a recall is found by our name for its product and the strength', async () => {
  await givenRecall(server, products.bigVial, { title: FDA_PROSE });
  await givenRecall(server, atorvastatin);
  await openApp(server);
  await openFromMore('News and recalls');
  await text(/^ATORVASTATIN/);

  await fill('Name, NDC, lot or recall number', 'lidocaine 1');
  await untilGone(/^ATORVASTATIN/);

  expect(await text(FDA_PROSE)).toBeOnTheScreen();
});
