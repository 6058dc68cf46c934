import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { View } from 'react-native';
import { orderQuery } from '../../../../api/orders';
import Card from '../../../../components/display/Card';
import Facts from '../../../../components/display/Facts';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import Footer from '../../../../components/frame/Footer';
import List from '../../../../components/frame/List';
import Screen from '../../../../components/frame/Screen';
import BuyAgainButton from '../../../../components/orders/BuyAgainButton';
import BilledLine from '../../../../components/products/BilledLine';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import { layout } from '../../../../styles/layout';
import { formatMoment } from '../../../../utils/time';
import OrderProgress from './OrderProgress';
import OrderStatusBadge from './OrderStatusBadge';

const SubmittedOrder = ({ order, onRefresh }) => (
  <Screen title="Order">
    <List
      list={{ items: order.lines, refresh: onRefresh }}
      keyOf={line => line.productId}
      renderItem={line => <BilledLine line={line} qty={line.qty} />}
      header={
        <>
          <SetAsideNotice query={orderQuery(order.id)} />
          <Card style={layout.stack}>
            <View style={layout.rowTop}>
              <Text variant="heading" style={layout.fill}>
                {order.name}
              </Text>
              <OrderStatusBadge status={order.status} />
            </View>
            {order.status === 'cancelled' ? (
              <Notice
                tone="danger"
                title="The wholesaler cancelled this order. Contact them to find out why."
              />
            ) : (
              <OrderProgress status={order.status} />
            )}
            <Facts
              facts={{
                Sent: order.submittedAt && formatMoment(order.submittedAt),
                'PO number': order.poNumber,
                Note: order.note,
              }}
            />
          </Card>
        </>
      }
    />
    <Footer
      caption={`Total, ${countOf(order.lineCount, 'line')}`}
      figure={dollars(order.total)}
    >
      <BuyAgainButton items={order.lines} kind="outline" icon="repeat" />
    </Footer>
  </Screen>
);

export default SubmittedOrder;
