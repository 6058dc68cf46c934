import { canBeFilled } from '@amberline/rules/equivalents';
import { dollars, toCents } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../../../components/controls/Button';
import SwapsSheet, { savingOf } from './SwapsSheet';

const SHORTAGES = {
  title: 'Equivalents in stock',
  includes: line => !canBeFilled(line),
  labelFor: lines => `Review ${countOf(lines.length, 'swap')}`,
};

const SAVINGS = {
  title: 'Cheaper equivalents',
  includes: line => canBeFilled(line) && toCents(line.swap.saving) > 0,
  labelFor: lines =>
    `Save ${dollars(savingOf(lines))} on ${countOf(lines.length, 'line')}`,
};

/** Offers many swaps at once: those that save money, or with `isForShortages` those for lines that can't be filled. */
const SwapsButton = ({ lines, isForShortages, onSwap }) => {
  const [isOpen, setIsOpen] = useState(false);
  const { title, includes, labelFor } = isForShortages ? SHORTAGES : SAVINGS;
  const offered = lines.filter(line => line.swap && includes(line));

  return (
    <>
      {offered.length > 0 && (
        <Button
          kind="quiet"
          isSmall
          label={labelFor(offered)}
          onPress={() => setIsOpen(true)}
          style={styles.button}
        />
      )}
      {isOpen && (
        <SwapsSheet
          title={title}
          lines={offered}
          onSwap={onSwap}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SwapsButton;

const styles = StyleSheet.create({
  // It takes what room the footer has left, so that nothing moves when it appears.
  button: {
    flex: 1,
    minWidth: 64,
    justifyContent: 'flex-end',
    paddingHorizontal: 0,
  },
});
