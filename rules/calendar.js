import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { toZonedTime } from 'date-fns-tz/toZonedTime';

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

// Time zone arithmetic is slow, on Android most of all, and a date can only change on the minute.
const lastAnswers = new Map();

/** The store's date, which is the only "today" that Amberline knows. */
export const todayIn = (timeZone, now = Date.now()) => {
  const minute = Math.floor(now / 60_000);
  if (lastAnswers.get(timeZone)?.minute !== minute) {
    lastAnswers.set(timeZone, {
      minute,
      date: format(toZonedTime(now, timeZone), 'yyyy-MM-dd'),
    });
  }
  return lastAnswers.get(timeZone).date;
};

/** Shows a `YYYY-MM-DD` date as that very day, wherever the device is. */
export const formatDate = (date, pattern = 'MMM d, yyyy') =>
  format(parseISO(date), pattern);

export const datedName = (noun, today) => `${noun} ${formatDate(today)}`;
