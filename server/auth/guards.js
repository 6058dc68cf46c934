import { hash, timingSafeEqual } from 'node:crypto';
import { missingRole } from '@amberline/rules/roles';
import { withToday } from '../accounts/accounts.js';
import { Refusal } from '../http/errors.js';

const bearerOf = req =>
  /^Bearer (.+)$/i.exec(req.get('Authorization') ?? '')?.[1] ?? '';

const digest = text => hash('sha256', text, 'buffer');

/** Sets `req.user` and `req.store`, the only source of a store's id for any route. */
export const requireUser = sessions => async (req, _res, next) => {
  const { user, store } = await sessions.forToken(bearerOf(req));
  req.callerId = user.id;
  req.user = user;
  req.store = withToday(store);
  next();
};

export const requireRole = role => (req, _res, next) => {
  const message = missingRole(req.user.roles, role);
  if (message) {
    throw new Refusal(403, 'role_needed', message);
  }
  next();
};

export const requireWholesaler = apiKey => (req, _res, next) => {
  if (!timingSafeEqual(digest(bearerOf(req)), digest(apiKey))) {
    throw new Refusal(
      401,
      'bad_api_key',
      "This route needs the wholesaler's API key.",
    );
  }
  req.callerId = 'wholesaler';
  req.callerSecret = apiKey;
  next();
};
