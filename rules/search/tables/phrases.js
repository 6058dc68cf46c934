/** What a pharmacy says, and the same thing in a catalog's words. */
export const PHRASES = {
  'amphet salts': 'dextroamphetamine/amphetamine',
  'amphetamine salts': 'dextroamphetamine/amphetamine',
  b12: 'cyanocobalamin',
  'dose pack': 'dosepak',
  'dose pak': 'dosepak',
  'double strength': 'ds',
  'dr reddy': 'reddy',
  'dr reddys': 'reddy',
  feso4: 'ferrous sulfate',
  'film coated': 'coated',
  kcl: 'potassium chloride',
  nacl: 'sodium chloride',
  'normal saline': 'sodium chloride 0.9%',
  'peg 3350': 'polyethylene glycol 3350',
  'pen vk': 'penicillin vk',
  'usp units': 'units',
  'vit b12': 'cyanocobalamin',
  'vitamin b12': 'cyanocobalamin',
  'z pack': 'azithromycin 250 mg tablet',
  'z pak': 'azithromycin 250 mg tablet',
};

/** Strengths that a catalog's name gives in letters. */
export const LETTERED_STRENGTHS = [
  { words: ['sulfamethoxazole', 'ds'], strength: '800-160 mg' },
  { words: ['sulfamethoxazole', 'ss'], strength: '400-80 mg' },
];
