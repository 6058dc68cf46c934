import {
  describeLot,
  expiryWarning,
  recallWarning,
} from '../../../../scanning/packWarnings';
import { withWholeStrengths } from '../../../../utils/text';

/** What to tell the clerk about a pack that was just counted. */
export const countedOutcome = ({
  product,
  scan,
  receivedQty,
  expectedQty,
  today,
  recallHit,
  isPartlyRead,
  elsewhere,
}) => {
  const isOver = receivedQty > expectedQty;
  const alerts = [
    recallWarning(recallHit),
    expiryWarning(today, scan.expiry),
  ].filter(Boolean);
  const warnings = [
    ...alerts,
    isOver && {
      tone: 'warning',
      label:
        expectedQty === 0
          ? 'Overage: not in this tote'
          : 'Overage: more than expected',
    },
    isPartlyRead && {
      tone: 'warning',
      label: 'Not all of the code was read: check the lot and expiry',
    },
    elsewhere && { tone: 'info', label: `Counted in ${elsewhere.barcode}` },
  ].filter(Boolean);

  const countSignal = isOver ? 'caution' : 'counted';
  return {
    signal: alerts.length > 0 ? 'alert' : countSignal,
    tone:
      ['danger', 'warning', 'info'].find(tone =>
        warnings.some(warning => warning.tone === tone),
      ) ?? 'good',
    figure: `${receivedQty} of ${expectedQty}`,
    title: withWholeStrengths(product.name),
    detail: describeLot(scan),
    warnings: warnings.map(warning => warning.label),
  };
};

export const repeatedSerialOutcome = ({ product, scan }) => ({
  signal: 'caution',
  tone: 'warning',
  title: 'This pack is already counted',
  detail: `${product.name}, serial ${scan.serial}`,
});
