import { asReadWhole } from '@amberline/rules/barcodes';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/controls/IconButton';
import Text from '../../components/display/Text';
import useIsForeground from '../../hooks/device/useIsForeground';
import useServices from '../../hooks/device/useServices';
import { colors } from '../../styles/colors';
import { layout, radius, space } from '../../styles/layout';
import { createFrameReader } from '../frameReader';

/** `onCode` and `onLateCode` must stay the same functions. */
const Viewfinder = ({ closesOnCode, onCode, onLateCode, onType, onError }) => {
  const { camera, timings } = useServices();
  const isForeground = useIsForeground();
  const hasTorch = camera.useHasTorch();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCrowded, setIsCrowded] = useState(false);
  const [reader] = useState(() =>
    createFrameReader({
      goneAfterMs: timings.outOfViewMs,
      waitFor2dMs: closesOnCode ? timings.lastLookFor2dMs : timings.waitFor2dMs,
      onCode: code => onCode(asReadWhole(code)),
      onLateCode: code => onLateCode(asReadWhole(code)),
      onCrowded: setIsCrowded,
    }),
  );

  useEffect(() => reader.stop, [reader]);

  return (
    <View style={layout.fill}>
      <camera.Preview
        isActive={isForeground}
        isTorchOn={isTorchOn}
        onFrame={reader.read}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.sights} />
      <View style={styles.controls}>
        <IconButton
          icon="keyboard-outline"
          label="Type the code"
          fill={colors.white}
          onPress={onType}
        />
        <Text
          variant="label"
          color={colors.white}
          align="center"
          aria-live="polite"
          style={styles.hint}
        >
          {isCrowded
            ? 'Several barcodes in view. Move closer.'
            : 'Point at a barcode'}
        </Text>
        <IconButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label="Torch"
          role="switch"
          aria-checked={isTorchOn}
          disabled={!hasTorch}
          fill={isTorchOn ? colors.orange : colors.white}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </View>
  );
};

export default Viewfinder;

const styles = StyleSheet.create({
  sights: {
    flex: 1,
    width: '56%',
    maxWidth: 360,
    maxHeight: 240,
    marginVertical: 'auto',
    alignSelf: 'center',
    transform: [{ scale: 0.85 }],
    borderWidth: 3,
    borderColor: colors.orange,
    borderRadius: radius.sheet,
    pointerEvents: 'none',
  },
  controls: {
    ...layout.row,
    justifyContent: 'space-between',
    padding: space.md,
  },
  hint: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.ink,
  },
});
