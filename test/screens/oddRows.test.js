import {
  givenDelivered,
  givenInvoice,
  givenPromotion,
  givenRecall,
} from '../given';
import { asPortal, setEveryDate } from '../portal';
import { products } from '../products';
import { setUpServer } from '../server';
import { openInvoice, openSubmitted } from './buyer';
import { openApp } from './device';
import { openTab, search, text } from './user';

const server = setUpServer();
const { atorvastatin, lisinopril } = products;

beforeEach(async () => {
  await givenDelivered(server, [[atorvastatin, 3]], [[atorvastatin, 3]]);
  await givenRecall(server, lisinopril);
  await givenPromotion(server, atorvastatin, '1.00');
  await setEveryDate(server, '0000-00-00');
  await givenInvoice(server, [[lisinopril, 1, 'TOTE-B']], { number: '9002' });
  await asPortal(server, [
    "UPDATE stores SET timeZone = 'Eastern Standard Time', cutoffTime = '7pm'",
    'UPDATE invoice_lines SET productId = UPPER(productId), toteId = UPPER(toteId)',
    'UPDATE stock SET qtyAvailable = -5',
  ]);
  await openApp(server);
});

describe("on a careless portal's rows", () => {
  test('a product is found', async () => {
    await search('atorvastatin');

    expect(await text(/\$1\.00/)).toBeOnTheScreen();
  });

  test('an order opens', async () => {
    await openSubmitted();

    expect(await text(/ATORVASTATIN/)).toBeOnTheScreen();
  });

  test('an invoice opens', async () => {
    await openInvoice();

    expect(await text(/ATORVASTATIN/)).toBeOnTheScreen();
  });

  test("today's tote is listed", async () => {
    await openTab('Receiving');

    expect(await text(/TOTE-B/)).toBeOnTheScreen();
  });
});
