import { printedCode } from '@amberline/rules/barcodes';
import { brandChange } from '@amberline/rules/equivalents';
import { dollars, toCents, toMoney } from '@amberline/rules/money';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../../components/display/Badge';
import Icon from '../../../../components/display/Icon';
import Text from '../../../../components/display/Text';
import LineName from '../../../../components/documents/LineName';
import { colors } from '../../../../styles/colors';
import { layout, space } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';

const costBadge = cents => {
  if (cents > 0) {
    return { tone: 'good', label: `Saves ${dollars(toMoney(cents))}` };
  }
  return cents === 0
    ? { label: 'Same price' }
    : { tone: 'warning', label: `${dollars(toMoney(-cents))} more` };
};

/** The product that would take a line's place, and how it differs. */
const SwapOffer = ({
  line: {
    product: own,
    swap: { product, saving, isRecalled },
  },
}) => (
  <View style={styles.offer}>
    <Icon name="subdirectory-arrow-right" size={20} color={colors.secondary} />
    <View style={layout.fill}>
      <View style={styles.title}>
        <LineName name={product.name} />
        <Badge {...costBadge(toCents(saving))} />
        {brandChange(own, product) && (
          <Badge tone="info" label={brandChange(own, product)} />
        )}
        {isRecalled && <Badge tone="danger" label="This one is under recall" />}
      </View>
      <Text variant="detail">
        {dotted(printedCode(product), product.manufacturer)}
      </Text>
    </View>
  </View>
);

export default SwapOffer;

const styles = StyleSheet.create({
  offer: { flexDirection: 'row', gap: space.xs },
  title: { ...layout.wrap, rowGap: 2 },
});
