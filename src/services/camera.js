import { useEffect, useState } from 'react';
import {
  Camera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

// Kept outside the component, since a new array would rebuild the scanner.
const barcodeFormats = [
  'upc-a',
  'upc-e',
  'ean-13',
  'ean-8',
  'data-matrix',
  'code-128',
  'code-39',
  'itf',
  'qr-code',
];

// The library lists cameras a moment after start, and never says that it found none.
const FIND_CAMERA_MS = 4000;

const STATUSES = { authorized: 'granted', 'not-determined': 'undecided' };

// The library's hook reads the status again when the app returns from Settings.
const usePermission = () => {
  const { status, requestPermission } = useCameraPermission();
  return { status: STATUSES[status] ?? 'denied', request: requestPermission };
};

// Some counter tablets have only a front camera.
const useDevice = () => {
  const back = useCameraDevice('back');
  const front = useCameraDevice('front');
  return back ?? front;
};

const useHasTorch = () => Boolean(useDevice()?.hasTorch);

const Preview = ({ isActive, isTorchOn, onFrame, onError, style }) => {
  const device = useDevice();
  const [isRunning, setIsRunning] = useState(false);
  const [hasUsedTorch, setHasUsedTorch] = useState(false);
  const output = useBarcodeScannerOutput({
    barcodeFormats,
    onBarcodeScanned: barcodes =>
      onFrame(barcodes.map(barcode => barcode.rawValue).filter(Boolean)),
    onError,
  });

  useEffect(() => {
    if (!device) {
      const error = new Error(
        'No camera was found. Use a scanner, or type the code.',
      );
      const timer = setTimeout(() => onError(error), FIND_CAMERA_MS);
      return () => clearTimeout(timer);
    }
  }, [device, onError]);

  if (isTorchOn && !hasUsedTorch) {
    setHasUsedTorch(true);
  }

  if (!device) {
    return null;
  }
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={style}
      device={device}
      isActive={isActive}
      outputs={[output]}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      // Android fails any torch call, even "off", on a camera that isn't running or has no torch.
      torchMode={isRunning && hasUsedTorch ? torchMode : undefined}
      // The whole frame is scanned, so the whole frame is shown.
      resizeMode="contain"
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
};

export const camera = { usePermission, useHasTorch, Preview };
