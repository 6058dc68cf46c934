import { withCommas } from '@amberline/rules/words';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import Price, { perUnit } from '../../../../components/products/Price';
import PricesAsOf from '../../../../components/products/PricesAsOf';
import ProductBadges from '../../../../components/products/ProductBadges';
import ProductTitle from '../../../../components/products/ProductTitle';
import { layout, radius } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import FormDrawing from './FormDrawing';

const ProductImage = ({ product }) => {
  const [hasFailed, setHasFailed] = useState(false);
  return product.imageUrl && !hasFailed ? (
    <Image
      source={{ uri: product.imageUrl }}
      alt={`Picture of ${product.name}`}
      resizeMode="contain"
      onError={() => setHasFailed(true)}
      style={styles.frame}
    />
  ) : (
    <FormDrawing product={product} style={styles.frame} />
  );
};

const ProductSummary = ({ product, today, isCurrent }) => (
  <Card style={layout.stack}>
    <View style={layout.rowTop}>
      <ProductImage product={product} />
      <ProductTitle product={product} variant="heading" />
    </View>
    <View style={layout.spread}>
      <Price
        price={product.price}
        today={today}
        variant="display"
        style={layout.wrap}
      />
      <ProductBadges product={product} today={today} />
    </View>
    <View>
      <Text>
        {dotted(
          perUnit(today, product),
          `${withCommas(product.price.qtyAvailable)} at the distribution center`,
        )}
      </Text>
      <PricesAsOf products={[product]} isCurrent={isCurrent} />
    </View>
  </Card>
);

export default ProductSummary;

const styles = StyleSheet.create({
  frame: { width: 88, height: 88, borderRadius: radius.card },
});
