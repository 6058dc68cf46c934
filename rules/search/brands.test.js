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

test("another salt does not stand in for a brand's missing release", () => {
  expect(namesFor('lopressor er')).toEqual([]);
});

test("where a brand's salt is not stocked, another is listed as such", () => {
  const find = searchWith({ zedpro: 'bupropion hydrobromide' });

  expect(find('zedpro').groups[0].why.differences).toEqual(['salt']);
});

test.each(['colasa er', 'mesalamine er'])(
  '%s finds a brand that is only ever extended-release, and so need not say so',
  text => {
    const find = searchWith(
      { colasa: 'mesalamine' },
      'capsule, extended release;oral',
    );

    expect(namesOf(find(text).groups)).toEqual(['COLASA 250 MG CAPSULE']);
  },
);

test('a brand that is sold both ways must say so', () => {
  const find = searchWith(
    { colasa: 'mesalamine' },
    'capsule, extended release;oral; capsule;oral',
  );

  expect(find('colasa er').groups).toEqual([]);
});

test('a brand may begin its own ingredient', () => {
  const find = searchWith({ amlodip: 'amlodipine' });

  expect(find('amlodip/atorv 10/10').groups).toHaveLength(1);
});

test('a brand that is only ever extended-release leads with such a generic', () => {
  const find = searchWith(
    { naprola: 'naproxen' },
    'tablet, extended release;oral',
  );

  expect(namesOf(find('naprola 500').groups)[0]).toBe(
    'NAPROXEN CR 500 MG TABLET',
  );
});

test('a stocked brand comes before a generic that has more of the typed words', () => {
  const find = searchWith({ heplex: 'heparin' });

  expect(namesOf(find('heplex porcine').groups)[0]).toBe(
    'HEPLEX 1,000 UNIT/ML VIAL',
  );
});
