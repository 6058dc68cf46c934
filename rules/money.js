// Money is passed around as a string with two decimals, and added up in whole cents.
import { withCommas } from './words.js';

export const toCents = money => Math.round(Number(money) * 100);

export const toMoney = cents => (cents / 100).toFixed(2);

export const multiply = (money, qty) => toMoney(toCents(money) * qty);

export const sum = amounts =>
  toMoney(amounts.reduce((cents, money) => cents + toCents(money), 0));

export const dollars = money => `$${withCommas(money)}`.replace('$-', '-$');
