import { packsOf } from '@amberline/rules/toteCount';
import { View } from 'react-native';
import Text from '../../../../components/display/Text';
import ProductTitle from '../../../../components/products/ProductTitle';
import Sheet from '../../../../components/sheets/Sheet';
import { layout } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import PackChoice from './PackChoice';

/** Asks which of a line's packs to take out of the count, when they are not all alike. */
const TakeOutSheet = ({ product, counted, qtyToGo, onPick, onClose }) => (
  <Sheet
    title={
      qtyToGo > 1 ? `Which ${qtyToGo} packs come out?` : 'Which pack comes out?'
    }
    onClose={onClose}
  >
    <View style={layout.row}>
      <ProductTitle product={product} />
    </View>
    {packsOf(counted).map(pack => (
      <PackChoice
        key={[pack.lot, pack.expiry, pack.serial].join()}
        product={product}
        pack={pack}
        detail={dotted(
          pack.serial && `Serial ${pack.serial}`,
          pack.qty > 1 && `${pack.qty} counted`,
        )}
        onPress={() => onPick(pack)}
      />
    ))}
    <Text variant="detail">
      To claim a recalled or expired pack, leave it in the count. It is listed
      when you finish.
    </Text>
  </Sheet>
);

export default TakeOutSheet;
