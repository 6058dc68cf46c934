import sortBy from 'lodash/sortBy';
import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { findLines, productText } from './findLines';

const byProduct = line => line.product.id;
const textOfProduct = line => productText(line.product);

/**
 * Which of a document's lines are shown, and in what order: a `view` for Lines.
 * `sorts` is functions by label, and starts on its first. `filter` leaves some lines out.
 *
 * `bringIntoView(key)` puts that line at the top, whatever the sort and the filter, until the next
 * one takes its place. That draws one row, where scrolling to it would draw all those on the way.
 * `holdStill()` keeps the lines where they are, so that an edit can't sort or filter its own line away
 * from under the finger. That lasts until the next scan, find, sort or `holdStill(false)`.
 */
const useLines = (
  lines,
  { sorts, filter, keyOf = byProduct, textOf = textOfProduct },
) => {
  const [typed, setTyped] = useState('');
  const [chosenLabel, setChosenLabel] = useState(null);
  // An object, so that a second scan of one line is a change too.
  const [current, setCurrent] = useState({ key: null });
  const [heldPlaces, setHeldPlaces] = useState(null);

  const sortLabels = Object.keys(sorts);
  const sortLabel = sorts[chosenLabel] ? chosenLabel : sortLabels[0];
  const sort = sorts[sortLabel];
  const found = useMemo(
    () => sort(findLines(lines, typed, textOf)),
    [lines, typed, textOf, sort],
  );
  const isCurrent = line => keyOf(line) === current.key;
  const heldPlaceOf = line => heldPlaces?.get(keyOf(line));
  const others = found
    .filter(line => !isCurrent(line))
    .filter(line => !filter || filter(line) || heldPlaceOf(line) >= 0);
  const items = [
    ...lines.filter(isCurrent),
    ...(heldPlaces ? sortBy(others, heldPlaceOf) : others),
  ];

  const startWith = key => {
    setCurrent({ key });
    setHeldPlaces(null);
  };
  const startAtTop = () => startWith(null);

  return {
    items,
    isEmpty: lines.length === 0 && typed === '',
    keyOf,
    current,
    typed,
    sortLabel,
    sortLabels,
    startAtTop,
    find: text => {
      setTyped(text);
      startAtTop();
    },
    sortBy: label => {
      setChosenLabel(label);
      startAtTop();
    },
    bringIntoView: useLatestCallback(key => {
      setTyped('');
      startWith(key);
    }),
    holdStill: useLatestCallback((isHeld = true) =>
      setHeldPlaces(
        isHeld ? new Map(items.map((line, at) => [keyOf(line), at])) : null,
      ),
    ),
  };
};

export default useLines;
