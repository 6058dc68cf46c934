import { WEEKDAYS } from '@amberline/rules/calendar';
import { ROLES } from '@amberline/rules/roles';
import { Router } from 'express';
import { v7 as uuid } from 'uuid';
import { z } from 'zod';
import { hashPassword, isPassword } from '../auth/passwords.js';
import {
  accountNumberInput,
  parse,
  requiredText,
  tierInput,
} from '../http/input.js';
import { writeOnce } from '../http/writeOnce.js';
import { storeWithAccount, toUser, usernameInput } from './accounts.js';

const isTimeZone = timeZone => {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
};

// By name, or by number with Monday as 1 and Sunday as 0 or 7.
const weekday = z.union(
  [
    z.enum(WEEKDAYS),
    z
      .int()
      .min(0)
      .max(7)
      .transform(day => WEEKDAYS[day % 7]),
  ],
  `Give a day as one of ${WEEKDAYS.join(', ')}.`,
);

const toSet = members => members.join(',');

const storeBody = z.object({
  name: requiredText(200),
  priceTier: tierInput,
  timeZone: requiredText(64).refine(
    isTimeZone,
    'Give a time zone such as America/New_York.',
  ),
  cutoffTime: z.iso
    .time({ precision: -1, error: 'Give a time as HH:MM.' })
    .nullish(),
  deliveryDays: z.array(weekday).max(7).transform(toSet).optional(),
});

const userBody = z.object({
  accountNumber: accountNumberInput,
  displayName: requiredText(200),
  roles: z.array(z.enum(ROLES)).max(ROLES.length).transform(toSet),
  password: z.string().min(8).max(200).optional(),
  locked: z.boolean().optional(),
});

// Sending the same password again is no change, and must not sign anyone out.
const passwordChange = async (user, password) =>
  !password || (user && (await isPassword(user.passwordHash, password)))
    ? {}
    : { passwordHash: await hashPassword(password) };

const save = (trx, table, key, fields) =>
  trx(table)
    .insert({ id: uuid(), ...key, ...fields })
    .onConflict()
    .merge(Object.keys(fields));

export const accountWholesalerRoutes = ({ db, sessions, throttle }) => {
  const router = Router();

  router.put('/stores/:accountNumber', async (req, res) => {
    const accountNumber = parse(accountNumberInput, req.params.accountNumber);
    const fields = parse(storeBody, req.body);
    await writeOnce(db, req, trx =>
      save(trx, 'stores', { accountNumber }, fields),
    );
    res.json(await storeWithAccount(db, accountNumber));
  });

  router.put('/users/:username', async (req, res) => {
    const username = parse(usernameInput, req.params.username);
    const { accountNumber, password, ...fields } = parse(userBody, req.body);
    const store = await storeWithAccount(db, accountNumber);
    const newPassword = await passwordChange(
      await db('users').where({ username }).first(),
      password,
    );
    await writeOnce(db, req, trx =>
      save(
        trx,
        'users',
        { username },
        { ...fields, ...newPassword, storeId: store.id },
      ),
    );

    const user = await db('users').where({ username }).first();
    if (user.locked) {
      await sessions.endAll(user.id);
    }
    if (newPassword.passwordHash || fields.locked === false) {
      await throttle.forgive(user.id);
    }
    res.json({ ...toUser(user), locked: Boolean(user.locked) });
  });

  return router;
};
