import { format, parseISO } from 'date-fns';
import { formatInTimeZone } from 'date-fns-tz';

export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];

/** The store's date, which is the only "today" that Amberline knows. */
export const todayIn = (timeZone, now = Date.now()) =>
  formatInTimeZone(now, timeZone, 'yyyy-MM-dd');

/** Shows a `YYYY-MM-DD` date as that very day, wherever the device is. */
export const formatDate = (date, pattern = 'MMM d, yyyy') =>
  format(parseISO(date), pattern);

export const datedName = (noun, today) => `${noun} ${formatDate(today)}`;
