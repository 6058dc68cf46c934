import { products } from '../test/products';
import { brandChange, swapFor } from './equivalents.js';

const { atorvastatin, brandStatin, bigVial, smallVials } = products;

const stocked = (product, price) => ({
  ...product,
  price: {
    unitPrice: product.unitPrice,
    status: 'in_stock',
    qtyAvailable: 900,
    ...price,
  },
});

const swap = (product, candidate, status = 'in_stock') =>
  swapFor(
    '2027-01-07',
    {
      product: stocked(product),
      qty: 20,
      unitPrice: product.unitPrice,
      status,
    },
    [candidate],
  );

test('a cheaper equivalent is offered with the saving on the whole line', () => {
  expect(swap(brandStatin, stocked(atorvastatin)).saving).toBe('309.80');
});

test('a dearer equivalent is not offered for a line that can be filled', () => {
  expect(swap(atorvastatin, stocked(brandStatin))).toBeNull();
});

test.each(['out', 'discontinued'])(
  'a dearer equivalent is offered for a line that is %s',
  status => {
    expect(swap(atorvastatin, stocked(brandStatin), status).saving).toBe(
      '-309.80',
    );
  },
);

test("an equivalent whose stock doesn't cover the line is not offered", () => {
  expect(
    swap(brandStatin, stocked(atorvastatin, { qtyAvailable: 19 })),
  ).toBeNull();
});

test('another size is not offered', () => {
  expect(
    swap(brandStatin, stocked({ ...atorvastatin, size: '30 EA' })),
  ).toBeNull();
});

test('twenty-five 2 mL vials and one 50 mL vial are never swapped for each other', () => {
  expect([
    swap(smallVials, stocked(bigVial), 'out'),
    swap(bigVial, stocked(smallVials), 'out'),
  ]).toEqual([null, null]);
});

test('an equivalent that is not under recall comes before a cheaper one that is', () => {
  const line = {
    product: stocked({ ...brandStatin, id: 'own' }),
    qty: 1,
    unitPrice: '9.00',
    status: 'out',
  };
  const candidates = [atorvastatin, brandStatin].map(each => stocked(each));

  expect(
    swapFor('2027-01-07', line, candidates, new Set([atorvastatin.id])).product
      .id,
  ).toBe(brandStatin.id);
});

describe('a change of brand', () => {
  const named = (name, brandName, genericName = 'Ursodiol') => ({
    name,
    brandName,
    genericName,
  });
  const brand = named('ACTIGALL 300 MG CAPSULE', 'Actigall');
  const generic = named('URSODIOL 300 MG CAPSULE', 'Ursodiol');

  test('is named either way', () => {
    expect([brandChange(brand, generic), brandChange(generic, brand)]).toEqual([
      'Brand to generic',
      'Generic to brand',
    ]);
  });

  test("is not seen in a store's own label", () => {
    expect(
      brandChange(generic, named('GS URSODIOL 300 MG', 'good sense ursodiol')),
    ).toBeNull();
  });

  test("is not seen in a maker's misspelt ingredient", () => {
    expect(
      brandChange(generic, { ...generic, genericName: 'Ursosiol' }),
    ).toBeNull();
  });
});
