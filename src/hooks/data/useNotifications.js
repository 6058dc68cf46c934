import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { openRecallsQuery } from '../../api/articles';
import {
  notificationsQuery,
  withRecallNotifications,
} from '../../api/notifications';
import { savePersonal } from '../../redux/thunks/saved';
import useSavedList from './useSavedList';

/** The saved `messages` on the user's topics, those of them that are `unread`, and `markRead(messages)`. */
const useNotifications = () => {
  const dispatch = useDispatch();
  const topics = useSelector(state => state.personal.topics);
  const readIds = useSelector(state => state.personal.readNotificationIds);
  const fetched = useSavedList(notificationsQuery()).items;
  const recalls = useSavedList(openRecallsQuery()).items;
  const all = useMemo(
    () => withRecallNotifications(fetched ?? [], recalls ?? []),
    [fetched, recalls],
  );

  const messages = all.filter(({ topic }) => topics.includes(topic));
  const isRead = ({ id }) => readIds.includes(id);
  const markRead = opened => {
    const ids = [...all.filter(isRead), ...opened].map(({ id }) => id);
    dispatch(savePersonal({ readNotificationIds: [...new Set(ids)] }));
  };
  return {
    messages,
    unread: messages.filter(message => !isRead(message) && !message.isSettled),
    markRead,
  };
};

export default useNotifications;
