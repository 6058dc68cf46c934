import { swapFor } from '@amberline/rules/equivalents';
import { checksOf } from '@amberline/rules/lineChecks';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { purchasesQuery } from '../../../../api/buying';
import useQuery from '../../../../hooks/data/useQuery';
import useBrowsing from '../../../../hooks/screen/useBrowsing';
import { selectCheckFacts } from '../../../../redux/slices/draftSelectors';
import useSwapCandidates from './useSwapCandidates';

// A line that was kept is asked about again once any of this changes.
const decisionOn = (orderId, { productId, qty, unitPrice }, checks) =>
  [
    orderId,
    productId,
    qty,
    unitPrice,
    ...checks.map(check => check.label),
  ].join();

/**
 * The draft's `lines`, each with its `checks`, the `swap` on offer and whether it `isToCheck`.
 * `keep(line)` says that the buyer has looked at one and wants it as it is.
 */
const useCheckedLines = (order, today) => {
  useQuery(purchasesQuery());
  const facts = useSelector(
    state => selectCheckFacts(state, order.id),
    shallowEqual,
  );
  const candidates = useSwapCandidates(order);
  const [kept, setKept] = useBrowsing('keptLines');

  // A scan changes one line, and only that one is checked again.
  const check = useMemo(
    () =>
      weakMapMemoize(line => {
        const checks = checksOf(line, facts);
        const equivalents = candidates[line.product.equivalenceGroup] ?? [];
        return {
          ...line,
          checks,
          swap: swapFor(today, line, equivalents, facts.recalledIds),
          isToCheck:
            checks.length > 0 &&
            !kept.includes(decisionOn(order.id, line, checks)),
        };
      }),
    [order.id, today, facts, candidates, kept],
  );
  const lines = useMemo(
    () => order.lines.map(line => check(line)),
    [order.lines, check],
  );

  const keep = useLatestCallback(line =>
    setKept([...kept, decisionOn(order.id, line, line.checks)]),
  );
  return { lines, keep };
};

export default useCheckedLines;
