import { copiesInput } from '@amberline/rules/inputs';
import { memo } from 'react';
import { View } from 'react-native';
import Stepper from '../../../../components/controls/Stepper';
import SwipeToDelete, {
  deleteAction,
} from '../../../../components/controls/SwipeToDelete';
import Card from '../../../../components/display/Card';
import Text from '../../../../components/display/Text';
import ProductLink from '../../../../components/products/ProductLink';
import { layout } from '../../../../styles/layout';

const BatchItem = ({ product, copies, onChange, onRemove }) => {
  const remove = () => onRemove(product, copies);
  return (
    <SwipeToDelete name={product.name} onDelete={remove}>
      <Card testID={`line-${product.itemNumber}`}>
        <ProductLink product={product} {...deleteAction(remove)} />
        <View style={layout.spread}>
          <Text variant="detail">Copies</Text>
          <Stepper
            name={product.name}
            value={copies}
            input={copiesInput}
            onChange={next => onChange(product, next)}
            onRemove={remove}
          />
        </View>
      </Card>
    </SwipeToDelete>
  );
};

export default memo(BatchItem);
