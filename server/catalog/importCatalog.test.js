import { gzipSync } from 'node:zlib';
import { fileWith } from '../../test/files';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { importCatalog } from './importCatalog.js';

const server = setUpServer();
const { atorvastatin } = products;

const importFile = (content, tier = 'standard') =>
  importCatalog(server.db, fileWith(content), { tier, report: () => {} });

const lookUp = async (code, client = server.north) =>
  (await client.get(`/products/by-code?code=${code}`)).body;

const CLEAN = `item_number,name,upc,unit_price,qty_available,image_url
700,"CRÈME, 1%",042100005264,1204.50,1200,https://img.example/700.png
`;

test.each([
  ['as it is', CLEAN],
  ['gzipped', gzipSync(CLEAN)],
  ['as UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  [
    'with a title, empty rows and Windows line ends',
    `Price list\n\n${CLEAN}\n,,\n`.replace(/\n/g, '\r\n'),
  ],
  [
    'with semicolons and decimal commas',
    'Item #;Name;UPC;Unit Price;Qty Available;Image URL\n700;CRÈME, 1%;42100005264;1.204,50;1200,0;https://img.example/700.png',
  ],
  [
    'with dollars and thousands',
    CLEAN.replace('1204.50,1200', '"$1,204.50","1,200"'),
  ],
])('a catalog saved %s gives the same product', async (_how, content) => {
  await importFile(content);

  expect(await lookUp('700')).toMatchObject({
    name: 'CRÈME, 1%',
    upc: '042100005264',
    imageUrl: 'https://img.example/700.png',
    price: { unitPrice: '1204.50', qtyAvailable: 1200 },
  });
});

test('a column that the file lacks is left alone', async () => {
  await importFile(`item_number,qty_available\n${atorvastatin.itemNumber},7`);

  expect(await lookUp(atorvastatin.upc)).toMatchObject({
    id: atorvastatin.id,
    name: atorvastatin.name,
    price: { unitPrice: '4.50', qtyAvailable: 7 },
  });
});

test('prices go to the named tier only', async () => {
  await importFile(
    `item_number,unit_price\n${atorvastatin.itemNumber},4.00`,
    'gold',
  );

  expect((await lookUp(atorvastatin.upc, server.south)).price.unitPrice).toBe(
    '4.00',
  );
  expect((await lookUp(atorvastatin.upc)).price.unitPrice).toBe('4.50');
});

test('importing a file again writes nothing', async () => {
  await importFile(CLEAN);

  expect(await importFile(CLEAN)).toEqual({
    rows: 1,
    added: 0,
    changed: 0,
    priced: 0,
    restocked: 0,
  });
});

test('one bad row keeps the good rows out too', async () => {
  await expect(importFile(`${CLEAN}701,BAD,,free,1,`)).rejects.toThrow(
    'Nothing was imported.',
  );

  expect((await lookUp('700')).code).toBe('no_product');
});

test.each([
  ['701,B,,1.234,1,', /Row 3, unit_price "1.234"/],
  [
    '701,B,3.69E+11,1,1,',
    /Row 3, upc "3.69E\+11": A spreadsheet shortened this code/,
  ],
  ['701,B,042100005265,1,1,', /Row 3, upc .* check digit/],
  ['701,,,1,1,', /Row 3, name "": This must not be empty/],
  ['701,B,,1,-4,', /Row 3, qty_available "-4"/],
  ['700,B,,1,1,', /Row 3: item 700 is also on row 2/],
  ['701,A, B,,1,1,x', /Row 3 has more cells than the header/],
  ['701,B,,97', /Row 3 has fewer cells than the header/],
  ['701,"B,,1,1,', /Row 3 has a quotation mark/],
])('the row %s is refused with its cause', async (row, message) => {
  await expect(importFile(CLEAN + row)).rejects.toThrow(message);
});

test('an item number that lost its zeros does not become a second product', async () => {
  await importFile('item_number,name\n00700,ZINC');

  await expect(importFile('item_number,name\n700,ZINC')).rejects.toThrow(
    'looks like 00700 without its leading zeros',
  );
});

test('in a file with semicolons, 12,345 is not taken for twelve thousand', async () => {
  await expect(
    importFile('item_number;name;unit_price\n700;ZINC;12,345'),
  ).rejects.toThrow('up to two decimals');
});

test('a file can mark products as refrigerated', async () => {
  await importFile(`item_number,refrigerated\n${atorvastatin.itemNumber},Y\n`);

  expect((await lookUp(atorvastatin.itemNumber)).refrigerated).toBe(true);
});

test.each(['Schedule II', '2N', 'c-ii'])(
  'a schedule written as %s is stored as CII',
  async written => {
    await importFile(`item_number,name,dea_schedule\n700,ZINC,${written}`);

    expect(
      await server
        .db('products')
        .where({ itemNumber: '700' })
        .pluck('deaSchedule'),
    ).toEqual(['CII']);
  },
);

test("a schedule that can't be read is a bad row", async () => {
  await expect(
    importFile('item_number,name,dea_schedule\n700,ZINC,NARC'),
  ).rejects.toThrow('Row 2, dea_schedule "NARC"');
});
