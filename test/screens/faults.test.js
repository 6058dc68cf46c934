// What the app says when the network, the server, its storage or its own code lets it down.
import { screen } from '@testing-library/react-native';
import times from 'lodash/times';
import { bodyOf } from '../client';
import {
  givenArticle,
  givenDraft,
  givenInvoice,
  givenRecall,
  givenSubmitted,
} from '../given';
import { page } from '../link';
import { dataMatrix, products } from '../products';
import { setUpServer } from '../server';
import { cutShort } from '../storage';
import { scanToteLabel } from './clerk';
import { install, openApp, signInAs } from './device';
import {
  field,
  openDraft,
  openFromMore,
  openTab,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
  untilGone,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const openOnDraft = async services => {
  const draft = await givenDraft(server.north, [[atorvastatin, 1]]);
  const device = await openApp(server, services);
  await openDraft(draft);
  await text('Current prices and stock');
  return { device, draft };
};

test.each([
  [500, /Staged failure 500/],
  [page(200), /Sign in to the Wi-Fi/],
])(
  'when every call meets %j, Waiting changes gives the reason',
  async (fate, reason) => {
    const device = await openApp(server);
    device.link.fate = () => fate;

    await openFromMore('Waiting changes');
    await tap('Sync now');

    expect(await text(reason)).toBeOnTheScreen();
  },
);

test("a guest Wi-Fi's page does not replace a saved PDF", async () => {
  await givenInvoice(server, [[atorvastatin, 1]]);
  const device = await openApp(server);
  await openFromMore('Invoices');
  await tap('Invoice 9001');
  await tap('View PDF');
  const saved = (await screen.findByTestId('pdf')).props.uri;
  await tap('Back');
  device.link.fate = () => page(200);

  await tap('View PDF');

  expect((await screen.findByTestId('pdf')).props.uri).toBe(saved);
});

test('an edit that a proxy keeps stopping can be discarded', async () => {
  const { device } = await openOnDraft();
  device.link.fate = request => request.startsWith('PATCH') && page(403);
  await typeQuantity(atorvastatin, '8');

  await openFromMore('Waiting changes');
  await tap('Discard');
  await tap('Discard for good');

  expect(await text('Nothing is waiting')).toBeOnTheScreen();
});

test('the banner counts the changes that a refusal holds up', async () => {
  const { device, draft } = await openOnDraft();
  device.goOffline();
  for (const qty of ['2', '3', '4', '5', '6']) {
    await typeQuantity(atorvastatin, qty);
  }
  await bodyOf(server.colleague.post(`/orders/${draft.id}/submit`));

  device.goOnline();

  expect(await text('5 changes set aside')).toBeOnTheScreen();
});

test('the banner counts what waits beside what is set aside', async () => {
  const { device } = await openOnDraft();
  await server.db('prices').where({ productId: lisinopril.id }).delete();
  await scanWithKeyboard(lisinopril.upc);
  await text('1 change set aside');
  device.goOffline();

  await typeQuantity(atorvastatin, '8');

  expect(
    await text('Offline · 1 change set aside · 1 change waiting'),
  ).toBeOnTheScreen();
});

describe('when a waiting change is cut short in storage', () => {
  let draft;

  beforeEach(async () => {
    let device;
    ({ device, draft } = await openOnDraft({ reportError: () => {} }));
    device.goOffline();
    await typeQuantity(atorvastatin, '8');
    await scanWithKeyboard(lisinopril.upc);
    await device.untilStored('"add":1');
    cutShort(device.services.storage, /outbox/);
    await device.restart();
  });

  test('the user is told', async () => {
    await tap('Some saved work could not be read');

    expect(await text('1 waiting change could not be read')).toBeOnTheScreen();
  });

  test('the other changes are there', async () => {
    await openDraft(draft);

    expect(await quantity(lisinopril, 1)).toBeOnTheScreen();
  });
});

describe('until the recalls have reached the device', () => {
  beforeEach(async () => {
    await givenInvoice(server, [[atorvastatin, 1]]);
    await givenRecall(server, atorvastatin);
    const device = await install(server);
    device.link.fate = request => request.includes('/open-recalls') && 500;
    await signInAs('north');
    await text('Products');
  });

  test('a pack that is looked up is not called clear', async () => {
    await scanWithKeyboard(dataMatrix(atorvastatin));

    expect(await text('Not checked for recalls')).toBeOnTheScreen();
  });

  test('a pack that is received is not called clear', async () => {
    await scanToteLabel();
    await tap('Count item by item');

    await scanWithKeyboard(dataMatrix(atorvastatin));

    expect(await screen.findByTestId('last-scan')).toHaveTextContent(
      /Not checked for recalls/,
    );
  });
});

test('offline, a list that is only partly on the device says so', async () => {
  await Promise.all(times(31, () => givenArticle(server)));
  const device = await openApp(server);
  device.goOffline();

  await openFromMore('News and recalls');
  await tap('News', 'tab');

  expect(await text(/Only these 30 are on this device/)).toBeOnTheScreen();
});

test('"Show more" fetches only the next page', async () => {
  await Promise.all(times(31, () => givenArticle(server)));
  const device = await openApp(server);
  await openFromMore('News and recalls');
  await tap('News', 'tab');

  await tap('Show more');
  await untilGone('Show more');

  expect(device.link.count(/kind=news&cursor/)).toBe(1);
});

test('an order with a status from a newer server is listed with it', async () => {
  await givenSubmitted(server.north, [[atorvastatin, 1]]);
  const newer = (req, res) => {
    res.json = body =>
      res
        .type('json')
        .send(JSON.stringify(body).replaceAll('"submitted"', '"on_hold"'));
    server.app(req, res);
  };
  await openApp({ app: newer });

  await openTab('Orders');
  await tap('Submitted', 'tab');

  expect(await text('On hold')).toBeOnTheScreen();
});

describe('when a bug breaks a screen', () => {
  const bug = new TypeError('usePermission is broken');
  let reportError;
  let quiet;

  beforeEach(async () => {
    quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
    reportError = jest.fn();
    const usePermission = () => {
      throw bug;
    };
    await openApp(server, { reportError, camera: { usePermission } });
    await tap('Scan');
  });

  afterEach(() => quiet.mockRestore());

  test('it is reported', () => {
    expect(reportError.mock.calls[0][0]).toBe(bug);
  });

  test('the user can start again, still signed in', async () => {
    await tap('Start again');

    expect(await field('Name, NDC or item number')).toBeOnTheScreen();
  });
});

test("a bug in a task is not shown in the bug's own words", async () => {
  await openApp(server, {
    reportError: () => {},
    pickFile: () => Promise.reject(new TypeError('uri is undefined')),
  });

  await openTab('Orders');
  await tap('Upload');

  expect(
    await text('Something went wrong in Amberline. Try again.'),
  ).toBeOnTheScreen();
});

test("invoices that never loaded don't pass for there being none", async () => {
  const device = await install(server);
  device.link.fate = request => request.startsWith('GET /invoices') && 500;
  await signInAs('north');

  await openFromMore('Invoices');

  expect(await text("This didn't load")).toBeOnTheScreen();
});
