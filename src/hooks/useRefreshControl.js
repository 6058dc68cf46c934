import { RefreshControl } from 'react-native';
import { colors } from '../styles/colors';
import useTask from './useTask';

const useRefreshControl = onRefresh => {
  const { isBusy, run } = useTask(onRefresh);
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isBusy}
        onRefresh={run}
        colors={[colors.orangeText]}
        tintColor={colors.orangeText}
      />
    )
  );
};

export default useRefreshControl;
