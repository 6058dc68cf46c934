import { screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { dateIn, givenDraft, givenPromotion } from '../given';
import { products } from '../products';
import { setUpServer } from '../server';
import { travelTo } from '../time';
import { openApp } from './device';
import { openDraft, tap, text } from './user';

const server = setUpServer();
const { atorvastatin, scheduleTwo } = products;

const openPromotionOf = async product => {
  await givenPromotion(server, product, '3.99');
  await openApp(server);
  await tap('Promotions');
  await tap('Heart health');
};

test("a campaign's product is added to the order at its promo price", async () => {
  await openPromotionOf(atorvastatin);

  await tap('Add to order');
  await tap(/^Active order/);

  expect(
    await screen.findByLabelText('Subtotal, 1 line: $3.99'),
  ).toBeOnTheScreen();
});

test('a Schedule II row says where to order it, in place of Add', async () => {
  await openPromotionOf(scheduleTwo);

  expect(await screen.findByTestId(/^line-/)).toHaveTextContent(
    /Use CSOS or Form 222$/,
  );
});

test('dates across New Year give both years', async () => {
  await givenPromotion(server, atorvastatin, '3.99', {
    startsAt: '2026-12-15',
    endsAt: '2099-01-15',
  });
  await openApp(server);

  await tap('Promotions');

  expect(await text(/ to Jan 15/)).toHaveTextContent(
    'Dec 15, 2026 to Jan 15, 2099',
  );
});

test('a draft drops a promo price that ends while the device is offline', async () => {
  await givenPromotion(server, atorvastatin, '3.99', { endsAt: dateIn(2) });
  const draft = await givenDraft(server.north, [[atorvastatin, 1]]);
  const device = await openApp(server);
  await device.untilStored('"extendedPrice"');
  device.goOffline();
  travelTo(addDays(Date.now(), 5));
  await device.restart();

  await openDraft(draft);

  expect(
    await screen.findByLabelText('Subtotal, 1 line: $4.50'),
  ).toBeOnTheScreen();
});
