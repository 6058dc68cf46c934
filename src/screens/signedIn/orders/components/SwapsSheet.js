import { printedCode } from '@amberline/rules/barcodes';
import { dollars, sum, toCents, toMoney } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import orderBy from 'lodash/orderBy';
import xor from 'lodash/xor';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Touchable from '../../../../components/controls/Touchable';
import Icon from '../../../../components/display/Icon';
import Text from '../../../../components/display/Text';
import LineName from '../../../../components/documents/LineName';
import Sheet from '../../../../components/sheets/Sheet';
import { colors } from '../../../../styles/colors';
import { layout, space } from '../../../../styles/layout';
import { dotted } from '../../../../utils/text';
import SwapOffer from './SwapOffer';

export const savingOf = lines => sum(lines.map(line => line.swap.saving));

const describeSwapping = lines => {
  const cents = toCents(savingOf(lines));
  const amount = dollars(toMoney(Math.abs(cents)));
  return `Swap ${countOf(lines.length, 'line')} ${cents < 0 ? `for ${amount} more` : `and save ${amount}`}`;
};

const Choice = ({ line, isChosen, onPress }) => (
  <Touchable
    role="checkbox"
    aria-checked={isChosen}
    onPress={onPress}
    style={styles.choice}
  >
    <Icon
      name={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
      color={isChosen ? colors.orangeText : colors.secondary}
    />
    <View style={layout.fill}>
      <LineName name={line.product.name} />
      <Text variant="detail">
        {dotted(
          `${line.qty} × ${line.product.size}`,
          printedCode(line.product),
          line.product.manufacturer,
        )}
      </Text>
      <SwapOffer line={line} />
    </View>
  </Touchable>
);

/** Lets the buyer choose among the swaps of these lines, as they were when it opened. */
const SwapsSheet = ({ title, lines, onSwap, onClose }) => {
  const [offered] = useState(() =>
    orderBy(lines, line => Math.abs(line.swap.saving), 'desc'),
  );
  const [chosen, setChosen] = useState(() =>
    offered.filter(line => !line.swap.isRecalled),
  );

  const swap = () => {
    onClose();
    onSwap(chosen);
  };

  return (
    <Sheet
      title={title}
      isTall
      onClose={onClose}
      actions={
        <Button
          label={describeSwapping(chosen)}
          disabled={chosen.length === 0}
          onPress={swap}
        />
      }
    >
      <FlatList
        data={offered}
        keyExtractor={line => line.productId}
        renderItem={({ item }) => (
          <Choice
            line={item}
            isChosen={chosen.includes(item)}
            onPress={() => setChosen(xor(chosen, [item]))}
          />
        )}
      />
    </Sheet>
  );
};

export default SwapsSheet;

const styles = StyleSheet.create({
  choice: {
    ...layout.row,
    paddingHorizontal: 20,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
