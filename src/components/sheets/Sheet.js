import { useState } from 'react';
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
import ScanCatcher from '../../scanning/components/ScanCatcher';
import useSheetScans from '../../scanning/hooks/useSheetScans';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import IconButton from '../controls/IconButton';
import useSingleTap from '../controls/useSingleTap';
import Text from '../display/Text';
import Notice from '../feedback/Notice';
import Toasts from '../feedback/Toasts';
import useIsTopSheet from './useIsTopSheet';

const RISE = 32;

/**
 * A bottom sheet, or a centred dialog on a tablet. It is open for as long as it is rendered.
 * A scan goes to `onScan`, and with `passesScans` to the screen behind. Otherwise it is turned away.
 */
const Sheet = ({
  title,
  onClose,
  onScan,
  passesScans,
  actions,
  isTall,
  children,
}) => {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(RISE));

  const isTop = useIsTopSheet();
  const hasRefusedScan = useSheetScans({ onScan, passesScans });

  const closeOnTap = useSingleTap(() => onClose());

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
      {/* First, so that a field of the sheet's own can take the focus from it. */}
      <ScanCatcher />
      <Pressable
        accessible={false}
        focusable={false}
        onPress={closeOnTap}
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
          {hasRefusedScan && (
            <View style={styles.refusal}>
              <Notice
                tone="danger"
                title="That scan was not used"
                detail="Finish here first, then scan it again."
              />
            </View>
          )}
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
      <Toasts onLeave={onClose} />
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
  refusal: { paddingHorizontal: 20, paddingBottom: space.md },
  body: { gap: space.md, paddingHorizontal: 20, paddingBottom: space.xs },
  actions: { gap: space.sm, paddingHorizontal: 20, paddingTop: space.lg },
});
