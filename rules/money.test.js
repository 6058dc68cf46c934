import { dollars, multiply, sum } from './money.js';

test('3 × 19.99 and 7 × 4.35 come to exactly 90.42', () => {
  expect(sum([multiply('19.99', 3), multiply('4.35', 7)])).toBe('90.42');
});

test('the largest line keeps its cents', () => {
  expect(multiply('99999999.99', 9999)).toBe('999899999900.01');
});

test('dollars are shown with thousands separators', () => {
  expect(dollars('1234567.50')).toBe('$1,234,567.50');
});

test('a credit has its sign before the dollar sign', () => {
  expect(dollars('-1800.00')).toBe('-$1,800.00');
});
