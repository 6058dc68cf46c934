import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/universal';
import { makeProduct, products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { until } from '../../test/time';

const server = setUpServer();
const { atorvastatin, brandStatin, discontinued, scheduleTwo } = products;

const upload = (content, fields = {}) => {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([content]), 'order');
  return server.north.post('/orders/upload', form);
};

const rowsOf = async (...request) => (await upload(...request)).body.rows;
const orderIn = async (...request) =>
  (await rowsOf(...request))?.map(
    ({ product, qty, problem }) => problem ?? [product.itemNumber, qty],
  );

const CLEAN =
  'NDC,Description,Quantity\n90117032601,Atorvastatin,3\n00982200802,"Statora, 20 mg",12\n';
const CLEAN_ORDER = [
  [atorvastatin.itemNumber, 3],
  [brandStatin.itemNumber, 12],
];

test.each([
  ['as it is', CLEAN],
  ['with tabs', 'NDC\tQty\n90117-326-01\t3\n0982-2008-02\t12'],
  [
    'with semicolons under a title',
    'Reorder list, January\n\nNDC #;Order Qty\n90117032601;3,0\n00982200802;12,0',
  ],
  ['with four decimals', 'NDC,Qty\n90117032601,3.0000\n00982200802,12.0000'],
  ['with a comma after every row', CLEAN.replace(/(\d)\n/g, '$1,\n')],
  ['with no header', '90117032601,3\n00982200802,12'],
  [
    'with headings in other words',
    'Drug Code,To Order\n90117032601,3\n00982200802,12',
  ],
  [
    'with empty rows and a byte-order mark',
    `\ufeff${CLEAN.replace(/\n/g, '\r\n,,\r\n')}`,
  ],
  ['as UTF-16', Buffer.from(`\ufeff${CLEAN}`, 'utf16le')],
  [
    'with "3.0" and leading zeros lost',
    'NDC,Quantity\n90117032601.0,3.0\n982200802.0,12.0',
  ],
  ['with UPCs', `Qty,UPC\n3,${atorvastatin.upc}\n12,${brandStatin.upc}`],
  [
    'with item numbers and stock on hand',
    'Item #,On Hand Count,Qty\n5000001,40,3\n5000002,0,12',
  ],
])('a list saved %s gives the same order', async (_how, content) => {
  expect(await orderIn(content)).toEqual(CLEAN_ORDER);
});

test('a workbook with numeric cells gives the same order', async () => {
  const workbook = await writeWorkbook([
    ['NDC', 'Quantity'],
    [90117032601, 3],
    [982200802, 12],
  ]).toBlob();

  expect(await orderIn(workbook)).toEqual(CLEAN_ORDER);
});

describe('when an NDC without its zeros is also an item number', () => {
  beforeEach(() =>
    server.addProducts([
      makeProduct('8000001', 'TIRZEPATIDE PEN', '0002-1506-61'),
      makeProduct('2150661', 'ANOTHER DRUG', '93000-111-01'),
    ]),
  );

  test("an NDC column gives the NDC's product", async () => {
    expect(await orderIn('NDC,Qty\n2150661,1')).toEqual([['8000001', 1]]);
  });

  test("an item number column gives the item number's product", async () => {
    expect(await orderIn('Item,Qty\n2150661,1')).toEqual([['2150661', 1]]);
  });

  test('a column with no heading offers both and names the cause', async () => {
    expect(await rowsOf('2150661,1')).toMatchObject([
      {
        product: null,
        candidates: [{}, {}],
        problem: expect.stringMatching(/leading zeros/),
      },
    ]);
  });
});

test.each([
  ['5.01E+10,,1', /A spreadsheet shortened this code/],
  [`,${atorvastatin.name},1`, /has no NDC/],
  [`99999999999,${atorvastatin.name},1`, /No product has this code/],
  ['90117-272-11,,1', /inner pack/],
  ['90117032601,,1.200', /The quantity is “1.200”/],
  ['90117032601,Atorvastatin,1,200', /stray separator/],
  ['90117032601,",4\n00982200802,",12', /joined it to the next/],
  ['90117032601,,0', /The quantity is “0”/],
  [`${discontinued.ndc},,1`, /is discontinued/],
  [`${scheduleTwo.ndc},,1`, /Schedule II/],
])('the row %s is kept, with its problem', async (row, problem) => {
  expect((await rowsOf(CLEAN + row))[2]).toMatchObject({
    row: 4,
    problem: expect.stringMatching(problem),
  });
});

test.each([
  '90117032601,40,3',
  'NDC,Inventory\n90117032601,40',
  'NDC,Pack,Order Qty\n90117032601,500,',
])('the quantity column of "%s" is asked for', async content => {
  expect((await upload(content)).body.code).toBe('columns_unclear');
});

test("the buyer's choice of columns is used", async () => {
  expect(
    await orderIn('90117032601,40,3', { codeColumn: 0, qtyColumn: 2 }),
  ).toEqual([[atorvastatin.itemNumber, 3]]);
});

test.each([
  ['5,001 rows', '90117032601,1\n'.repeat(5001), /more than 5,000 rows/],
  ['6 MB', Buffer.alloc(6 * 2 ** 20, 'a'), /larger than 5 MB/],
  ['nothing', '\n\n', /is empty/],
  [
    'a picture',
    Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex'),
    /not a CSV, TSV or xlsx/,
  ],
])(
  'a file of %s is refused with the reason',
  async (_what, content, message) => {
    expect((await upload(content)).body.message).toMatch(message);
  },
);

test('a garbled first row of a file with no header is kept', async () => {
  expect(
    await rowsOf('90117032601x,4 ea\n00982200802,12\n00982200802,1'),
  ).toHaveLength(3);
});

test('a workbook with a stray cell far from its list is refused', async () => {
  const sheet = strToU8(
    '<worksheet><sheetData><row r="4000"><c r="XFD4000"><v>1</v></c></row></sheetData></worksheet>',
  );

  expect(
    (await upload(zipSync({ 'xl/worksheets/sheet1.xml': sheet }))).body.message,
  ).toMatch(/far outside its list/);
});

describe('a quantity that the file may not mean is never ordered', () => {
  const [first, second] = [atorvastatin.ndc, brandStatin.ndc];

  test.each([
    [
      'a comma in a name, before an empty last column',
      `NDC,Name,On Hand,Qty,Notes\n${first},A,40,2,\n${second},B 100,000 U,130,3,`,
      /stray separator/,
    ],
    [
      'a comma in a name, where rows leave out their last column',
      `NDC,Name,On Hand,Qty,Notes\n${first},A,40,2\n${second},B, EXTRA,130,3`,
      /stray separator/,
    ],
    [
      'a unit of tablets',
      `NDC,Qty,UOM\n${first},2,BTL\n${second},200,TAB`,
      /200 TAB/,
    ],
    ['a unit of cases', `NDC,Qty\n${first},2\n${second},2 CS`, /2 CS/],
    [
      'as many "each" as fill two bottles',
      `NDC,Qty,Unit\n${first},2,EA\n${second},200,EA`,
      /200 EA/,
    ],
    [
      'as many "each" as a month of tablets',
      `NDC,Qty,Unit\n${first},2,EA\n${second},30,EA`,
      /30 EA/,
    ],
  ])('with %s', async (_name, content, problem) => {
    expect(await rowsOf(content)).toMatchObject([
      { qty: 2, problem: null },
      { qty: null, problem: expect.stringMatching(problem) },
    ]);
  });

  test.each(['Pkgs To Order', 'Bottles'])(
    'the columns are asked for when Quantity stands beside %s',
    async heading => {
      expect(
        (await upload(`NDC,Quantity,${heading}\n${first},200,2`)).body.code,
      ).toBe('columns_unclear');
    },
  );

  test('numbers in a title do not hide the header', async () => {
    expect(
      await orderIn(
        `Account,10482,Page,1\nNDC,On Hand,Order Qty\n${first},130,3 BT`,
      ),
    ).toEqual([[atorvastatin.itemNumber, 3]]);
  });
});

test('a count of inner packs is not taken for packages', async () => {
  expect(await rowsOf('NDC,Qty\n90117-272-11,30')).toMatchObject([
    { qty: null },
  ]);
});

test('a first row with no code is kept', async () => {
  expect(
    (
      await rowsOf(
        `NDC,Name,Qty\nNO NDC,AMBER VIALS,1 CS\n${atorvastatin.ndc},A,4`,
      )
    ).map(({ row }) => row),
  ).toEqual([2, 3]);
});

test('a very long description is cut short in the answer', async () => {
  const [{ description }] = await rowsOf(
    `NDC,Description,Qty\n${atorvastatin.ndc},${'Tablets '.repeat(250)},3`,
  );

  expect(description).toHaveLength(200);
});

test('the answer names the columns that were used', async () => {
  expect((await upload(CLEAN)).body).toMatchObject({
    codeColumn: 0,
    qtyColumn: 2,
    columns: [{ heading: 'NDC' }, {}, { heading: 'Quantity' }],
  });
});

describe('a workbook', () => {
  const LIST = [
    ['NDC', 'Qty'],
    [90117032601, 3],
    [982200802, 12],
  ];

  const editedWorkbook = async (sheets, file, edit) => {
    const blob = await writeWorkbook(sheets.map(data => ({ data }))).toBlob();
    const files = unzipSync(new Uint8Array(await blob.arrayBuffer()));
    return zipSync({ ...files, [file]: strToU8(edit(strFromU8(files[file]))) });
  };

  test('lists a row that a filter hides, with no quantity', async () => {
    const workbook = await editedWorkbook(
      [LIST],
      'xl/worksheets/sheet1.xml',
      xml => xml.replace('<row r="3"', '<row r="3" hidden="1"'),
    );

    expect((await rowsOf(workbook))[1]).toMatchObject({
      isHidden: true,
      qty: null,
    });
  });

  test('is read from its one visible sheet', async () => {
    const workbook = await editedWorkbook(
      [[['Lookup']], LIST],
      'xl/workbook.xml',
      xml => xml.replace('<sheet ', '<sheet state="hidden" '),
    );

    expect(await orderIn(workbook)).toEqual(CLEAN_ORDER);
  });

  test('whose cells have no addresses gives the same order', async () => {
    const workbook = await editedWorkbook(
      [LIST],
      'xl/worksheets/sheet1.xml',
      xml => xml.replace(/ r="\w+"/g, ''),
    );

    expect(await orderIn(workbook)).toEqual(CLEAN_ORDER);
  });
});

test('a search is answered while a large file is being read', async () => {
  const run = jest.spyOn(server.workers, 'run');
  const row = `${atorvastatin.ndc},3${',note'.repeat(190)}\n`;
  const uploaded = upload(row.repeat(5000));
  await until(() => run.mock.results.length > 0);

  const first = await Promise.race([
    run.mock.results[0].value.then(() => 'the reading'),
    server.north.get('/products?q=atorv').then(() => 'the search'),
  ]);

  expect(first).toBe('the search');
  expect((await uploaded).body.rows).toHaveLength(5000);
});
