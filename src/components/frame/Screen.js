import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import useBackPress from '../../hooks/device/useBackPress';
import usePane from '../../hooks/screen/usePane';
import CameraPanel from '../../scanning/components/CameraPanel';
import CandidatesQuestion from '../../scanning/components/CandidatesQuestion';
import ScanOutcome from '../../scanning/components/ScanOutcome';
import useLookupScanner from '../../scanning/hooks/useLookupScanner';
import useScans from '../../scanning/hooks/useScans';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import IconButton from '../controls/IconButton';
import CartButton from '../orders/CartButton';
import Header from './Header';

/**
 * The frame of every screen: its header, and the camera and keyboard scanner, which both feed
 * `scanner.onCode`. On a tablet the detail pane does the scanning, and the list beside it none.
 * What a scan did is shown just above the `footer` if there is one, where it moves no row.
 */
const Screen = ({
  title,
  subtitle,
  actions,
  hasCart = true,
  scanner: ownScanner,
  footer,
  children,
}) => {
  const { isSideList } = usePane();
  const { focus, router } = useScans();
  const lookup = useLookupScanner();
  const scanner = ownScanner ?? lookup;
  const onCode = useLatestCallback(scanner.onCode);
  const onLateCode = useLatestCallback(code => scanner.onLateCode?.(code));
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!isSideList) {
        focus.leaveFields();
        return router.addScreen(onCode);
      }
    }, [isSideList, focus, router, onCode]),
  );
  useFocusEffect(useCallback(() => () => setIsCameraOpen(false), []));

  useBackPress(isCameraOpen, () => setIsCameraOpen(false));

  const toggleCamera = () => {
    focus.leaveFields();
    setIsCameraOpen(!isCameraOpen);
  };

  const isCameraFull = isCameraOpen && !scanner.keepsCamera;
  const outcome = (
    <ScanOutcome
      scanner={scanner}
      onAction={() => isCameraFull && setIsCameraOpen(false)}
    />
  );
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header title={title} subtitle={subtitle}>
        {actions}
        {!isSideList && (
          <>
            {hasCart && <CartButton />}
            <IconButton
              icon={isCameraOpen ? 'camera-off-outline' : 'barcode-scan'}
              label={isCameraOpen ? 'Close camera' : 'Scan'}
              fill={colors.orange}
              onPress={toggleCamera}
            />
          </>
        )}
      </Header>
      {isCameraOpen && (
        <CameraPanel
          isFull={isCameraFull}
          onCode={router.fromCamera}
          onLateCode={onLateCode}
        />
      )}
      {!footer && outcome}
      <CandidatesQuestion scanner={scanner} />
      <View style={isCameraFull ? styles.hidden : layout.fill}>{children}</View>
      {footer && outcome}
      {footer}
    </KeyboardAvoidingView>
  );
};

export default Screen;

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  hidden: { display: 'none' },
});
