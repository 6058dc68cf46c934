// Decides what each name in a query stands for in this catalog.
import { MIN_SEARCH_LENGTH } from '../limits.js';
import { brandsBegun, brandsSpeltOut, stockedBrands } from './brands.js';
import { lookUpName, SHORTEST_WHOLE_NAME } from './realNames.js';
import { expansionOf, expansionsOf, spellingsOf } from './spelling.js';
import { FORM_CODES } from './tables/forms.js';
import {
  ADDED_INGREDIENT_MARKS,
  EVERYDAY_WORDS,
  GRADES,
  OTHER_NAMES,
} from './tables/ingredients.js';
import { fullWord, isMineral, isSalt, listed, saltsStarting } from './words.js';

/**
 * @typedef {object} Term
 * @property {string} typed
 * @property {string} word - The same in full, or as corrected.
 * @property {boolean} isCorrected
 * @property {string[]} suggestions - What may have been meant by a word that is unknown.
 * @property {Set<string>} words - The catalog's words that it may stand for.
 * @property {Brand[]} brands - Those whose name it begins.
 * @property {boolean} addsIngredient - It is a mark such as DM.
 * @property {string[]} codedForms - What it stands for if it is a price file's code.
 * @property {boolean} isJoined
 * @property {boolean} isAside
 * @property {boolean} isTradeName - The drug names have it as a brand, and it is typed whole.
 * @property {boolean} isRealName - It is known to name a drug, stocked or not.
 * @property {boolean} namesDrug - To pass over it would be to answer with another drug.
 * @property {boolean} isHarmless - It is known to name no drug, as a colour or a maker doesn't.
 * @property {object[]} phrases - The names, generic names, brands and makers that have it.
 * @property {Set<string>} texts - The texts of those that are not names.
 */

// Anything shorter is the start of too many drugs to be taken for one.
const SHORTEST_DRUG_WORD = 4;
// Beside another word, two letters are a mark such as DS, not the start of a word.
const SHORTEST_START = 3;

const MARKS = listed(ADDED_INGREDIENT_MARKS);
const EVERYDAY = listed(EVERYDAY_WORDS);
const GRADE_WORDS = listed(GRADES);
const FORMS_OF_CODE = new Map(Object.entries(FORM_CODES));
const OTHER_NAMES_OF = new Map(Object.entries(OTHER_NAMES));

const wholeWordsFor = (index, word) =>
  [word, ...listed(OTHER_NAMES_OF.get(word))].filter(index.has);

const wordsBegunBy = (index, { names }, typed) => {
  const word = fullWord(typed);
  const isAbbreviation = word !== typed && !isSalt(word);
  const shortest = names.length === 1 ? MIN_SEARCH_LENGTH : SHORTEST_START;
  if (isAbbreviation || typed.length < shortest) {
    return [];
  }
  // A query begins with its drug, so there "hydro" is not the start of hydrochloride.
  const isOutOfPlace = other =>
    typed === names[0].typed && isSalt(other) && !isMineral(other);
  return index
    .wordsStarting(typed)
    .filter(other => !GRADE_WORDS.includes(other) && !isOutOfPlace(other));
};

const startsCombination = ({ names: [first, second] }, typed) =>
  first.typed === typed && Boolean(second?.isJoined);

// As the "trom" of "ketorolac trom" does.
const startsSalt = ({ names: [first] }, typed) =>
  typed !== first.typed &&
  !isMineral(first.word) &&
  typed.length >= SHORTEST_START &&
  saltsStarting(typed).length > 0;

const readTerm = ({ index, drugNames }, query, name) => {
  const { typed, isJoined, isAside } = name;
  const word = fullWord(typed);
  const { tradeNames, isWholeName, isRealName } = lookUpName(
    drugNames,
    query,
    word,
  );

  // A real name begins only its own ingredient: Prometh is promethazine, but Soma is not somatropin.
  const mayBegin = other =>
    !isWholeName ||
    tradeNames.some(({ ingredients }) => ingredients.includes(other));
  const words = wholeWordsFor(index, word).concat(
    wordsBegunBy(index, query, typed).filter(mayBegin),
  );
  const isIngredient = words.some(
    each =>
      index.isUsedIn('genericName', each) &&
      !(isSalt(each) && startsSalt(query, typed)),
  );

  const typedWords = [word, ...query.names.map(each => each.word)];
  const brands =
    [
      brandsSpeltOut(tradeNames, typedWords),
      words.length === 0 ? brandsBegun(tradeNames) : [],
      isIngredient ? [] : stockedBrands(index, word),
    ].find(found => found.length > 0) ?? [];

  const isEveryday = EVERYDAY.includes(word);
  const isOneOfSeveral =
    isJoined || startsCombination(query, typed) || MARKS.includes(word);
  const isDrugWord =
    word.length >= SHORTEST_DRUG_WORD &&
    (isIngredient || isWholeName || brands.length > 0);
  return {
    typed,
    word,
    isCorrected: false,
    suggestions: [],
    words: new Set(words),
    brands,
    addsIngredient: MARKS.includes(word),
    codedForms: listed(FORMS_OF_CODE.get(typed)),
    isJoined,
    isAside,
    isTradeName:
      isWholeName &&
      !isIngredient &&
      tradeNames.length > 0 &&
      brands.length > 0,
    isRealName,
    namesDrug:
      brands.some(brand => brand.words.length > 1) ||
      (!isEveryday && (isOneOfSeveral || isDrugWord)),
    isHarmless: isEveryday || index.isUsedIn('manufacturer', word),
  };
};

const readUnknown = (sources, query, name, term) => {
  const { index, drugNames } = sources;
  const { typed, isJoined } = name;

  // Only a whole line from a price file, with more than a strength, is read as contracted. So
  // many real names read that way (ACTH, Tham) that it takes the drug names to tell them apart.
  const mayBeContracted =
    drugNames.areLoaded() &&
    name === query.names[0] &&
    query.strengths.length > 0 &&
    query.traits.forms.length + query.sizes.length > 0;
  const { correction, suggestions } = spellingsOf(index, typed);
  const meant = correction ?? (mayBeContracted && expansionOf(index, typed));
  if (meant) {
    return {
      ...readTerm(sources, query, { ...name, typed: meant }),
      typed,
      isCorrected: true,
    };
  }

  const looksLikeDrug =
    typed.length >= SHORTEST_WHOLE_NAME &&
    suggestions.some(word => index.isUsedIn('genericName', word));
  return {
    ...term,
    suggestions,
    // The first ingredient settles which drug a contracted second one is.
    words: new Set(isJoined ? expansionsOf(index, typed) : []),
    namesDrug: term.namesDrug || looksLikeDrug,
  };
};

/** With no drug names to say otherwise, a word that the catalog lacks may be a drug that it lacks. */
const mayBeUnstocked = ({ drugNames }, query, term) =>
  !term.isHarmless &&
  (term.isRealName || !drugNames.areLoaded()) &&
  term.typed.length >=
    (term.typed === query.names[0].typed
      ? SHORTEST_DRUG_WORD
      : SHORTEST_WHOLE_NAME);

// "iron" is not the start of Ironshore, nor is the D of Claritin-D a maker's initial.
const makersWith = (index, term, mayBeStart) =>
  term.addsIngredient
    ? []
    : index.phrasesWith(
        ['manufacturer'],
        mayBeStart && !term.namesDrug ? [...term.words] : [term.word],
      );

const withPhrases = (index, term, isAlone) => {
  // On its own, a word is a maker only if it is that whole word and no drug's name.
  const makers =
    isAlone && term.brands.length > 0 ? [] : makersWith(index, term, !isAlone);
  // The D of Claritin-D is not that of a multivitamin's vitamin D.
  const fields = term.addsIngredient
    ? ['brandName']
    : ['genericName', 'brandName'];
  const names = index.phrasesWith(['name'], [...term.words]);
  const others = index.phrasesWith(fields, [...term.words]).concat(makers);
  return {
    phrases: names.concat(others),
    texts: new Set(others.map(({ text }) => text)),
    ...term,
  };
};

export const isInNameOf = (family, { words }) =>
  family.words.some(word => words.has(word));

/** `sources` are the name `index` and the `drugNames`. A word that either knows is never corrected. */
export const readTerms = (sources, query) =>
  query.names
    .map(name => {
      const term = readTerm(sources, query, name);
      return term.words.size > 0 || term.isRealName
        ? term
        : readUnknown(sources, query, name, term);
    })
    .map(term =>
      term.words.size === 0 && mayBeUnstocked(sources, query, term)
        ? { ...term, namesDrug: true }
        : term,
    )
    .map(term => withPhrases(sources.index, term, query.names.length === 1));
