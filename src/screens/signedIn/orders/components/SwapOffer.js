import { brandChange } from '@amberline/rules/equivalents';
import { dollars, toCents, toMoney } from '@amberline/rules/money';
import { hasNarrowIndex } from '@amberline/rules/narrowIndex';
import compact from 'lodash/compact';
import InItsPlace from '../../../../components/documents/InItsPlace';

const costBadge = cents => {
  if (cents > 0) {
    return { tone: 'good', label: `Saves ${dollars(toMoney(cents))}` };
  }
  return cents === 0
    ? { label: 'Same price' }
    : { tone: 'warning', label: `${dollars(toMoney(-cents))} more` };
};

const warningsOf = (own, { product, isRecalled }) =>
  compact([
    isRecalled && { tone: 'danger', label: 'This one is under recall' },
    [own, product].some(hasNarrowIndex) && {
      tone: 'danger',
      label: 'Narrow therapeutic index',
    },
  ]);

/** An `offer` of another product that comes with a warning is never taken along with others. */
export const needsOwnTap = (own, offer) =>
  offer.product.id !== own.id && warningsOf(own, offer).length > 0;

/** The product that would take the place of the store's `own`, and how it differs. */
const SwapOffer = ({ own, offer }) => {
  const { product, saving, qty, isOtherSize } = offer;
  const change = brandChange(own, product);
  return (
    <InItsPlace
      product={product}
      badges={[
        isOtherSize
          ? { tone: 'warning', label: `Another size: ${qty} × ${product.size}` }
          : costBadge(toCents(saving)),
        change && { tone: 'info', label: change },
        ...warningsOf(own, offer),
      ]}
    />
  );
};

export default SwapOffer;
