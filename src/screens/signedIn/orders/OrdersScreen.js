import countBy from 'lodash/countBy';
import { View } from 'react-native';
import { draftsQuery, orderHistoryQuery } from '../../../api/orders';
import Button from '../../../components/controls/Button';
import Menu from '../../../components/controls/Menu';
import Segments from '../../../components/controls/Segments';
import Notice from '../../../components/feedback/Notice';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useList from '../../../hooks/data/useList';
import useShorts from '../../../hooks/data/useShorts';
import useToday from '../../../hooks/device/useToday';
import useBrowsing from '../../../hooks/screen/useBrowsing';
import usePane from '../../../hooks/screen/usePane';
import useAttempt from '../../../hooks/tasks/useAttempt';
import useMissingRole from '../../../hooks/tasks/useMissingRole';
import { startDraft } from '../../../redux/thunks/drafts';
import { layout } from '../../../styles/layout';
import OrderRow from './components/OrderRow';

const SEGMENTS = { open: 'Open', history: 'Submitted' };

const WaysToStart = () => {
  const pane = usePane();
  const attempt = useAttempt();
  const missingRole = useMissingRole('buyer');

  const start = () => {
    const draft = attempt(startDraft());
    if (draft) {
      pane.open('Order', { id: draft.id });
    }
  };

  return missingRole ? (
    <Notice title={missingRole} />
  ) : (
    <View style={layout.row}>
      <Button
        label="New order"
        icon="plus"
        onPress={start}
        style={layout.fill}
      />
      <Button
        kind="outline"
        label="Upload"
        icon="file-upload-outline"
        onPress={() => pane.open('Upload')}
      />
    </View>
  );
};

const OpenOrders = ({ renderItem }) => (
  <List
    list={useList(draftsQuery())}
    header={<WaysToStart />}
    renderItem={renderItem}
    empty={{
      icon: 'clipboard-list-outline',
      title: 'No open orders',
      message: 'Start one here, or add a product from Products.',
    }}
  />
);

const SubmittedOrders = ({ renderItem, shortCount }) => (
  <List
    list={useList(orderHistoryQuery())}
    header={
      <Menu
        rows={[
          {
            screen: 'Shorts',
            icon: 'package-variant-remove',
            label: 'Shorts',
            alert: shortCount > 0 && `${shortCount} to reorder`,
          },
        ]}
      />
    }
    renderItem={renderItem}
    empty={{
      icon: 'history',
      title: 'Nothing submitted yet',
      message: 'Orders from this app and from the portal show here.',
    }}
  />
);

const OrdersScreen = () => {
  const today = useToday();
  const [segment, setSegment] = useBrowsing('orderSegment');
  const shorts = useShorts()?.filter(short => !short.draftName);
  const shortCounts = countBy(shorts, 'orderId');
  const Orders = segment === 'open' ? OpenOrders : SubmittedOrders;
  return (
    <Screen title="Orders">
      <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      <Orders
        shortCount={shorts?.length}
        renderItem={order => (
          <OrderRow
            order={order}
            today={today}
            shortCount={shortCounts[order.id]}
          />
        )}
      />
    </Screen>
  );
};

export default OrdersScreen;
