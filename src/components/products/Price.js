import { dollars } from '@amberline/rules/money';
import { hasPromoOn, priceOn } from '@amberline/rules/prices';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import Text from '../display/Text';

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
