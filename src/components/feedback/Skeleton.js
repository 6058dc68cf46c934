import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout, radius } from '../../styles/layout';
import Card from '../display/Card';

const ROWS = ['70%', '55%', '80%'];

const Skeleton = () => (
  <View accessible role="progressbar" aria-label="Loading" style={layout.stack}>
    {ROWS.map(width => (
      <Card key={width}>
        <View style={[styles.bar, { width }]} />
        <View style={[styles.bar, styles.short]} />
      </Card>
    ))}
    <ActivityIndicator color={colors.orangeText} />
  </View>
);

export default Skeleton;

const styles = StyleSheet.create({
  bar: {
    height: 18,
    borderRadius: radius.badge,
    backgroundColor: colors.skeleton,
  },
  short: { width: '35%' },
});
