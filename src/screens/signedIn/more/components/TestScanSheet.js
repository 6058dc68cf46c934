import { cleanCode } from '@amberline/rules/barcodes';
import { hasSeparator, readGs1 } from '@amberline/rules/gs1';
import noop from 'lodash/noop';
import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import Field from '../../../../components/fields/Field';
import Sheet from '../../../../components/sheets/Sheet';
import useServices from '../../../../hooks/device/useServices';
import useScans, { ScansContext } from '../../../../scanning/hooks/useScans';
import {
  createKeyCapture,
  SCAN_GAP_MS,
  SLOW_SCAN_GAP_MS,
} from '../../../../scanning/keyCapture';

const VERDICTS = {
  tooSlow: {
    tone: 'danger',
    title: 'That was too slow or too short for a scan',
    detail:
      "Remove any delay between keys in the scanner's set-up, and try again.",
  },
  readsCodes: {
    tone: 'info',
    title: 'The scanner is heard',
    detail:
      'Now scan the small square code on a prescription bottle, to check that lots get through.',
  },
  dropsSeparators: {
    tone: 'warning',
    title: "The scanner doesn't mark where a lot ends",
    detail:
      'In its manual, find “GS”, “FNC1” or “group separator”, and set it to type ~ in its place. Then scan that code again.',
  },
  readsLots: { tone: 'good', title: 'Lots and expiry dates get through' },
};

const verdictOn = code => {
  if (hasSeparator(code)) {
    return VERDICTS.readsLots;
  }
  const needsSeparator = readGs1(cleanCode(code)).readings.some(
    ({ lot, serial }) => lot && serial,
  );
  return needsSeparator ? VERDICTS.dropsSeparators : VERDICTS.readsCodes;
};

/** In place of the app's own capture: it tries each gap between keys, and tells of the shortest that works. */
const createTrialCapture = (timings, onResult) => {
  let results = [];
  const captures = [SCAN_GAP_MS, SLOW_SCAN_GAP_MS].map(scanGapMs =>
    createKeyCapture({
      gapMs: () => scanGapMs,
      timings,
      onScan: code => results.push({ code, scanGapMs }),
      onMiss: noop,
    }),
  );
  return {
    focus: noop,
    type: (...keys) => captures.forEach(capture => capture.type(...keys)),
    enter: field => {
      results = [];
      captures.forEach(capture => capture.enter(field));
      onResult(results[0]);
      return true;
    },
  };
};

/** Gives `onPass` the `scanGapMs` that the scanner keeps to, and whether it `sendsSeparators`. */
const TestScanSheet = ({ onPass, onClose }) => {
  const scans = useScans();
  const { timings } = useServices();
  const [text, setText] = useState('');
  const [verdict, setVerdict] = useState(null);

  const judge = useLatestCallback(result => {
    setText('');
    setVerdict(result ? verdictOn(result.code) : VERDICTS.tooSlow);
    if (result) {
      onPass({
        scanGapMs: result.scanGapMs,
        sendsSeparators: hasSeparator(result.code),
      });
    }
  });
  const onTrial = useMemo(
    () => ({ ...scans, capture: createTrialCapture(timings, judge) }),
    [scans, timings, judge],
  );

  return (
    <ScansContext value={onTrial}>
      <Sheet
        title="Test scan"
        onClose={onClose}
        actions={
          <Button
            kind={verdict === VERDICTS.readsLots ? 'main' : 'outline'}
            label="Done"
            onPress={onClose}
          />
        }
      >
        {verdict ? (
          <Notice {...verdict} />
        ) : (
          <Text>Scan any product's barcode with the scanner now.</Text>
        )}
        <Field
          label="Scanned code"
          value={text}
          onChangeText={setText}
          showSoftInputOnFocus={false}
          autoFocus
        />
        <Text variant="detail">
          If the code appears and nothing more happens, set the scanner to send
          Enter after each code.
        </Text>
      </Sheet>
    </ScansContext>
  );
};

export default TestScanSheet;
