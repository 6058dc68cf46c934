import { nameInput } from '@amberline/rules/inputs';
import { countOf } from '@amberline/rules/words';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import DetailsButton from '../../../../components/documents/DetailsButton';
import Lines from '../../../../components/documents/Lines';
import { BY_NAME } from '../../../../components/documents/sorts';
import useLines from '../../../../components/documents/useLines';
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
  deleteBatch,
  removeCopies,
  renameBatch,
  setCopies,
  setRetailPrice,
} from '../../../../redux/thunks/batches';
import useProductScanner from '../../../../scanning/hooks/useProductScanner';
import { statusLabel } from '../../../../utils/text';
import BatchHeading from './BatchHeading';
import BatchItem, { BATCH_COLUMNS } from './BatchItem';
import PrintFooter from './PrintFooter';
import PrintSheet from './PrintSheet';

const FIELDS = { name: { label: 'Name', input: nameInput } };

const SORTS = { 'Newest first': items => [...items].reverse(), ...BY_NAME };

const BatchEditor = ({ batch, onRefresh }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const missingRole = useMissingRole('shelf_manager');
  const [sheet, setSheet] = useState(null);
  const prices = useSelector(state => selectLabelPrices(state, batch.id));
  const progress = useSelector(state => selectPrintProgress(state, batch.id));

  const view = useLines(batch.items, { sorts: SORTS });
  const search = () => setSheet('search');

  const scanner = useProductScanner({
    onSearch: search,
    onProduct: ({ product }) => {
      const { copies } = dispatch(addCopies(batch.id, product, 1)).items.find(
        item => item.productId === product.id,
      );
      view.bringIntoView(product.id);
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

  const print = () => {
    scanner.dismiss();
    setSheet('print');
  };

  return (
    <Screen
      title={batch.name}
      subtitle={statusLabel(batch.status)}
      hasCart={false}
      scanner={scanner}
      actions={
        !missingRole && (
          <DetailsButton
            label="Rename or delete"
            noun="batch"
            fields={FIELDS}
            values={batch}
            saving={({ name }) => renameBatch(batch.id, name)}
            deletion={deleteBatch(batch.id)}
          />
        )
      }
      footer={
        <PrintFooter
          batch={batch}
          progress={progress}
          disabled={Boolean(missingRole)}
          onPrint={print}
        />
      }
    >
      <Lines
        view={view}
        bar={{ onAdd: !missingRole && search }}
        columns={BATCH_COLUMNS}
        onRefresh={onRefresh}
        notFound={{
          action: !missingRole && {
            label: 'Search the catalog',
            onPress: search,
          },
        }}
        header={
          <BatchHeading
            batch={batch}
            prices={prices}
            outdated={progress.outdated}
            missingRole={missingRole}
          />
        }
        renderLine={({ product, copies }) => (
          <BatchItem
            product={product}
            copies={copies}
            printed={progress.job.printed[product.id]}
            retailPrice={prices[product.id].retail}
            isReadOnly={Boolean(missingRole)}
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
      {sheet === 'search' && (
        <ProductPicker
          title="Add a label"
          initialText={view.typed}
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
