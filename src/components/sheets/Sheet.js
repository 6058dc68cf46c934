import { useContext, useEffect, useState } from 'react';
import {
  Animated,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsWide from '../../hooks/device/useIsWide';
import { KeyboardScans } from '../../scanning/components/KeyboardScans';
import ScanCatcher from '../../scanning/components/ScanCatcher';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import IconButton from '../controls/IconButton';
import Text from '../display/Text';
import useIsTopSheet from './useIsTopSheet';

const RISE = 32;

/** A bottom sheet, or a centred dialog on a tablet. It is open for as long as it is rendered. */
const Sheet = ({ title, onClose, actions, isTall, children }) => {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));

  const isTop = useIsTopSheet();
  const scans = useContext(KeyboardScans);

  // On Android a field behind the sheet would keep its focus, and the sheet would hear no scans.
  useEffect(() => {
    scans.leaveFields();
  }, [scans]);

  const rise = () =>
    Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: true,
    }).start();

  if (!isTop) {
    return null;
  }

  const bottom = space.lg + (isWide ? 0 : insets.bottom);
  return (
    // iOS can't present a modal while another animates away, so the sheet moves by itself.
    <Modal
      transparent
      animationType="none"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onShow={rise}
      onRequestClose={onClose}
    >
      <Pressable
        accessible={false}
        focusable={false}
        onPress={onClose}
        style={styles.scrim}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          isWide && styles.centred,
          { paddingTop: insets.top + space.xl },
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            isWide && styles.dialog,
            isTall && layout.fill,
            { paddingBottom: bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.head}>
            <Text role="heading" variant="title" style={layout.fill}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {isTall ? (
            children
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.body}
            >
              {children}
            </ScrollView>
          )}
          {actions && <View style={styles.actions}>{actions}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ScanCatcher />
    </Modal>
  );
};

export default Sheet;

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { alignItems: 'center', justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.white,
  },
  dialog: {
    width: 520,
    maxHeight: 760,
    marginBottom: space.xl,
    borderRadius: radius.sheet,
  },
  head: { ...layout.row, padding: space.md, paddingLeft: 20 },
  body: { gap: space.md, paddingHorizontal: 20, paddingBottom: space.xs },
  actions: { gap: space.sm, paddingHorizontal: 20, paddingTop: space.lg },
});
