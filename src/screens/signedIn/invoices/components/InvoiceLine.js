import { dollars } from '@amberline/rules/money';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import Line from '../../../../components/documents/Line';
import { memoLine } from '../../../../components/documents/memoLine';

export const INVOICE_COLUMNS = [
  { key: 'each', title: 'Each', width: 110 },
  { key: 'qty', title: 'Qty', width: 80 },
  { key: 'total', title: 'Total', width: 130, corner: 'top' },
  { key: 'giveBack', title: '', width: 96, corner: 'bottom' },
];

const InvoiceLine = ({ line, onReturn }) => {
  const { product, qtyShipped, unitPrice, extendedPrice, substituteForName } =
    line;
  return (
    <Line
      columns={INVOICE_COLUMNS}
      product={product}
      badges={
        substituteForName
          ? [{ tone: 'info', label: `In place of ${substituteForName}` }]
          : []
      }
      cells={{
        each: dollars(unitPrice),
        qty: qtyShipped,
        total: <Text variant="strong">{dollars(extendedPrice)}</Text>,
        giveBack: qtyShipped > 0 && (
          <Button
            kind="quiet"
            isSmall
            label="Return"
            aria-label={`Return ${product.name}`}
            onPress={() => onReturn(product)}
          />
        ),
      }}
      summary={`${qtyShipped} × ${dollars(unitPrice)}`}
    />
  );
};

export default memoLine(InvoiceLine);
