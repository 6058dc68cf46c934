import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import startCase from 'lodash/startCase';
import without from 'lodash/without';

// A long list repeats the name, so that it is never far above a row.
const ROWS_PER_CARD = 10;

const AS_TYPED = { title: 'Other matches' };

/** Why rows are listed that aren't plainly what was typed, as a ResultNote's props. */
const reasonFor = ({ brand, differences, unstated, isCombination }) => {
  // A salt may be a brand's, and so not typed.
  const notAsTyped = without(differences, 'salt');
  const [title, ...more] = [
    notAsTyped.length > 0 && `Not the ${notAsTyped.join(' or ')} you typed`,
    differences.includes('salt') && 'Another salt of the drug',
    isCombination && 'Combined with another drug',
    brand && `${startCase(brand.name)} is ${brand.genericName}`,
    unstated.length > 0 &&
      `Check the ${unstated.join(' and ')}, which the name leaves out`,
  ].filter(Boolean);
  const isWarning = differences.length > 0 || isCombination;
  return (
    title && {
      title,
      detail: more.join('. '),
      tone: isWarning ? 'warning' : 'info',
    }
  );
};

/** Lays results out under their names. A card has a `reason` where that changes. */
export const toCards = products => {
  const cards = Object.values(groupBy(products, 'name')).flatMap(shown =>
    chunk(shown, ROWS_PER_CARD).map(packages => ({
      id: packages[0].id,
      packages,
      reason: reasonFor(packages[0].match),
      hasMore: packages[0].match.packageCount > shown.length,
    })),
  );
  return cards.map((card, at) => ({
    ...card,
    reason: isEqual(card.reason, cards[at - 1]?.reason)
      ? null
      : (card.reason ?? AS_TYPED),
  }));
};
