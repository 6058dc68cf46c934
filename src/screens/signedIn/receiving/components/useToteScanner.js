import { matchAmong } from '@amberline/rules/barcodes';
import { recallOfPack } from '@amberline/rules/recalls';
import { totesWithLabel } from '@amberline/rules/receiving';
import {
  addScan,
  countedLine,
  expectedIn,
  hasSerial,
  setReceived,
} from '@amberline/rules/toteCount';
import sumBy from 'lodash/sumBy';
import uniqueId from 'lodash/uniqueId';
import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import useToday from '../../../../hooks/device/useToday';
import { selectOpenRecalls } from '../../../../redux/slices/copiesSlice';
import { selectCount } from '../../../../redux/slices/countsSlice';
import useProductScanner from '../../../../scanning/hooks/useProductScanner';
import { readableCode } from '../../../../utils/text';
import { countedOutcome, repeatedSerialOutcome } from './scanOutcomes';
import useOtherTotes from './useOtherTotes';
import useToteLabels from './useToteLabels';

/**
 * Counts scans into the tote. A scan that needs the clerk's word waits in line as a `question`:
 * `{ kind: 'howMany' | 'whichTote' | 'unknown' }`, which `answer` settles.
 */
const useToteScanner = ({ tote, allTotes, change, onOwnLabel }) => {
  const store = useStore();
  const today = useToday();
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
    return { signal: 'caution' };
  };

  const isRepeat = ({ product, scan }) =>
    [tote, ...others].some(where =>
      hasSerial(countIn(where), product, scan.serial),
    );

  const countInto = (where, item) => {
    if (isRepeat(item)) {
      return repeatedSerialOutcome(item);
    }
    const count = change(where, before => addScan(before, where, item));
    if (!count) {
      return { signal: 'unknown' };
    }
    return countedOutcome({
      ...item,
      today,
      recallHit: recallOfPack(
        selectOpenRecalls(store.getState()),
        item.product.id,
        item.scan.lot,
      ),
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

  const scanner = useProductScanner({
    known,
    onProduct: found => {
      if (isRepeat(found)) {
        return repeatedSerialOutcome(found);
      }
      return found.pack === 'unit'
        ? place({ ...found, qty: 1 })
        : ask({ kind: 'howMany', item: found });
    },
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
    } else if (questions.length > 0 || scanner.candidates) {
      scanner.report({
        signal: 'unknown',
        tone: 'warning',
        title: 'Answer the question before you move to another tote',
      });
    } else {
      openTote(code);
    }
  };

  // The pack was counted by its UPC. Take that back, and count it with its lot instead.
  const onLateCode = code => {
    const { products, ...match } = matchAmong(code, known);
    const [product] = products;
    const { receivedQty, units } = countedLine(countIn(tote), product?.id);
    if (questions.length === 0 && receivedQty > sumBy(units, 'qty')) {
      change(tote, count => setReceived(count, product.id, receivedQty - 1));
      scanner.report(countInto(tote, { ...match, product, qty: 1 }));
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
    howMany: settleWith(qty => place({ ...question.item, qty })),
    whichTote: settleWith(where => countInto(where, question.item)),
    unknown: settleWith(keepUnknown),
    skip: settleWith(() => ({
      tone: 'warning',
      title: 'That scan was not counted',
    })),
  };

  return { ...scanner, onCode, onLateCode, question, answer };
};

export default useToteScanner;
