import pTimeout from 'p-timeout';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import { PrinterError } from '../printing/errors';

const ANDROID_12 = 31;
const WANTED_MTU = 185;
const DEFAULT_MTU = 23;

// On iOS the state stays unknown until the user has answered the permission prompt.
const STATE_TIMEOUT_MS = 60_000;

const STATE_PROBLEMS = {
  [State.PoweredOff]: 'bluetooth_off',
  [State.Unauthorized]: 'bluetooth_denied',
  [State.Unsupported]: 'bluetooth_missing',
};

const androidPermissions = () => {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
};

// On iOS a denial is one of the radio's states.
const isDeniedOnAndroid = async () => {
  if (Platform.OS !== 'android') {
    return false;
  }
  const granted = await Promise.all(
    androidPermissions().map(permission =>
      PermissionsAndroid.check(permission),
    ),
  );
  return granted.includes(false);
};

export const createBluetooth = () => {
  // Made on first use, since making it is what shows iOS's permission prompt.
  let made;
  const manager = () => (made ??= new BleManager());

  const settledState = async () => {
    let subscription;
    const settled = new Promise(resolve => {
      const onState = state =>
        state !== State.Unknown && state !== State.Resetting && resolve(state);
      subscription = manager().onStateChange(onState, true);
    });
    const state = await pTimeout(settled, {
      milliseconds: STATE_TIMEOUT_MS,
      fallback: () => State.PoweredOff,
    });
    subscription.remove();
    return state;
  };

  const findProblem = async () =>
    (await isDeniedOnAndroid())
      ? 'bluetooth_denied'
      : STATE_PROBLEMS[await settledState()];

  const ensureReady = async () => {
    if (Platform.OS === 'android') {
      await PermissionsAndroid.requestMultiple(androidPermissions());
    }
    const problem = await findProblem();
    if (problem) {
      throw new PrinterError(problem);
    }
  };

  /** Tells `listener` once the user has allowed Bluetooth or switched it on. Answers with a function that stops. */
  const onReady = listener => {
    // This must not ask: Android's prompt itself takes the app to the background and back.
    const check = async () => {
      if (!(await findProblem())) {
        listener();
      }
    };
    const subscriptions = [
      manager().onStateChange(check),
      AppState.addEventListener('change', check),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  };

  /** Unfiltered, since a Zebra doesn't advertise its printing service. Answers with a function that stops. */
  const scan = ({ onFound, onError }) => {
    const fail = error =>
      onError(
        new PrinterError(
          error.errorCode === BleErrorCode.LocationServicesDisabled
            ? 'location_off'
            : 'bluetooth_off',
        ),
      );
    manager()
      .startDeviceScan(null, null, (error, device) =>
        error
          ? fail(error)
          : onFound({
              id: device.id,
              name: device.localName ?? device.name,
              services: device.serviceUUIDs ?? [],
            }),
      )
      .catch(fail);
    return () => Promise.allSettled([manager().stopDeviceScan()]);
  };

  const openLink = async (id, { gatt, onData }) => {
    const device =
      await manager().discoverAllServicesAndCharacteristicsForDevice(id);
    if (
      !(await device.services()).some(service => service.uuid === gatt.service)
    ) {
      throw new PrinterError('not_a_printer');
    }
    // The monitor ends by itself, with an error, when the link does. The next write reports that.
    device.monitorCharacteristicForService(
      gatt.service,
      gatt.read,
      (_error, reply) => reply?.value && onData(atob(reply.value)),
    );
    return {
      mtu: Math.min(device.mtu || DEFAULT_MTU, WANTED_MTU),
      write: text =>
        device.writeCharacteristicWithResponseForService(
          gatt.service,
          gatt.write,
          btoa(text),
        ),
      close: () => manager().cancelDeviceConnection(id),
    };
  };

  const connect = async (id, { timeout, ...options }) => {
    await manager().connectToDevice(id, { timeout, requestMTU: WANTED_MTU });
    try {
      return await openLink(id, options);
    } catch (error) {
      await Promise.allSettled([manager().cancelDeviceConnection(id)]);
      throw error;
    }
  };

  return { ensureReady, onReady, scan, connect };
};
