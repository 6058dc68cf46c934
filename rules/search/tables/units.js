export const STRENGTH_UNITS = {
  '%': '%',
  g: 'g gm gram grams',
  mcg: 'mcg ug',
  meq: 'meq',
  mg: 'mg',
  ml: 'ml',
  unit: 'unit units unt unts iu u',
};

export const MG_IN = { g: 1000, mg: 1, mcg: 0.001 };

/** Units by the thousand or million: "50k", and a price file's "100MU". */
export const MULTIPLES = { k: 1000, mu: 1000, mmu: 1e6, million: 1e6 };

/** What a strength is given per: 250 mg/5 mL, 14 mg/24 hr. */
export const PER_UNITS = {
  ml: 'ml',
  g: 'g gm gram',
  time: 'h hr hrs hour hours d day days',
  dose: 'dose act actuat actuation inh puff scoop sp spray vial vil',
};

/** After a number, these make it the size of the package: 90ct. */
export const COUNT_WORDS = 'ct count ea each ud uu s x';
