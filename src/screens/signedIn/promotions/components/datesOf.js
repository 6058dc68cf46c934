import { formatDate } from '@amberline/rules/calendar';

export const datesOf = ({ startsAt, endsAt }) =>
  `${formatDate(startsAt, 'MMM d')} to ${formatDate(endsAt)}`;
