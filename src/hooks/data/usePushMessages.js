import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { signedInHttp } from '../../redux/thunks/session';
import { catchUpWith } from '../../redux/thunks/sync';
import { showToast } from '../../utils/toast';
import { TOPICS } from '../../utils/topics';
import useIsForeground from '../device/useIsForeground';
import useServices from '../device/useServices';

/** Keeps the PushService registered for the user's topics, and shows each message as a toast. */
const usePushMessages = openInTab => {
  const dispatch = useDispatch();
  const { push } = useServices();
  const isForeground = useIsForeground();
  const topics = useSelector(state => state.personal.topics);

  const onMessage = useLatestCallback(message => {
    const { tone, tab, screen } = TOPICS[message.topic];
    dispatch(catchUpWith(message));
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
      push.register({ http: dispatch(signedInHttp()), topics });
      return () => push.register(null);
    }
  }, [dispatch, push, isForeground, topics]);
};

export default usePushMessages;
