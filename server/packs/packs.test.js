import { bodyOf } from '../../test/client';
import { givenInvoice } from '../../test/given';
import { products } from '../../test/products';
import { setUpServer } from '../../test/server';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

let invoice;

const receive = (client, serials) =>
  client.post(`/totes/${invoice.totes[0].id}/receipt`, {
    lines: [
      {
        productId: atorvastatin.id,
        receivedQty: 2,
        units: serials.map(serial => ({
          lot: 'AB-17',
          expiry: '2035-05-31',
          serial,
        })),
      },
    ],
  });

const packs = async (search, client = server.north) =>
  (await bodyOf(client.get(`/packs?${search}`))).items;

beforeEach(async () => {
  invoice = await givenInvoice(server, [[atorvastatin, 2]]);
  await receive(server.north, ['S1', 'S10']);
});

test('a serial finds its own pack, with its invoice, price and clerk', async () => {
  expect(await packs('q=S1')).toMatchObject([
    {
      productId: atorvastatin.id,
      lot: 'AB-17',
      expiry: '2035-05-31',
      qty: 1,
      invoiceId: invoice.id,
      unitPrice: '4.50',
      receivedBy: 'North Manager',
    },
  ]);
});

test.each(['AB-17', 'ab17', 'AB 17'])('%s finds the whole lot', async lot => {
  expect(await packs(`q=${lot}`)).toHaveLength(2);
});

test.each(['', '%25', '-'])('"%s" finds nothing', async text => {
  expect(await packs(`q=${text}`)).toEqual([]);
});

test("a product's search leaves out another product's serial", async () => {
  expect(await packs(`q=S1&productId=${lisinopril.id}`)).toEqual([]);
});

test('a recount adds only the packs that the receipt lacked', async () => {
  await receive(server.colleague, ['S1', 'S2']);

  expect((await packs('q=AB17')).map(pack => pack.serial).sort()).toEqual([
    'S1',
    'S10',
    'S2',
  ]);
});

test("a store can't find another's packs", async () => {
  expect(await packs('q=S1', server.south)).toEqual([]);
});

test("a store's recent serials are its own", async () => {
  const recent = async client =>
    (await bodyOf(client.get('/packs/recent-serials'))).items;

  expect(await recent(server.north)).toMatchObject([{ barcode: 'TOTE-A' }]);
  expect(await recent(server.south)).toEqual([]);
});

describe('serials that a colleague also counted', () => {
  const titles = async () =>
    (await bodyOf(server.north.get('/notifications'))).items.map(
      ({ title }) => title,
    );

  test.each([
    [['S1', 'S2'], `Serial S1 of ${atorvastatin.name} was`],
    [['S1', 'S10'], '2 serials were'],
  ])('in another tote, among %j, are notified', async (serials, subject) => {
    invoice = await givenInvoice(server, [[atorvastatin, 2, 'TOTE-B']], {
      number: '9002',
    });

    await receive(server.colleague, serials);

    expect(await titles()).toEqual([
      `${subject} counted twice, in TOTE-A and TOTE-B`,
    ]);
  });

  test('in a recount are no news', async () => {
    await receive(server.colleague, ['S1', 'S10']);

    expect(await titles()).toEqual([]);
  });
});
