import { describeLot, expiryWarning } from '../../../../utils/stockNews';

/** What to tell the clerk about a pack that was just counted. */
export const countedNews = ({
  product,
  scan,
  receivedQty,
  expectedQty,
  today,
  elsewhere,
}) => {
  const isOver = receivedQty > expectedQty;
  const alerts = [expiryWarning(today, scan.expiry)].filter(Boolean);
  const warnings = [
    ...alerts,
    isOver && {
      tone: 'warning',
      label:
        expectedQty === 0
          ? 'Overage: not in this tote'
          : 'Overage: more than expected',
    },
    elsewhere && { tone: 'info', label: `Counted in ${elsewhere.barcode}` },
  ].filter(Boolean);

  const countSignal = isOver ? 'over' : 'counted';
  return {
    signal: alerts.length > 0 ? 'alert' : countSignal,
    tone: warnings[0]?.tone ?? 'good',
    figure: `${receivedQty} of ${expectedQty}`,
    title: product.name,
    detail: describeLot(scan),
    warnings: warnings.map(warning => warning.label),
  };
};

export const repeatedSerialNews = ({ product, scan }) => ({
  signal: 'over',
  tone: 'warning',
  title: 'This pack is already counted',
  detail: `${product.name}, serial ${scan.serial}`,
});
