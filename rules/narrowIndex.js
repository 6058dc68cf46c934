// With these drugs a small change in dose harms, so a patient is usually kept on one maker's product.
const INGREDIENTS = [
  'carbamazepine',
  'cyclosporine',
  'digoxin',
  'divalproex',
  'ethosuximide',
  'everolimus',
  'flecainide',
  'levothyroxine',
  'liothyronine',
  'lithium',
  'phenobarbital',
  'phenytoin',
  'procainamide',
  'sirolimus',
  'tacrolimus',
  'theophylline',
  'thyroid',
  'valproate',
  'valproic',
  'warfarin',
];

/** Whether the product has a narrow therapeutic index. Ointments and eye drops, whose strength is a percentage, don't. */
export const hasNarrowIndex = ({ name, genericName }) =>
  !name.includes('%') &&
  `${name} ${genericName}`
    .toLowerCase()
    .split(/[^a-z]+/)
    .some(word => INGREDIENTS.includes(word));
