import { NativeModules } from 'react-native';
import { dependencies } from '../../package.json';

// React Native's mock calls itself version 1000, which sends libraries down their oldest paths.
const [major, minor, patch] = dependencies['react-native']
  .split('.')
  .map(Number);

NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: { major, minor, patch },
});
