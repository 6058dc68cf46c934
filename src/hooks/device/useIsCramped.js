import { useWindowDimensions } from 'react-native';

const SMALLEST_PHONE_WIDTH = 320;

/** Whether large text leaves less room for words than the smallest phone has. */
const useIsCramped = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < SMALLEST_PHONE_WIDTH;
};

export default useIsCramped;
