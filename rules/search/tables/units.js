export const STRENGTH_UNITS = {
  '%': '%',
  g: 'g gm gram grams',
  mcg: 'mcg ug',
  meq: 'meq',
  mg: 'mg',
  ml: 'ml',
  unit: 'unit units iu u',
};

export const MG_IN = { g: 1000, mg: 1, mcg: 0.001 };

/** What a strength is given per: 250 mg/5 mL, 14 mg/24 hr. */
export const PER_UNITS = {
  ml: 'ml',
  g: 'g gm gram',
  time: 'h hr hrs hour hours day',
  dose: 'dose act actuation sp',
};

/** After a number, these make it the size of the package: 90ct. */
export const COUNT_WORDS = 'ct count ea each ud uu s';
