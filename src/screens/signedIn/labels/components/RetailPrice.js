import { retailPriceInput } from '@amberline/rules/inputs';
import { dollars } from '@amberline/rules/money';
import { useState } from 'react';
import { View } from 'react-native';
import Button from '../../../../components/controls/Button';
import ProductTitle from '../../../../components/products/ProductTitle';
import NumberSheet from '../../../../components/sheets/NumberSheet';
import { layout } from '../../../../styles/layout';

/** The store's own price for a product, which a tap changes. `onChange(null)` removes it. */
const RetailPrice = ({ product, price, onChange }) => {
  const [isTyping, setIsTyping] = useState(false);
  const label = price ? `Retail ${dollars(price)}` : 'Set retail price';

  const save = typed => {
    setIsTyping(false);
    if (typed !== price) {
      onChange(typed);
    }
  };

  return (
    <>
      <Button
        isSmall
        kind="quiet"
        label={label}
        aria-label={`${label} for ${product.name}`}
        onPress={() => setIsTyping(true)}
      />
      {isTyping && (
        <NumberSheet
          title="Retail price"
          label="Price"
          input={retailPriceInput}
          initial={price}
          isMoney
          saveLabel="Save for our store"
          passesScans
          savesOnScan
          onSave={save}
          onClose={() => setIsTyping(false)}
        >
          <View style={layout.row}>
            <ProductTitle product={product} />
            {price && (
              <Button
                isSmall
                kind="danger"
                label="Remove price"
                onPress={() => save(null)}
              />
            )}
          </View>
        </NumberSheet>
      )}
    </>
  );
};

export default RetailPrice;
