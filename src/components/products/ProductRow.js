import { View } from 'react-native';
import { layout } from '../../styles/layout';
import Card from '../display/Card';
import Text from '../display/Text';
import Price from './Price';
import ProductBadges from './ProductBadges';
import ProductTitle from './ProductTitle';

const ProductRow = ({ product, today, note, ...card }) => (
  <Card {...card}>
    <View style={layout.rowTop}>
      <ProductTitle product={product} />
      {product.price && <Price price={product.price} today={today} />}
    </View>
    <View style={layout.spread}>
      <ProductBadges product={product} today={today} />
      {note && <Text variant="detail">{note}</Text>}
    </View>
  </Card>
);

export default ProductRow;
