import { StyleSheet, View } from 'react-native';
import Logo from '../../components/display/Logo';
import EmptyState from '../../components/feedback/EmptyState';
import useSession from '../../hooks/data/useSession';
import { colors } from '../../styles/colors';

/** Carries on from the launch screen while storage opens. */
const StartScreen = () => {
  const { status, notice, start } = useSession();
  return (
    <View style={styles.screen}>
      {status === 'failed' ? (
        <EmptyState
          icon="harddisk-remove"
          title="Amberline couldn't open its storage"
          message={notice}
          action={{ label: 'Try again', onPress: start }}
        />
      ) : (
        <Logo size={96} />
      )}
    </View>
  );
};

export default StartScreen;

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.white,
  },
});
