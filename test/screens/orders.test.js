import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tones } from '../../src/styles/colors';
import { bodyOf } from '../client';
import { givenDraft, givenPrice, givenSubmitted, quantitiesOn } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openApp } from './device';
import {
  fill,
  lineOf,
  openDraft,
  openTab,
  pressKeys,
  quantity,
  tap,
  text,
  typeQuantity,
} from './user';

const server = setUpServer();
const { atorvastatin, brandStatin, lisinopril, discontinued } = products;

const onServer = ({ id }) => bodyOf(server.north.get(`/orders/${id}`));

const openDraftOf = async lines => {
  const draft = await givenDraft(server.north, lines);
  const device = await openApp(server);
  await openDraft(draft);
  await text('Current prices and stock');
  return { draft, device };
};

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
  const { draft } = await openDraftOf([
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
  await openDraftOf([
    [brandStatin, 3],
    [lisinopril, 7],
  ]);

  expect(screen.getByLabelText('Subtotal, 2 lines: $90.42')).toBeOnTheScreen();
});

test.each([0, 10000])(
  'a quantity of %i is refused, with the reason',
  async qty => {
    await openDraftOf([[atorvastatin, 3]]);
    await tap(`Quantity of ${atorvastatin.name}`);

    await pressKeys(qty);

    expect(
      await text('Enter a whole number from 1 to 9,999.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set quantity' })).toBeDisabled();
  },
);

test('a line can be deleted', async () => {
  const { draft } = await openDraftOf([
    [atorvastatin, 3],
    [lisinopril, 1],
  ]);
  const row = (await lineOf(atorvastatin)).getByRole('button', {
    name: atorvastatin.name,
  });

  fireEvent(row, 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });

  await waitFor(async () =>
    expect(await quantitiesOn(server.north, draft)).toEqual({
      [lisinopril.name]: 1,
    }),
  );
});

test('deleting a line can be undone', async () => {
  await openDraftOf([[atorvastatin, 1]]);
  await tap(`Remove ${atorvastatin.name}`);
  await text('Nothing on this order yet');

  await tap('Undo');

  expect(await quantity(atorvastatin, 1)).toBeOnTheScreen();
});

test('the PO number and note reach the server', async () => {
  const { draft } = await openDraftOf([[atorvastatin, 1]]);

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
  await openDraftOf([[atorvastatin, 1]]);

  await tap('PO and note');
  await tap('Delete order');
  await tap('Delete order');

  expect(await text('No open orders')).toBeOnTheScreen();
});

test('submitting asks for confirmation with the total', async () => {
  await openDraftOf([[atorvastatin, 2]]);

  await tap('Submit');

  expect(await text('Submit this order?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, 1 line: $9.00')).toBeOnTheScreen();
});

test('a submitted order is read-only and shows its status', async () => {
  await openDraftOf([[atorvastatin, 2]]);

  await tap('Submit');
  await tap('Submit order');

  expect(await text('Submitted')).toBeOnTheScreen();
  expect(
    screen.queryByLabelText(`Quantity of ${atorvastatin.name}`),
  ).toBeNull();
});

test('a changed price has to be accepted before the order goes in', async () => {
  const { draft } = await openDraftOf([[atorvastatin, 2]]);
  await tap('Submit');
  await givenPrice(server, atorvastatin, '5.00');

  await tap('Submit order');
  await text('The price went from $4.50 to $5.00.');
  expect((await onServer(draft)).status).toBe('draft');

  await tap('Accept changes and submit');
  await text('Submitted');
  expect((await onServer(draft)).total).toBe('10.00');
});

test('a submit whose reply is lost leaves one order, shown as submitted', async () => {
  const { device } = await openDraftOf([[atorvastatin, 2]]);
  // Reads fail as well, so that only the second tap can bring the news.
  device.link.fate = request =>
    /^POST/.test(request) ? 'lose reply' : /orders/.test(request) && 500;
  await tap('Submit');
  await tap('Submit order');
  await text('Submitting needs a connection');
  device.link.fate = request => /^GET \/orders/.test(request) && 500;

  await tap('Submit order');

  expect(await text('Submitted')).toBeOnTheScreen();
  expect((await bodyOf(server.wholesaler.get('/orders'))).items).toHaveLength(
    1,
  );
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
