import { recallOfPack } from '@amberline/rules/recalls';
import { totesWithLabel } from '@amberline/rules/receiving';
import {
  addScan,
  countedLine,
  expectedIn,
  hasSerial,
} from '@amberline/rules/toteCount';
import uniqueId from 'lodash/uniqueId';
import { useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import useProductScanner from '../../../../hooks/useProductScanner';
import useToday from '../../../../hooks/useToday';
import { selectOpenRecalls } from '../../../../redux/actions/recalls';
import { selectCount } from '../../../../redux/slices/countsSlice';
import { readableCode } from '../../../../utils/text';
import { countedNews, repeatedSerialNews } from './scanNews';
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

  const others = useMemo(
    () =>
      allTotes.filter(
        other =>
          other.invoiceId === tote.invoiceId &&
          other.id !== tote.id &&
          other.status !== 'received',
      ),
    [allTotes, tote.id, tote.invoiceId],
  );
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
    return { signal: 'over' };
  };

  const isRepeat = ({ product, scan }) =>
    [tote, ...others].some(where =>
      hasSerial(countIn(where), product, scan.serial),
    );

  const countInto = (where, item) => {
    if (isRepeat(item)) {
      return repeatedSerialNews(item);
    }
    const count = change(where, before => addScan(before, where, item));
    if (!count) {
      return { signal: 'unknown' };
    }
    return countedNews({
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
        return repeatedSerialNews(found);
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
    if (totesWithLabel([tote], code).length > 0) {
      onOwnLabel();
    } else if (!openTote(code)) {
      scanner.onCode(code);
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

  return { ...scanner, onCode, question, answer };
};

export default useToteScanner;
