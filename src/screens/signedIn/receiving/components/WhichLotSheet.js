import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Badge from '../../../../components/display/Badge';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import ProductTitle from '../../../../components/products/ProductTitle';
import Sheet from '../../../../components/sheets/Sheet';
import usePackAlerts from '../../../../scanning/hooks/usePackAlerts';
import { describeLot } from '../../../../scanning/packWarnings';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';

const WhichLotSheet = ({ question: { item }, answer }) => {
  const alertsFor = usePackAlerts();
  return (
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
        <Card
          key={describeLot(reading)}
          onPress={() => answer.whichLot(reading)}
          style={styles.reading}
        >
          <Text variant="strong">{describeLot(reading) || 'No lot'}</Text>
          {alertsFor(item.product, [reading]).map(alert => (
            <Badge key={alert.label} {...alert} />
          ))}
        </Card>
      ))}
      <Text variant="detail">
        The scanner didn't mark where the lot ends. A test scan under More,
        Scanner shows how to set it so that you aren't asked.
      </Text>
    </Sheet>
  );
};

export default WhichLotSheet;

const styles = StyleSheet.create({
  reading: { ...layout.wrap, borderColor: colors.line },
});
