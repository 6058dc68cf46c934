import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tones } from '../../src/styles/colors';
import { bodyOf } from '../client';
import { givenDraft, givenSubmitted, quantitiesOn } from '../given';
import { products } from '../products';
import { NORTH, setUpServer } from '../server';
import { pause, travelTo } from '../time';
import { openDraftOf } from './buyer';
import { openApp } from './device';
import {
  field,
  fill,
  lineOf,
  openDraft,
  openTab,
  pressKeys,
  quantity,
  scanWithKeyboard,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, brandStatin, ibuprofen, lisinopril, discontinued } =
  products;

const onServer = ({ id }) => bodyOf(server.north.get(`/orders/${id}`));

test('acceptance 3: three of a product at 4.50 in a new draft total 13.50', async () => {
  await openApp(server);
  await openTab('Orders');
  await text('No open orders');

  await tap('New order');
  await tap('Add product');
  await fill('Find a product', 'atorv 20');
  await tap(atorvastatin.name);
  await typeQuantity(atorvastatin, '3');

  expect(
    await screen.findByLabelText('Subtotal, 1 line: $13.50'),
  ).toBeOnTheScreen();
});

test('acceptance 4: a discontinued line blocks Submit and is highlighted', async () => {
  const { draft } = await openDraftOf(server, [
    [atorvastatin, 1],
    [discontinued, 1],
  ]);

  await tap('Submit');

  expect(await text("This order can't be submitted yet")).toBeOnTheScreen();
  expect(screen.getByTestId(`line-${discontinued.itemNumber}`)).toHaveStyle({
    backgroundColor: tones.danger.fill,
  });
  expect((await onServer(draft)).status).toBe('draft');
});

test('3 × 19.99 and 7 × 4.35 come to 90.42', async () => {
  await openDraftOf(server, [
    [brandStatin, 3],
    [lisinopril, 7],
  ]);

  expect(screen.getByLabelText('Subtotal, 2 lines: $90.42')).toBeOnTheScreen();
});

test.each([0, 10000])(
  'a quantity of %i is refused, with the reason',
  async qty => {
    await openDraftOf(server, [[atorvastatin, 3]]);
    await tap(`Quantity of ${atorvastatin.name}`);

    await pressKeys(qty);

    expect(
      await text('Enter a whole number from 1 to 9,999.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set quantity' })).toBeDisabled();
  },
);

describe('among several lines', () => {
  const idsOf = (...some) => some.map(product => `line-${product.itemNumber}`);
  const rowsShown = () =>
    screen.getAllByTestId(/^line-/).map(row => row.props.testID);

  const sortBy = async label => {
    await tap(/^Sort/);
    await tap(label, 'radio');
  };

  beforeEach(() =>
    openDraftOf(server, [
      [atorvastatin, 1],
      [brandStatin, 1],
      [lisinopril, 1],
    ]),
  );

  test('one can be found', async () => {
    await fill('Find or add', 'lisin 10');

    expect(rowsShown()).toEqual(idsOf(lisinopril));
  });

  test('what is not found can be added from the catalog', async () => {
    await fill('Find or add', 'ibupro');

    await tap('Search the catalog');
    await tap(ibuprofen.name);

    expect(await quantity(ibuprofen, 1)).toBeOnTheScreen();
  });

  test('they can be sorted', async () => {
    await sortBy('Name');

    expect(rowsShown()).toEqual(idsOf(atorvastatin, lisinopril, brandStatin));
  });

  test('a scan brings its line to the top, past what was being found', async () => {
    await fill('Find or add', 'lisin');

    await pause(1000);
    await scanWithKeyboard(atorvastatin.upc, {
      into: await field('Find or add'),
      before: 'lisin',
    });
    await quantity(atorvastatin, 2);

    expect(rowsShown()).toEqual(idsOf(atorvastatin, lisinopril, brandStatin));
  });

  test('plus does not sort its line away from under the finger', async () => {
    await sortBy('Largest total');

    await tap(`One more ${lisinopril.name}`);

    expect(rowsShown()).toEqual(idsOf(brandStatin, atorvastatin, lisinopril));
  });
});

test("the day's second draft has a name of its own", async () => {
  await openApp(server);
  await openTab('Orders');
  await tap('New order');
  await tap('Back');

  await tap('New order');

  expect(await text(/^Order .* \(2\)$/)).toBeOnTheScreen();
});

test("the time left and the delivery day follow the store's time zone", async () => {
  await server
    .db('stores')
    .where({ id: NORTH.id })
    .update({ cutoffTime: '19:00' });
  const draft = await givenDraft(server.north);
  travelTo('2027-01-07T21:29:01Z');
  await openApp(server);

  await openDraft(draft);

  expect(await text('2 h 30 min left for Fri delivery')).toBeOnTheScreen();
});

test('a user who is no buyer is offered no way to change a line', async () => {
  await openDraftOf(server, [[atorvastatin, 3]], { username: 'trainee' });

  expect(screen.queryByLabelText(/^One more/)).toBeNull();
});

// As a screen reader does, since a test can't swipe.
const deleteLineOf = async product =>
  fireEvent(
    (await lineOf(product)).getByRole('button', { name: product.name }),
    'accessibilityAction',
    { nativeEvent: { actionName: 'delete' } },
  );

test('a line can be deleted', async () => {
  const { draft } = await openDraftOf(server, [
    [atorvastatin, 3],
    [lisinopril, 1],
  ]);

  await deleteLineOf(atorvastatin);

  await waitFor(async () =>
    expect(await quantitiesOn(server.north, draft)).toEqual({
      [lisinopril.name]: 1,
    }),
  );
});

test('deleting a line can be undone', async () => {
  await openDraftOf(server, [[atorvastatin, 1]]);
  await tap(`Remove ${atorvastatin.name}`);
  await text('Nothing on this order yet');

  await tap('Undo');

  expect(await quantity(atorvastatin, 1)).toBeOnTheScreen();
});

test('a line that is deleted after a scan comes back with that scan', async () => {
  await openDraftOf(server, [[atorvastatin, 1]]);
  await scanWithKeyboard(atorvastatin.upc);
  await quantity(atorvastatin, 2);
  await deleteLineOf(atorvastatin);
  await text('Nothing on this order yet');

  await tap('Undo');

  expect(await quantity(atorvastatin, 2)).toBeOnTheScreen();
});

test('the PO number and note reach the server', async () => {
  const { draft } = await openDraftOf(server, [[atorvastatin, 1]]);

  await tap('PO and note');
  await fill('PO number', 'A-77');
  await fill('Note for the wholesaler', 'Side door');
  await tap('Close');

  await waitFor(async () =>
    expect(await onServer(draft)).toMatchObject({
      poNumber: 'A-77',
      note: 'Side door',
    }),
  );
});

test('a deleted draft leaves the list', async () => {
  await openDraftOf(server, [[atorvastatin, 1]]);

  await tap('PO and note');
  await tap('Delete order');
  await tap('Delete order');

  expect(await text('No open orders')).toBeOnTheScreen();
});

test("history shows the wholesaler's progress", async () => {
  const { id } = await givenSubmitted(server.north, [[atorvastatin, 2]]);
  await server.wholesaler.post(`/orders/${id}/status`, { status: 'shipped' });
  await openApp(server);

  await openTab('Orders');
  await tap('Submitted', 'tab');

  expect(await text('Shipped')).toBeOnTheScreen();
});

test('a list that fails to load shows the reason and can be tried again', async () => {
  await givenSubmitted(server.north, [[atorvastatin, 2]]);
  const { link } = await openApp(server);
  await openTab('Orders');
  link.once(/status=submitted/, 400);
  await tap('Submitted', 'tab');
  await text('Staged failure 400.');

  await tap('Try again');

  expect(await text('Restock')).toBeOnTheScreen();
});
