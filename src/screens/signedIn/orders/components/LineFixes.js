import { blocksSubmit } from '@amberline/rules/orders';
import min from 'lodash/min';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/controls/Button';
import { layout, space } from '../../../../styles/layout';
import SwapOffer from './SwapOffer';

/** The ways to settle a line that is to check. */
const LineFixes = ({ line, actions }) => {
  const { product, checks, swap } = line;
  const betterQty = min(checks.map(check => check.betterQty));
  const button = (label, onPress, kind = 'quiet') => (
    <Button
      isSmall
      kind={kind}
      label={label}
      aria-label={`${label}: ${product.name}`}
      onPress={onPress}
    />
  );

  return (
    <View style={styles.fixes}>
      {swap && (
        <View style={styles.offer}>
          <SwapOffer own={product} offer={swap} />
        </View>
      )}
      <View style={styles.buttons}>
        {swap && button('Swap', () => actions.swap([line]), 'outline')}
        {betterQty &&
          button(
            `Make it ${betterQty}`,
            () => actions.edit({ product, qty: betterQty }),
            'outline',
          )}
        {button('Remove', () => actions.remove(line))}
        {!blocksSubmit(line) && button('Keep', () => actions.keep(line))}
      </View>
    </View>
  );
};

export default LineFixes;

const styles = StyleSheet.create({
  fixes: {
    ...layout.wrap,
    justifyContent: 'flex-end',
    rowGap: space.xs,
    paddingVertical: 2,
  },
  offer: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  buttons: {
    ...layout.wrap,
    flexShrink: 1,
    justifyContent: 'flex-end',
    gap: space.xs,
  },
});
