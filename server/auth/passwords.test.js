import bcrypt from 'bcrypt';
import { NORTH, PASSWORD, setUpServer } from '../../test/server';

const server = setUpServer();

// libxcrypt made these, so they owe nothing to the library that checks them.
const PORTAL_PASSWORD = 'Pörtal pass 1';
const BCRYPT_HASHES = [
  '$2a$04$abcdefghijklmnopqrstuuVUGMV3PZ/lokEsrodH3gOgWw8pQ4RFy',
  '$2b$04$abcdefghijklmnopqrstuuVUGMV3PZ/lokEsrodH3gOgWw8pQ4RFy',
  '$2y$04$abcdefghijklmnopqrstuuVUGMV3PZ/lokEsrodH3gOgWw8pQ4RFy',
];

const UNREADABLE_HASHES = [
  '5f4dcc3b5aa765d61d8327deb882cf99',
  '$argon2id$v=19$cut-short',
  '$argon2id$v=19$m=1,t=0,p=0$c2FsdA$aGFzaA',
  BCRYPT_HASHES[0].slice(0, 50),
  BCRYPT_HASHES[0].replace('04', '31'),
];

const north = () => server.db('users').where({ username: 'north' });
const login = (password, username = 'north') =>
  server.stranger.post('/auth/login', { username, password });
const putPassword = password =>
  server.wholesaler.put('/users/north', {
    accountNumber: NORTH.accountNumber,
    displayName: 'North Manager',
    roles: [],
    password,
  });

afterEach(() => jest.restoreAllMocks());

describe.each(BCRYPT_HASHES)("with the portal's hash %s", passwordHash => {
  beforeEach(() => north().update({ passwordHash }));

  test('the right password signs in', async () => {
    expect((await login(PORTAL_PASSWORD)).status).toBe(200);
  });

  test('a wrong password is 401', async () => {
    expect((await login('Portal pass 1')).status).toBe(401);
  });

  test.each([
    ['a sign-in', login],
    ['the same password from the wholesaler', putPassword],
  ])('%s leaves it as it is', async (_what, send) => {
    await send(PORTAL_PASSWORD);

    expect(await north().first()).toMatchObject({ passwordHash });
  });
});

describe.each(UNREADABLE_HASHES)('the unreadable hash %s', passwordHash => {
  beforeEach(() => north().update({ passwordHash }));

  test("is 401, even with another user's password", async () => {
    expect((await login(PASSWORD)).status).toBe(401);
  });

  test("is logged by its user's id", async () => {
    await login(PASSWORD);

    expect(server.logs.map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({
        msg: 'unreadable password hash',
        userId: (await north().first()).id,
      }),
    );
  });

  test('stays out of the log', async () => {
    await login(PASSWORD);

    expect(server.logs.join()).not.toContain(passwordHash);
  });

  test('can be replaced by the wholesaler', async () => {
    await putPassword(PORTAL_PASSWORD);

    expect((await login(PORTAL_PASSWORD)).status).toBe(200);
  });
});

test('where accounts have bcrypt hashes, an unknown username costs the same check', async () => {
  await server.db('users').update({ passwordHash: BCRYPT_HASHES[1] });
  const compare = jest.spyOn(bcrypt, 'compare');

  await login(PORTAL_PASSWORD, 'nobody');

  expect(compare.mock.calls).toEqual([[expect.any(String), BCRYPT_HASHES[1]]]);
});
