import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/layout';
import Text from './Text';

/** Values by label, in as many columns as fit. Empty ones are left out. */
const Facts = ({ facts }) => (
  <View style={styles.facts}>
    {Object.entries(facts)
      .filter(([, value]) => value)
      .map(([label, value]) => (
        <View
          key={label}
          accessible
          style={value.length > 36 ? styles.long : styles.fact}
        >
          <Text variant="detail">{label}</Text>
          <Text>{value}</Text>
        </View>
      ))}
  </View>
);

export default Facts;

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  fact: { width: '50%', paddingRight: space.sm },
  long: { width: '100%' },
});
