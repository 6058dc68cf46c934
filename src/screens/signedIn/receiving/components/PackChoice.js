import { StyleSheet } from 'react-native';
import Badge from '../../../../components/display/Badge';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import usePackAlerts from '../../../../scanning/hooks/usePackAlerts';
import { describeLot } from '../../../../scanning/packWarnings';
import { colors } from '../../../../styles/colors';
import { layout } from '../../../../styles/layout';

/** One pack of several to choose from, with what is wrong with it. */
const PackChoice = ({ product, pack, detail, onPress }) => {
  const alertsFor = usePackAlerts();
  return (
    <Card onPress={onPress} style={styles.choice}>
      <Text variant="strong">{describeLot(pack) || 'No lot'}</Text>
      {Boolean(detail) && <Text variant="detail">{detail}</Text>}
      {alertsFor(product, [pack]).map(alert => (
        <Badge key={alert.label} {...alert} />
      ))}
    </Card>
  );
};

export default PackChoice;

const styles = StyleSheet.create({
  choice: { ...layout.wrap, borderColor: colors.line },
});
