import { problemWith } from '@amberline/rules/inputs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radius, space } from '../../styles/layout';
import Text from '../display/Text';
import NumberSheet from '../sheets/NumberSheet';
import IconButton from './IconButton';
import Touchable from './Touchable';

const LOOK = { color: colors.orangeText, fill: colors.tint };

/**
 * A count of `name` that `input` limits. A typed number goes to `onChange`, and plus and minus to
 * `onStep`, as 1 or -1. With `onRemove`, the minus becomes a bin at the lowest count.
 */
const Stepper = ({
  name,
  value,
  input,
  onChange,
  onStep = step => onChange(value + step),
  onRemove,
}) => {
  const [isTyping, setIsTyping] = useState(false);
  const allows = count => problemWith(input, count) === null;

  const save = count => {
    setIsTyping(false);
    onChange(count);
  };

  return (
    <View style={styles.stepper}>
      {onRemove && !allows(value - 1) ? (
        <IconButton
          {...LOOK}
          icon="trash-can-outline"
          label={`Remove ${name}`}
          onPress={onRemove}
        />
      ) : (
        <IconButton
          {...LOOK}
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
        onPress={() => setIsTyping(true)}
        style={styles.number}
      >
        <Text variant="strong">{value}</Text>
      </Touchable>
      <IconButton
        {...LOOK}
        icon="plus"
        label={`One more ${name}`}
        repeats
        disabled={!allows(value + 1)}
        onPress={() => onStep(1)}
      />
      {isTyping && (
        <NumberSheet
          title="How many?"
          label="Quantity"
          input={input}
          initial={value}
          saveLabel="Set quantity"
          passesScans
          savesOnScan
          onSave={save}
          onClose={() => setIsTyping(false)}
        >
          <Text variant="strong">{name}</Text>
        </NumberSheet>
      )}
    </View>
  );
};

export default Stepper;

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    padding: 2,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control + 3,
    backgroundColor: colors.white,
  },
  number: {
    minWidth: 52,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
  },
});
