import uniq from 'lodash/uniq';
import { View } from 'react-native';
import Badge from '../../../../components/display/Badge';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import ProductTitle from '../../../../components/products/ProductTitle';
import { describeLot } from '../../../../scanning/packWarnings';
import { layout } from '../../../../styles/layout';
import LineBadges from './LineBadges';

const COMPLETE = { tone: 'good', icon: 'check' };

/** A tote's line with its count and lots. Its children are the controls that change it. */
const CountedLine = ({ line, today, isFinal, style, children }) => (
  <Card testID={`line-${line.product.itemNumber}`} style={style}>
    <View style={layout.rowTop}>
      <ProductTitle product={line.product} />
      <Badge
        label={`${line.receivedQty} of ${line.expectedQty}`}
        {...(line.receivedQty === line.expectedQty && COMPLETE)}
      />
    </View>
    {uniq(line.units.map(describeLot))
      .filter(Boolean)
      .map(lot => (
        <Text key={lot} variant="label">
          {lot}
        </Text>
      ))}
    <LineBadges line={line} today={today} isFinal={isFinal} />
    {children && <View style={layout.spread}>{children}</View>}
  </Card>
);

export default CountedLine;
