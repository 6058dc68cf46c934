// Compares the numbers in a query with those in a family's name.
import matches from 'lodash/matches.js';
import sumBy from 'lodash/sumBy.js';
import {
  isConcentration,
  isSameAmount,
  isSameConcentration,
} from './amounts.js';
import { ingredientsOf, strengthsOf, traitsOfFamily } from './family.js';
import { hasSize } from './packages.js';
import { DIFFERENT, EQUIVALENT, SAME, UNSTATED } from './verdicts.js';
import { isPill } from './words.js';

// The 28 of "YASMIN 28" is no strength.
const isStrength = ({ unit, isAlone }) => Boolean(unit) || !isAlone;

const isSolid = form => isPill(form) || form === 'suppository';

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

// The 7-7-7 of "ALYACEN 7-7-7" counts days, so once it is typed it contradicts no strength.
const isNamedByNumbers = (numbers, family) =>
  strengthsOf(family).every(({ unit }) => !unit) &&
  numbers.filter(each => !each.isAlone && isInName(each, family)).length > 1;

// As with mixed amphetamine salts, whose name gives only their total.
const addUpToTheStrength = (strengths, family) =>
  strengths.length > 1 &&
  strengthsOf(family).length === 1 &&
  ingredientsOf(family).length > 1 &&
  isInName({ ...strengths[0], value: sumBy(strengths, 'value') }, family);

/** Whether "10/12.5" gives the strength of each ingredient, and so asks for them all. */
export const hasEveryStrengthTyped = ({ strengths }, family) => {
  if (strengths.length < 2) {
    return false;
  }
  const typed = strengths.filter(
    each => !each.isAlone && isInName(each, family),
  );
  return (
    typed.length > 1 &&
    typed.length >= strengthsOf(family).filter(each => !each.isAlone).length
  );
};

/** The 70/30 of "70/30 100 units/ml" is no size, so a name without it leaves a doubt. */
export const lacksTypedMix = ({ numbers }, family) =>
  numbers.some(typed => !typed.isAlone && !isInName(typed, family));

export const startsWithTypedStrength = ({ strengths: [typed] }, family) => {
  const stated = typed && strengthsOf(family).find(isStrength);
  return (
    Boolean(stated) &&
    (isSameAmount(typed, stated) ||
      (typed.unit === stated.unit && isSameConcentration(typed, stated)))
  );
};

/** The typed numbers that, for this family, can only be the size of a package. */
export const sizesTyped = ({ sizes, numbers }, family) =>
  numbers.length === 0
    ? sizes
    : sizes.concat(
        numbers
          .filter(typed => !isInName(typed, family) && !isVolume(typed, family))
          .map(({ value }) => value),
      );

/** Each typed number uses up one of the name's that are `left`, so 10/10 is not 2.5-10. */
const take = (left, typed, isSame) => {
  const same = left.filter(stated => isSame(typed, stated));
  const taken = same.find(isStrength) ?? same[0];
  return taken && left.splice(left.indexOf(taken), 1)[0];
};

/** The verdict on the typed strength in the place `at`. */
const compareOne = ({ strengths, numbers, sizes }, at, family, left) => {
  const typed = strengths[at];
  const same = take(left, typed, isSameAmount);
  // A name that says only "100 MG" leaves open whether that is in 60 mL.
  const isOpen =
    same?.isAlone && isConcentration(typed) && !isConcentration(same);
  // The 5 of "400/5" is the volume. A first number never is.
  if ((same && !isOpen) || (at > 0 && isVolume(typed, family))) {
    return SAME;
  }
  if (take(left, typed, isSameConcentration)) {
    // 0.4 mL of 100 mg/mL is 40 mg/0.4 mL exactly.
    return sizes.some(size => isGivenPer(size, family)) ? SAME : EQUIVALENT;
  }
  if (
    isOpen ||
    !strengthsOf(family).some(isStrength) ||
    isNamedByNumbers(numbers, family)
  ) {
    return UNSTATED;
  }
  if (at === 0 || left.some(isStrength)) {
    return DIFFERENT;
  }
  const isSaidAgain =
    (typed.isAlone ? ingredientsOf(family).length === 1 : at > 1) &&
    strengths.slice(0, at).some(matches(typed));
  if (isSaidAgain) {
    return SAME;
  }
  // A mix of enzymes is named by its first, and a contraceptive's name leaves out its iron.
  if (typed.unit === 'unit' && !typed.isAlone) {
    return EQUIVALENT;
  }
  return at > 1 && at < ingredientsOf(family).length ? UNSTATED : DIFFERENT;
};

/** A number that could have been the strength that is left over is not taken for a size. */
const contradicts = ({ strengths }, stray, family, left) =>
  stray.unit === 'g'
    ? left.some(isStrength) &&
      strengths.length === 0 &&
      !isWeightOfPackage(stray, family)
    : strengths[0]?.isAlone &&
      left.some(({ isAlone }) => !isAlone) &&
      !isVolume(stray, family);

/** "0.1% (0.75 mg)" is not "0.1% (0.25 mg)". */
const isRestatedOtherwise = (typed, family, left) =>
  !typed.per &&
  !isInName(typed, family) &&
  left.some(({ unit, per }) => unit === typed.unit && !per);

export const compareStrength = (query, family) => {
  const { strengths, numbers, restated } = query;
  if (strengths.length + numbers.length === 0) {
    return SAME;
  }
  if (
    strengths.some(isConcentration) &&
    traitsOfFamily(family).forms.some(isSolid)
  ) {
    return DIFFERENT;
  }
  if (addUpToTheStrength(strengths, family)) {
    return EQUIVALENT;
  }

  const left = [...strengthsOf(family)];
  const verdicts = strengths.map((_typed, at) =>
    compareOne(query, at, family, left),
  );
  const strays = numbers.filter(typed => !take(left, typed, isSameAmount));
  if (
    strays.some(stray => contradicts(query, stray, family, left)) ||
    restated.some(typed => isRestatedOtherwise(typed, family, left))
  ) {
    return DIFFERENT;
  }
  return Math.max(lacksTypedMix(query, family) ? UNSTATED : SAME, ...verdicts);
};
