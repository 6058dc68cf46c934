import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';

/** An instant on the device's clock: "2:05 PM" today, with its date on any other day. */
export const formatMoment = instant => {
  if (isToday(instant)) {
    return format(instant, 'h:mm a');
  }
  return format(
    instant,
    isThisYear(instant) ? 'MMM d, h:mm a' : 'MMM d, yyyy, h:mm a',
  );
};

export const formatDay = instant => format(instant, 'MMM d, yyyy');

export const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

/** Gives screens a turn to draw. */
export const nextFrame = () => pause(1);
