import { isOverage, shortQty } from '@amberline/rules/receiving';
import sumBy from 'lodash/sumBy';
import { packAlerts } from '../../../../scanning/packWarnings';

const UNREAD = { lot: null, expiry: null };

/** What is wrong with a counted line, as Badges' props. Until it `isFinal`, what is missing is not yet short. */
export const lineProblems = (line, checks, isFinal) => {
  const { product, receivedQty, expectedQty, damagedQty, units } = line;
  // A pack whose lot nobody has read may be of any lot.
  const hasUnread =
    sumBy(units, 'qty') < Math.max(receivedQty, isFinal ? 0 : expectedQty);
  return [
    isOverage(line) && {
      tone: 'warning',
      label: `Overage of ${receivedQty - expectedQty}`,
    },
    isFinal &&
      shortQty(line) > 0 && {
        tone: 'danger',
        label: `${shortQty(line)} short`,
      },
    damagedQty > 0 && { tone: 'danger', label: `${damagedQty} damaged` },
    ...packAlerts(checks, product.id, hasUnread ? [...units, UNREAD] : units),
  ].filter(Boolean);
};
