import { useEffect, useState } from 'react';
import {
  Linking,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Button from '../../components/controls/Button';
import Icon from '../../components/display/Icon';
import Text from '../../components/display/Text';
import useServices from '../../hooks/device/useServices';
import { colors } from '../../styles/colors';
import { layout, space } from '../../styles/layout';
import TypeCodeSheet from './TypeCodeSheet';
import Viewfinder from './Viewfinder';

const SHARE_OF_WINDOW = 0.28;

const DENIED = {
  title: 'Camera access is off',
  message:
    'Amberline uses the camera only to read barcodes. Allow it in Settings to scan.',
};

const CameraPanel = ({ isFull, onCode, onLateCode }) => {
  const { camera } = useServices();
  const { status, request } = camera.usePermission();
  const height = useWindowDimensions().height * SHARE_OF_WINDOW;
  const [hasAsked, setHasAsked] = useState(false);
  const [failure, setFailure] = useState(null);
  const [isTyping, setIsTyping] = useState(false);

  // Android still reports "undecided" after a first refusal, so ask only once per opening.
  const shouldAsk = status === 'undecided' && !hasAsked;
  useEffect(() => {
    if (shouldAsk) {
      request().finally(() => setHasAsked(true));
    }
  }, [shouldAsk, request]);

  const isDenied = status !== 'granted' && !shouldAsk;
  const problem = isDenied ? DENIED : failure;
  return (
    <View style={[styles.panel, isFull ? layout.fill : { height }]}>
      {problem && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.problem}
        >
          {isFull && (
            <Icon name="camera-off-outline" size={48} color={colors.white} />
          )}
          <Text variant="heading" color={colors.white} align="center">
            {problem.title}
          </Text>
          <Text color={colors.line} align="center" style={styles.message}>
            {problem.message}
          </Text>
          <View style={[layout.wrap, styles.buttons]}>
            {isDenied && (
              <Button
                isSmall
                label="Open Settings"
                onPress={() => Linking.openSettings()}
              />
            )}
            <Button
              isSmall
              kind="outline"
              label="Type the code"
              onPress={() => setIsTyping(true)}
            />
          </View>
        </ScrollView>
      )}
      {!problem && status === 'granted' && (
        <Viewfinder
          closesOnCode={isFull}
          onCode={onCode}
          onLateCode={onLateCode}
          onType={() => setIsTyping(true)}
          onError={error =>
            setFailure({
              title: "The camera isn't available",
              message: error.message,
            })
          }
        />
      )}
      {isTyping && <TypeCodeSheet onClose={() => setIsTyping(false)} />}
    </View>
  );
};

export default CameraPanel;

const styles = StyleSheet.create({
  panel: { overflow: 'hidden', backgroundColor: colors.ink },
  problem: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  message: { maxWidth: 360 },
  buttons: { justifyContent: 'center', marginTop: space.sm },
});
