import { hashPassword, isPassword } from './passwords.js';

const ACCOUNTS_SAMPLED = 200;

/** Some account's hash, and always the same one for a username. */
const decoyHashFor = async (db, username) => {
  const sample = db('users')
    .select('id', 'passwordHash')
    .whereNotNull('passwordHash')
    .orderBy('username')
    .limit(ACCOUNTS_SAMPLED);
  const decoy = await db(sample.as('sample'))
    .orderByRaw('SHA2(CONCAT(id, HEX(?)), 256)', [username.toLowerCase()])
    .first();
  return decoy?.passwordHash;
};

/** Whether the password is that of `user`, who is undefined if nobody has the username. */
export const checkSignIn = async (
  { db, logger },
  user,
  { username, password },
) => {
  const decoyHash = await decoyHashFor(db, username);
  const isRight = await isPassword(user?.passwordHash, password);
  if (isRight !== null) {
    return isRight;
  }
  if (user?.passwordHash) {
    logger.error({ userId: user.id }, 'unreadable password hash');
  }
  // Takes as long as the accounts' own hashes do, so that timing doesn't tell which usernames exist.
  if ((await isPassword(decoyHash, password)) === null) {
    await hashPassword(password);
  }
  return false;
};
