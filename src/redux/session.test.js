import { addMinutes } from 'date-fns/addMinutes';
import { givenDraft, quantitiesOn } from '../../test/given';
import { startHeadless } from '../../test/headlessDevice';
import { priced, products } from '../../test/products';
import { setUpServer } from '../../test/server';
import { travelTo } from '../../test/time';
import { draftsQuery, orderQuery } from '../api/orders';
import { selectData } from './slices/copiesSlice';
import { editLines } from './thunks/drafts';

const server = setUpServer();
const { atorvastatin } = products;

let device;
let draft;

beforeEach(async () => {
  draft = await givenDraft(server.north);
  device = await startHeadless(server);
  await device.fetch(orderQuery(draft.id));
});

const serverQuantity = async () =>
  (await quantitiesOn(server.north, draft))[atorvastatin.name];

describe('the sign-in', () => {
  beforeEach(() => travelTo(addMinutes(Date.now(), 20)));

  test('is renewed once for many requests', async () => {
    await Promise.all([1, 2, 3].map(() => device.fetch(draftsQuery())));

    expect(device.link.count(/auth\/refresh/)).toBe(1);
  });

  test.each(['lose reply', 500])(
    'survives a renewal that meets "%s"',
    async fate => {
      device.link.once(/auth\/refresh/, fate);

      await Promise.allSettled([device.fetch(draftsQuery())]);
      await device.fetch(draftsQuery());

      expect(device.session.getState().status).toBe('signedIn');
    },
  );
});

describe('on a shared tablet', () => {
  beforeEach(async () => {
    device.goOffline();
    device.dispatch(
      editLines(draft.id, [{ product: priced(atorvastatin), add: 3 }]),
    );
    await device.send();
    await device.session.signOut();
    device.goOnline();
  });

  test("the next user doesn't send the last user's edits", async () => {
    await device.signIn('colleague');
    await device.send();

    expect(await serverQuantity()).toBeUndefined();
  });

  test("another store's user doesn't see the cached draft", async () => {
    await device.signIn('south');
    await device.read(orderQuery(draft.id));

    expect(device.select(selectData, orderQuery(draft.id))).toBeUndefined();
  });

  test('the edits go when their author is back', async () => {
    await device.signIn('north');
    await device.send();

    expect(await serverQuantity()).toBe(3);
  });
});
