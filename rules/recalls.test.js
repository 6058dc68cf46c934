import { recallOfPack } from './recalls.js';

const recall = {
  productIds: ['p'],
  lotNumbers: ['AC-016581'],
  checkAllLots: false,
};

test('a lot matches whatever its case and hyphens', () => {
  expect(recallOfPack([recall], 'p', 'ac016581').isCertain).toBe(true);
});

test('the same lot number on another product is clear', () => {
  expect(recallOfPack([recall], 'other', 'AC-016581')).toBeNull();
});

test('a pack whose lot is unknown needs checking', () => {
  expect(recallOfPack([recall], 'p', null).isCertain).toBe(false);
});

test('any lot needs checking when the recall is unclear about lots', () => {
  expect(
    recallOfPack([{ ...recall, checkAllLots: true }], 'p', 'ZZ1').isCertain,
  ).toBe(false);
});

test.each(['AC-O16581', 'AC-0I658L'])(
  'lot %s, which looks like a recalled one, needs checking',
  lot => {
    expect(recallOfPack([recall], 'p', lot).isCertain).toBe(false);
  },
);
