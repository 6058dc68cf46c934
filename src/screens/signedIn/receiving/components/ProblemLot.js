import { StyleSheet, View } from 'react-native';
import Toggle from '../../../../components/controls/Toggle';
import Badge from '../../../../components/display/Badge';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import { packageOf } from '../../../../components/products/ProductTitle';
import { reasonWords } from '../../../../components/totes/claimWords';
import { describeLot, packAlerts } from '../../../../scanning/packWarnings';
import { colors } from '../../../../styles/colors';
import { layout, space } from '../../../../styles/layout';
import { dotted, withWholeStrengths } from '../../../../utils/text';

/** One of `problemLots`, with the choice of whether to claim it. */
const ProblemLot = ({ problem, checks, onChoose }) => {
  const { product, qty, reason, isClaimed } = problem;
  return (
    <Card style={styles.outlined}>
      <View>
        <Text variant="strong">{`${qty} × ${withWholeStrengths(product.name)}`}</Text>
        <Text variant="detail">
          {dotted(packageOf(product), describeLot(problem) || 'No lot scanned')}
        </Text>
      </View>
      <View style={layout.wrap}>
        {packAlerts(checks, product.id, [problem]).map(alert => (
          <Badge key={alert.label} {...alert} />
        ))}
      </View>
      {onChoose && (
        <Toggle
          label={`Claim ${qty} as ${reasonWords(reason)}`}
          value={isClaimed}
          onChange={onChoose}
        />
      )}
    </Card>
  );
};

export default ProblemLot;

const styles = StyleSheet.create({
  outlined: { gap: space.xs, padding: space.md, borderColor: colors.line },
});
