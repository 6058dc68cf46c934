import { View, ScrollView, StyleSheet } from 'react-native';
import { space } from '../../styles/layout';
import ToteLink from './ToteLink';

/** An order's or an invoice's totes, in one row that scrolls. */
const ToteStrip = ({ totes }) =>
  totes.length > 0 && (
    <ScrollView horizontal contentContainerStyle={styles.totes}>
      {totes.map(tote => (
        <View key={tote.id} style={styles.tote}>
          <ToteLink tote={tote} />
        </View>
      ))}
    </ScrollView>
  );

export default ToteStrip;

const styles = StyleSheet.create({
  totes: { gap: space.sm },
  tote: { width: 250 },
});
