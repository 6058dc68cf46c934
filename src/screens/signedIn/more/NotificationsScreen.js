import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { notificationsQuery } from '../../../api/notifications';
import Card from '../../../components/display/Card';
import Icon from '../../../components/display/Icon';
import Text from '../../../components/display/Text';
import List from '../../../components/frame/List';
import Screen from '../../../components/frame/Screen';
import useList from '../../../hooks/data/useList';
import usePane from '../../../hooks/screen/usePane';
import { tones } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import { formatMoment } from '../../../utils/time';
import { TOPICS } from '../../../utils/topics';

const NotificationRow = ({
  message: { topic, subjectId, title, createdAt },
}) => {
  const pane = usePane();
  const { screen, icon, tone } = TOPICS[topic];
  return (
    <Card
      onPress={() => pane.open(screen, { id: subjectId })}
      style={layout.row}
    >
      <Icon name={icon} color={tones[tone].text} />
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{formatMoment(createdAt)}</Text>
      </View>
    </Card>
  );
};

const NotificationsScreen = () => {
  const topics = useSelector(state => state.personal.topics);
  const list = useList(notificationsQuery());
  return (
    <Screen title="Notifications">
      <List
        list={{
          ...list,
          items: list.items?.filter(message => topics.includes(message.topic)),
        }}
        renderItem={message => <NotificationRow message={message} />}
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
