import { namesOf, searchWith } from '../../test/searching';

const search = searchWith();
const searchWithNames = searchWith({
  'estrogens esterified': '',
  quitex: 'nicotine',
  'carb lev': 'zedazide',
});

const listedBy = found => namesOf([...found.groups, ...found.closest]);

describe('before any names are imported', () => {
  test.each([
    ["a drug is not found inside another's name", 'protamine sulfate'],
    ['an unknown brand with HCT is not hydrochlorothiazide', 'zed hct 25'],
    ['"w/" joins two drugs', 'zed w/ codeine 30'],
    ['an unknown first word is not passed over', 'zedol codeine 30'],
    ['nor is a long one after the drug', 'hydrochlorothiazide reserpine'],
    ['the start of a name does not settle the drug', 'halo zed'],
  ])('%s', (_rule, text) => {
    expect(listedBy(search(text))).toEqual([]);
  });
});

describe('with names imported', () => {
  test.each([
    ['the word before a drug may make it another', 'benzyl alcohol'],
    [
      "the rest of an ingredient's name is not passed over",
      'estrogens esterified 0.3',
    ],
    ["a brand is not found inside a store's own", 'quitex'],
    ["a brand's words are not the starts of others", 'carb lev'],
    ["a brand's letter is not passed over", 'glycolin l'],
    ['a salt is not made up of two ingredients', 'magnesium acetate'],
  ])('%s', (_rule, text) => {
    expect(listedBy(searchWithNames(text))).toEqual([]);
  });

  test('an unknown maker is passed over once a strength bears the drug out', () => {
    expect(searchWithNames('shopco digoxin 125 mcg').ignored).toEqual([
      'shopco',
    ]);
  });
});

test('a drug that is stocked only in combinations has them set apart', () => {
  const { groups, closest } = search('vit d3');

  expect([groups, namesOf(closest)]).toEqual([
    [],
    ['BONAMAX PLUS D 70 MG-2800 UNIT'],
  ]);
});

test('a combination is found by the ingredient that it is named after', () => {
  expect(search('sulfamethoxazole').groups).toHaveLength(2);
});

test.each(['estrogens', 'conjugated'])(
  'a word that describes an ingredient is not a second one: %s',
  text => {
    expect(search(text).groups[0].why.isCombination).toBe(false);
  },
);

test('a second mineral with the same salt is another ingredient', () => {
  expect(
    search('potassium phosphate').groups.map(({ why }) => why.isCombination),
  ).toEqual([false, true]);
});
