import { canBeFilled } from '@amberline/rules/equivalents';
import { dollars, sum, toCents, toMoney } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import orderBy from 'lodash/orderBy';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import Button from '../../../../components/controls/Button';
import Touchable from '../../../../components/controls/Touchable';
import Icon from '../../../../components/display/Icon';
import Text from '../../../../components/display/Text';
import LineDetails from '../../../../components/documents/LineDetails';
import LineName from '../../../../components/documents/LineName';
import Sheet from '../../../../components/sheets/Sheet';
import { colors } from '../../../../styles/colors';
import { layout, space } from '../../../../styles/layout';
import SwapOffer, { needsOwnTap } from './SwapOffer';

const savingOf = lines => sum(lines.map(line => line.swap.saving));

/** The `lines` of a draft that a swap would make cheaper, with a `label` that offers them and the sheet's `title`. */
export const swapsToSave = all => {
  const lines = all.filter(
    line => line.swap && canBeFilled(line) && toCents(line.swap.saving) > 0,
  );
  return {
    lines,
    label: `Save ${dollars(savingOf(lines))} on ${countOf(lines.length, 'line')}`,
    title: 'Cheaper equivalents',
  };
};

/** As swapsToSave, for the lines that can't be filled. */
export const swapsToFill = all => {
  const lines = all.filter(line => line.swap && !canBeFilled(line));
  return {
    lines,
    label: `Review ${countOf(lines.length, 'swap')}`,
    title: 'Equivalents in stock',
  };
};

const describeSwapping = lines => {
  if (lines.length === 0) {
    return 'Tick the lines to swap';
  }
  const swap = `Swap ${countOf(lines.length, 'line')}`;
  const cents = toCents(savingOf(lines));
  if (cents > 0) {
    return `${swap} and save ${dollars(toMoney(cents))}`;
  }
  return cents === 0 ? swap : `${swap} for ${dollars(toMoney(-cents))} more`;
};

const Choice = ({ isChosen, onPress, children }) => (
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
    <View style={layout.fill}>{children}</View>
  </Touchable>
);

/** Lets the buyer choose among the swaps of these lines, as they were when it opened. None comes ticked. */
const SwapsSheet = ({ title, lines, onSwap, onClose }) => {
  const [offered] = useState(() =>
    orderBy(lines, line => Math.abs(line.swap.saving), 'desc'),
  );
  const [chosen, setChosen] = useState([]);
  const plain = offered.filter(line => !needsOwnTap(line.product, line.swap));
  const hasAllPlain = plain.every(line => chosen.includes(line));

  const swap = () => {
    onClose();
    onSwap(chosen);
  };

  const allPlain = (
    <Choice
      isChosen={hasAllPlain}
      onPress={() => setChosen(hasAllPlain ? [] : union(chosen, plain))}
    >
      <Text variant="strong">
        {plain.length < offered.length
          ? `All ${plain.length} without a warning`
          : `All ${plain.length}`}
      </Text>
    </Choice>
  );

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
        ListHeaderComponent={plain.length > 1 ? allPlain : null}
        renderItem={({ item: line }) => (
          <Choice
            isChosen={chosen.includes(line)}
            onPress={() => setChosen(xor(chosen, [line]))}
          >
            <LineName name={line.product.name} />
            <LineDetails product={line.product} more={[`Qty ${line.qty}`]} />
            <SwapOffer own={line.product} offer={line.swap} />
          </Choice>
        )}
      />
    </Sheet>
  );
};

export default SwapsSheet;

const styles = StyleSheet.create({
  choice: {
    ...layout.row,
    alignItems: 'flex-start',
    paddingHorizontal: 20,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
});
