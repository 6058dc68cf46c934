import uniq from 'lodash/uniq';
import { View } from 'react-native';
import Card from '../../../../components/Card';
import ProductTitle from '../../../../components/products/ProductTitle';
import Text from '../../../../components/Text';
import { layout } from '../../../../styles/layout';
import { describeLot } from '../../../../utils/stockNews';
import LineBadges from './LineBadges';

/** A tote's line with its count and lots. Its children are the controls that change it. */
const CountedLine = ({ line, today, isFinal, style, children }) => (
  <Card testID={`line-${line.product.itemNumber}`} style={style}>
    <View style={layout.row}>
      <ProductTitle product={line.product} />
    </View>
    {uniq(line.units.map(describeLot))
      .filter(Boolean)
      .map(lot => (
        <Text key={lot} variant="label">
          {lot}
        </Text>
      ))}
    <View style={layout.row}>
      <View style={layout.fill}>
        <LineBadges line={line} today={today} isFinal={isFinal} />
      </View>
      {children}
    </View>
  </Card>
);

export default CountedLine;
