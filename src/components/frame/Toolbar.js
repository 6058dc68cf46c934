import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { space } from '../../styles/layout';

/** Search and filters that stay put above a list. */
const Toolbar = ({ children }) => (
  <View style={styles.toolbar}>{children}</View>
);

export default Toolbar;

const styles = StyleSheet.create({
  toolbar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: colors.white,
  },
});
