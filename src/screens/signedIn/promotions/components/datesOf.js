import { formatDate } from '@amberline/rules/calendar';

const yearOf = date => formatDate(date, 'yyyy');

export const datesOf = ({ startsAt, endsAt }) =>
  yearOf(startsAt) === yearOf(endsAt)
    ? `${formatDate(startsAt, 'MMM d')} to ${formatDate(endsAt)}`
    : `${formatDate(startsAt)} to ${formatDate(endsAt)}`;
