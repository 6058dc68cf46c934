import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { layout, space } from '../../styles/layout';
import Text from '../display/Text';

/** The bar under a screen, with its running figure and its main action. */
const Footer = ({ figure, caption, children }) => (
  <View style={styles.footer}>
    {figure && (
      <View accessible aria-label={`${caption}: ${figure}`}>
        <Text variant="detail">{caption}</Text>
        <Text variant="title">{figure}</Text>
      </View>
    )}
    {children}
  </View>
);

export default Footer;

const styles = StyleSheet.create({
  footer: {
    ...layout.spread,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.white,
  },
});
