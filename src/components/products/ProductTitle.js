import { printedCode } from '@amberline/rules/barcodes';
import { dotted, shownName, unbroken } from '../../utils/text';
import NameColumn from '../display/NameColumn';
import Text from '../display/Text';

export const packageOf = ({ size, packQty }) =>
  dotted(size, packQty > 1 && `pack of ${packQty}`);

/** Names a product in full, on every screen alike. Nothing is cut short, since the end may be the strength. */
const ProductTitle = ({ product, variant = 'strong' }) => (
  <NameColumn>
    <Text variant={variant}>{shownName(product.name)}</Text>
    <Text variant="detail">
      {dotted(packageOf(product), product.manufacturer)}
    </Text>
    <Text variant="detail">
      {dotted(printedCode(product), unbroken(`Item ${product.itemNumber}`))}
    </Text>
  </NameColumn>
);

export default ProductTitle;
