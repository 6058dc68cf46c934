import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { bodyOf } from '../client';
import { givenArticle, givenInvoice, givenRecall } from '../given';
import { dataMatrix, products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import {
  openFromMore,
  openTab,
  pressKeys,
  scanWithKeyboard,
  tap,
  text,
} from './user';

const server = setUpServer();
const { atorvastatin } = products;
const RECALLED_PACK = dataMatrix(atorvastatin, { serial: 'X9', lot: 'AB17' });

test.each([
  ['news', 'News'],
  ['newsletter', 'Newsletter'],
])(
  'a %s article that was never opened can be read offline',
  async (kind, tab) => {
    await givenArticle(server, { kind });
    const device = await openApp(server);
    await device.untilStored('Winter routes');
    device.goOffline();

    await openFromMore('News and recalls');
    await tap(tab, 'tab');
    await tap('Winter routes');

    expect((await screen.findByTestId('document')).props.html).toContain(
      'Totes wait at the depot.',
    );
  },
);

test("an article's link opens outside it", async () => {
  await givenArticle(server);
  await openApp(server);
  await openFromMore('News and recalls');
  await tap('News', 'tab');
  await tap('Winter routes');

  expect(
    (await screen.findByTestId('document')).props.mayLoad(
      'https://example.com/',
    ),
  ).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

test('a terminated recall warns nobody', async () => {
  await givenRecall(server, atorvastatin, { isTerminated: true });
  const device = await openApp(server);
  await device.untilStored('/open-recalls');

  await scanWithKeyboard(RECALLED_PACK);

  expect(await text('The pack you scanned')).toBeOnTheScreen();
});

describe('when a lot that North received is recalled', () => {
  beforeEach(async () => {
    const { totes } = await givenInvoice(server, [
      [atorvastatin, 3],
      [atorvastatin, 1, 'TOTE-B'],
    ]);
    const lines = [
      {
        productId: atorvastatin.id,
        receivedQty: 3,
        units: [{ lot: 'AB17', qty: 2 }],
      },
    ];
    await bodyOf(server.north.post(`/totes/${totes[0].id}/receipt`, { lines }));
    await givenRecall(server, atorvastatin);
  });

  const openOffline = async () => {
    const device = await openApp(server);
    await device.untilStored('/open-recalls');
    await device.untilStored('TOTE-B');
    device.goOffline();
    await device.restart();
    return device;
  };

  test('North sees it flagged, with its lots', async () => {
    await openApp(server);

    await openFromMore('News and recalls');

    expect(
      await screen.findByRole('button', { name: /^ATORVASTATIN/ }),
    ).toHaveTextContent(/Lot AB17Received lot AB17/);
  });

  test('North is told that it received that very lot', async () => {
    await openApp(server);
    await openFromMore('News and recalls');

    await tap(/^ATORVASTATIN/);

    expect(await text('You received lot AB17')).toBeOnTheScreen();
  });

  test('South is not warned', async () => {
    await openApp(server, { username: 'south' });
    await openFromMore('News and recalls');

    await tap(/^Recall of/);
    await text('None found');

    expect(screen.queryByText(/You (bought|received)/)).toBeNull();
  });

  const findTwo = async () => {
    await openFromMore('Recalls to check');
    await tap(/^ATORVASTATIN/);
    await tap('Enter a count');
    await pressKeys(2);
    await tap('Save');
  };

  test('the More tab counts it until it is answered', async () => {
    await openApp(server);
    await screen.findByLabelText('More tab, 1 recall to check');

    await findTwo();

    expect(await screen.findByLabelText('More tab')).toBeOnTheScreen();
  });

  test('a count reaches the wholesaler', async () => {
    await openApp(server);

    await findTwo();

    await waitFor(async () =>
      expect(await server.db('recall_acknowledgements')).toMatchObject([
        { qtyFound: 2 },
      ]),
    );
  });

  test('looking up a pack of that lot warns, offline too', async () => {
    const { sounds } = await openOffline();

    await scanWithKeyboard(RECALLED_PACK);

    expect(await text('Recalled lot: set it aside')).toBeOnTheScreen();
    expect(sounds).toEqual(['alert']);
  });

  test('receiving a pack of that lot warns, offline too', async () => {
    await openOffline();
    await openTab('Receiving');
    await tap('TOTE-B');

    await scanWithKeyboard(RECALLED_PACK);

    expect(await screen.findByTestId('last-scan')).toHaveTextContent(
      /Recalled lot/,
    );
  });

  test('a pack of another lot is not called recalled, but the product shows its open recall', async () => {
    await openApp(server);

    await scanWithKeyboard(
      dataMatrix(atorvastatin, { serial: 'X9', lot: 'ZZ99' }),
    );

    expect(await text('Open recall')).toBeOnTheScreen();
    expect(screen.queryByText(/Recalled lot/)).toBeNull();
  });
});
