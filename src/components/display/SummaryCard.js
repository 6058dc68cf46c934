import { View } from 'react-native';
import usePane from '../../hooks/screen/usePane';
import { layout } from '../../styles/layout';
import Card from './Card';
import Text from './Text';

/** A row of a list, which opens the `screen` for `id`. Its children are badges. */
const SummaryCard = ({ screen, id, title, amount, detail, children }) => {
  const pane = usePane();
  return (
    <Card
      onPress={() => pane.open(screen, { id })}
      isSelected={pane.openRoute?.params?.id === id}
    >
      <View style={layout.rowTop}>
        <Text variant="strong" style={layout.fill}>
          {title}
        </Text>
        {amount && <Text variant="strong">{amount}</Text>}
      </View>
      <View style={layout.spread}>
        <Text variant="detail" style={layout.shrink}>
          {detail}
        </Text>
        <View style={[layout.wrap, layout.shrink]}>{children}</View>
      </View>
    </Card>
  );
};

export default SummaryCard;
