import { copiesInput } from '@amberline/rules/inputs';
import { dollars } from '@amberline/rules/money';
import Stepper from '../../../../components/controls/Stepper';
import Line from '../../../../components/documents/Line';
import { memoLine } from '../../../../components/documents/memoLine';
import RetailPrice from './RetailPrice';

export const BATCH_COLUMNS = [
  { key: 'price', title: 'Price', width: 150, align: 'center', corner: 'top' },
  {
    key: 'copies',
    title: 'Copies',
    width: 132,
    align: 'center',
    corner: 'bottom',
  },
];

const BatchItem = ({
  product,
  copies,
  printed,
  retailPrice,
  isReadOnly,
  onChange,
  onStep,
  onRemove,
  onPrice,
}) => {
  const remove = () => onRemove(product, copies);
  const printedBadge = {
    tone: printed < copies ? 'warning' : 'good',
    label: `${Math.min(printed, copies)} of ${copies} printed`,
  };
  const figures = { price: retailPrice && dollars(retailPrice), copies };
  const controls = {
    price: (
      <RetailPrice
        product={product}
        price={retailPrice}
        onChange={price => onPrice(product, price)}
      />
    ),
    copies: (
      <Stepper
        name={product.name}
        value={copies}
        input={copiesInput}
        onChange={next => onChange(product, next)}
        onStep={by => onStep(product, by)}
        onRemove={remove}
      />
    ),
  };
  return (
    <Line
      columns={BATCH_COLUMNS}
      product={product}
      badges={printed > 0 ? [printedBadge] : []}
      onDelete={!isReadOnly && remove}
      cells={isReadOnly ? figures : controls}
    />
  );
};

export default memoLine(BatchItem);
