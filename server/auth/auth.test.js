import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { NORTH, PASSWORD, setUpServer, SOUTH } from '../../test/server';
import { travelTo } from '../../test/time';
import { hashPassword } from './passwords.js';

const server = setUpServer();

const login = (password = PASSWORD, username = 'north') =>
  server.stranger.post('/auth/login', { username, password });
const refresh = refreshToken =>
  server.stranger.post('/auth/refresh', { refreshToken });
const putUser = fields =>
  server.wholesaler.put('/users/north', {
    accountNumber: NORTH.accountNumber,
    displayName: 'North Manager',
    roles: ['buyer'],
    ...fields,
  });
const statusOfARead = async () => (await server.north.get('/orders')).status;

test('signing in answers with the tokens, the user and the store', async () => {
  expect((await login()).body).toMatchObject({
    token: expect.any(String),
    refreshToken: expect.any(String),
    user: {
      username: 'north',
      storeId: NORTH.id,
      roles: ['buyer', 'receiver', 'shelf_manager'],
    },
    store: { accountNumber: '100' },
  });
});

test.each([
  ['a wrong password', 'north'],
  ['an unknown username', 'nobody'],
])('%s is 401', async (_what, username) => {
  expect(await login('wrong', username)).toMatchObject({
    status: 401,
    body: { message: 'Username or password is incorrect.' },
  });
});

test('a locked account is 423', async () => {
  await putUser({ locked: true });

  expect((await login()).status).toBe(423);
});

test('a user whom the wholesaler creates can sign in', async () => {
  await server.wholesaler.put('/stores/300', {
    name: 'East',
    priceTier: 'standard',
    timeZone: 'America/Denver',
  });
  await server.wholesaler.put('/users/east', {
    accountNumber: '300',
    displayName: 'East',
    roles: [],
    password: PASSWORD,
  });

  expect((await login(PASSWORD, 'east')).body.store.name).toBe('East');
});

describe('after ten failed sign-ins', () => {
  beforeEach(() =>
    Promise.all(Array.from({ length: 10 }, () => login('wrong'))),
  );

  test('even the right password is turned away', async () => {
    expect(await login()).toMatchObject({
      status: 423,
      body: { code: 'too_many_attempts' },
    });
  });

  test('a signed-in device carries on', async () => {
    expect(await statusOfARead()).toBe(200);
  });

  test('a colleague at the same address can sign in', async () => {
    expect((await login(PASSWORD, 'colleague')).status).toBe(200);
  });

  test('the block lifts after 15 minutes', async () => {
    travelTo(addMinutes(Date.now(), 16));

    expect((await login()).status).toBe(200);
  });

  test('the wholesaler can lift the block', async () => {
    await putUser({ locked: false });

    expect((await login()).status).toBe(200);
  });
});

test('an address that has failed 200 times is 429', async () => {
  await login('wrong');
  await server
    .db('sign_in_failures')
    .where('key', 'like', 'address%')
    .update({ points: 200 });

  expect((await login()).status).toBe(429);
});

describe('access ends at once when', () => {
  test('the wholesaler locks the account', async () => {
    await putUser({ locked: true });

    expect(await statusOfARead()).toBe(423);
  });

  test('the wholesaler changes the password', async () => {
    await putUser({ password: 'another password' });

    expect(await statusOfARead()).toBe(401);
  });

  test('the portal changes the password', async () => {
    await server
      .db('users')
      .where({ username: 'north' })
      .update({ passwordHash: await hashPassword('another') });

    expect(await statusOfARead()).toBe(401);
  });

  test('the user moves to another store', async () => {
    await putUser({ accountNumber: SOUTH.accountNumber });

    expect(await statusOfARead()).toBe(401);
  });
});

test('sending the same password again signs nobody out', async () => {
  await putUser({ password: PASSWORD });

  expect(await statusOfARead()).toBe(200);
});

test('unlocking an account does not bring its old sign-ins back', async () => {
  await putUser({ locked: true });
  await putUser({ locked: false });

  expect(await statusOfARead()).toBe(401);
});

test('many right passwords at once all sign in', async () => {
  const replies = await Promise.all(Array.from({ length: 14 }, () => login()));

  expect(replies.filter(reply => reply.status !== 200)).toEqual([]);
});

describe('of two tokens that are checked at the same moment', () => {
  const checkBoth = async meanwhile => {
    const signIns = [
      await server.signIn('south'),
      await server.signIn('north'),
    ];
    await meanwhile?.();
    return Promise.allSettled(
      signIns.map(({ token }) => server.sessions.forToken(token)),
    );
  };

  test('each gets its own store', async () => {
    expect(await checkBoth()).toMatchObject([
      { value: { store: { id: SOUTH.id } } },
      { value: { store: { id: NORTH.id } } },
    ]);
  });

  test('only a locked account is refused', async () => {
    expect(await checkBoth(() => putUser({ locked: true }))).toMatchObject([
      { status: 'fulfilled' },
      { reason: { code: 'account_locked' } },
    ]);
  });
});

test('a token lasts 15 minutes', async () => {
  await statusOfARead();
  travelTo(addMinutes(Date.now(), 16));

  expect(await statusOfARead()).toBe(401);
});

describe('a refresh token', () => {
  let refreshToken;

  beforeEach(async () => {
    ({ refreshToken } = (await login()).body);
  });

  test('works again if the reply to its refresh was lost', async () => {
    await refresh(refreshToken);

    const retry = await refresh(refreshToken);

    expect((await refresh(retry.body.refreshToken)).status).toBe(200);
  });

  test('stops working once its successor is used', async () => {
    await refresh((await refresh(refreshToken)).body.refreshToken);

    expect((await refresh(refreshToken)).status).toBe(401);
  });

  test('expires after 30 days unused', async () => {
    travelTo(addDays(Date.now(), 31));

    expect((await refresh(refreshToken)).status).toBe(401);
  });

  test('stops working after logout', async () => {
    await server.stranger.post('/auth/logout', { refreshToken });

    expect((await refresh(refreshToken)).status).toBe(401);
  });

  test('is not in the database', async () => {
    expect(JSON.stringify(await server.db('sessions'))).not.toContain(
      refreshToken,
    );
  });
});
