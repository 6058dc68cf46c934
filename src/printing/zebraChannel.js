// Commands and replies over a Bluetooth link to a Zebra printer. Every wait has a timeout.
import pTimeout from 'p-timeout';
import { PrinterError } from './errors';

const ZEBRA_GATT = {
  service: '38eb4a80-c570-11e3-9507-0002a5d5c51b',
  write: '38eb4a82-c570-11e3-9507-0002a5d5c51b',
  read: '38eb4a81-c570-11e3-9507-0002a5d5c51b',
};

const ATT_HEADER_BYTES = 3;

const within = (milliseconds, promise) =>
  pTimeout(promise, { milliseconds }).catch(error => {
    throw error instanceof PrinterError
      ? error
      : new PrinterError('unreachable');
  });

export const openChannel = async (bluetooth, deviceId, timing) => {
  let received = '';
  let onReceived = () => {};

  const onData = fragment => {
    received += fragment;
    onReceived();
  };

  await bluetooth.ensureReady();
  const link = await within(
    timing.connectMs,
    bluetooth.connect(deviceId, {
      gatt: ZEBRA_GATT,
      timeout: timing.connectMs,
      onData,
    }),
  );

  const send = async text => {
    const size = link.mtu - ATT_HEADER_BYTES;
    for (let start = 0; start < text.length; start += size) {
      await within(timing.replyMs, link.write(text.slice(start, start + size)));
    }
  };

  /** The reply's match of `pattern`, or undefined if the printer stays silent. */
  const ask = async (command, pattern) => {
    received = '';
    await send(command);
    const reply = new Promise(resolve => {
      onReceived = () =>
        pattern.test(received) && resolve(pattern.exec(received));
      onReceived();
    });
    return pTimeout(reply, { milliseconds: timing.replyMs, message: false });
  };

  return { send, ask, close: () => within(timing.replyMs, link.close()) };
};
