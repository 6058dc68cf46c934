import { useWindowDimensions } from 'react-native';
import { TWO_PANE_WIDTH } from '../../styles/layout';

const useIsWide = () => useWindowDimensions().width >= TWO_PANE_WIDTH;

export default useIsWide;
