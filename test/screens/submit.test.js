import { screen } from '@testing-library/react-native';
import { bodyOf } from '../client';
import { givenPrice } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { openDraftOf } from './buyer';
import { openDraft, quantity, scanWithKeyboard, tap, text } from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

const UNKNOWN = "It isn't known yet whether this order went in";

let device;
let draft;

beforeEach(async () => {
  ({ draft, device } = await openDraftOf(server, [[atorvastatin, 2]]));
});

const onServer = () => bodyOf(server.north.get(`/orders/${draft.id}`));

const submit = async () => {
  await tap('Submit');
  await tap('Submit order');
};

test('submitting asks for confirmation with the total', async () => {
  await tap('Submit');

  expect(await text('Submit this order?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total, 1 line: $9.00')).toBeOnTheScreen();
});

test('a submitted order is read-only and shows its status', async () => {
  await submit();

  expect(await text('Submitted')).toBeOnTheScreen();
  expect(
    screen.queryByLabelText(`Quantity of ${atorvastatin.name}`),
  ).toBeNull();
});

test('once the order is in, a scan looks a product up', async () => {
  await submit();
  await text('Order submitted');

  await scanWithKeyboard(lisinopril.upc);

  expect(await text('Add to order')).toBeOnTheScreen();
});

describe('a price that changes during the confirmation', () => {
  beforeEach(async () => {
    await tap('Submit');
    await givenPrice(server, atorvastatin, '5.00');
    await tap('Submit order');
    await text('The price went from $4.50 to $5.00.');
  });

  test('keeps the order from going in', async () => {
    expect((await onServer()).status).toBe('draft');
  });

  test('goes in once it is accepted', async () => {
    await tap('Accept changes and submit');
    await text('Order submitted');

    expect(await onServer()).toMatchObject({
      status: 'submitted',
      total: '10.00',
    });
  });
});

test("a colleague's new PO number is called a change", async () => {
  await tap('Submit');
  await server.colleague.patch(`/orders/${draft.id}`, { poNumber: 'PO-7' });

  await tap('Submit order');

  expect(await text('The order has changed')).toBeOnTheScreen();
});

test('a line added offline is reviewed against the price that it was added at', async () => {
  device.goOffline();
  await givenPrice(server, lisinopril, '43.50');
  await scanWithKeyboard(lisinopril.upc);
  await quantity(lisinopril, 1);
  device.goOnline();
  await screen.findByLabelText('Subtotal, 2 lines: $52.50');

  await submit();

  expect(await text('The price went from $4.35 to $43.50.')).toBeOnTheScreen();
});

test('a PO number that a colleague changes meanwhile is shown before it is sent', async () => {
  await tap('Submit');
  await server.colleague.patch(`/orders/${draft.id}`, { poNumber: 'B-2' });

  await tap('Submit order');

  await text('A colleague has changed the PO number or the note');
  expect(await text('B-2')).toBeOnTheScreen();
  expect((await onServer()).status).toBe('draft');
});

test('the toast names the total that went in', async () => {
  await tap('Submit');
  await givenPrice(server, atorvastatin, '5.00');
  await server.colleague.post(`/orders/${draft.id}/submit`, { confirm: true });

  await tap('Submit order');

  expect(await text('Restock, $10.00')).toBeOnTheScreen();
});

describe('with no answer', () => {
  const submitAnd = async fate => {
    device.link.fate = request =>
      /^POST .*submit/.test(request) ? fate : 'lose request';
    await submit();
    await text(UNKNOWN);
    device.goOffline();
  };

  test('the app finds out that the order is in', async () => {
    await submitAnd('lose reply');

    device.goOnline();

    expect(await text('Order submitted')).toBeOnTheScreen();
  });

  test('the app finds out that the order is not in', async () => {
    await submitAnd('lose request');

    device.goOnline();

    expect(
      await text('The wholesaler still has it as a draft. Submit it again.'),
    ).toBeOnTheScreen();
  });

  test('the doubt outlives a restart', async () => {
    await submitAnd('lose reply');

    await device.restart();
    await openDraft(draft);

    expect(await text(UNKNOWN)).toBeOnTheScreen();
  });
});

describe('when the sheet is closed during a slow submit', () => {
  const submitAndClose = async () => {
    const lock = await server.db.transaction();
    await lock('orders').where({ id: draft.id }).forUpdate();
    await submit();
    await tap('Close');
    await lock.commit();
  };

  test('success is told', async () => {
    await submitAndClose();

    expect(await text('Order submitted')).toBeOnTheScreen();
  });

  test('a refusal is told, and stays on the draft', async () => {
    await givenPrice(server, atorvastatin, '5.00');

    await submitAndClose();

    expect(await text('Restock was not submitted')).toBeOnTheScreen();
    expect(await text('This order was not submitted')).toBeOnTheScreen();
  });
});
