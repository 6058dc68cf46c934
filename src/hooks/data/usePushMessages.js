import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { notificationsQuery } from '../../api/notifications';
import { showToast } from '../../utils/toast';
import { TOPICS } from '../../utils/topics';
import useIsForeground from '../device/useIsForeground';
import useServices from '../device/useServices';
import useWorkspace from './useWorkspace';

/** Gives `listener` the saved notifications, and each new list that a sync fetches. Answers with a function that stops. */
const watchNotifications = ({ cache, events }, listener) => {
  const { path } = notificationsQuery();
  const tell = copy => copy?.data && listener(copy.data.items);
  const onCopies = copies => tell(copies[path]);
  events.on('copies', onCopies);
  cache.restore(path).then(tell);
  return () => events.off('copies', onCopies);
};

/** Keeps the PushService registered for the user's topics, and shows each message as a toast. */
const usePushMessages = openInTab => {
  const { cache, events } = useWorkspace();
  const { push } = useServices();
  const isForeground = useIsForeground();
  const topics = useSelector(state => state.personal.topics);

  const onMessage = useLatestCallback(message => {
    const { tone, tab, screen } = TOPICS[message.topic];

    showToast({
      tone,
      title: message.title,
      detail: 'Tap to open.',
      onPress: () => openInTab(tab, screen, { id: message.subjectId }),
    });
  });

  useEffect(() => push.onMessage(onMessage), [push, onMessage]);

  useEffect(() => {
    if (isForeground) {
      push.register({
        topics,
        watch: listener => watchNotifications({ cache, events }, listener),
      });
      return () => push.register(null);
    }
  }, [cache, events, push, isForeground, topics]);
};

export default usePushMessages;
