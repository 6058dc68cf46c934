// The LabelPrinter for Zebra mobile printers. One label is in flight at a time, with the
// printer's status checked before and after it, so the caller always knows which label failed.
import { pause } from '../utils/time';
import { PrinterError } from './errors';
import { openChannel } from './zebraChannel';

const TIMING = {
  connectMs: 15_000,
  replyMs: 3000,
  labelMs: 20_000,
  pollMs: 100,
};

// What a printer must be set to. `fixes` are the values that put it right.
const REQUIREMENTS = [
  {
    code: 'wrong_language',
    setting: 'device.languages',
    isMet: language => language.includes('zpl'),
    fixes: { 'device.languages': 'zpl' },
  },
  {
    code: 'wrong_media',
    setting: 'media.type',
    isMet: type => type !== 'journal',
    fixes: { 'media.type': 'label', 'media.sense_mode': 'gap' },
  },
];

const PAPER_OUT = 0x1;
const HEAD_OPEN = 0x4;

const END_OF_RECORD = '\x03';
const TWO_RECORDS_OF_THREE = new RegExp(
  `(.*?)${END_OF_RECORD}(.*?)${END_OF_RECORD}.*?${END_OF_RECORD}`,
  's',
);

const hasFlag = (flags, flag) => Math.floor(flags / flag) % 2 === 1;

export const createZebraPrinter = (bluetooth, timing = TIMING) => {
  let channel = null;

  const getSetting = async name => {
    const reply = await channel.ask(`! U1 getvar "${name}"\r\n`, /"([^"]*)"/);
    if (!reply) {
      throw new PrinterError('unreachable');
    }
    return reply[1];
  };

  const changeSettings = async values => {
    for (const [name, value] of Object.entries(values)) {
      await channel.send(`! U1 setvar "${name}" "${value}"\r\n`);
    }
  };

  const checkStatus = async () => {
    const [paused, , , errors] = (await getSetting('zpl.system_status')).split(
      ',',
    );
    const flags = parseInt(errors, 16);
    if (hasFlag(flags, HEAD_OPEN) || hasFlag(flags, PAPER_OUT)) {
      throw new PrinterError(
        hasFlag(flags, HEAD_OPEN) ? 'head_open' : 'out_of_paper',
      );
    }
    return { isPaused: paused === '1' };
  };

  // ~HS gets no reply while paper is out, so silence here only means "not yet".
  const isDrained = async () => {
    const records = await channel.ask('~HS', TWO_RECORDS_OF_THREE);
    const formatsBuffered = Number(records?.[1].split(',')[4]);
    const labelsRemaining = Number(records?.[2].split(',')[8]);
    return formatsBuffered === 0 && labelsRemaining === 0;
  };

  const untilPrinted = async () => {
    const deadline = Date.now() + timing.labelMs;
    while (Date.now() < deadline) {
      await checkStatus();
      if (await isDrained()) {
        return checkStatus();
      }
      await pause(timing.pollMs);
    }
    throw new PrinterError('unreachable');
  };

  /** Answers `{ dpi }`. `fix` is the code of a wrong setting to put right. That lasts, so ask the user first. */
  const connect = async (deviceId, { fix } = {}) => {
    channel = await openChannel(bluetooth, deviceId, timing);
    for (const { code, setting, isMet, fixes } of REQUIREMENTS) {
      if (code === fix) {
        await changeSettings(fixes);
      }
      if (!isMet(await getSetting(setting))) {
        throw new PrinterError(code);
      }
    }
    // Drops whatever is left of a label that failed, before anything can resume it.
    await channel.send('~JA');
    if ((await checkStatus()).isPaused) {
      await channel.send('~PS');
    }
    return {
      dpi: (await getSetting('head.resolution.in_dpi')) === '300' ? 300 : 203,
    };
  };

  const printLabel = async zpl => {
    await checkStatus();
    try {
      await channel.send(zpl);
      await untilPrinted();
    } catch (error) {
      // A printer with a fault doesn't tell whether the label got out before it.
      throw error instanceof PrinterError
        ? new PrinterError(error.code, { mayHavePrinted: true })
        : error;
    }
  };

  // Closing a link that has already dropped fails, which does no harm.
  const disconnect = async () => {
    await Promise.allSettled([channel?.close()]);
    channel = null;
  };

  return { connect, printLabel, disconnect };
};
