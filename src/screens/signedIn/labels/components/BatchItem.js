import { copiesInput } from '@amberline/rules/inputs';
import { memo } from 'react';
import { View } from 'react-native';
import Stepper from '../../../../components/controls/Stepper';
import SwipeToDelete, {
  deleteAction,
} from '../../../../components/controls/SwipeToDelete';
import Badge from '../../../../components/display/Badge';
import Card from '../../../../components/display/Card';
import ProductLink from '../../../../components/products/ProductLink';
import { layout } from '../../../../styles/layout';
import RetailPrice from './RetailPrice';

const BatchItem = ({
  product,
  copies,
  printed,
  retailPrice,
  onChange,
  onStep,
  onRemove,
  onPrice,
}) => {
  const remove = () => onRemove(product, copies);
  return (
    <SwipeToDelete name={product.name} onDelete={remove}>
      <Card testID={`line-${product.itemNumber}`}>
        <ProductLink product={product} {...deleteAction(remove)} />
        {printed > 0 && (
          <View style={layout.wrap}>
            <Badge
              tone={printed < copies ? 'warning' : 'good'}
              label={`${Math.min(printed, copies)} of ${copies} printed`}
            />
          </View>
        )}
        <View style={layout.spread}>
          <RetailPrice
            product={product}
            price={retailPrice}
            onChange={price => onPrice(product, price)}
          />
          <Stepper
            name={product.name}
            value={copies}
            input={copiesInput}
            onChange={next => onChange(product, next)}
            onStep={by => onStep(product, by)}
            onRemove={remove}
          />
        </View>
      </Card>
    </SwipeToDelete>
  );
};

export default memo(BatchItem);
