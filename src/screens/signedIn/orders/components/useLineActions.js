import { countOf } from '@amberline/rules/words';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import {
  editLines,
  restoreLine,
  swapLines,
} from '../../../../redux/thunks/drafts';

/**
 * What can be done to a draft's lines, as one object that stays the same. `onDone` hears of each with
 * the `products` that it touched, whether it `isQuantity` only, and any `notice` that offers to undo it.
 */
const useLineActions = (orderId, { keep, onDone }) => {
  const attempt = useAttempt();
  const done = useLatestCallback(onDone);

  return useMemo(() => {
    const edit = (change, outcome) =>
      attempt(editLines(orderId, [change])) &&
      done({ products: [change.product], ...outcome });

    const exchange = (swaps, notice) =>
      attempt(swapLines(orderId, swaps)) &&
      done({ products: swaps.flatMap(({ from, to }) => [from, to]), notice });

    const restore = line =>
      attempt(restoreLine(orderId, line)) && done({ products: [line.product] });

    const remove = line =>
      edit(
        { product: line.product, remove: true },
        {
          notice: {
            title: `Removed ${line.product.name}`,
            action: { label: 'Undo', onPress: () => restore(line) },
          },
        },
      );

    const swap = lines => {
      const swaps = lines.map(line => ({
        from: line.product,
        to: line.swap.product,
        qty: line.qty,
      }));
      const undo = () =>
        exchange(
          swaps.map(({ from, to, qty }) => ({ from: to, to: from, qty })),
        );
      const [{ from, to }] = swaps;
      exchange(swaps, {
        tone: 'good',
        title:
          swaps.length === 1
            ? `Swapped ${from.name} for ${to.name}`
            : `Swapped ${countOf(swaps.length, 'line')}`,
        action: { label: 'Undo', onPress: undo },
      });
    };

    return {
      edit: change => edit(change, { isQuantity: true }),
      remove,
      swap,
      keep: line => {
        keep(line);
        done({ products: [] });
      },
    };
  }, [attempt, done, keep, orderId]);
};

export default useLineActions;
