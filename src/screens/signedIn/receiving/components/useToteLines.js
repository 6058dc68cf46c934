import { unexpectedProducts, withUnexpected } from '@amberline/rules/receipts';
import { countedQty } from '@amberline/rules/toteCount';
import sortBy from 'lodash/sortBy';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { BY_NAME } from '../../../../components/documents/sorts';
import useLines from '../../../../components/documents/useLines';
import { selectCountIn } from '../../../../redux/slices/countsSlice';

const coldFirst = lines =>
  sortBy(
    BY_NAME.Name(lines),
    line => !line.product.refrigerated,
    line => line.expectedQty > 0,
  );

/** The `view` of a container's lines, with those that were counted though it shouldn't hold them. */
const useToteLines = (container, count) => {
  // Selected, so that the lines are sorted again only when a product joins them or leaves.
  const unexpected = useSelector(
    state => unexpectedProducts(selectCountIn(state, container), container),
    shallowEqual,
  );
  const lines = useMemo(
    () => withUnexpected(container, unexpected),
    [container, unexpected],
  );
  const isDone = line => countedQty(count, line.productId) >= line.expectedQty;

  return useLines(lines, {
    sorts: {
      'Refrigerated first': coldFirst,
      'Still to count first': found => sortBy(coldFirst(found), isDone),
      ...BY_NAME,
    },
  });
};

export default useToteLines;
