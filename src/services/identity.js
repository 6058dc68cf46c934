import {
  getModel,
  getReadableVersion,
  getSystemName,
  getSystemVersion,
  syncUniqueId,
} from 'react-native-device-info';

// Not getUniqueId: on iOS that one is cached where a backup would carry it to another tablet.
export const deviceIdentity = () => syncUniqueId();

export const describeDevice = () =>
  `Amberline ${getReadableVersion()} on ${getModel()}, ${getSystemName()} ${getSystemVersion()}`;
