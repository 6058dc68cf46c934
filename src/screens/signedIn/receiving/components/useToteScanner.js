import { totesWithLabel } from '@amberline/rules/receiving';
import {
  addScan,
  countedLine,
  expectedIn,
  hasSerial,
  setReceived,
} from '@amberline/rules/toteCount';
import uniqueId from 'lodash/uniqueId';
import without from 'lodash/without';
import { useMemo, useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { selectCount } from '../../../../redux/slices/countsSlice';
import usePackAlerts from '../../../../scanning/hooks/usePackAlerts';
import useProductScanner from '../../../../scanning/hooks/useProductScanner';
import { readableCode } from '../../../../utils/text';
import { countedOutcome, repeatedSerialOutcome } from './scanOutcomes';
import useOtherTotes from './useOtherTotes';
import useToteLabels from './useToteLabels';

/**
 * Counts scans into the tote. A scan that needs the clerk's word waits in line as a `question`:
 * `{ kind: 'whichLot' | 'howMany' | 'whichTote' | 'unknown' }`, which `answer` settles.
 */
const useToteScanner = ({ tote, allTotes, change, onOwnLabel }) => {
  const store = useStore();
  const alertsFor = usePackAlerts();
  const lastCounted = useRef(null);
  const openTote = useToteLabels(allTotes);
  const [questions, setQuestions] = useState([]);

  const others = useOtherTotes(tote, allTotes);
  const known = useMemo(
    () => tote.lines.map(line => line.product),
    [tote.lines],
  );
  const countIn = ({ id }) => selectCount(store.getState(), id);
  const stillExpects = (where, product) =>
    countedLine(countIn(where), product.id).receivedQty <
    expectedIn(where, product.id);

  const ask = question => {
    const id = uniqueId();
    setQuestions(waiting => [...waiting, { ...question, id }]);
    const { product, readings } = question.item ?? {};
    return {
      signal:
        product && alertsFor(product, readings).length > 0
          ? 'alert'
          : 'caution',
    };
  };

  const repeatOf = ({ product, readings }) => {
    const scan = readings.find(({ serial }) =>
      [tote, ...others].some(where =>
        hasSerial(countIn(where), product, serial),
      ),
    );
    return scan && repeatedSerialOutcome({ product, scan });
  };

  const countInto = (where, item) => {
    // It may have been counted while it waited for an answer.
    if (repeatOf(item)) {
      return repeatOf(item);
    }
    const count = change(where, before => addScan(before, where, item));
    if (!count) {
      return { signal: 'unknown' };
    }
    lastCounted.current = { where, item };
    return countedOutcome({
      ...item,
      alerts: alertsFor(item.product, item.readings),
      receivedQty: countedLine(count, item.product.id).receivedQty,
      expectedQty: expectedIn(where, item.product.id),
      elsewhere: where.id === tote.id ? null : where,
    });
  };

  const place = item => {
    const other =
      !stillExpects(tote, item.product) &&
      others.find(where => stillExpects(where, item.product));
    return other
      ? ask({ kind: 'whichTote', item, other })
      : countInto(tote, item);
  };

  const countAs = (found, scan) => {
    const item = { ...found, scan, readings: [scan] };
    return item.pack === 'unit'
      ? place({ ...item, qty: 1 })
      : ask({ kind: 'howMany', item });
  };

  // A lot that is already counted in this tote settles how the next pack's code reads.
  const take = found => {
    const lots = countedLine(countIn(tote), found.product.id).units.map(
      unit => unit.lot,
    );
    const settled =
      found.readings.length > 1
        ? found.readings.filter(({ lot }) => lot && lots.includes(lot))
        : found.readings;
    return settled.length === 1
      ? countAs(found, settled[0])
      : ask({ kind: 'whichLot', item: found });
  };

  // The pack came in by its UPC. Wherever it has got to, it now gets its lot.
  const takeLate = found => {
    const isThePack = ({ item }) =>
      item?.product.id === found.product.id && !item.scan.lot;
    const withLot = item => ({
      ...item,
      scan: found.scan,
      readings: found.readings,
    });
    const asked = questions.findLast(isThePack);
    if (asked) {
      setQuestions(waiting => without(waiting, asked));
      return ask({ ...asked, item: withLot(asked.item) });
    }
    if (!lastCounted.current || !isThePack(lastCounted.current)) {
      return take(found);
    }
    const { where, item } = lastCounted.current;
    const { receivedQty } = countedLine(countIn(where), item.product.id);
    change(where, count =>
      setReceived(count, item.product.id, Math.max(receivedQty - item.qty, 0)),
    );
    return countInto(where, withLot(item));
  };

  const scanner = useProductScanner({
    known,
    onProduct: found => repeatOf(found) ?? take(found),
    onLateProduct: takeLate,
    onUnknown: code => ({
      action: {
        label: 'Keep with a note',
        onPress: () => ask({ kind: 'unknown', code: readableCode(code) }),
      },
    }),
  });

  const onCode = code => {
    const isOwnLabel = totesWithLabel([tote], code).length > 0;
    if (isOwnLabel) {
      onOwnLabel();
    } else if (totesWithLabel(allTotes, code).length === 0) {
      scanner.onCode(code);
    } else if (questions.length > 0) {
      scanner.report({
        signal: 'unknown',
        tone: 'warning',
        title: 'Answer the question before you move to another tote',
      });
    } else {
      openTote(code);
    }
  };

  const [question] = questions;
  const settleWith = act => value => {
    setQuestions(waiting => waiting.slice(1));
    scanner.report(act(value));
  };

  const keepUnknown = note => {
    change(tote, count => ({
      ...count,
      unknownItems: [...count.unknownItems, { code: question.code, note }],
    }));
    return { title: 'Kept with the receipt', detail: question.code };
  };

  const answer = {
    whichLot: settleWith(scan => countAs(question.item, scan)),
    howMany: settleWith(qty => place({ ...question.item, qty })),
    whichTote: settleWith(where => countInto(where, question.item)),
    unknown: settleWith(keepUnknown),
    skip: settleWith(() => ({
      tone: 'warning',
      title: 'That scan was not counted',
    })),
  };

  return { ...scanner, onCode, question, answer };
};

export default useToteScanner;
