import { labelCount } from '@amberline/rules/labels';
import { countOf } from '@amberline/rules/words';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import Button from '../../../../components/controls/Button';
import Footer from '../../../../components/frame/Footer';
import List from '../../../../components/frame/List';
import Screen from '../../../../components/frame/Screen';
import ProductPicker from '../../../../components/products/ProductPicker';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import {
  addLabels,
  chooseBatch,
  removeFromBatch,
  setCopies,
} from '../../../../redux/thunks/batches';
import useProductScanner from '../../../../scanning/hooks/useProductScanner';
import BatchHeading from './BatchHeading';
import BatchItem from './BatchItem';
import PrintSheet from './PrintSheet';

const BatchEditor = ({ batch, onRefresh }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const missingRole = useMissingRole('shelf_manager');
  const [sheet, setSheet] = useState(null);

  useFocusEffect(
    useCallback(() => {
      dispatch(chooseBatch(batch.id));
    }, [dispatch, batch.id]),
  );

  const scanner = useProductScanner({
    onSearch: () => setSheet('search'),
    onProduct: ({ product }) => {
      const { copies } = dispatch(addLabels(batch.id, [product])).items.find(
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

  const remove = useLatestCallback((product, copies) => {
    if (attempt(removeFromBatch(batch.id, product))) {
      scanner.report({
        title: `Removed ${product.name}`,
        action: { label: 'Undo', onPress: () => changeCopies(product, copies) },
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
            missingRole={missingRole}
            onSearch={() => setSheet('search')}
          />
        }
        renderItem={({ product, copies }) => (
          <BatchItem
            product={product}
            copies={copies}
            onChange={changeCopies}
            onRemove={remove}
          />
        )}
        empty={{
          icon: 'barcode-scan',
          title: 'No labels yet',
          message:
            'Scan a product, or add one by name. Each scan adds a label.',
        }}
      />
      <Footer
        caption={countOf(batch.items.length, 'product')}
        figure={countOf(labelCount(batch.items), 'label')}
      >
        <Button
          label={batch.status === 'printed' ? 'Reprint' : 'Print'}
          icon="printer"
          disabled={batch.items.length === 0 || Boolean(missingRole)}
          onPress={() => setSheet('print')}
        />
      </Footer>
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
