import { printedCode } from '@amberline/rules/barcodes';
import { View } from 'react-native';
import Text from '../../../../components/display/Text';
import { packageOf } from '../../../../components/products/ProductTitle';
import { describeLots } from '../../../../scanning/packWarnings';
import { colors } from '../../../../styles/colors';
import { dotted, unbroken, shownName } from '../../../../utils/text';
import { formatDay } from '../../../../utils/time';
import useRecalledProducts from './useRecalledProducts';

const LOTS_IN_A_ROW = 12;

/** What to look for on the shelf: the products that the store bought, or else the notice's own words, and the lots. */
const RecallSummary = ({ recall }) => {
  const { bought } = useRecalledProducts(recall);
  return (
    <>
      {bought.length === 0 && <Text variant="strong">{recall.title}</Text>}
      {bought.map(product => (
        <View key={product.id}>
          <Text variant="strong">{shownName(product.name)}</Text>
          <Text variant="detail">
            {dotted(
              packageOf(product),
              printedCode(product),
              product.manufacturer,
            )}
          </Text>
        </View>
      ))}
      <Text variant="detail" color={colors.ink}>
        {dotted(
          recall.publishedAt && unbroken(formatDay(recall.publishedAt)),
          describeLots(recall, LOTS_IN_A_ROW),
        )}
      </Text>
    </>
  );
};

export default RecallSummary;
