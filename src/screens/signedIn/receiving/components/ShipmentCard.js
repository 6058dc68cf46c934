import { formatDate } from '@amberline/rules/calendar';
import { countOf } from '@amberline/rules/words';
import { View } from 'react-native';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import ToteLink from '../../../../components/totes/ToteLink';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';

const ShipmentCard = ({ shipment: { number, date, totes } }) => (
  <Card>
    <View style={layout.spread}>
      <Text variant="strong">{`Invoice ${number}`}</Text>
      <Text variant="detail">{formatDate(date)}</Text>
    </View>
    {totes.map(tote => (
      <ToteLink
        key={tote.id}
        tote={tote}
        detail={dotted(
          countOf(tote.lineCount, 'line'),
          countOf(tote.itemCount, 'item'),
        )}
      />
    ))}
  </Card>
);

export default ShipmentCard;
