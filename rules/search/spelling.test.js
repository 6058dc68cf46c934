import { searchWith } from '../../test/searching';

const search = searchWith();
const searchWithNames = searchWith({ warferin: 'vorapaxar' });

test('one slip in a long word is corrected, and reported', () => {
  expect(search('lisinorpil 10').corrections).toEqual([
    { typed: 'lisinorpil', meant: 'lisinopril' },
  ]);
});

test('a name that is two slips away is only suggested', () => {
  expect(search('ropivacaine')).toMatchObject({
    groups: [],
    suggestions: [{ typed: 'ropivacaine', meant: 'bupivacaine' }],
  });
});

test('a slip in a short word is not corrected', () => {
  expect(search('vexira').groups).toEqual([]);
});

test('a changed last letter is not corrected', () => {
  expect(search('warfarix').groups).toEqual([]);
});

test('a slip between two drugs is not corrected', () => {
  expect(search('amxicillin').groups).toEqual([]);
});

test('a real name is neither corrected nor doubted', () => {
  expect(searchWithNames('warferin')).toMatchObject({
    groups: [],
    suggestions: [],
  });
});

test('"ultram" is not the start of "ultramicrosize"', () => {
  expect(search('ultram').groups).toEqual([]);
});

test('a real drug is not corrected before any names are imported', () => {
  expect(search('betaine').groups).toEqual([]);
});

test('a real drug is not read as a contraction before any names are imported', () => {
  expect(search('tham 100 mg/ml vial').groups).toEqual([]);
});

test("a price file's line may drop its vowels", () => {
  expect(searchWithNames('HALPRDL SD 5MG/ML').corrections).toEqual([
    { typed: 'halprdl', meant: 'haloperidol' },
  ]);
});

test('a word without its vowels finds nothing on its own', () => {
  expect(searchWithNames('halprdl').groups).toEqual([]);
});
