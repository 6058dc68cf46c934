import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { showToast } from '../../src/utils/toast';
import { givenDraft } from '../given';
import { products } from '../products';
import { PASSWORD, setUpServer } from '../server';
import { travelTo } from '../time';
import { install, openApp, signInAs } from './device';
import {
  field,
  fill,
  openDraft,
  openFromMore,
  openTab,
  quantity,
  scanWithKeyboard,
  search,
  tap,
  text,
} from './user';

const server = setUpServer();
const { atorvastatin } = products;

const lockAccount = locked =>
  server.db('users').where({ username: 'north' }).update({ locked });

test('acceptance 1: signing in on a fresh install lands on Products with an empty search', async () => {
  await install(server);

  await signInAs('north');

  expect(
    await screen.findByRole('heading', { name: 'Products' }),
  ).toBeOnTheScreen();
  expect(await field('Name, NDC or item number')).toHaveDisplayValue('');
});

test('a wrong password is told in the words of the spec', async () => {
  await install(server);

  await signInAs('north', 'not the password');

  expect(await text('Username or password is incorrect.')).toBeOnTheScreen();
});

test('a locked account is sent to the wholesaler', async () => {
  await lockAccount(true);
  await install(server);

  await signInAs('north');

  expect(await text(/locked. Contact the wholesaler/)).toBeOnTheScreen();
});

test('an empty field is pointed out', async () => {
  await install(server);

  await signInAs('north', '');

  expect(await text('Enter your password.')).toBeOnTheScreen();
});

test('a remembered username is filled in next time', async () => {
  const device = await install(server);
  await tap('Remember username', 'switch');
  await signInAs('north');
  await openFromMore('Sign out');
  await field('Username');

  await device.restart();

  expect(await field('Username')).toHaveDisplayValue('north');
});

test('no token or password is kept outside the keychain', async () => {
  const { services } = await openApp(server);

  const stored = [...services.storage.texts.values()].join();

  expect(stored).not.toContain(
    JSON.parse(services.keychain.secret).refreshToken,
  );
  expect(stored).not.toContain(PASSWORD);
  expect(stored).not.toContain('eyJhbGci');
});

test('a keychain that outlived an uninstall signs nobody in', async () => {
  const device = await openApp(server);
  device.services.storage.texts.clear();

  await device.restart();

  expect(await field('Username')).toBeOnTheScreen();
});

test('an expired token is renewed without the user noticing', async () => {
  await openApp(server);
  travelTo(addMinutes(Date.now(), 20));

  await search('atorv');

  expect(await text('Current prices and stock')).toBeOnTheScreen();
});

test('the app opens offline for a user who was signed in', async () => {
  const device = await openApp(server);
  device.goOffline();

  await device.restart();

  expect(
    await screen.findByRole('heading', { name: 'Products' }),
  ).toBeOnTheScreen();
});

test('a refused refresh returns to Sign-in and keeps the waiting edits', async () => {
  const draft = await givenDraft(server.north, [[atorvastatin, 1]]);
  const device = await openApp(server);
  await openDraft(draft);
  await lockAccount(true);

  await scanWithKeyboard(atorvastatin.upc);
  await text('Your drafts are saved on this device.');
  await lockAccount(false);
  await device.restart();
  await signInAs('north');
  await openDraft(draft);

  expect(await quantity(atorvastatin, 2)).toBeOnTheScreen();
});

test('storage from a later release is not opened', async () => {
  const device = await openApp(server);
  device.services.storage.texts.set('format', '999');

  await device.restart();

  expect(await text(/needs a newer Amberline/)).toBeOnTheScreen();
});

test("one user's toast doesn't stay over Sign-in", async () => {
  const { services } = await openApp(server);
  await openTab('More');
  services.push.emit({ topic: 'orderStatus', title: 'Restock has shipped' });
  const toast = await text('Restock has shipped');

  await tap('Sign out');
  await field('Username');

  expect(toast).not.toBeOnTheScreen();
});

test("a toast from work that outlasted its sign-in isn't shown to the next user", async () => {
  await install(server);
  await fill('Username', 'colleague');
  await fill('Password', PASSWORD);
  showToast({ tone: 'warning', title: 'Restock was not submitted' });

  await tap('Sign in');
  await openTab('More');

  expect(screen.queryAllByText('Restock was not submitted').length).toBe(0);
});

test('signing out offline warns that nobody can sign in', async () => {
  (await openApp(server)).goOffline();

  await openFromMore('Sign out');

  expect(await text(/Nobody can sign in/)).toBeOnTheScreen();
});
