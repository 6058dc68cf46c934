import { useState } from 'react';
import Text from '../../../../components/display/Text';
import Field from '../../../../components/fields/Field';
import Sheet from '../../../../components/sheets/Sheet';
import {
  createKeyBuffer,
  SCAN_GAP_MS,
  SLOW_SCAN_GAP_MS,
} from '../../../../scanning/keyBuffer';

/** Times a scan, and gives `onPass` the shortest gap between keys that the scanner keeps to. */
const TestScanSheet = ({ onPass, onClose }) => {
  const [text, setText] = useState('');
  const [hasFailed, setHasFailed] = useState(false);
  const [timers] = useState(() =>
    [SCAN_GAP_MS, SLOW_SCAN_GAP_MS].map(gapMs => ({
      gapMs,
      keys: createKeyBuffer(),
    })),
  );

  const change = next => {
    timers.forEach(({ keys, gapMs }) =>
      keys.change({ value: text, text: next, gapMs }),
    );
    setText(next);
  };

  const finish = () => {
    const [passed] = timers.filter(({ keys }) => keys.enter()?.code === text);
    setText('');
    setHasFailed(!passed);
    if (passed) {
      onPass(passed.gapMs);
    }
  };

  return (
    <Sheet title="Test scan" onClose={onClose}>
      <Text>Scan any product's barcode with the scanner now.</Text>
      <Field
        label="Scanned code"
        value={text}
        onChangeText={change}
        onSubmit={finish}
        keepsScans
        error={
          hasFailed &&
          'That was too slow or too short for a scan. Remove any delay between keys in the scanner’s set-up, and try again.'
        }
        showSoftInputOnFocus={false}
        autoFocus
      />
      <Text variant="detail">
        If the code appears and nothing more happens, set the scanner to send
        Enter after each code.
      </Text>
    </Sheet>
  );
};

export default TestScanSheet;
