import { formatDate } from '@amberline/rules/calendar';
import { nextDelivery } from '@amberline/rules/cutoff';
import { memo } from 'react';
import { useSelector } from 'react-redux';
import Text from '../../../../components/display/Text';
import useNow from '../../../../hooks/device/useNow';
import { selectStore } from '../../../../redux/slices/accountSlice';
import { colors } from '../../../../styles/colors';

const describeWait = minutes => {
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) {
    return `${Math.floor(hours / 24)} days`;
  }
  return hours > 0 ? `${hours} h ${minutes % 60} min` : `${minutes} min`;
};

/** The time left to make the next delivery, or `otherwise` for a store with no schedule. */
const Cutoff = ({ otherwise = null }) => {
  const now = useNow();
  const next = nextDelivery(useSelector(selectStore), now);
  if (!next) {
    return otherwise;
  }
  const minutes = Math.floor((next.cutoffAt - now) / 60_000);
  return (
    <Text
      variant="detail"
      color={minutes < 60 ? colors.danger : colors.orangeText}
    >
      {`${describeWait(minutes)} left for ${formatDate(next.deliveryDate, 'EEE')} delivery`}
    </Text>
  );
};

export default memo(Cutoff);
