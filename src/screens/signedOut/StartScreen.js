import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Logo from '../../components/display/Logo';
import EmptyState from '../../components/feedback/EmptyState';
import { selectSession } from '../../redux/slices/sessionSlice';
import { startApp } from '../../redux/thunks/session';
import { colors } from '../../styles/colors';

/** Carries on from the launch screen while storage opens. */
const StartScreen = () => {
  const dispatch = useDispatch();
  const { status, notice } = useSelector(selectSession);
  return (
    <View style={styles.screen}>
      {status === 'failed' ? (
        <EmptyState
          icon="harddisk-remove"
          title="Amberline couldn't open its storage"
          message={notice}
          action={{ label: 'Try again', onPress: () => dispatch(startApp()) }}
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
