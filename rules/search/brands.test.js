import { namesOf, searchWith } from '../../test/searching';

const search = searchWith({
  lopressor: 'metoprolol tartrate',
  soma: 'carisoprodol',
  tylenol: 'acetaminophen',
  zofran: 'ondansetron hydrochloride',
});
const namesFor = text => namesOf(search(text).groups);

test('a brand finds its generic, and says why', () => {
  expect(search('zofran 4').groups[0].why.brand).toEqual({
    name: 'zofran',
    genericName: 'ondansetron',
  });
});

test('a brand finds no combination of its ingredient', () => {
  expect(namesFor('tylenol')).toEqual(['ACETAMINOPHEN 500 MG TABLET']);
});

test('a brand finds no other salt of its ingredient', () => {
  expect(namesFor('lopressor')).toEqual(['METOPROLOL TARTRATE 50 MG TAB']);
});

test('a brand is not the start of another drug', () => {
  expect(namesFor('soma')).toEqual([]);
});

test('a stocked brand comes before its generics, even with no names imported', () => {
  expect(namesOf(searchWith()('vexora').groups)).toEqual([
    'VEXORA XR 75 MG CAPSULE',
    'VENLAFAXINE HCL ER 75 MG CAP',
  ]);
});

test('the DS of a brand is asked of its generics', () => {
  const find = searchWith({ 'sulfex ds': 'sulfamethoxazole; trimethoprim' });

  expect(namesOf(find('sulfex ds').groups)).toEqual([
    'SULFAMETHOXAZOLE-TMP DS TABLET',
  ]);
});
