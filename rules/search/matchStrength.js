// Compares the numbers in a query with those in a family's name.
import {
  isConcentration,
  isSameAmount,
  isSameConcentration,
} from './amounts.js';
import { strengthsOf, traitsOfFamily } from './family.js';
import { hasSize } from './packages.js';
import { DIFFERENT, EQUIVALENT, SAME, UNSTATED } from './verdicts.js';
import { isPill } from './words.js';

// The 28 of "YASMIN 28" is no strength.
const isStrength = ({ unit, isAlone }) => Boolean(unit) || !isAlone;

const isInName = (typed, family) =>
  strengthsOf(family).some(stated => isSameAmount(typed, stated));

/** As "50 MG/5 ML" is given per 5. */
export const isGivenPer = (volume, family) =>
  strengthsOf(family).some(({ per }) => per?.value === volume);

const isVolume = ({ value, unit }, family) =>
  !unit && isGivenPer(value, family);

const isWeightOfPackage = ({ value }, family) =>
  family.products.some(
    product => product.unit === 'GM' && hasSize(product, value),
  );

/** Whether "10/12.5" gives the strength of each ingredient, and so asks for them all. */
export const hasEveryStrengthTyped = ({ strengths }, family) => {
  const typed = strengths.filter(
    each => !each.isAlone && isInName(each, family),
  );
  return (
    typed.length > 1 &&
    typed.length >= strengthsOf(family).filter(each => !each.isAlone).length
  );
};

export const startsWithTypedStrength = ({ strengths: [typed] }, family) => {
  const stated = typed && strengthsOf(family).find(isStrength);
  return Boolean(stated) && isSameAmount(typed, stated);
};

/** The typed numbers that, for this family, can only be the size of a package. */
export const sizesTyped = ({ sizes, numbers }, family) =>
  sizes.concat(
    numbers
      .filter(typed => !isInName(typed, family) && !isVolume(typed, family))
      .map(({ value }) => value),
  );

export const compareStrength = ({ strengths, numbers }, family) => {
  if (strengths.length + numbers.length === 0) {
    return SAME;
  }
  if (
    strengths.some(isConcentration) &&
    traitsOfFamily(family).forms.some(isPill)
  ) {
    return DIFFERENT;
  }

  // Each typed number uses up one of the name's, so 10/10 is not 2.5-10.
  const left = [...strengthsOf(family)];
  const take = (typed, isSame) => {
    const at = left.findIndex(stated => isSame(typed, stated));
    return at === -1 ? undefined : left.splice(at, 1)[0];
  };

  const verdicts = strengths.map((typed, at) => {
    const same = take(typed, isSameAmount);
    if (same) {
      // A name that says only "100 MG" leaves open whether that is in 60 mL.
      return isConcentration(typed) && same.isAlone && !isConcentration(same)
        ? UNSTATED
        : SAME;
    }
    // The 5 of "400/5" is the volume. A first number never is.
    if (at > 0 && isVolume(typed, family)) {
      return SAME;
    }
    if (take(typed, isSameConcentration)) {
      return EQUIVALENT;
    }
    return strengthsOf(family).some(isStrength) ? DIFFERENT : UNSTATED;
  });

  // A number that could have been the strength that is left over is not taken for a size.
  const contradicts = typed =>
    typed.unit === 'g'
      ? left.some(isStrength) &&
        strengths.length === 0 &&
        !isWeightOfPackage(typed, family)
      : strengths[0]?.isAlone &&
        left.some(({ isAlone }) => !isAlone) &&
        !isVolume(typed, family);
  const strays = numbers.filter(typed => !take(typed, isSameAmount));
  return strays.some(contradicts) ? DIFFERENT : Math.max(SAME, ...verdicts);
};
