import { totesWithLabel } from '@amberline/rules/receiving';
import { addUnknown } from '@amberline/rules/toteCount';
import { useMemo } from 'react';
import useLatestCallback from 'use-latest-callback';
import useProductScanner from '../../../../scanning/hooks/useProductScanner';
import { readableCode } from '../../../../utils/text';
import { noSuchToteOutcome } from './scanOutcomes';
import usePackCounter from './usePackCounter';
import useToteLabels from './useToteLabels';

/**
 * A container's scanner. A product is counted, a tote's label leads to its tote, and any other code
 * is kept with the count. It also has `usePackCounter`'s `question`, and its `answer`.
 */
const useToteScanner = ({ container, shipped, change, onOwnLabel, onNote }) => {
  const labels = useToteLabels(shipped);
  const { take, takeLate, question, answer } = usePackCounter({
    container,
    shipped,
    change,
    report: outcome => scanner.report(outcome),
  });
  const known = useMemo(
    () => container.lines.map(line => line.product),
    [container],
  );

  const keep = useLatestCallback(
    code =>
      change(count => addUnknown(count, code)) && {
        detail: `${code} is kept with this count.`,
        action: { label: 'Add a note', onPress: () => onNote(code) },
      },
  );

  const findLabel = code => scanner.whileLookingUp(code, labels.find(code));

  const scanner = useProductScanner({
    known,
    onProduct: take,
    onLateProduct: takeLate,
    onUnknown: async code => {
      const totes = await findLabel(code);
      return totes.length > 0 ? labels.offer(totes) : keep(readableCode(code));
    },
  });

  const onCode = async code => {
    if (totesWithLabel(container.totes, code).length > 0) {
      onOwnLabel();
      scanner.report({
        signal: 'caution',
        tone: 'info',
        title: 'This tote is already open',
      });
    } else if (totesWithLabel(shipped, code).length === 0) {
      scanner.onCode(code);
    } else if (question) {
      scanner.report({
        signal: 'unknown',
        tone: 'warning',
        title: 'Answer the question before you move to another tote',
      });
    } else {
      const totes = await findLabel(code);
      scanner.report(
        totes.length > 0 ? labels.open(totes) : noSuchToteOutcome(code),
      );
    }
  };

  return { ...scanner, onCode, question, answer };
};

export default useToteScanner;
