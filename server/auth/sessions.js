// A session is one sign-in on one device. Every request reads it with its user, so a
// lock, a new password or a move to another store ends access at once, whoever wrote it.
import { createHmac, hash, randomBytes } from 'node:crypto';
import DataLoader from 'dataloader';
import { addDays } from 'date-fns/addDays';
import { createSigner, createVerifier } from 'fast-jwt';
import { v7 as uuid } from 'uuid';
import { toStore, toUser } from '../accounts/accounts.js';
import { Refusal } from '../http/errors.js';

const TOKEN_MINUTES = 15;
const REFRESH_TOKEN_DAYS = 30;

const sha256 = text => hash('sha256', text);

const sessionEnded = () =>
  new Refusal(401, 'signed_out', 'Your sign-in has ended. Sign in again.');

export const accountLocked = () =>
  new Refusal(
    423,
    'account_locked',
    'This account is locked. Contact the wholesaler to unlock it.',
  );

const SELECT_SESSION = `
  SELECT sessions.id AS sessionId, passwordFingerprint, expiresAt,
    users.id, username, displayName, users.storeId, roles, passwordHash, locked, lastSignIn,
    accountNumber, name, priceTier, timeZone, cutoffTime, deliveryDays
  FROM sessions
  JOIN users ON users.id = sessions.userId AND users.storeId = sessions.storeId
  JOIN stores ON stores.id = users.storeId`;

export const createSessions = (db, { TOKEN_SECRET }) => {
  const sign = createSigner({
    key: TOKEN_SECRET,
    expiresIn: TOKEN_MINUTES * 60_000,
  });
  const verify = createVerifier({
    key: TOKEN_SECRET,
    algorithms: ['HS256'],
    cache: true,
  });

  // Expired and not deleted, so that a device can still be told that its account is locked.
  const endAll = userId =>
    db('sessions')
      .where({ userId })
      .update({ expiresAt: new Date(0) });

  const select = async (condition, values) =>
    (await db.raw(`${SELECT_SESSION} WHERE ${condition}`, values))[0];

  // Requests that arrive together share one query.
  const rowsById = new DataLoader(
    async ids => {
      const rows = await select('sessions.id IN (:ids)', { ids });
      const bySession = new Map(rows.map(row => [row.sessionId, row]));
      return ids.map(id => bySession.get(id));
    },
    { cache: false, batchScheduleFn: dispatch => setImmediate(dispatch) },
  );

  const admit = async row => {
    if (row?.locked) {
      await endAll(row.id);
      throw accountLocked();
    }
    if (
      !row ||
      row.expiresAt < Date.now() ||
      row.passwordFingerprint !== sha256(row.passwordHash ?? '')
    ) {
      throw sessionEnded();
    }
    return {
      id: row.sessionId,
      user: toUser(row),
      store: toStore({ ...row, id: row.storeId }),
    };
  };

  const load = async id => admit(await rowsById.load(id));

  const signInReply = ({ id, user, store }, refreshToken) => ({
    token: sign({ sid: id }),
    refreshToken,
    user,
    store,
  });

  const open = async user => {
    const id = uuid();
    const refreshToken = randomBytes(32).toString('base64url');
    await db('users').where({ id: user.id }).update({ lastSignIn: new Date() });
    await db('sessions').insert({
      id,
      userId: user.id,
      storeId: user.storeId,
      passwordFingerprint: sha256(user.passwordHash),
      tokenHash: sha256(refreshToken),
      expiresAt: addDays(Date.now(), REFRESH_TOKEN_DAYS),
    });
    return signInReply(await load(id), refreshToken);
  };

  // A refresh token works until its successor is used, and always has the same
  // successor. So a refresh whose reply was lost can be repeated, in any order.
  const refresh = async refreshToken => {
    const given = sha256(refreshToken);
    const heldBy = [
      'tokenHash = :given OR previousTokenHash = :given',
      { given },
    ];
    const [row] = await select(...heldBy);
    const session = await admit(row);
    const successor = createHmac('sha256', TOKEN_SECRET)
      .update(`refresh ${refreshToken}`)
      .digest('base64url');
    await db('sessions')
      .whereRaw(...heldBy)
      .update({
        tokenHash: sha256(successor),
        previousTokenHash: given,
        expiresAt: addDays(Date.now(), REFRESH_TOKEN_DAYS),
      });
    return signInReply(session, successor);
  };

  const sessionIdIn = token => {
    try {
      return verify(token).sid;
    } catch {
      throw sessionEnded();
    }
  };

  const forToken = token => load(sessionIdIn(token) ?? '');

  const close = refreshToken =>
    db('sessions')
      .where({ tokenHash: sha256(refreshToken) })
      .orWhere({ previousTokenHash: sha256(refreshToken) })
      .delete();

  return { open, refresh, forToken, close, endAll };
};
