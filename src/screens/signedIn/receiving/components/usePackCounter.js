import { expectedIn } from '@amberline/rules/receipts';
import { addScan, countedLine, countedQty } from '@amberline/rules/toteCount';
import sumBy from 'lodash/sumBy';
import uniqueId from 'lodash/uniqueId';
import without from 'lodash/without';
import { useRef, useState } from 'react';
import { useStore } from 'react-redux';
import { recentSerialsQuery } from '../../../../api/packs';
import useQuery from '../../../../hooks/data/useQuery';
import {
  selectCountIn,
  selectHolderOf,
} from '../../../../redux/slices/countsSlice';
import { undoStep } from '../../../../redux/thunks/counts';
import usePackAlerts from '../../../../scanning/hooks/usePackAlerts';
import { useOtherContainers } from './containerHooks';
import { countedOutcome, repeatedSerialOutcome } from './scanOutcomes';

/**
 * Counts scanned packs into the container. `take` and `takeLate` answer with an outcome. A pack that
 * needs the clerk's word waits in line as a `question`: `{ kind: 'whichLot' | 'howMany' | 'whichTote' }`,
 * which `answer` settles.
 */
const usePackCounter = ({ container, shipped, change, report }) => {
  const store = useStore();
  const alertsFor = usePackAlerts();
  const otherContainers = useOtherContainers(container, shipped);
  const lastCounted = useRef(null);
  const [questions, setQuestions] = useState([]);
  // For `selectHolderOf`, so that a pack is known though a colleague received it.
  useQuery(recentSerialsQuery());

  const countIn = where => selectCountIn(store.getState(), where);
  const packsHere = ({ id }) => countedLine(countIn(container), id).packs;
  const stillExpects = (where, { id }) =>
    countedQty(countIn(where), id) < expectedIn(where, id);
  // A pack that was taken on trust or marked damaged is counted, and has yet to be scanned.
  const awaitsScan = product =>
    sumBy(packsHere(product), 'qty') < expectedIn(container, product.id);

  const ask = question => {
    const id = uniqueId();
    setQuestions(waiting => [...waiting, { ...question, id }]);
    const { product, readings } = question.item;
    return {
      signal: alertsFor(product, readings).length > 0 ? 'alert' : 'caution',
    };
  };

  const repeatOf = ({ product, readings }) =>
    readings
      .filter(({ serial }) => product.serialized && serial)
      .map(({ serial }) => {
        const holder = selectHolderOf(
          store.getState(),
          container,
          product.id,
          serial,
        );
        return holder && repeatedSerialOutcome(product, serial, holder);
      })
      .find(Boolean);

  const countInto = (where, item) => {
    // It may have been counted while it waited for an answer.
    const repeat = repeatOf(item);
    if (repeat) {
      return repeat;
    }
    const { id } = item.product;
    const isHere = where.barcode === container.barcode;
    const count = change(before => addScan(before, item), {
      where,
      productId: isHere ? id : null,
    });
    if (!count) {
      return { signal: 'unknown' };
    }
    lastCounted.current = { where, item, count };
    return countedOutcome({
      ...item,
      alerts: alertsFor(item.product, item.readings),
      receivedQty: countedQty(count, id),
      expectedQty: expectedIn(where, id),
      elsewhere: isHere ? null : where,
    });
  };

  const place = item => {
    const other =
      !awaitsScan(item.product) &&
      otherContainers().find(where => stillExpects(where, item.product));
    return other
      ? ask({ kind: 'whichTote', item, other })
      : countInto(container, item);
  };

  const countAs = (found, scan) => {
    const item = { ...found, scan, readings: [scan] };
    return item.pack === 'unit'
      ? place({ ...item, qty: 1 })
      : ask({ kind: 'howMany', item });
  };

  // A lot that is already counted in this tote settles how the next pack's code reads.
  const takeNew = found => {
    const lots = packsHere(found.product).map(pack => pack.lot);
    const settled =
      found.readings.length > 1
        ? found.readings.filter(({ lot }) => lot && lots.includes(lot))
        : found.readings;
    return settled.length === 1
      ? countAs(found, settled[0])
      : ask({ kind: 'whichLot', item: found });
  };

  const take = found => repeatOf(found) ?? takeNew(found);

  // The pack came in by its UPC. Wherever it has got to, it now gets its lot.
  const takeLate = found => {
    const isThePack = ({ item }) =>
      item.product.id === found.product.id && !item.scan.lot;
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
    const last = lastCounted.current;
    if (!last || !isThePack(last) || countIn(last.where) !== last.count) {
      return take(found);
    }
    store.dispatch(undoStep(last.where));
    return countInto(last.where, withLot(last.item));
  };

  const [question] = questions;
  const settleWith = act => value => {
    setQuestions(waiting => waiting.slice(1));
    report(act(value));
  };

  const answer = {
    whichLot: settleWith(scan => countAs(question.item, scan)),
    howMany: settleWith(qty => place({ ...question.item, qty })),
    whichTote: settleWith(where => countInto(where, question.item)),
    skip: settleWith(() => ({
      tone: 'warning',
      title: 'That scan was not counted',
    })),
  };

  return { take, takeLate, question, answer };
};

export default usePackCounter;
