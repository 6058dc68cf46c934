import { useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { findLines, productText } from './findLines';

const byProduct = line => line.product.id;
const textOfProduct = line => productText(line.product);

/**
 * Which of a document's lines are shown, and in what order: a `view` for LinesBar and Lines.
 * `sorts` is functions by label, and starts on its first. `filter` leaves some lines out.
 *
 * `bringIntoView(key)` puts that line at the top, whatever the sort and the filter, until the next
 * one takes its place. That draws one row, where scrolling to it would draw all those on the way.
 */
const useLines = (
  lines,
  { sorts, filter, keyOf = byProduct, textOf = textOfProduct },
) => {
  const [typed, setTyped] = useState('');
  const [sortLabel, setSortLabel] = useState(Object.keys(sorts)[0]);
  // An object, so that a second scan of one line is a change too.
  const [current, setCurrent] = useState({ key: null });

  const sort = sorts[sortLabel];
  const found = useMemo(
    () => sort(findLines(lines, typed, textOf)),
    [lines, typed, textOf, sort],
  );
  const isCurrent = line => keyOf(line) === current.key;
  const others = found.filter(
    line => !isCurrent(line) && (!filter || filter(line)),
  );

  const startAtTop = () => setCurrent({ key: null });

  return {
    items: [...lines.filter(isCurrent), ...others],
    keyOf,
    current,
    typed,
    sortLabel,
    sortLabels: Object.keys(sorts),
    startAtTop,
    find: text => {
      setTyped(text);
      startAtTop();
    },
    sortBy: label => {
      setSortLabel(label);
      startAtTop();
    },
    bringIntoView: useLatestCallback(key => {
      setTyped('');
      setCurrent({ key });
    }),
  };
};

export default useLines;
