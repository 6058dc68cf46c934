import { act, fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setUpServer } from '../server';
import { openApp } from './device';
import { openFromMore, tap } from './user';

const server = setUpServer();

const site = () => screen.findByTestId('site');

beforeEach(async () => {
  await openApp(server);
  await openFromMore('Community');
});

test('it opens at a signed address', async () => {
  expect((await site()).props.url).toMatch(
    /^https:\/\/community\.example\/sso\?ticket=ey/,
  );
});

test('it keeps its own pages in the app', async () => {
  expect((await site()).props.mayLoad('https://community.example/topics')).toBe(
    true,
  );
});

test('it sends other sites to the system browser', async () => {
  expect(
    (await site()).props.mayLoad('https://community.example.other.example/'),
  ).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith(
    'https://community.example.other.example/',
  );
});

test('it gets a new ticket when it is tried again after an error', async () => {
  const { url } = (await site()).props;
  fireEvent(await site(), 'error');

  await tap('Try again');

  expect((await site()).props.url).not.toBe(url);
});

test('it offers Back once there is a page to go back to', async () => {
  const { onChange } = (await site()).props;

  act(() => onChange({ canGoBack: true }));

  expect(screen.getByRole('button', { name: 'Previous page' })).toBeEnabled();
});
