import { View } from 'react-native';
import { orderHistoryQuery, orderQuery } from '../../../api/orders';
import Button from '../../../components/Button';
import List from '../../../components/List';
import Screen from '../../../components/Screen';
import Segments from '../../../components/Segments';
import useAttempt from '../../../hooks/useAttempt';
import useBrowsing from '../../../hooks/useBrowsing';
import useDrafts from '../../../hooks/useDrafts';
import useEditedList from '../../../hooks/useEditedList';
import usePane from '../../../hooks/usePane';
import useToday from '../../../hooks/useToday';
import { startDraft } from '../../../redux/actions/drafts';
import { layout } from '../../../styles/layout';
import OrderRow from './components/OrderRow';

const SEGMENTS = { open: 'Open', history: 'Submitted' };

const isSubmitted = order => order.status !== 'draft';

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
      list={useDrafts()}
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
    list={useEditedList(orderHistoryQuery(), orderQuery, isSubmitted)}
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
