// Tells a keyboard scanner from a person. It hears the keys of every field, so a scan that a change
// of focus splits is still one scan. Whatever a scanner sends ends in `onScan` or `onMiss`.
//
//   idle ──key──▶ in a run ──Enter──▶ a scan, a miss or typing
//                     └──silence────▶ a miss or typing
import { cleanCode } from '@amberline/rules/barcodes';
import { startsWithGtin } from '@amberline/rules/gs1';
import { toGtin } from '@amberline/rules/gtin';

export const SCAN_GAP_MS = 100;
export const SLOW_SCAN_GAP_MS = 250;

const SHORTEST_SCAN = 6;

// A person pauses at nearly every key, and Bluetooth only now and then.
const KEYS_PER_PAUSE = 4;

/**
 * @typedef {object} Run - Keys that came close together.
 * @property {string} text
 * @property {number} events - How many deliveries they came in.
 * @property {number} pauses - How many gaps between those were too long for a scanner.
 * @property {Map} undos - By field, what takes them out again.
 * @property {boolean} mayLackStart - They began just after the focus came, or after a run that was given up.
 * @property {boolean} isSplit - The focus moved in the middle of them.
 * @property {boolean} isUnseen - Some went into a field that nobody can see.
 */

const isFast = run => run.pauses * KEYS_PER_PAUSE <= run.events;

const looksScanned = run => isFast(run) && run.text.length >= SHORTEST_SCAN;

// Keys are lost while the focus moves, and what is left could be another product's code. A GTIN's
// check digit shows that the start is there, but vouches for nothing after it.
const isWhole = run => {
  const code = cleanCode(run.text);
  if (code.length >= 12 && toGtin(code)) {
    return true;
  }
  return !run.isSplit && (!run.mayLackStart || startsWithGtin(code));
};

/** `gapMs()` is the longest that a scanner takes between keys. */
export const createKeyCapture = ({ gapMs, timings, onScan, onMiss }) => {
  let run = null;
  let isStartInDoubt = false;
  // Timers and not the clock: keys that queue up behind a busy screen still come before them.
  let runTimer;
  let doubtTimer;

  const doubtStartsFor = ms => {
    isStartInDoubt = true;
    clearTimeout(doubtTimer);
    doubtTimer = setTimeout(() => {
      isStartInDoubt = false;
    }, ms);
  };

  const endRun = () => {
    const ended = run;
    run = null;
    clearTimeout(runTimer);
    return ended;
  };

  const takeBack = ended => ended.undos.forEach(undo => undo());

  const giveUp = () => {
    const ended = endRun();
    if (ended.isUnseen || (ended.isSplit && looksScanned(ended))) {
      takeBack(ended);
      onMiss();
    }
    // It may have been the start of a code, whose rest is still to come.
    if (ended.isUnseen || /^\W?\d+$/.test(ended.text) || looksScanned(ended)) {
      doubtStartsFor(timings.keyStallMs);
    }
  };

  const pause = () => {
    run.pauses++;
    runTimer = setTimeout(
      giveUp,
      looksScanned(run) ? timings.keyStallMs : timings.keyHiccupMs,
    );
  };

  const startRun = field => ({
    text: '',
    events: 0,
    pauses: 0,
    undos: new Map(),
    firstField: field,
    mayLackStart: isStartInDoubt,
    isSplit: false,
    isUnseen: false,
  });

  const hear = (field, keys) => {
    run ??= startRun(field);
    isStartInDoubt = false;
    run.text += keys;
    run.events++;
    run.isSplit ||= field !== run.firstField;
    run.isUnseen ||= Boolean(field.isUnseen && keys);
  };

  /** `keys` have gone into `field`, and `undo` takes them out. Nobody means to type in a field that `isUnseen`. */
  const type = (field, keys, undo) => {
    // Only a person deletes.
    if (keys === '') {
      endRun();
      return;
    }
    hear(field, keys);
    run.undos.set(field, run.undos.get(field) ?? undo);
    clearTimeout(runTimer);
    runTimer = setTimeout(pause, gapMs());
  };

  /** A field has taken the focus. */
  const focus = () => {
    if (run) {
      run.isSplit = true;
    } else {
      doubtStartsFor(gapMs());
    }
  };

  /** Answers whether the Enter was a scanner's. */
  const enter = field => {
    hear(field, '');
    const ended = endRun();
    const isCutShort = isFast(ended) && (ended.mayLackStart || ended.isSplit);
    if (!looksScanned(ended) && !isCutShort && !ended.isUnseen) {
      return false;
    }
    takeBack(ended);
    if (looksScanned(ended) && isWhole(ended)) {
      onScan(ended.text);
    } else {
      onMiss();
    }
    return true;
  };

  const stop = () => {
    endRun();
    clearTimeout(doubtTimer);
    isStartInDoubt = false;
  };

  return { focus, type, enter, stop };
};
