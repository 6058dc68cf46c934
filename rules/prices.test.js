import { bestOffer, priceOn, stockStatus } from './prices.js';

const promoted = {
  unitPrice: '4.50',
  promoPrice: '3.99',
  promoEnds: '2027-03-31',
};

test('the promo price holds on its last day', () => {
  expect(priceOn('2027-03-31', promoted)).toBe('3.99');
});

test('the regular price returns the day after', () => {
  expect(priceOn('2027-04-01', promoted)).toBe('4.50');
});

test('of several promotions the cheapest that still runs wins', () => {
  const offers = [
    { promoPrice: '1.00', promoEnds: '2027-02-28' },
    { promoPrice: '4.00', promoEnds: '2027-03-31' },
    { promoPrice: '3.50', promoEnds: '2027-03-15' },
  ];

  expect(bestOffer('2027-03-01', '4.50', offers).promoPrice).toBe('3.50');
});

test("a promotion that doesn't beat the store's own price is not offered", () => {
  expect(bestOffer('2027-03-01', '3.99', [promoted]).promoPrice).toBeNull();
});

test.each([
  [{ qtyAvailable: 11 }, 'in_stock'],
  [{ qtyAvailable: 10 }, 'low'],
  [{ qtyAvailable: 0 }, 'out'],
  [{ qtyAvailable: 500, discontinued: true }, 'discontinued'],
])('%j is %s', (stock, status) => {
  expect(stockStatus(stock)).toBe(status);
});
