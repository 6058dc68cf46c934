import { problemWith } from '@amberline/rules/inputs';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors } from '../styles/colors';
import { radius } from '../styles/layout';
import { fonts, MAX_FONT_SCALE } from '../styles/type';
import { typedNumber } from '../utils/text';
import IconButton from './IconButton';
import Input from './Input';
import Text from './Text';

const NUMBER_WIDTH = 52;

/**
 * A count of `name` that `input` limits. A typed number reaches `onChange` when the user is
 * done with it, and `onType` on every key. `onPlus`, if given, takes the place of adding one.
 * With `onRemove`, the minus becomes a bin at the lowest count.
 */
const Stepper = ({
  name,
  value,
  input,
  onChange,
  onPlus = () => onChange(value + 1),
  onType,
  onRemove,
}) => {
  const [typed, setTyped] = useState(null);
  const [problem, setProblem] = useState(null);
  const width =
    NUMBER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const type = text => {
    setTyped(text);
    setProblem(null);
    onType?.(text);
  };

  const finishTyping = () => {
    const found = typed ? problemWith(input, typedNumber(typed)) : null;
    if (typed && !found) {
      onChange(typedNumber(typed));
    }
    type(null);
    setProblem(found);
  };

  const step = (icon, label, disabled, onPress) => (
    <IconButton
      icon={icon}
      label={`${label} ${name}`}
      color={colors.orangeText}
      fill={colors.tint}
      disabled={disabled}
      onPress={() => {
        type(null);
        onPress();
      }}
    />
  );

  const isLowest = problemWith(input, value - 1) !== null;
  const isHighest = problemWith(input, value + 1) !== null;
  return (
    <View style={styles.column}>
      <View style={[styles.stepper, typed !== null && styles.typing]}>
        {isLowest && onRemove
          ? step('trash-can-outline', 'Remove', false, onRemove)
          : step('minus', 'One fewer', isLowest, () => onChange(value - 1))}
        <Input
          aria-label={`Quantity of ${name}`}
          inputMode="numeric"
          // Emptied rather than selected, so that a scan can be told from what was there.
          value={typed ?? String(value)}
          placeholder={String(value)}
          onFocus={() => type('')}
          onChangeText={type}

          onBlur={finishTyping}
          style={[styles.number, { width }]}
        />
        {step('plus', 'One more', isHighest, onPlus)}
      </View>
      {problem && (
        <Text role="alert" variant="detail" color={colors.danger}>
          {problem}
        </Text>
      )}
    </View>
  );
};

export default Stepper;

const styles = StyleSheet.create({
  column: { alignItems: 'flex-start', maxWidth: 200 },
  stepper: {
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control + 3,
    backgroundColor: colors.white,
  },
  typing: { borderColor: colors.orange },
  number: { fontFamily: fonts.bold, textAlign: 'center' },
});
