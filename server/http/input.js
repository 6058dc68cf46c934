import { textUpTo } from '@amberline/rules/inputs';
import { MAX_IDS_IN_A_QUERY } from '@amberline/rules/limits';
import { toCents, toMoney } from '@amberline/rules/money';
import { z } from 'zod';
import { mapInTurns } from '../workers/mapInTurns.js';
import { badInput, found } from './errors.js';

/** The id of something that the request creates. */
export const newIdInput = z.guid('Give a UUID.').toLowerCase();

/** The id of something that exists. The portal may have given it one that is no UUID. */
export const idInput = z
  .string('Give an id.')
  .regex(/^[!-~]{1,36}$/, 'Give an id.')
  .toLowerCase();

export const dateInput = z.iso
  .date('Give a date as YYYY-MM-DD.')
  .refine(date => date >= '1900', 'Give a date after 1900.');

export const instantInput = z.iso
  .datetime({
    offset: true,
    error: 'Give an ISO time, such as 2027-03-31T14:00:00Z.',
  })
  .refine(
    instant => instant >= '1900' && instant < '9999',
    'Give a time between the years 1900 and 9998.',
  )
  .transform(instant => new Date(instant));

export const timeOfDayInput = z.iso.time({
  precision: -1,
  error: 'Give a time as HH:MM.',
});

export const signedMoneyInput = z
  .string('Give money as a string, such as "4.50".')
  .regex(/^-?\d{1,8}(\.\d{1,2})?$/, 'Give an amount such as "4.50".')
  .transform(money => toMoney(toCents(money)));

export const moneyInput = signedMoneyInput.refine(
  money => money >= 0,
  'This must not be negative.',
);

export const requiredText = max =>
  textUpTo(max).min(1, 'This must not be empty.');

/** An optional text that null or an empty string clears. */
export const clearable = text =>
  text.transform(value => value || null).nullish();

/** One or more of `item` in a query string, as in `status=submitted,shipped`. */
export const commaList = item =>
  z
    .string()
    .transform(list => list.split(','))
    .pipe(z.array(item).max(MAX_IDS_IN_A_QUERY));

export const eachOnce = (list, key) =>
  list.refine(
    items => new Set(items.map(item => item[key])).size === items.length,
    `Give each ${key} once.`,
  );

export const itemNumberInput = requiredText(20);
export const accountNumberInput = requiredText(40);
export const tierInput = requiredText(40);

const isTimeZone = timeZone => {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
};

export const timeZoneInput = requiredText(64).refine(
  isTimeZone,
  'Give a time zone such as America/New_York.',
);

export const noFields = z.strictObject({});

// A misspelt field is also a missing one, and its spelling is the better clue.
const firstFault = issues => {
  const unknown = issues.find(issue => issue.code === 'unrecognized_keys');
  return unknown
    ? {
        path: [...unknown.path, unknown.keys[0]],
        message: 'There is no such field.',
      }
    : issues[0];
};

/** Answers the checked value, or refuses with 400 and the field at fault. `within` is the path to the value. */
export const parse = (schema, value, within = []) => {
  const { data, error } = schema.safeParse(value ?? {});
  if (error) {
    const { path, message } = firstFault(error.issues);
    const field = [...within, ...path].join('.');
    throw badInput(field ? `${field}: ${message}` : message);
  }
  return data;
};

/** As `parse`, for each item of a body's list that may run to megabytes. */
export const parseEach = (schema, items, name) =>
  mapInTurns(items, (item, at) => parse(schema, item, [name, at]));

/** The `:id` in the path. One that could be no id names nothing. */
export const idOf = (req, thing) =>
  found(idInput.safeParse(req.params.id).data, thing);
