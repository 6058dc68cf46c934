import { useState } from 'react';
import { Platform, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../components/controls/Button';
import Card from '../../../components/display/Card';
import Heading from '../../../components/display/Heading';
import Text from '../../../components/display/Text';
import Notice from '../../../components/feedback/Notice';
import Field from '../../../components/fields/Field';
import Page from '../../../components/frame/Page';
import Screen from '../../../components/frame/Screen';
import BluetoothProblem from '../../../printing/components/BluetoothProblem';
import { selectSettings } from '../../../redux/slices/settingsSlice';
import { forgetScanner, pairScanner } from '../../../redux/thunks/pairing';
import { saveSettings } from '../../../redux/thunks/saved';
import { SCAN_GAP_MS } from '../../../scanning/keyCapture';
import { colors } from '../../../styles/colors';
import { layout } from '../../../styles/layout';
import TestScanSheet from './components/TestScanSheet';
import useBluetoothCheck from './components/useBluetoothCheck';

const STEPS = [
  'Set the scanner or sled to keyboard (HID) mode, with Enter after each code. Its manual has the set-up barcodes.',
  "Pair it in this device's own Bluetooth settings.",
  'Come back here and make a test scan.',
];

const KEYBOARD_HELP =
  Platform.OS === 'android'
    ? "In this device's Settings, search for “Physical keyboard”, and switch on “Use on-screen keyboard”."
    : "Tap a field, then press the scanner's keyboard button. On most it is a double press of the trigger or the power button; the manual calls it “iOS keyboard toggle”.";

const ScannerScreen = () => {
  const dispatch = useDispatch();
  const { scannerDeviceId, scanGapMs } = useSelector(selectSettings);
  const bluetooth = useBluetoothCheck();
  const [isTesting, setIsTesting] = useState(false);

  return (
    <Screen title="Scanner">
      <Page>
        <BluetoothProblem error={bluetooth.error} />
        {scannerDeviceId !== null && (
          <Card>
            <Notice
              tone="good"
              title="The scanner works"
              detail={
                scanGapMs > SCAN_GAP_MS &&
                'It types slowly, so Amberline now waits longer between keys.'
              }
            />
            <Field
              label="Scanner name"
              value={scannerDeviceId}
              onChangeText={name =>
                dispatch(saveSettings({ scannerDeviceId: name }))
              }
            />
            <View style={layout.wrap}>
              <Button
                isSmall
                kind="danger"
                label="Forget scanner"
                onPress={() => dispatch(forgetScanner())}
              />
            </View>
          </Card>
        )}
        <Heading>Pair a scanner</Heading>
        <Card style={layout.stack}>
          {STEPS.map((step, index) => (
            <View key={step} accessible style={layout.rowTop}>
              <Text variant="strong" color={colors.orangeText}>
                {index + 1}
              </Text>
              <Text style={layout.fill}>{step}</Text>
            </View>
          ))}
          <Button
            icon="barcode-scan"
            label="Make a test scan"
            onPress={() => setIsTesting(true)}
          />
        </Card>
        <Heading>Getting the keyboard back</Heading>
        <Card>
          <Text>
            A paired scanner hides the on-screen keyboard. Quantities have a
            keypad of their own, so you need it only for names and notes.
          </Text>
          <Text>{KEYBOARD_HELP}</Text>
        </Card>
      </Page>
      {isTesting && (
        <TestScanSheet
          onPass={result => dispatch(pairScanner(result))}
          onClose={() => setIsTesting(false)}
        />
      )}
    </Screen>
  );
};

export default ScannerScreen;
