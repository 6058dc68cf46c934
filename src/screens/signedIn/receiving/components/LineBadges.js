import { isOverage, shortQty } from '@amberline/rules/receiving';
import uniqBy from 'lodash/uniqBy';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import Badge from '../../../../components/display/Badge';
import { selectOpenRecalls } from '../../../../redux/slices/copiesSlice';
import { packAlerts } from '../../../../scanning/packWarnings';
import { layout } from '../../../../styles/layout';

/** What is wrong with a counted line. While counting goes on, what is missing is not yet short. */
const LineBadges = ({ line, today, isFinal }) => {
  const openRecalls = useSelector(selectOpenRecalls);
  const { product, receivedQty, expectedQty, damagedQty, units } = line;
  const badges = [
    isOverage(line) && {
      tone: 'warning',
      label: `Overage of ${receivedQty - expectedQty}`,
    },
    isFinal &&
      shortQty(line) > 0 && {
        tone: 'danger',
        label: `${shortQty(line)} short`,
      },
    damagedQty > 0 && { tone: 'danger', label: `${damagedQty} damaged` },
    ...packAlerts({ openRecalls, today }, product.id, units),
  ].filter(Boolean);

  return (
    badges.length > 0 && (
      <View style={layout.wrap}>
        {uniqBy(badges, 'label').map(badge => (
          <Badge key={badge.label} {...badge} />
        ))}
      </View>
    )
  );
};

export default LineBadges;
