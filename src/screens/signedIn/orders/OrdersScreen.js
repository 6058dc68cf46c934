import { View } from 'react-native';
import { draftsQuery, orderHistoryQuery } from '../../../api/orders';
import Button from '../../../components/controls/Button';
import Segments from '../../../components/controls/Segments';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useList from '../../../hooks/data/useList';
import useToday from '../../../hooks/device/useToday';
import useBrowsing from '../../../hooks/screen/useBrowsing';
import usePane from '../../../hooks/screen/usePane';
import useAttempt from '../../../hooks/tasks/useAttempt';
import { startDraft } from '../../../redux/thunks/drafts';
import { layout } from '../../../styles/layout';
import OrderRow from './components/OrderRow';

const SEGMENTS = { open: 'Open', history: 'Submitted' };

const OpenOrders = ({ renderItem }) => {
  const pane = usePane();
  const attempt = useAttempt();

  const start = () => {
    const draft = attempt(startDraft());
    if (draft) {
      pane.open('Order', { id: draft.id });
    }
  };

  return (
    <List
      list={useList(draftsQuery())}
      renderItem={renderItem}
      header={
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
      }
      empty={{
        icon: 'clipboard-list-outline',
        title: 'No open orders',
        message: 'Start one here, or add a product from Products.',
      }}
    />
  );
};

const SubmittedOrders = ({ renderItem }) => (
  <List
    list={useList(orderHistoryQuery())}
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
  const Orders = segment === 'open' ? OpenOrders : SubmittedOrders;
  return (
    <Screen title="Orders">
      <Segments options={SEGMENTS} value={segment} onChange={setSegment} />
      <Orders renderItem={order => <OrderRow order={order} today={today} />} />
    </Screen>
  );
};

export default OrdersScreen;
