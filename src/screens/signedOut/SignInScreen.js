import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Logo from '../../components/display/Logo';
import Text from '../../components/display/Text';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import ShelfDrawing from './ShelfDrawing';
import SignInForm from './SignInForm';

const SignInScreen = () => {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <View style={[styles.panel, { paddingTop: insets.top + space.lg }]}>
          <ShelfDrawing />
        </View>
        <View style={styles.form}>
          <View style={[layout.row, styles.brand]}>
            <Logo size={44} />
            <Text role="heading" variant="display">
              Amberline
            </Text>
          </View>
          <Text color={colors.secondary} align="center">
            Sign in with your ordering portal account.
          </Text>
          <SignInForm />
          <Text variant="detail" align="center">
            Forgot your password? Contact the wholesaler.
          </Text>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

export default SignInScreen;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  panel: {
    alignItems: 'center',
    paddingBottom: 36,
    borderBottomLeftRadius: radius.panel,
    borderBottomRightRadius: radius.panel,
    backgroundColor: colors.orange,
  },
  form: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    gap: space.lg,
    padding: space.xl,
  },
  brand: { justifyContent: 'center' },
});
