import NetInfo from '@react-native-community/netinfo';

export const createNetwork = () => {
  // NetInfo would poll a Google address every minute. The sync's own question does that job.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** NetInfo also reports each change of signal strength, which `listener` is spared. */
    subscribe: listener => {
      let wasConnected = true;
      return NetInfo.addEventListener(state => {
        // It is null while the state is unknown.
        const isConnected = state.isConnected !== false;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
};
