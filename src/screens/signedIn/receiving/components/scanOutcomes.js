import { describeLot, PARTLY_READ } from '../../../../scanning/packWarnings';
import { readableCode, shownName } from '../../../../utils/text';

/** What to tell the clerk about a pack that was just counted. */
export const countedOutcome = ({
  product,
  scan,
  receivedQty,
  expectedQty,
  alerts,
  isPartlyRead,
  elsewhere,
}) => {
  const isOver = receivedQty > expectedQty;

  const warnings = [
    ...alerts,
    isOver && {
      tone: 'warning',
      label:
        expectedQty === 0
          ? 'Overage: not in this tote'
          : 'Overage: more than expected',
    },
    isPartlyRead && PARTLY_READ,
    elsewhere && { tone: 'info', label: `Counted in ${elsewhere.barcode}` },
  ].filter(Boolean);

  const countSignal = isOver || isPartlyRead ? 'caution' : 'counted';
  return {
    signal: alerts.length > 0 ? 'alert' : countSignal,
    tone:
      ['danger', 'warning', 'info'].find(tone =>
        warnings.some(warning => warning.tone === tone),
      ) ?? 'good',
    figure: `${receivedQty} of ${expectedQty}`,
    title: shownName(product.name),
    detail: describeLot(scan),
    warnings: warnings.map(warning => warning.label),
  };
};

export const repeatedSerialOutcome = (product, serial, { barcode }) => ({
  signal: 'caution',
  tone: 'warning',
  title: barcode ? `Already counted in ${barcode}` : 'Already counted',
  detail: `${product.name}, serial ${serial}`,
});

export const noSuchToteOutcome = code => ({
  signal: 'unknown',
  tone: 'danger',
  title: 'No expected tote has this label',
  detail: `${readableCode(code)}. Scan the tote's label first, then its items.`,
});
