import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Touchable from '../../../../components/controls/Touchable';
import Card from '../../../../components/display/Card';
import usePane from '../../../../hooks/screen/usePane';
import { layout, space } from '../../../../styles/layout';
import RecallBadges from './RecallBadges';
import RecallSummary from './RecallSummary';
import useRecalledProducts from './useRecalledProducts';

const RecallToCheck = ({ recall, onNoneFound }) => {
  const pane = usePane();
  const { bought } = useRecalledProducts(recall);
  const name = bought[0]?.name ?? recall.title;
  const open = () => pane.open('Article', { id: recall.id });

  return (
    <Card isSelected={pane.openRoute?.params?.id === recall.id}>
      <Touchable onPress={open} style={styles.summary}>
        <RecallSummary recall={recall} />
      </Touchable>
      <View style={layout.row}>
        <View style={[layout.wrap, layout.fill]}>
          <RecallBadges recall={recall} isAmongBought />
        </View>
        <Button
          kind="outline"
          isSmall
          label="None found"
          aria-label={`None found of ${name}`}
          onPress={() => onNoneFound(recall, name)}
        />
      </View>
    </Card>
  );
};

export default RecallToCheck;

const styles = StyleSheet.create({
  summary: { gap: space.sm },
});
