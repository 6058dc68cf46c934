import { gzipSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import { bodyOf } from '../../test/client';
import { givenDrugNames, ZESTRIL } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();

const namesFor = async q =>
  (await bodyOf(server.north.get(`/products?q=${q}`))).items.map(
    item => item.name,
  );

test.each([
  ['as it is', ZESTRIL],
  ['gzipped', gzipSync(ZESTRIL)],
  [
    "in FDA's zip",
    zipSync({
      'patent.txt': strToU8('Appl_No'),
      'products.txt': strToU8(ZESTRIL),
    }),
  ],
  ['saved by Notepad', `\ufeff${ZESTRIL}\n`.replace(/\n/g, '\r\n')],
])('the Orange Book is read %s', async (_how, content) => {
  await givenDrugNames(server, content);

  expect(await namesFor('zestril')).toEqual([products.lisinopril.name]);
});

test.each([
  ['another file', 'item_number,name\n1,A', /not the Orange Book/],
  ['an empty file', '', /not the Orange Book/],
  ['a file that is cut short', `${ZESTRIL}ASPIRIN~TAB`, /Row 3 is not whole/],
  [
    'a zip without it',
    zipSync({ 'patent.txt': strToU8('Appl_No') }),
    /no products\.txt/,
  ],
])('%s is refused, and the names stay', async (_what, content, message) => {
  await givenDrugNames(server, ZESTRIL);

  await expect(givenDrugNames(server, content)).rejects.toThrow(message);
  expect(await server.db('drug_names').pluck('name')).toContain('zestril');
});

test('an import replaces the one before', async () => {
  await givenDrugNames(server, ZESTRIL);
  await givenDrugNames(server, ZESTRIL.replace('ZESTRIL', 'PRINIVIL'));

  expect(await namesFor('zestril')).toEqual([]);
});

test('the manifest that 1.0 reads lists no drug names', async () => {
  await givenDrugNames(server, ZESTRIL);

  const { items } = await bodyOf(server.north.get('/catalog'));

  expect(items.map(page => page.id).join()).not.toContain('names');
});
