import { setDamaged, setDamagedApart } from '@amberline/rules/toteCount';
import { StyleSheet, View } from 'react-native';
import { describeLosses } from '../../../../components/claims/claimWords';
import Button from '../../../../components/controls/Button';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import { colors } from '../../../../styles/colors';
import { layout, space } from '../../../../styles/layout';
import { shownName } from '../../../../utils/text';

/** Settles one of `doubtfulDamage`. A pack that is both is claimed for its lot alone. */
const DamageQuestion = ({
  doubt: { product, damagedQty, lotLosses },
  onChange,
}) => (
  <Card style={styles.outlined}>
    <Text variant="strong">Before you save: is one pack claimed twice?</Text>
    <Text>
      {`${shownName(product.name)} has ${damagedQty} damaged, and also ${describeLosses(lotLosses)}.`}
    </Text>
    <View style={layout.wrap}>
      <Button
        kind="outline"
        isSmall
        label="Yes, the same pack"
        onPress={() =>
          onChange(count => setDamaged(count, product, damagedQty - 1))
        }
      />
      <Button
        kind="outline"
        isSmall
        label="No, another pack"
        onPress={() => onChange(count => setDamagedApart(count, product))}
      />
    </View>
  </Card>
);

export default DamageQuestion;

const styles = StyleSheet.create({
  outlined: { padding: space.md, borderColor: colors.orange },
});
