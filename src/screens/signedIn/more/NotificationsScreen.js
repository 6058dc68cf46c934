import { View } from 'react-native';
import { notificationsQuery } from '../../../api/notifications';
import Button from '../../../components/controls/Button';
import Badge from '../../../components/display/Badge';
import Card from '../../../components/display/Card';
import Icon from '../../../components/display/Icon';
import Text from '../../../components/display/Text';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useList from '../../../hooks/data/useList';
import useNotifications from '../../../hooks/data/useNotifications';
import usePane from '../../../hooks/screen/usePane';
import { tones } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { formatMoment } from '../../../utils/time';
import { destinationOf, TOPICS } from '../../../utils/topics';

const NotificationRow = ({ message, isUnread, onOpen }) => {
  const pane = usePane();
  const { icon, tone } = TOPICS[message.topic];
  const open = () => {
    const { screen, id } = destinationOf(message);
    onOpen();
    pane.open(screen, { id });
  };
  return (
    <Card onPress={open} style={layout.row}>
      <Icon name={icon} color={tones[tone].text} />
      <View style={layout.fill}>
        <Text variant={isUnread ? 'strong' : 'body'}>{message.title}</Text>
        <View style={layout.wrap}>
          <Text variant="detail">{formatMoment(message.createdAt)}</Text>
          {isUnread && <Badge tone="accent" label="Unread" isSlim />}
        </View>
      </View>
    </Card>
  );
};

const NotificationsScreen = () => {
  const list = useList(notificationsQuery());
  const { messages, unread, markRead } = useNotifications();
  return (
    <Screen title="Notifications">
      <List
        list={{ ...list, items: list.items && messages }}
        header={
          unread.length > 0 && (
            <View style={layout.spread}>
              <Text variant="label">{unread.length} unread</Text>
              <Button
                kind="outline"
                isSmall
                label="Mark all read"
                onPress={() => markRead(unread)}
              />
            </View>
          )
        }
        renderItem={message => (
          <NotificationRow
            message={message}
            isUnread={unread.includes(message)}
            onOpen={() => markRead([message])}
          />
        )}
        empty={{
          icon: 'bell-outline',
          title: 'No notifications',
          message: 'Choose what you hear about in Settings.',
        }}
      />
    </Screen>
  );
};

export default NotificationsScreen;
