import { screen } from '@testing-library/react-native';
import { givenDrugNames, givenSubmitted, ZESTRIL } from '../given';
import { makeProduct, products, UNKNOWN_UPC } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import { field, search, tap, text } from './user';

const server = setUpServer();
const { lisinopril, scheduleTwo } = products;

const bottles = ['Ash', 'Birch', 'Cedar', 'Dogwood'].map((manufacturer, at) =>
  makeProduct(`60${at}`, 'SERTRALINE 50 MG TABLET', null, {
    manufacturer,
    unitPrice: `${at + 1}.00`,
  }),
);

const rows = () =>
  screen.findAllByRole('button', {
    name: bottles[0].name,
    value: { text: /In stock/ },
  });

test('a brand says what its generic is, offline too', async () => {
  await givenDrugNames(server, ZESTRIL);
  const device = await openApp(server);
  device.goOffline();

  await search('zestril');

  expect(await text('Zestril is lisinopril')).toBeOnTheScreen();
});

test('another strength is shown only under a heading that says so', async () => {
  await openApp(server);

  await search('lisinopril 15');

  expect(await text('Not the strength you typed')).toBeOnTheScreen();
});

test("a combination's strength can't wrap at its hyphen", async () => {
  await server.addProducts([
    makeProduct('7', 'LISINOPRIL-HCTZ 10-25 MG TAB', null),
  ]);
  await openApp(server);

  await search('lisinopril hctz');

  expect(await text(/^LISINOPRIL-HCTZ/)).toHaveTextContent(/10-\u206025/);
});

test('a word that was passed over is named', async () => {
  await openApp(server);

  await search('lisinopril pink');

  expect(await text('Searched without “pink”')).toBeOnTheScreen();
});

test('"Did you mean" puts its word in the field', async () => {
  await openApp(server);
  await search('lysinoprel 10');

  await tap('Did you mean “lisinopril”?');

  expect(await field('Name, NDC or item number')).toHaveDisplayValue(
    'lisinopril 10',
  );
});

test('"Search by name" after a miss clears the last search', async () => {
  const device = await openApp(server);
  await search('lisinopril');
  await tap('Scan');
  await device.showToCamera(UNKNOWN_UPC);

  await tap('Search by name');

  expect(await field('Name, NDC or item number')).toHaveDisplayValue('');
});

test('a row adds to the order in one tap', async () => {
  await openApp(server);
  await search('lisinopril');

  await tap(/^Add one LISINOPRIL/);

  expect(
    await screen.findByLabelText(/^Active order: .*, 1 line$/),
  ).toBeOnTheScreen();
});

test.each([
  ['Schedule II', scheduleTwo, 'north'],
  ['a user who is no buyer', lisinopril, 'trainee'],
])('a row offers no Add for %s', async (_who, { name }, username) => {
  await openApp(server, { username });

  await search(name);
  await screen.findByRole('button', { name });

  expect(screen.queryByLabelText(/^Add one/)).toBeNull();
});

describe('a name with many packages', () => {
  beforeEach(() => server.addProducts(bottles));

  test('shows its best three', async () => {
    await openApp(server);

    await search('sertraline');

    expect(await rows()).toHaveLength(3);
  });

  test('opens to all of them', async () => {
    await openApp(server);
    await search('sertraline');

    await tap(/^All 4 packages/);

    expect(await text(/Dogwood/)).toBeOnTheScreen();
  });

  test('closes for a new query', async () => {
    await openApp(server);
    await search('sertraline');
    await tap(/^All 4 packages/);

    await search('lisinopril');

    expect(await text(lisinopril.name)).toBeOnTheScreen();
  });

  test("leads with the store's own bottle, offline too", async () => {
    await givenSubmitted(server.north, [[bottles[3], 1]]);
    const device = await openApp(server);
    await device.untilStored('"usualQty"');
    device.goOffline();

    await search('sertraline');

    expect((await rows())[0]).toHaveTextContent(/Dogwood.*Bought 1×/);
  });
});
