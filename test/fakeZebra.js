// A Zebra mobile printer behind the `bluetooth` service, behaving as its makers' documents say:
// it takes small writes, replies in fragments, and is silent to ~HS while it has a fault.
import { createWatched } from '../dev/standIns/watched';
import { PrinterError } from '../src/printing/errors';

const COMMAND =
  /^! U1 (getvar|setvar) "([^"]+)"(?: "([^"]+)")?\r\n|^~(HS|JA|PS)|^\^XA.*?\^XZ/s;
const FRAGMENT = /.{1,7}/gs;

// The field of the fake that holds each setting.
const SETTINGS = {
  'device.languages': 'language',
  'head.resolution.in_dpi': 'dpi',
  'media.sense_mode': 'senseMode',
  'media.type': 'mediaType',
};

export const QUICK_TIMING = {
  connectMs: 5000,
  replyMs: 5000,
  labelMs: 10_000,
  pollMs: 1,
};

export const createFakeZebra = (overrides = {}) => {
  const zebra = {
    id: 'AC:3F:A4:00:00:01',
    name: 'ZQ610 Stockroom',
    /** 'bluetooth_off', 'bluetooth_denied' or null. */
    bluetoothProblem: null,
    isOn: true,
    isMute: false,
    isHeadOpen: false,
    labelsOnRoll: Infinity,
    /** The link drops at the first write for which this is true. */
    dropsAt: () => false,
    language: 'hybrid_xml_zpl',
    mediaType: 'label',
    senseMode: 'gap',
    dpi: 203,
    mtu: 23,
    writes: [],
    printed: [],
    onPrint: () => {},
    ...overrides,
  };
  let input = '';
  let buffered = [];
  let isPaperOut = false;
  let isPaused = false;

  const hasFault = () => isPaperOut || zebra.isHeadOpen;

  const printBuffered = () => {
    while (buffered.length > 0 && !isPaused && !hasFault()) {
      if (zebra.labelsOnRoll === 0) {
        isPaperOut = true;
        isPaused = true;
      } else {
        zebra.labelsOnRoll--;
        zebra.printed.push(buffered.shift());
        zebra.onPrint(zebra.printed.at(-1));
      }
    }
  };

  zebra.loadPaper = (labels = Infinity) => {
    zebra.labelsOnRoll = labels;
    isPaperOut = false;
    // Unless told not to, a printer redoes the interrupted label by itself.
    isPaused = buffered.some(label => label.includes('^JZN'));
    printBuffered();
  };

  const systemStatus = () =>
    `${Number(isPaused)},${Number(hasFault())},00000000,0000000${Number(isPaperOut) + 4 * zebra.isHeadOpen},0,00000000,00000000`;

  const hostStatus = () =>
    [
      `030,0,${Number(isPaused)},0203,00${buffered.length},0,0,0,000,0,0,0`,
      '001,0,0,0,0,2,6,0,00000000,1,000',
      '1234,0',
    ]
      .map(record => `\x02${record}\x03\r\n`)
      .join('');

  const obey = ([command, verb, name, value, control]) => {
    if (verb === 'getvar') {
      return `"${name === 'zpl.system_status' ? systemStatus() : zebra[SETTINGS[name]]}"`;
    }
    if (control === 'HS') {
      // A label takes a moment, so the first ~HS after it still finds it buffered.
      const reply = hasFault() ? '' : hostStatus();
      printBuffered();
      return reply;
    }
    if (verb === 'setvar') {
      zebra[SETTINGS[name]] = value;
    } else if (control === 'JA') {
      buffered = [];
    } else if (control === 'PS') {
      isPaused = false;
      printBuffered();
    } else {
      buffered.push(command);
    }
    return '';
  };

  const connect = async (id, { onData }) => {
    if (!zebra.isOn || id !== zebra.id) {
      throw new Error('Device connection failed');
    }
    let isConnected = true;

    const close = async () => {
      isConnected = false;
      input = '';
      printBuffered();
    };

    const write = async text => {
      if (
        !isConnected ||
        !zebra.isOn ||
        zebra.dropsAt(text) ||
        text.length > zebra.mtu - 3
      ) {
        await close();
        throw new Error('Device was disconnected');
      }
      zebra.writes.push(text);
      input += text;
      for (
        let command = COMMAND.exec(input);
        command;
        command = COMMAND.exec(input)
      ) {
        input = input.slice(command[0].length);
        const fragments = obey(command).match(FRAGMENT) ?? [];
        fragments.forEach(fragment =>
          setTimeout(() => !zebra.isMute && onData(fragment)),
        );
      }
    };

    return { mtu: zebra.mtu, write, close };
  };

  const readiness = createWatched();

  zebra.allowBluetooth = () => {
    zebra.bluetoothProblem = null;
    readiness.set();
  };

  zebra.bluetooth = {
    connect,
    onReady: readiness.subscribe,
    ensureReady: async () => {
      if (zebra.bluetoothProblem) {
        throw new PrinterError(zebra.bluetoothProblem);
      }
    },
    scan: ({ onFound }) => {
      onFound({ id: 'speaker', name: 'Counter speaker', services: [] });
      if (zebra.isOn) {
        onFound({
          id: zebra.id,
          name: zebra.name,
          services: ['0000fe79-0000-1000-8000-00805f9b34fb'],
        });
      }
      return () => {};
    },
  };

  return zebra;
};
