import { problemWith } from '@amberline/rules/inputs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radius, space } from '../../styles/layout';
import Text from '../display/Text';
import QuantitySheet from '../sheets/QuantitySheet';
import IconButton from './IconButton';
import Touchable from './Touchable';

/**
 * A count of `name` that `input` limits. A typed number goes to `onChange`, and plus and minus to
 * `onStep`, as 1 or -1. With `onRemove`, the minus becomes a bin at the lowest count.
 * A sheet can't open inside another, so there `onType` opens the QuantitySheet beside it.
 */
const Stepper = ({
  name,
  value,
  input,
  onChange,
  onStep = step => onChange(value + step),
  onRemove,
  onType,
}) => {
  const [isTyping, setIsTyping] = useState(false);
  const allows = count => problemWith(input, count) === null;

  return (
    <View style={styles.stepper}>
      <View style={styles.tint} />
      {onRemove && !allows(value - 1) ? (
        <IconButton
          color={colors.orangeText}
          icon="trash-can-outline"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          color={colors.orangeText}
          icon="minus"
          label={`One fewer ${name}`}
          repeats
          disabled={!allows(value - 1)}
          onPress={() => onStep(-1)}
        />
      )}
      <Touchable
        aria-label={`Quantity of ${name}`}
        aria-valuetext={String(value)}
        onPress={onType ?? (() => setIsTyping(true))}
        style={styles.number}
      >
        <Text variant="strong">{value}</Text>
      </Touchable>
      <IconButton
        color={colors.orangeText}
        icon="plus"
        label={`One more ${name}`}
        repeats
        disabled={!allows(value + 1)}
        onPress={() => onStep(1)}
      />
      {isTyping && (
        <QuantitySheet
          name={name}
          input={input}
          initial={value}
          passesScans
          savesOnScan
          onSave={onChange}
          onClose={() => setIsTyping(false)}
        />
      )}
    </View>
  );
};

export default Stepper;

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row' },
  // Lower than its targets, so that steppers in a column don't touch.
  tint: {
    position: 'absolute',
    inset: 0,
    marginVertical: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tint,
  },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});
