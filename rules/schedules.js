// DEA schedules, however a portal or a price file spells them: "C-II", "2", "2N", "Schedule II".

export const NOT_CONTROLLED = ['', '0', 'NONE'];

const SCHEDULES = ['CII', 'CIII', 'CIV', 'CV'];

const NUMERALS = { 2: 'II', 3: 'III', 4: 'IV', 5: 'V' };

// DEA's own N marks a non-narcotic, which is in the same schedule.
const SPELLING =
  /^(?:C|SCH|SCHED|SCHEDULE)?[\s.-]*(II|III|IV|V|[2-5])[\s-]?N?$/;

/** One of SCHEDULES, or null if the product is not controlled. Anything else is left as it was written. */
export const readSchedule = written => {
  if (!written) {
    return null;
  }
  const text = written.trim().toUpperCase();
  const [, level] = SPELLING.exec(text) ?? [];
  if (level) {
    return `C${NUMERALS[level] ?? level}`;
  }
  return NOT_CONTROLLED.includes(text) ? null : written;
};

export const isReadableSchedule = written =>
  [null, ...SCHEDULES].includes(readSchedule(written));

export const isScheduleTwo = product =>
  readSchedule(product.deaSchedule) === 'CII';
