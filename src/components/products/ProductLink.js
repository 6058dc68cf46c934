import usePane from '../../hooks/screen/usePane';
import { layout } from '../../styles/layout';
import Touchable from '../controls/Touchable';
import ProductTitle from './ProductTitle';

/** The top of a line's card: the product, which opens on a tap, and beside it the children. */
const ProductLink = ({ product, children, ...props }) => {
  const pane = usePane();
  return (
    <Touchable
      onPress={() => pane.open('Product', { id: product.id })}
      style={layout.rowTop}
      {...props}
    >
      <ProductTitle product={product} />
      {children}
    </Touchable>
  );
};

export default ProductLink;
