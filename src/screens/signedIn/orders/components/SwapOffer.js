import { printedCode } from '@amberline/rules/barcodes';
import { dollars, toCents, toMoney } from '@amberline/rules/money';
import Notice from '../../../../components/feedback/Notice';
import { dotted } from '../../../../utils/text';

const describeSaving = cents => {
  if (cents > 0) {
    return `Save ${dollars(toMoney(cents))} with an equivalent`;
  }
  return `An equivalent is in stock, for ${cents === 0 ? 'the same price' : `${dollars(toMoney(-cents))} more`}`;
};

const SwapOffer = ({ swap: { product, saving }, onSwap }) => (
  <Notice
    tone="good"
    icon="swap-horizontal"
    title={describeSaving(toCents(saving))}
    detail={dotted(product.name, product.manufacturer, printedCode(product))}
    action={{ label: 'Swap', onPress: onSwap }}
  />
);

export default SwapOffer;
