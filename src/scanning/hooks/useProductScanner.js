import { useState } from 'react';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import useServices from '../../hooks/device/useServices';
import usePane from '../../hooks/screen/usePane';
import { lookUpCode } from '../../redux/thunks/lookup';
import { toExpected } from '../../utils/errors';
import { readableCode } from '../../utils/text';
import useSignal from './useSignal';

const FAILED = { signal: 'unknown', tone: 'danger' };

/**
 * A `scanner` for Screen that turns codes into products. `onProduct({ product, scan, pack, count })`
 * acts on one, and answers with what to tell the user: any of `{ signal, tone, title, detail, action }`.
 * A miss offers `onSearch`, unless `onUnknown(code)` answers with another outcome.
 */
const useProductScanner = ({
  onProduct,
  onSearch,
  onUnknown,
  known,
  keepsCamera = true,
}) => {
  const dispatch = useDispatch();
  const { reportError } = useServices();
  const pane = usePane();
  const signal = useSignal();
  const [result, setResult] = useState(null);
  const [choices, setChoices] = useState([]);

  const report = outcome => {
    if (outcome.signal) {
      signal(outcome.signal);
    }
    setResult(outcome.title ? outcome : null);
  };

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

  const miss = code => ({
    ...FAILED,
    title: 'No product for this barcode',
    detail: readableCode(code),
    action: {
      label: 'Search by name',
      onPress: onSearch ?? (() => pane.openInTab('Products')),
    },
    ...onUnknown?.(code),
  });

  const onCode = async code => {
    try {
      const { products, ...match } = await dispatch(lookUpCode(code, known));
      if (products.length === 1) {
        accept({ ...match, product: products[0] });
      } else if (products.length === 0) {
        report(miss(code));
      } else {
        signal('caution');
        setChoices(waiting => [...waiting, { products, match }]);
      }
    } catch (error) {
      report({
        ...miss(code),
        title: 'This barcode could not be looked up',
        detail: toExpected(error, reportError).message,
      });
    }
  };

  const choose = product => {
    setChoices(waiting => waiting.slice(1));
    if (product) {
      accept({ ...choices[0].match, product });
    }
  };

  return {
    onCode,
    keepsCamera,
    result,
    accept,
    report,
    dismiss: () => setResult(null),
    candidates: choices[0]?.products,
    choose,
  };
};

export default useProductScanner;
