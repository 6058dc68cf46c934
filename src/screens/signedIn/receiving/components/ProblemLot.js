import {
  chooseClaim,
  containerOf,
  receiptsOf,
} from '@amberline/rules/receipts';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { reasonWords } from '../../../../components/claims/claimWords';
import Toggle from '../../../../components/controls/Toggle';
import Badge from '../../../../components/display/Badge';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import { packageOf } from '../../../../components/products/ProductTitle';
import { describeLot, packAlerts } from '../../../../scanning/packWarnings';
import { colors } from '../../../../styles/colors';
import { layout, space } from '../../../../styles/layout';
import { dotted, shownName } from '../../../../utils/text';

/** How many of a lot's packs the receipts would claim, if the clerk chose to. */
const claimableQty = (problem, count, container, checks) => {
  const { product, reason, lot, qty } = problem;
  // The container's other lines have no bearing, and there may be hundreds.
  const totes = container.totes.map(tote => ({
    ...tote,
    lines: tote.lines.filter(line => line.productId === product.id),
  }));
  const claiming = chooseClaim(
    { ...count, lines: pick(count.lines, product.id) },
    problem,
    true,
  );
  const losses = receiptsOf(claiming, containerOf(totes), checks)
    .flatMap(({ claim }) => claim?.lines ?? [])
    .filter(loss => loss.reason === reason && loss.lot === lot);
  return Math.min(sumBy(losses, 'qty'), qty);
};

/** One of `problemLots`, with the choice of whether to claim it. */
const ProblemLot = ({ problem, count, container, checks, onChange }) => {
  const { product, qty, reason, isClaimed } = problem;
  const claimable = claimableQty(problem, count, container, checks);
  return (
    <Card style={styles.outlined}>
      <View>
        <Text variant="strong">{`${qty} × ${shownName(product.name)}`}</Text>
        <Text variant="detail">
          {dotted(packageOf(product), describeLot(problem) || 'No lot scanned')}
        </Text>
      </View>
      <View style={layout.wrap}>
        {packAlerts(checks, product.id, [problem]).map(alert => (
          <Badge key={alert.label} {...alert} />
        ))}
      </View>
      {claimable > 0 ? (
        <Toggle
          label={`Claim ${claimable} as ${reasonWords(reason)}`}
          value={isClaimed}
          onChange={isOn =>
            onChange(before => chooseClaim(before, problem, isOn))
          }
        />
      ) : (
        <Text variant="detail">
          Nothing is claimed for an overage, a recount or a returned pack.
        </Text>
      )}
    </Card>
  );
};

export default ProblemLot;

const styles = StyleSheet.create({
  outlined: { gap: space.xs, padding: space.md, borderColor: colors.line },
});
