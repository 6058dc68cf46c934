// The words for what a scan reveals about a pack.
import { formatDate } from '@amberline/rules/calendar';
import { recallOfPack } from '@amberline/rules/recalls';
import { expiryFlag } from '@amberline/rules/receiving';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { dotted } from '../utils/text';

const EXPIRY_WARNINGS = {
  expired: { tone: 'danger', label: 'Expired' },
  short_dated: { tone: 'warning', label: 'Expires within 6 months' },
};

/** A Badge's props, or undefined for stock with time to spare. */
export const expiryWarning = (today, expiry) =>
  EXPIRY_WARNINGS[expiryFlag(today, expiry)];

/** The same for what `recallOfPack` answers. */
export const recallWarning = hit => {
  if (hit?.isCertain) {
    return { tone: 'danger', label: 'Recalled lot: set it aside' };
  }
  return (
    hit && {
      tone: 'warning',
      label: hit.recall
        ? 'Under recall: check the lot'
        : 'Not checked for recalls',
    }
  );
};

/** What is wrong with a pack, by any of the `readings` of its code. The worst comes first. */
export const packAlerts = ({ openRecalls, today }, productId, readings) => {
  const hits = readings.map(({ lot }) =>
    recallOfPack(openRecalls, productId, lot),
  );
  const gravestHit = hits.find(hit => hit?.isCertain) ?? hits.find(Boolean);
  const alerts = [
    recallWarning(gravestHit),
    ...readings.map(({ expiry }) => expiryWarning(today, expiry)),
  ];
  return sortBy(
    uniqBy(alerts.filter(Boolean), 'label'),
    alert => alert.tone !== 'danger',
  );
};

export const PARTLY_READ = {
  tone: 'warning',
  label: 'Not all of the code was read: check the lot and expiry',
};

export const describeLot = ({ lot, expiry }) =>
  dotted(lot && `Lot ${lot}`, expiry && `Exp. ${formatDate(expiry)}`);

/** Names up to `count` lots. */
export const describeLots = ({ lotNumbers, checkAllLots }, count) => {
  const more = lotNumbers.length - count;
  const named =
    lotNumbers.slice(0, count).join(', ') +
    (more > 0 ? ` and ${more} more` : '');
  if (checkAllLots) {
    return named ? `Check all lots, including ${named}` : 'Check all lots';
  }
  return `${lotNumbers.length === 1 ? 'Lot' : 'Lots'} ${named}`;
};
