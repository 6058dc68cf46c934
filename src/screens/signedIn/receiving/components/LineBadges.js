import { isOverage, shortQty } from '@amberline/rules/receiving';
import uniq from 'lodash/uniq';
import { View } from 'react-native';
import Badge from '../../../../components/Badge';
import { layout } from '../../../../styles/layout';
import { expiryWarning } from '../../../../utils/stockNews';

/** How a counted line stands. While counting goes on, what is missing is not yet short. */
const LineBadges = ({ line, today, isFinal }) => {
  const { receivedQty, expectedQty, damagedQty, units } = line;
  const isComplete = receivedQty === expectedQty;
  const expiries = uniq(
    units.map(unit => expiryWarning(today, unit.expiry)),
  ).filter(Boolean);
  return (
    <View style={layout.wrap}>
      <Badge
        label={`${receivedQty} of ${expectedQty}`}
        tone={isComplete ? 'good' : 'neutral'}
        icon={isComplete ? 'check' : undefined}
      />
      {isOverage(line) && (
        <Badge
          tone="warning"
          label={`Overage of ${receivedQty - expectedQty}`}
        />
      )}
      {isFinal && shortQty(line) > 0 && (
        <Badge tone="danger" label={`${shortQty(line)} short`} />
      )}
      {damagedQty > 0 && (
        <Badge tone="danger" label={`${damagedQty} damaged`} />
      )}
      {expiries.map(warning => (
        <Badge key={warning.label} {...warning} />
      ))}
    </View>
  );
};

export default LineBadges;
