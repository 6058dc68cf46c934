import { dollars, sum } from '@amberline/rules/money';
import { View } from 'react-native';
import ClaimLink from '../../../../components/claims/ClaimLink';
import Button from '../../../../components/controls/Button';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import BuyAgainButton from '../../../../components/orders/BuyAgainButton';
import ToteStrip from '../../../../components/totes/ToteStrip';
import usePane from '../../../../hooks/screen/usePane';
import useAddLabels from '../../../../hooks/tasks/useAddLabels';
import { layout } from '../../../../styles/layout';

const Charges = ({ lines, charges }) => {
  const goods = {
    description: 'Products',
    amount: sum(lines.map(line => line.extendedPrice)),
  };
  return (lines.length > 0 ? [goods, ...charges] : charges).map(
    ({ description, amount }, at) => (
      <View key={at} accessible style={layout.row}>
        <Text style={layout.fill}>{description}</Text>
        <Text variant="strong">{dollars(amount)}</Text>
      </View>
    ),
  );
};

/** What an invoice has besides its lines: charges, claims, totes and what can be done with it. */
const InvoiceHeading = ({ invoice }) => {
  const { orderId, lines, charges, totes, claims } = invoice;
  const pane = usePane();
  const addLabels = useAddLabels();
  const shipped = lines
    .filter(line => line.qtyShipped > 0)
    .map(({ product, qtyShipped }) => ({ product, qty: qtyShipped }));
  const hasGoods = shipped.length > 0;

  return (
    (hasGoods || orderId || [...charges, ...claims].length > 0) && (
      <Card>
        {charges.length > 0 && <Charges lines={lines} charges={charges} />}
        {claims.map(claim => (
          <ClaimLink key={claim.id} claim={claim} />
        ))}
        <ToteStrip totes={totes} />
        {(hasGoods || orderId) && (
          <View style={layout.wrap}>
            {hasGoods && (
              <>
                <BuyAgainButton items={shipped} />
                <Button
                  kind="outline"
                  isSmall
                  label="Label everything"
                  onPress={() => addLabels(shipped.map(item => item.product))}
                />
              </>
            )}
            {orderId && (
              <Button
                kind="outline"
                isSmall
                label="View order"
                onPress={() => pane.open('Order', { id: orderId })}
              />
            )}
          </View>
        )}
      </Card>
    )
  );
};

export default InvoiceHeading;
