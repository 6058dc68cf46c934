// A store with a real year behind it, made from whichever catalog and recalls are loaded.
import { todayIn } from '@amberline/rules/calendar';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import chunk from 'lodash/chunk.js';
import times from 'lodash/times.js';
import { insertAll } from '../../server/database.js';
import { deliveryRows } from './deliveries.js';
import { batchRows, draftRows } from './documents.js';
import { chooseUsualProducts } from './usualProducts.js';

export const TIME_ZONE = 'America/New_York';

const DRAFTS = 40;
const BATCHES = 300;
const DOCUMENTS_PER_TRANSACTION = 50;

/** Each document is its rows by table. */
const insertDocuments = async (db, documents) => {
  for (const some of chunk(documents, DOCUMENTS_PER_TRANSACTION)) {
    await db.transaction(async trx => {
      for (const table of Object.keys(some[0])) {
        await insertAll(
          trx,
          table,
          some.flatMap(rows => rows[table]),
        );
      }
    });
  }
};

/** Fills an empty store. `owner` is `{ storeId, accountNumber, userId }`. */
export const fillBusyStore = async (db, owner) => {
  const products = await chooseUsualProducts(db);
  const today = parseISO(todayIn(TIME_ZONE));
  const weekdays = eachDayOfInterval({
    start: subDays(today, 364),
    end: today,
  }).filter(day => !isWeekend(day));

  await insertDocuments(
    db,
    weekdays.map((day, dayNo) =>
      deliveryRows(owner, products, {
        day,
        dayNo,
        hasArrived: dayNo < weekdays.length - 1,
      }),
    ),
  );
  await insertDocuments(
    db,
    times(DRAFTS, daysAgo => draftRows(owner, products, daysAgo)),
  );
  await insertDocuments(
    db,
    times(BATCHES, daysAgo => batchRows(owner, products, daysAgo)),
  );
};
