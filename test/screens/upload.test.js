import { fireEvent, screen, within } from '@testing-library/react-native';
import { bodyOf } from '../client';
import { makeProduct, products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import {
  field,
  openTab,
  pressKeys,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const upload = async content => {
  const device = await openApp(server, {
    pickFile: async () => new File([content], 'reorder.csv'),
  });
  await openTab('Orders');
  await tap('Upload');
  return device;
};

const choose = async (question, name) =>
  fireEvent.press(
    within(await screen.findByLabelText(question)).getByRole('radio', { name }),
  );

const pickProduct = async ({ upc }) => {
  await text(/^Product for row/);
  await scanWithKeyboard(upc);
};

test('a 90-line file becomes a submitted order in four taps and the choice of file', async () => {
  const many = Array.from({ length: 90 }, (_, at) =>
    makeProduct(`60000${10 + at}`, `DRUG ${at} MG`, `93000-${100 + at}-01`),
  );
  await server.addProducts(many);

  await upload(
    ['NDC,Quantity', ...many.map(({ ndc }) => `${ndc},2`)].join('\n'),
  );
  await tap('Add 90 rows to the order');
  await tap('Submit');
  await tap('Submit order');
  await text('Order submitted');

  expect((await bodyOf(server.wholesaler.get('/orders'))).items).toMatchObject([
    { lineCount: 90, total: '1800.00' },
  ]);
});

test('the buyer finds a product for a row that matched none', async () => {
  await upload(
    `NDC,Name,Qty\n${atorvastatin.ndc},,1\n9.16E+10,Lisinopril 10 mg,4`,
  );

  await tap('Find a product');
  await pickProduct(lisinopril);
  await tap('Add 2 rows to the order');

  expect(await quantity(lisinopril, 4)).toBeOnTheScreen();
});

test.each([
  ['counted', lisinopril],
  ['caution', products.scheduleTwo],
])(
  "a scan that picks a row's product is heard as %s",
  async (sound, product) => {
    const { sounds } = await upload('NDC,Qty\n9.16E+10,4');

    await tap('Find a product');
    await pickProduct(product);
    await text(product.name);

    expect(sounds).toEqual([sound]);
  },
);

test('the buyer enters a quantity that could not be read', async () => {
  await upload(`NDC,Qty\n${atorvastatin.ndc},1\n${lisinopril.ndc},a few`);

  await tap('Enter the quantity');
  await pressKeys(6);
  await tap('Save');

  expect(await text('2 rows matched')).toBeOnTheScreen();
});

test('rows that need attention are left out only after a question', async () => {
  await upload(`NDC,Qty\n${atorvastatin.ndc},1\n99999-999-99,4`);

  await tap('Add 1 row to the order');

  expect(await text('Leave out 1 row?')).toBeOnTheScreen();
});

test.each(['Back', 'No active order'])(
  'fixes are still there after leaving by %s',
  async way => {
    await upload(`NDC,Name,Qty\n9.16E+10,Lisinopril 10 mg,4`);
    await tap('Find a product');
    await pickProduct(lisinopril);

    await tap(way);
    await tap('Upload');

    expect(await text('1 row matched')).toBeOnTheScreen();
  },
);

describe('a matched row', () => {
  beforeEach(() =>
    upload(`NDC,On Hand,Qty\n${atorvastatin.ndc},40,1\n${lisinopril.ndc},25,4`),
  );

  test('can have its quantity changed', async () => {
    await typeQuantity(lisinopril, 7);
    await tap('Add 2 rows to the order');

    expect(await quantity(lisinopril, 7)).toBeOnTheScreen();
  });

  test('can have its product changed', async () => {
    await tap('Change the product of row 2');
    await pickProduct(lisinopril);
    await tap('Add 2 rows to the order');

    expect(await quantity(lisinopril, 5)).toBeOnTheScreen();
  });

  test('can be left out', async () => {
    await tap('Leave row 2 out');
    await tap('Add 1 row to the order');

    await quantity(lisinopril, 4);
    expect(screen.queryByText(atorvastatin.name)).toBeNull();
  });

  test('is under the names of the columns that it was read from', async () => {
    expect(
      await text('Codes are from “NDC”, and quantities from “Qty”.'),
    ).toBeOnTheScreen();
  });

  test('can be read from another column', async () => {
    await tap('Change columns');
    await choose(/quantity to order/, 'On Hand');
    await tap('Read the file');

    await text(/quantities from “On Hand”/);
    expect(await field(`Quantity of ${lisinopril.name}`)).toHaveTextContent(
      '25',
    );
  });
});

test('the row that passes the limit on a quantity is the one that needs attention', async () => {
  await upload(`NDC,Qty\n${atorvastatin.ndc},9000\n${atorvastatin.ndc},1000`);

  expect(await screen.findByTestId('row-3')).toHaveTextContent(
    /a line holds up to 9,999/,
  );
});

test('a product on two rows gets their sum', async () => {
  await upload(`NDC,Qty\n${atorvastatin.ndc},1\n${atorvastatin.ndc},4`);

  await tap('Add 2 rows to the order');

  expect(await quantity(atorvastatin, 5)).toBeOnTheScreen();
});

test('the buyer is asked when the columns are unclear', async () => {
  await upload(`${atorvastatin.ndc},40,3`);

  await choose(/product code/, 'Column 1');
  await choose(/quantity/, 'Column 3');
  await tap('Read the file');

  expect(await field(`Quantity of ${atorvastatin.name}`)).toHaveTextContent(
    '3',
  );
});
