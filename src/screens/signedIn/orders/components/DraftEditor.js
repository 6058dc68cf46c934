import { dollars } from '@amberline/rules/money';
import { blocksSubmit } from '@amberline/rules/orders';
import { countOf } from '@amberline/rules/words';
import { useFocusEffect } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import Button from '../../../../components/controls/Button';
import Footer from '../../../../components/frame/Footer';
import List from '../../../../components/frame/List';
import Screen from '../../../../components/frame/Screen';
import PricesAsOf from '../../../../components/products/PricesAsOf';
import ProductPicker from '../../../../components/products/ProductPicker';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import { chooseDraft, editLines } from '../../../../redux/thunks/drafts';
import DraftHeading from './DraftHeading';
import DraftLine from './DraftLine';
import SubmitSheet from './SubmitSheet';
import useDraftScanner from './useDraftScanner';
import useSwapCandidates from './useSwapCandidates';

const DraftEditor = ({ order, query, today }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const missingRole = useMissingRole('buyer');
  const swapCandidates = useSwapCandidates(order);
  const [sheet, setSheet] = useState(null);
  const scanner = useDraftScanner(order.id, () => setSheet('search'));

  useFocusEffect(
    useCallback(() => {
      dispatch(chooseDraft(order.id));
    }, [dispatch, order.id]),
  );

  const edit = useLatestCallback(edits => {
    scanner.dismiss();
    return attempt(editLines(order.id, edits));
  });

  const remove = useLatestCallback((product, qty) => {
    if (edit([{ product, remove: true }])) {
      scanner.report({
        title: `Removed ${product.name}`,
        action: { label: 'Undo', onPress: () => edit([{ product, add: qty }]) },
      });
    }
  });

  // The newest line is where the eye is, just under the camera, but what blocks the order comes first.
  const [blocked, others] = partition([...order.lines].reverse(), blocksSubmit);

  const submit = () => {
    if (blocked.length === 0) {
      setSheet('submit');
    } else {
      scanner.report({
        tone: 'danger',
        title: "This order can't be submitted yet",
        detail: `Remove or swap the ${countOf(blocked.length, 'highlighted line')} at the top.`,
      });
    }
  };

  return (
    <Screen title="Draft" scanner={scanner}>
      <List
        list={{ items: [...blocked, ...others], refresh: query.refresh }}
        keyOf={line => line.productId}
        header={
          <>
            <DraftHeading
              order={order}
              missingRole={missingRole}
              onSearch={() => setSheet('search')}
            />
            <PricesAsOf
              products={order.lines.map(line => line.product)}
              isCurrent={query.isCurrent}
            />
          </>
        }
        renderItem={line => (
          <DraftLine
            {...line}
            today={today}
            equivalent={swapCandidates.get(line.productId)}
            onEdit={edit}
            onRemove={remove}
          />
        )}
        empty={{
          icon: 'barcode-scan',
          title: 'Nothing on this order yet',
          message: 'Scan a product, or add one by name. Each scan adds one.',
        }}
      />
      <Footer
        caption={`Subtotal, ${countOf(order.lineCount, 'line')}`}
        figure={dollars(order.total)}
      >
        <Button
          label="Submit"
          icon="send"
          disabled={order.lineCount === 0 || Boolean(missingRole)}
          onPress={submit}
        />
      </Footer>
      {sheet === 'search' && (
        <ProductPicker
          title="Add a product"
          onPick={product => scanner.accept({ product })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'submit' && (
        <SubmitSheet order={order} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
};

export default DraftEditor;
