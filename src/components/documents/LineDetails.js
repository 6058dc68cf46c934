import { printedCode } from '@amberline/rules/barcodes';
import compact from 'lodash/compact';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../styles/layout';
import { dotted } from '../../utils/text';
import Text from '../display/Text';
import { packageOf } from '../products/ProductTitle';

/** Under a LineName: the package and maker, the code, and any `more`. Each wraps as one piece. */
const LineDetails = ({ product, more = [] }) => (
  <View style={styles.details}>
    {compact([
      dotted(packageOf(product), product.manufacturer),
      printedCode(product),
      ...more,
    ]).map(piece => (
      <Text key={piece} variant="detail" style={layout.shrink}>
        {piece}
      </Text>
    ))}
  </View>
);

export default LineDetails;

const styles = StyleSheet.create({
  details: { ...layout.wrap, rowGap: 0 },
});
