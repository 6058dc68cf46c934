import { withCommas } from '@amberline/rules/words';
import { View } from 'react-native';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import { perUnit } from '../../../../components/products/perUnit';
import Price from '../../../../components/products/Price';
import PricesAsOf from '../../../../components/products/PricesAsOf';
import ProductBadges from '../../../../components/products/ProductBadges';
import ProductTitle from '../../../../components/products/ProductTitle';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import ProductImage from './ProductImage';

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
