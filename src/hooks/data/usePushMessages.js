import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { openRecallsQuery } from '../../api/articles';
import {
  notificationsQuery,
  withRecallNotifications,
} from '../../api/notifications';
import { showToast } from '../../utils/toast';
import { destinationOf, TOPICS } from '../../utils/topics';
import useIsForeground from '../device/useIsForeground';
import useServices from '../device/useServices';
import useNotifications from './useNotifications';
import useWorkspace from './useWorkspace';

/** Gives `listener` the saved notifications, and each new list that a sync fetches. Answers with a function that stops. */
const watchNotifications = ({ cache, events }, listener) => {
  const paths = [notificationsQuery().path, openRecallsQuery().path];
  const tell = async () => {
    const [messages, recalls] = await Promise.all(paths.map(cache.restore));
    if (messages?.data && recalls?.data) {
      listener(
        withRecallNotifications(messages.data.items, recalls.data.items),
      );
    }
  };
  const onCopies = copies => paths.some(path => copies[path]) && tell();
  events.on('copies', onCopies);
  tell();
  return () => events.off('copies', onCopies);
};

const describeOthers = ([next, ...rest]) => {
  if (!next) {
    return 'Tap to open.';
  }
  return rest.length > 0
    ? `And ${rest.length + 1} more. Tap to see them.`
    : `Also: ${next.title}. Tap to see both.`;
};

/**
 * Keeps the PushService registered for the user's topics, and shows its messages. Those that come
 * together share one toast, which a recall leads.
 */
const usePushMessages = openInTab => {
  const { cache, events } = useWorkspace();
  const { push } = useServices();
  const isForeground = useIsForeground();
  const topics = useSelector(state => state.personal.topics);

  const { markRead } = useNotifications();
  const onToast = useRef([]);

  const open = message => {
    const { tab, screen, id } = destinationOf(message);
    markRead([message]);
    openInTab(tab, screen, { id });
  };

  const onMessage = useLatestCallback(message => {
    const messages = [message, ...onToast.current];
    const lead = messages.find(({ topic }) => topic === 'recalls') ?? message;
    const others = messages.filter(other => other !== lead);

    showToast({
      tone: TOPICS[lead.topic].tone,
      title: lead.title,
      detail: describeOthers(others),
      onPress: () =>
        others.length > 0 ? openInTab('More', 'Notifications') : open(lead),
      onGone: () => {
        onToast.current = [];
      },
    });
    onToast.current = messages;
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
