import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../../styles/colors';
import { fonts } from '../../styles/type';
import { shownName } from '../../utils/text';
import Text from '../display/Text';

const WITH_UNIT =
  /\.?\d[\d.,/\u2060-]*\s?(?:%|(?:MG|MCG|ML|GM?|GRAMS?|MEQ|UNITS?)\b)[^ ,]*/;
// A catalog may leave the unit off a combination: "25-250 TAB".
const JOINED = /\d[\d.,]*(?:-\u2060\d[\d.,]*)+/;
const STRENGTH = new RegExp(`(${WITH_UNIT.source}|${JOINED.source})`, 'i');

/** A drug's name in full, with its strength in bold. */
const LineName = ({ name, variant }) => (
  <Text variant={variant} color={colors.ink} style={styles.name}>
    {shownName(name)
      .split(STRENGTH)
      .map((part, at) =>
        STRENGTH.test(part) ? (
          <Text
            key={at}
            variant={variant}
            color={colors.ink}
            style={styles.strength}
          >
            {part}
          </Text>
        ) : (
          part
        ),
      )}
  </Text>
);

export default memo(LineName);

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  strength: { fontFamily: fonts.black },
});
