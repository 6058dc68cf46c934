// Finds articles by what a pharmacy has in hand: a drug's name and strength, an NDC, a lot or a recall number.
import { ndcSpellings, toNdc11 } from '@amberline/rules/ndc';
import { containing } from '../database.js';

const STRENGTH = /^(\d{1,4}|\d{0,4}\.\d+)$/;
const START_OF_NDC = /^\d{4,5}-?\d{3}[\d-]*$/;

const PRODUCT_WORDS =
  "CONCAT_WS(' ', name, genericName, brandName, manufacturer)";

const wordsOf = query =>
  query
    .replace(/\b([\d.]+)(mg|mcg|ml|meq)\b/gi, '$1 $2')
    .split(/(?<=\w),? +| +/)
    .filter(Boolean);

// A strength is a whole number: 5 is not in 25, 2.5 or 50.
const having = (text, word) =>
  STRENGTH.test(word)
    ? [
        `(${text} LIKE ? AND ${text} REGEXP ?)`,
        [
          containing(word),
          `(^|[^0-9.])0?${word.replace('.', '[.]')}(?![.]?[0-9])`,
        ],
      ]
    : [`${text} LIKE ?`, [containing(word)]];

/** A condition for `where`. The query is one code, or else each of its words is a code or in a name. */
export const matchingQuery = ({ db, catalog }, query) => {
  const linked = () => db('article_products').select('articleId');

  const hasName = word => either =>
    either.whereRaw(...having('title', word)).orWhereIn(
      'id',
      linked()
        .joinRaw('STRAIGHT_JOIN products ON products.id = productId')
        .whereRaw(...having(PRODUCT_WORDS, word)),
    );

  const hasCode = code => either => {
    const productIds = catalog.match(code).products.map(({ id }) => id);
    either
      .where('recallNumber', 'like', containing(code))
      .orWhereRaw("REPLACE(REPLACE(lotNumbers, '-', ''), ' ', '') LIKE ?", [
        containing(code.replace(/[- ]/g, '') || code),
      ])
      .orWhereIn('id', linked().whereIn('productId', productIds));
    // A notice also names packages that are not in the catalog.
    if (START_OF_NDC.test(code)) {
      for (const ndc of toNdc11(code) ? ndcSpellings(toNdc11(code)) : [code]) {
        either.orWhereRaw('INSTR(CAST(body AS BINARY), ?)', [ndc]);
      }
    }
  };

  const hasWord = word =>
    /\d/.test(word) && !STRENGTH.test(word) && word !== query
      ? either => either.where(hasName(word)).orWhere(hasCode(word))
      : hasName(word);

  return either =>
    either
      .where(all => wordsOf(query).forEach(word => all.where(hasWord(word))))
      .orWhere(hasCode(query.replace(/^(ndc|lot)\b[\s#:]*(?=\w)/i, '')));
};
