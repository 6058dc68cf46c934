// The portal writes our tables, and can put there whatever the schema allows. Every value is read
// through here as it leaves the database, so that no other code meets an odd one.
import memoize from 'lodash/memoize.js';
import { LRUCache } from 'lru-cache';
import { dateInput, timeOfDayInput, timeZoneInput } from './http/input.js';

const LOG_AGAIN_MS = 60 * 60_000;

/** What a date is read as when it is no date, such as 0000-00-00, and its row must have one. */
export const UNKNOWN_DATE = '1970-01-01';
const OPTIONAL_DATES = [
  'lastSignIn',
  'submittedAt',
  'deliveryDate',
  'dueDate',
  'lastExpiry',
];

// There are few different values, and they are read over and over.
const checkerOf = input => memoize(text => input.safeParse(text).data ?? null);
const checkDate = checkerOf(dateInput);

const readDate = (text, column) => {
  if (checkDate(text.slice(0, 10))) {
    return text;
  }
  return OPTIONAL_DATES.includes(column) ? null : UNKNOWN_DATE;
};

const BY_COLUMN = new Map([
  ['timeZone', checkerOf(timeZoneInput)],
  ['cutoffTime', checkerOf(timeOfDayInput)],
]);

// The driver calls a CHAR a STRING.
const isId = ({ type, name }) =>
  type === 'STRING' &&
  (name === 'id' || name === 'createdBy' || name.endsWith('Id'));

/** The options for mysql2 that have it read values this way. */
export const readingOptions = (logOddRow = () => {}) => {
  // SQL matches ids in any case, and JavaScript doesn't.
  const readId = ({ table, name: column }, stored) => {
    const id = stored.toLowerCase();
    if (id !== stored) {
      logOddRow({ table, column }, { value: stored, readAs: id });
    }
    return id;
  };

  const readValue = ({ type, table, name: column }, stored) => {
    const read =
      type === 'DATE' || type === 'DATETIME' ? readDate : BY_COLUMN.get(column);
    const value = read ? read(stored, column) : stored;
    if (value !== stored) {
      logOddRow({ table, column, value: stored }, { readAs: value });
    }
    return type === 'DATETIME' && value ? new Date(`${value}Z`) : value;
  };

  return {
    dateStrings: ['DATE', 'DATETIME'],
    typeCast: (field, next) => {
      const stored = next();
      if (typeof stored !== 'string') {
        return stored;
      }
      return isId(field) ? readId(field, stored) : readValue(field, stored);
    },
  };
};

/** Answers `logOddRow(oddity, details)`, which logs each oddity once an hour. */
export const createOddRowLog = logger => {
  const logged = new LRUCache({ max: 10_000, ttl: LOG_AGAIN_MS });
  return (oddity, details) => {
    const key = Object.values(oddity).join();
    if (!logged.has(key)) {
      logged.set(key, true);
      logger.warn({ ...oddity, ...details }, 'odd row');
    }
  };
};
