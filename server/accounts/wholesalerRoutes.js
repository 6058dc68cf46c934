import { WEEKDAYS } from '@amberline/rules/calendar';
import { ROLES } from '@amberline/rules/roles';
import { v7 as uuid } from 'uuid';
import { z } from 'zod';
import { hashPassword, isPassword } from '../auth/passwords.js';
import { found } from '../http/errors.js';
import {
  accountNumberInput,
  parse,
  requiredText,
  tierInput,
  timeOfDayInput,
  timeZoneInput,
} from '../http/input.js';
import { offsetPage, pageByOffset } from '../http/paging.js';
import { writeOnce } from '../http/writeOnce.js';
import {
  storeWithAccount,
  toStore,
  toUser,
  usernameInput,
} from './accounts.js';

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

const storeBody = z.strictObject({
  name: requiredText(200),
  priceTier: tierInput,
  timeZone: timeZoneInput,
  cutoffTime: timeOfDayInput.nullish(),
  deliveryDays: z.array(weekday).max(7).transform(toSet).optional(),
});

const userBody = z.strictObject({
  accountNumber: accountNumberInput,
  displayName: requiredText(200),
  roles: z.array(z.enum(ROLES)).max(ROLES.length).transform(toSet),
  password: z.string().min(8).max(200).optional(),
  locked: z.boolean().optional(),
});

const usersQuery = offsetPage.extend({
  accountNumber: accountNumberInput.optional(),
});

const usersWithAccount = db =>
  db('users')
    .select('users.*', 'accountNumber')
    .join('stores', 'stores.id', 'storeId');

const toAccountUser = row => ({
  ...toUser(row),
  accountNumber: row.accountNumber,
  locked: Boolean(row.locked),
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

export const accountWholesalerRoutes = (router, { db, sessions, throttle }) => {
  router.get('/stores', async (req, res) => {
    const { items, nextCursor } = await pageByOffset(
      db('stores').orderBy('accountNumber'),
      parse(offsetPage, req.query),
    );
    res.json({ items: items.map(toStore), nextCursor });
  });

  router.get('/stores/:accountNumber', async (req, res) => {
    const accountNumber = parse(accountNumberInput, req.params.accountNumber);
    const row = await db('stores').where({ accountNumber }).first();
    res.json(toStore(found(row, 'store')));
  });

  router.put('/stores/:accountNumber', async (req, res) => {
    const accountNumber = parse(accountNumberInput, req.params.accountNumber);
    const fields = parse(storeBody, req.body);
    await writeOnce(db, req, trx =>
      save(trx, 'stores', { accountNumber }, fields),
    );
    res.json(await storeWithAccount(db, accountNumber));
  });

  router.get('/users', async (req, res) => {
    const { cursor, limit, ...wanted } = parse(usersQuery, req.query);
    const { items, nextCursor } = await pageByOffset(
      usersWithAccount(db).where(wanted).orderBy('username'),
      { cursor, limit },
    );
    res.json({ items: items.map(toAccountUser), nextCursor });
  });

  router.get('/users/:username', async (req, res) => {
    const username = parse(usernameInput, req.params.username);
    const row = await usersWithAccount(db).where({ username }).first();
    res.json(toAccountUser(found(row, 'user')));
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

    const user = await usersWithAccount(db).where({ username }).first();
    if (user.locked) {
      await sessions.endAll(user.id);
    }
    if (newPassword.passwordHash || fields.locked === false) {
      await throttle.forgive(user.id);
    }
    res.json(toAccountUser(user));
  });
};
