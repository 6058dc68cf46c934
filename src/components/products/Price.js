import { pricePerUnit } from '@amberline/rules/equivalents';
import { dollars } from '@amberline/rules/money';
import { hasPromoOn, priceOn } from '@amberline/rules/prices';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import Text from '../display/Text';

const PER = { ML: 'mL', GM: 'g' };

/** "$0.0450/unit". A tablet often costs a few cents, so small prices get four decimals. */
export const perUnit = (today, product) => {
  const price = pricePerUnit(today, product);
  return price === null
    ? null
    : `${dollars(price.toFixed(price < 1 ? 4 : 2))}/${PER[product.unit] ?? 'unit'}`;
};

const Price = ({ price, today, variant = 'strong', style = styles.column }) => {
  const isPromo = hasPromoOn(today, price);
  return (
    <View style={style}>
      <Text variant={variant} color={isPromo ? colors.orangeText : colors.ink}>
        {dollars(priceOn(today, price))}
      </Text>
      {isPromo && (
        <Text
          variant="detail"
          aria-label={`Usually ${dollars(price.unitPrice)}`}
          style={styles.struck}
        >
          {dollars(price.unitPrice)}
        </Text>
      )}
    </View>
  );
};

export default Price;

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
});
