import { asReadWhole } from '@amberline/rules/barcodes';
import { hasSeparator } from '@amberline/rules/gs1';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import useServices from '../../hooks/device/useServices';
import { selectSettings } from '../../redux/slices/settingsSlice';
import { saveSettings } from '../../redux/thunks/saved';
import { showToast } from '../../utils/toast';
import { ScansContext } from '../hooks/useScans';
import useSignal from '../hooks/useSignal';
import { createKeyCapture } from '../keyCapture';
import { createScannerFocus } from '../scannerFocus';
import { createScanRouter } from '../scanRouter';
import ScanCatcher from './ScanCatcher';

const ScansProvider = ({ children }) => {
  const store = useStore();
  const { timings } = useServices();
  const signal = useSignal();

  const onMiss = useLatestCallback(() => {
    signal('unknown');
    showToast({
      tone: 'danger',
      title: 'That scan did not come through. Scan it again.',
      detail: 'If it keeps happening, make a test scan under More, Scanner.',
    });
  });

  const [scans] = useState(() => {
    const router = createScanRouter();
    const settings = () => selectSettings(store.getState());
    const onScan = code => {
      if (hasSeparator(code) && !settings().sendsSeparators) {
        store.dispatch(saveSettings({ sendsSeparators: true }));
      }
      router.fromKeyboard(
        settings().sendsSeparators ? asReadWhole(code) : code,
      );
    };
    return {
      router,
      focus: createScannerFocus(timings),
      capture: createKeyCapture({
        gapMs: () => settings().scanGapMs,
        timings,
        onScan,
        onMiss,
      }),
    };
  });

  useEffect(() => scans.capture.stop, [scans]);

  return (
    <ScansContext value={scans}>
      <ScanCatcher />
      {children}
    </ScansContext>
  );
};

export default ScansProvider;
