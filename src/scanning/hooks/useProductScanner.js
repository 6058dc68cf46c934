import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import useServices from '../../hooks/device/useServices';
import usePane from '../../hooks/screen/usePane';
import { browsed } from '../../redux/slices/browsingSlice';
import { lookUpCode } from '../../redux/thunks/lookup';
import { toExpected } from '../../utils/errors';
import { readableCode } from '../../utils/text';
import useScanOutcome from './useScanOutcome';

const FAILED = { signal: 'unknown', tone: 'danger' };

/**
 * A `scanner` for Screen that turns codes into products. `onProduct` is given the `product` with the
 * rest of what `matchCode` answers, acts on it, and answers with an outcome to report. `onLateProduct`
 * does the same for a DataMatrix that the camera read after the pack's UPC. A miss offers `onSearch`,
 * unless `onUnknown(code)` answers with another outcome.
 */
const useProductScanner = ({
  onProduct,
  onLateProduct,
  onSearch,
  onUnknown,
  known,
  keepsCamera = true,
}) => {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  const pane = usePane();
  const { whileLookingUp, report, ...outcome } = useScanOutcome();
  const [choices, setChoices] = useState([]);

  const accept = useLatestCallback(found => {
    try {
      report(onProduct(found));
    } catch (error) {
      report({
        ...FAILED,
        title: 'Not added',
        detail: toExpected(error, reportError).message,
      });
    }
  });

  const searchProducts = () => {
    dispatch(browsed({ productSearch: '', isSearchWanted: true }));
    pane.openInTab('Products');
  };

  const miss = async code => ({
    ...FAILED,
    title: 'No product for this barcode',
    detail: readableCode(code),
    action: {
      label: 'Search by name',
      onPress: onSearch ?? searchProducts,
    },
    ...(await onUnknown?.(code)),
  });

  const onCode = async code => {
    try {
      const { products, ...match } = await whileLookingUp(
        code,
        dispatch(lookUpCode(code, known)),
      );
      if (products.length === 1) {
        accept({ ...match, product: products[0] });
      } else if (products.length === 0) {
        report(await miss(code));
      } else {
        report({ signal: 'caution' });
        setChoices(waiting => [...waiting, { products, match }]);
      }
    } catch (error) {
      report({
        ...(await miss(code)),
        title: 'This barcode could not be looked up',
        detail: toExpected(error, reportError).message,
      });
    }
  };

  const acceptLate = useLatestCallback(found => report(onLateProduct(found)));

  // Whatever keeps this code from being looked up has been said of the UPC.
  const onLateCode = async code => {
    const [{ value: match }] = await Promise.allSettled([
      dispatch(lookUpCode(code, known)),
    ]);
    if (match?.products.length === 1) {
      acceptLate({ ...match, product: match.products[0] });
    }
  };

  const choose = product => {
    setChoices(waiting => waiting.slice(1));
    if (product) {
      accept({ ...choices[0].match, product });
    }
  };

  return {
    ...outcome,
    onCode,
    onLateCode: onLateProduct && onLateCode,
    keepsCamera,
    accept,
    report,
    whileLookingUp,
    candidates: choices[0]?.products,
    choose,
  };
};

export default useProductScanner;
