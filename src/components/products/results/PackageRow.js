import { printedCode } from '@amberline/rules/barcodes';
import { dollars } from '@amberline/rules/money';
import { priceOn } from '@amberline/rules/prices';
import { StyleSheet, View } from 'react-native';
import useIsWide from '../../../hooks/device/useIsWide';
import { colors } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';
import { type } from '../../../styles/type';
import { dotted, statusLabel, unbroken } from '../../../utils/text';
import Touchable from '../../controls/Touchable';
import Badge from '../../display/Badge';
import NameColumn from '../../display/NameColumn';
import Text from '../../display/Text';
import { perUnit } from '../perUnit';
import Price from '../Price';
import { SaleBadges, StockBadge } from '../ProductBadges';
import { packageOf } from '../ProductTitle';
import AddOneButton from './AddOneButton';

/** One package under its name's heading, so it leads with what tells it from the others. */
const PackageRow = ({ product, today, isSelected, canAdd, onPress }) => {
  const { name, price, match } = product;
  const pack = dotted(packageOf(product), product.manufacturer);
  const codes = dotted(
    printedCode(product),
    unbroken(`Item ${product.itemNumber}`),
  );
  const bought = match.timesBought > 0 && `Bought ${match.timesBought}×`;
  // On a tablet a maker's long name gives way, so that eight rows fit.
  const packLines = useIsWide() ? 1 : undefined;

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-label={name}
        aria-valuetext={dotted(
          pack,
          dollars(priceOn(today, price)),
          statusLabel(price.status),
          bought,
          codes,
        )}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.body}
      >
        <View style={styles.line}>
          <NameColumn>
            <Text variant="label" numberOfLines={packLines}>
              {pack}
            </Text>
          </NameColumn>
          {bought && <Badge isSlim tone="accent" label={bought} />}
          <SaleBadges isSlim product={product} today={today} />
          <Price price={price} today={today} style={layout.wrap} />
        </View>
        <View style={styles.line}>
          <Text variant="detail" style={[styles.small, styles.codes]}>
            {codes}
          </Text>
          <StockBadge isSlim price={price} />
          <Text variant="detail" style={styles.small}>
            {perUnit(today, product)}
          </Text>
        </View>
      </Touchable>
      {canAdd && <AddOneButton product={product} name={dotted(name, pack)} />}
    </View>
  );
};

export default PackageRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
  selected: { backgroundColor: colors.tint },
  body: {
    flex: 1,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
  },
  codes: { flexGrow: 1, flexBasis: 120 },
  small: {
    fontSize: type.caption.fontSize,
    lineHeight: type.caption.lineHeight,
  },
});
