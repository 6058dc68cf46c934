import { countOf } from '@amberline/rules/words';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import List from '../../../../components/frame/List';
import Screen from '../../../../components/frame/Screen';
import ProductPicker from '../../../../components/products/ProductPicker';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import {
  selectLabelPrices,
  selectPrintProgress,
} from '../../../../redux/slices/printJobsSlice';
import {
  addCopies,
  removeCopies,
  setCopies,
  setRetailPrice,
} from '../../../../redux/thunks/batches';
import useProductScanner from '../../../../scanning/hooks/useProductScanner';
import BatchHeading from './BatchHeading';
import BatchItem from './BatchItem';
import PrintFooter from './PrintFooter';
import PrintSheet from './PrintSheet';

const BatchEditor = ({ batch, onRefresh }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const missingRole = useMissingRole('shelf_manager');
  const [sheet, setSheet] = useState(null);
  const prices = useSelector(state => selectLabelPrices(state, batch.id));
  const progress = useSelector(state => selectPrintProgress(state, batch.id));

  const scanner = useProductScanner({
    onSearch: () => setSheet('search'),
    onProduct: ({ product }) => {
      const { copies } = dispatch(addCopies(batch.id, product, 1)).items.find(
        item => item.productId === product.id,
      );
      return {
        signal: 'counted',
        tone: 'good',
        title: `Added ${product.name}`,
        detail: countOf(copies, 'copy', 'copies'),
      };
    },
  });

  const changeCopies = useLatestCallback((product, copies) => {
    scanner.dismiss();
    attempt(setCopies(batch.id, product, copies));
  });

  const step = useLatestCallback((product, by) => {
    scanner.dismiss();
    attempt(
      by > 0
        ? addCopies(batch.id, product, by)
        : removeCopies(batch.id, product, -by),
    );
  });

  const changePrice = useLatestCallback((product, price) =>
    attempt(setRetailPrice(batch.id, product, price)),
  );

  const remove = useLatestCallback((product, copies) => {
    if (attempt(removeCopies(batch.id, product, copies))) {
      scanner.report({
        title: `Removed ${product.name}`,
        action: { label: 'Undo', onPress: () => step(product, copies) },
      });
    }
  });

  return (
    <Screen title="Batch" scanner={scanner}>
      <List
        list={{ items: [...batch.items].reverse(), refresh: onRefresh }}
        keyOf={item => item.productId}
        header={
          <BatchHeading
            batch={batch}
            prices={prices}
            outdated={progress.outdated}
            missingRole={missingRole}
            onSearch={() => setSheet('search')}
          />
        }
        renderItem={({ product, copies }) => (
          <BatchItem
            product={product}
            copies={copies}
            printed={progress.job.printed[product.id]}
            retailPrice={prices[product.id].retail}
            onChange={changeCopies}
            onStep={step}
            onRemove={remove}
            onPrice={changePrice}
          />
        )}
        empty={{
          icon: 'barcode-scan',
          title: 'No labels yet',
          message:
            'Scan a product, or add one by name. Each scan adds a label.',
        }}
      />
      <PrintFooter
        batch={batch}
        progress={progress}
        disabled={Boolean(missingRole)}
        onPrint={() => setSheet('print')}
      />
      {sheet === 'search' && (
        <ProductPicker
          title="Add a label"
          onPick={product => scanner.accept({ product })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'print' && (
        <PrintSheet batch={batch} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
};

export default BatchEditor;
