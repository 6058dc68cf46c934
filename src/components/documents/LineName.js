import { StyleSheet } from 'react-native';
import { fonts } from '../../styles/type';
import { withWholeStrengths } from '../../utils/text';
import Text from '../display/Text';

const STRENGTH =
  /(\.?\d[\d.,/-]*\s?(?:%|(?:MG|MCG|ML|GM?|GRAMS?|MEQ|UNITS?)\b)[^ ,]*)/i;

/** A drug's name in full, with its strength in bold. */
const LineName = ({ name }) => (
  <Text style={styles.name}>
    {withWholeStrengths(name)
      .split(STRENGTH)
      .map((part, at) =>
        STRENGTH.test(part) ? (
          <Text key={at} style={styles.strength}>
            {part}
          </Text>
        ) : (
          part
        ),
      )}
  </Text>
);

export default LineName;

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  strength: { fontFamily: fonts.black },
});
