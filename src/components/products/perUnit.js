import { pricePerUnit } from '@amberline/rules/equivalents';
import { dollars } from '@amberline/rules/money';

const PER = { ML: 'mL', GM: 'g' };

/** "$0.0450/unit". A tablet often costs a few cents, so small prices get four decimals. */
export const perUnit = (today, product) => {
  const price = pricePerUnit(today, product);
  return price === null
    ? null
    : `${dollars(price.toFixed(price < 1 ? 4 : 2))}/${PER[product.unit] ?? 'unit'}`;
};
