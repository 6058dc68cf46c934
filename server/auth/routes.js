import { z } from 'zod';
import { usernameInput } from '../accounts/accounts.js';
import { Refusal } from '../http/errors.js';
import { parse } from '../http/input.js';
import { checkSignIn } from './checkSignIn.js';
import { accountLocked } from './sessions.js';

const loginBody = z.object({
  username: usernameInput,
  password: z.string().min(1).max(200),
});
const refreshBody = z.object({ refreshToken: z.string().min(1).max(200) });

export const authRoutes = (router, { db, logger, sessions, throttle }) => {
  router.post('/login', async (req, res) => {
    const { username, password } = parse(loginBody, req.body);
    const user = await db('users').where({ username }).first();
    const isRight = await throttle.attempt(
      { account: user?.id ?? username, address: req.ip },
      () => checkSignIn({ db, logger }, user, { username, password }),
    );
    if (!isRight) {
      throw new Refusal(
        401,
        'bad_credentials',
        'Username or password is incorrect.',
      );
    }
    if (user.locked) {
      throw accountLocked();
    }
    res.json(await sessions.open(user));
  });

  router.post('/refresh', async (req, res) => {
    res.json(await sessions.refresh(parse(refreshBody, req.body).refreshToken));
  });

  router.post('/logout', async (req, res) => {
    await sessions.close(parse(refreshBody, req.body).refreshToken);
    res.status(204).end();
  });
};
