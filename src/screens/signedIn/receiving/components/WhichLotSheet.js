import { View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import ProductTitle from '../../../../components/products/ProductTitle';
import Sheet from '../../../../components/sheets/Sheet';
import { describeLot } from '../../../../scanning/packWarnings';
import { layout } from '../../../../styles/layout';
import PackChoice from './PackChoice';

const WhichLotSheet = ({ question: { item }, answer }) => (
  <Sheet
    title="Which lot is on the pack?"
    onClose={answer.skip}
    passesScans
    actions={
      <Button
        kind="outline"
        label="None of these: count it with no lot"
        onPress={() => answer.whichLot({ ...item.scan, lot: null })}
      />
    }
  >
    <View style={layout.row}>
      <ProductTitle product={item.product} />
    </View>
    {item.readings.map(reading => (
      <PackChoice
        key={describeLot(reading)}
        product={item.product}
        pack={reading}
        onPress={() => answer.whichLot(reading)}
      />
    ))}
    <Text variant="detail">
      The scanner didn't mark where the lot ends. A test scan under More,
      Scanner shows how to set it so that you aren't asked.
    </Text>
  </Sheet>
);

export default WhichLotSheet;
