// The words for what a scan reveals about a pack.
import { formatDate } from '@amberline/rules/calendar';
import { expiryFlag } from '@amberline/rules/receiving';
import { dotted } from './text';

const EXPIRY_WARNINGS = {
  expired: { tone: 'danger', label: 'Expired' },
  short_dated: { tone: 'warning', label: 'Expires within 6 months' },
};

/** A Badge's props, or undefined for stock with time to spare. */
export const expiryWarning = (today, expiry) =>
  EXPIRY_WARNINGS[expiryFlag(today, expiry)];

export const describeLot = ({ lot, expiry }) =>
  dotted(lot && `Lot ${lot}`, expiry && `Exp. ${formatDate(expiry)}`);
