import { StyleSheet, View } from 'react-native';
import EmptyState from '../components/feedback/EmptyState';
import { colors } from '../styles/colors';

/** Takes the place of a screen that a bug has broken. */
const CrashScreen = ({ resetErrorBoundary }) => (
  <View style={styles.screen}>
    <EmptyState
      icon="alert-circle-outline"
      title="Something went wrong in Amberline"
      message="Your drafts, counts and waiting changes are still on this device."
      action={{ label: 'Start again', onPress: resetErrorBoundary }}
    />
  </View>
);

export default CrashScreen;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
});
