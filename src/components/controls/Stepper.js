import { problemWith } from '@amberline/rules/inputs';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { colors } from '../../styles/colors';
import { radius } from '../../styles/layout';
import { fonts, MAX_FONT_SCALE } from '../../styles/type';
import { typedNumber } from '../../utils/text';
import Text from '../display/Text';
import Input from '../fields/Input';
import IconButton from './IconButton';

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
  onPlus = count => onChange(count + 1),
  onType,
  onRemove,
}) => {
  const [typed, setTyped] = useState(null);
  const [problem, setProblem] = useState(null);
  const width =
    NUMBER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

  const pending = useRef(null);

  const type = text => {
    pending.current = text;
    setTyped(text);
    setProblem(null);
    onType?.(text);
  };

  /** Hands on the typed number, and answers with the count as it now stands. */
  const commit = useLatestCallback(() => {
    const text = pending.current;
    const found = text ? problemWith(input, typedNumber(text)) : null;
    type(text === null ? null : '');
    setProblem(found);
    if (!text || found) {
      return value;
    }
    onChange(typedNumber(text));
    return typedNumber(text);
  });

  // A field that goes away with its screen is never told that it lost the focus.
  useEffect(() => () => pending.current && commit(), [commit]);

  const allows = count => problemWith(input, count) === null;
  const shown =
    typed && allows(typedNumber(typed)) ? typedNumber(typed) : value;
  const look = { color: colors.orangeText, fill: colors.tint };

  const remove = () => {
    type(null);
    onRemove();
  };

  return (
    <View style={styles.column}>
      <View style={[styles.stepper, typed !== null && styles.typing]}>
        {onRemove && !allows(shown - 1) ? (
          <IconButton
            {...look}
            icon="trash-can-outline"
            label={`Remove ${name}`}
            onPress={remove}
          />
        ) : (
          <IconButton
            {...look}
            icon="minus"
            label={`One fewer ${name}`}
            disabled={!allows(shown - 1)}
            onPress={() => onChange(commit() - 1)}
          />
        )}
        <Input
          aria-label={`Quantity of ${name}`}
          inputMode="numeric"
          // Emptied rather than selected, so that a scan can be told from what was there.
          value={typed ?? String(value)}
          placeholder={String(value)}
          onFocus={() => type('')}
          onChangeText={type}
          onBeforeScan={commit}
          onBlur={() => {
            commit();
            pending.current = null;
            setTyped(null);
          }}
          style={[styles.number, { width }]}
        />
        <IconButton
          {...look}
          icon="plus"
          label={`One more ${name}`}
          disabled={!allows(shown + 1)}
          onPress={() => onPlus(commit())}
        />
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
