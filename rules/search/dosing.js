// How often a product is taken or changed. It tells a 12-hour capsule from a 24-hour one, and is no strength.
import { DOSING_HOURS } from './tables/forms.js';

const HOURS_OF = new Map(
  Object.entries(DOSING_HOURS).flatMap(([hours, ways]) =>
    ways.map(way => [way, Number(hours)]),
  ),
);
const WAYS = [...HOURS_OF.keys()].join('|').replace(/ /g, '[ -]');
// The 24 hours of "14 mg per 24 hr" belong to the strength.
const DOSING = new RegExp(
  `(?:^|[ (])(?<!/ |per )(?:(${WAYS})|(\\d+)[ -]?(?:hr|hour|h))\\b`,
  'g',
);

/** The hours between doses, or null if the lower-case text doesn't say. */
export const dosingHoursOf = text => {
  const [[, way, hours] = []] = text.matchAll(DOSING);
  return way ? HOURS_OF.get(way.replace(/-/g, ' ')) : Number(hours) || null;
};

export const withoutDosing = text => text.replace(DOSING, ' ');
