import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { todayIn, WEEKDAYS } from './calendar.js';

const asDate = day => format(day, 'yyyy-MM-dd');

/**
 * The next delivery that an order can still make, as `{ cutoffAt, deliveryDate }`, or null for
 * a store with no schedule. The cut-off is on the day before a delivery, in the store's time.
 */
export const nextDelivery = ({ timeZone, cutoffTime, deliveryDays }, now) => {
  if (!cutoffTime) {
    return null;
  }
  const today = parseISO(todayIn(timeZone, now));
  for (let daysAhead = 1; daysAhead <= 8; daysAhead++) {
    const day = addDays(today, daysAhead);
    const cutoffAt = fromZonedTime(
      `${asDate(addDays(day, -1))}T${cutoffTime}`,
      timeZone,
    );
    if (deliveryDays.includes(WEEKDAYS[day.getDay()]) && cutoffAt > now) {
      return { cutoffAt, deliveryDate: asDate(day) };
    }
  }
  return null;
};
