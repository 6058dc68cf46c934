import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { space } from '../../styles/layout';
import Button from '../controls/Button';
import Icon from '../display/Icon';
import Text from '../display/Text';

/** Fills a screen that has nothing to show, and says what to do next. */
const EmptyState = ({ icon, title, message, action, children }) => (
  <View style={styles.empty}>
    <View style={styles.disc}>
      <Icon name={icon} size={36} color={colors.orangeText} />
    </View>
    <Text role="heading" variant="heading" align="center">
      {title}
    </Text>
    <Text color={colors.secondary} align="center" style={styles.message}>
      {message}
    </Text>
    {action && <Button {...action} />}
    {children}
  </View>
);

export default EmptyState;

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: 36,
    backgroundColor: colors.tint,
  },
  message: { maxWidth: 360, marginBottom: space.sm },
});
