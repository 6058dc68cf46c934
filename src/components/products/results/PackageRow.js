import { printedCode } from '@amberline/rules/barcodes';
import { dollars } from '@amberline/rules/money';
import { hasPromoOn, priceOn } from '@amberline/rules/prices';
import compact from 'lodash/compact';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../../../styles/colors';
import { layout, space } from '../../../styles/layout';
import { type } from '../../../styles/type';
import { dotted, statusLabel } from '../../../utils/text';
import Touchable from '../../controls/Touchable';
import Badge from '../../display/Badge';
import Text from '../../display/Text';
import { perUnit } from '../Price';
import { StockBadge } from '../ProductBadges';
import { packageOf } from '../ProductTitle';
import AddOneButton from './AddOneButton';

// From this width of window, the list's pane has room for a row in two lines.
const TWO_LINE_WIDTH = 1130;

const Small = ({ children }) => (
  <Text variant="detail" style={styles.small}>
    {children}
  </Text>
);

/** One package under its name's heading, so it leads with what tells it from the others. */
const PackageRow = ({ product, today, isSelected, canAdd, onPress }) => {
  const { width, fontScale } = useWindowDimensions();
  const { name, price, match } = product;
  const pack = dotted(packageOf(product), product.manufacturer);
  const codes = compact([printedCode(product), `Item ${product.itemNumber}`]);
  const amount = dollars(priceOn(today, price));
  const isPromo = hasPromoOn(today, price);
  const marks = compact([
    match.timesBought > 0 && `Bought ${match.timesBought}×`,
    isPromo && 'Promo',
  ]);

  const codeTexts = codes.map(code => <Small key={code}>{code}</Small>);
  const markBadges = marks.map(mark => (
    <Badge key={mark} isSlim tone="accent" label={mark} />
  ));
  const stockBadge = <StockBadge isSlim price={price} />;
  const unitPrice = <Small>{perUnit(today, product)}</Small>;
  const packPrice = (
    <Text variant="strong" color={isPromo ? colors.orangeText : colors.ink}>
      {amount}
    </Text>
  );

  // A maker's long name gives way, so that eight rows fit.
  const inTwoLines = (
    <>
      <View style={styles.line}>
        <Text variant="label" numberOfLines={1} style={layout.fill}>
          {pack}
        </Text>
        {markBadges}
        {packPrice}
      </View>
      <View style={styles.line}>
        {codeTexts}
        <View style={[styles.line, styles.atEnd]}>
          {stockBadge}
          {unitPrice}
        </View>
      </View>
    </>
  );

  const stacked = (
    <View style={styles.stack}>
      <Text variant="label">{pack}</Text>
      <View style={styles.line}>{codeTexts}</View>
      <View style={styles.line}>
        {packPrice}
        {unitPrice}
        <View style={[styles.line, layout.shrink]}>
          {stockBadge}
          {markBadges}
        </View>
      </View>
    </View>
  );

  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-label={name}
        aria-valuetext={dotted(
          pack,
          amount,
          statusLabel(price.status),
          ...marks,
          ...codes,
        )}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.body}
      >
        {width / fontScale >= TWO_LINE_WIDTH ? inTwoLines : stacked}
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
    paddingVertical: 2,
  },
  stack: { gap: 2, paddingVertical: space.xs },
  line: { ...layout.wrap, columnGap: 6, rowGap: 2 },
  atEnd: { marginLeft: 'auto' },
  small: {
    fontSize: type.caption.fontSize,
    lineHeight: type.caption.lineHeight,
  },
});
