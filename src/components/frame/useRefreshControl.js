import { RefreshControl } from 'react-native';
import useTask from '../../hooks/tasks/useTask';
import { colors } from '../../styles/colors';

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
