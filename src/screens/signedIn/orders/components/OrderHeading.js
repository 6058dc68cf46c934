import { formatDate } from '@amberline/rules/calendar';
import { invoiceTitle } from '@amberline/rules/invoices';
import { describeOutcome } from '@amberline/rules/outcomes';
import { countOf } from '@amberline/rules/words';
import compact from 'lodash/compact';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Card from '../../../../components/display/Card';
import NameColumn from '../../../../components/display/NameColumn';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import BuyAgainButton from '../../../../components/orders/BuyAgainButton';
import ToteStrip from '../../../../components/totes/ToteStrip';
import useShorts from '../../../../hooks/data/useShorts';
import usePane from '../../../../hooks/screen/usePane';
import { layout, space } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import OrderProgress from './OrderProgress';

const mayGetMore = ({ qty, shippedQty, shortQty, substitutes }) =>
  substitutes.length === 0 && (shippedQty ?? 0) + shortQty < qty;

const isWhollyInvoiced = ({ status, lines }) =>
  status === 'invoiced' && lines.every(line => line.shippedQty !== null);

const OutcomeNotice = ({ order }) => {
  const pane = usePane();
  const hasShorts = useShorts()?.some(short => short.orderId === order.id);
  const action = hasShorts && {
    label: 'Reorder',
    onPress: () => pane.open('Shorts'),
  };

  if (order.status === 'cancelled') {
    return (
      <Notice
        tone="danger"
        title="The wholesaler cancelled this order"
        detail={order.reason ?? 'Contact them to find out why.'}
        action={action}
      />
    );
  }
  const missing = order.lines.filter(line => line.missingQty > 0).length;
  const exceptions = dotted(
    describeOutcome(order),
    missing > 0 && `${countOf(missing, 'line')} missing from totes`,
  );
  const detail = dotted(
    order.reason,
    order.invoices.length > 0 &&
      order.lines.some(mayGetMore) &&
      'More may come on another invoice.',
  );
  if (exceptions) {
    return (
      <Notice
        tone="warning"
        title={exceptions}
        detail={detail}
        action={action}
      />
    );
  }
  return isWhollyInvoiced(order) ? (
    <Notice
      tone="good"
      title="Everything was shipped as ordered"
      detail={detail}
    />
  ) : (
    Boolean(detail) && <Notice tone="info" title={detail} />
  );
};

/** Where a submitted order stands, and the way to its invoices and totes. */
const OrderHeading = ({ order }) => {
  const pane = usePane();
  const { status, orderNumber, deliveryDate, poNumber, note, invoices } = order;
  const isCancelled = status === 'cancelled';
  const facts = compact([
    orderNumber && `Order no. ${orderNumber}`,
    deliveryDate &&
      !isCancelled &&
      `Delivery ${formatDate(deliveryDate, 'EEE, MMM d')}`,
    poNumber && `PO ${poNumber}`,
  ]);

  return (
    <Card>
      {!isCancelled && !isWhollyInvoiced(order) && (
        <OrderProgress status={status} />
      )}
      <OutcomeNotice order={order} />
      <View style={layout.wrap}>
        {(facts.length > 0 || Boolean(note)) && (
          <NameColumn>
            <View style={styles.facts}>
              {facts.map(fact => (
                <Text key={fact} variant="label">
                  {fact}
                </Text>
              ))}
            </View>
            {Boolean(note) && <Text variant="detail">{note}</Text>}
          </NameColumn>
        )}
        <View style={[layout.wrap, layout.shrink]}>
          {invoices.map(invoice => (
            <Button
              key={invoice.id}
              kind="outline"
              isSmall
              label={invoiceTitle(invoice)}
              onPress={() => pane.open('Invoice', { id: invoice.id })}
            />
          ))}
          <BuyAgainButton items={order.lines} />
        </View>
      </View>
      <ToteStrip totes={invoices.flatMap(invoice => invoice.totes)} />
    </Card>
  );
};

export default OrderHeading;

const styles = StyleSheet.create({
  facts: { ...layout.wrap, columnGap: space.lg, rowGap: 0 },
});
