import { dollars } from '@amberline/rules/money';
import { blocksSubmit } from '@amberline/rules/orders';
import { countOf } from '@amberline/rules/words';
import { useFocusEffect } from '@react-navigation/native';
import partition from 'lodash/partition';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import useLatestCallback from 'use-latest-callback';
import { orderQuery } from '../../../../api/orders';
import Button from '../../../../components/controls/Button';
import IconButton from '../../../../components/controls/IconButton';
import Text from '../../../../components/display/Text';
import Lines from '../../../../components/documents/Lines';
import LinesBar from '../../../../components/documents/LinesBar';
import { BY_NAME, BY_TOTAL } from '../../../../components/documents/sorts';
import useLines from '../../../../components/documents/useLines';
import Notice from '../../../../components/feedback/Notice';
import Footer from '../../../../components/frame/Footer';
import Screen from '../../../../components/frame/Screen';
import PricesAsOf from '../../../../components/products/PricesAsOf';
import ProductPicker from '../../../../components/products/ProductPicker';
import SetAsideNotice from '../../../../components/sync/SetAsideNotice';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import { chooseDraft, editLines } from '../../../../redux/thunks/drafts';
import { colors } from '../../../../styles/colors';
import { dotted } from '../../../../utils/text';
import Cutoff from './Cutoff';
import DraftDetails from './DraftDetails';
import DraftLine, { DRAFT_COLUMNS } from './DraftLine';
import SubmitSheet from './SubmitSheet';
import useDraftScanner from './useDraftScanner';
import useSwapCandidates from './useSwapCandidates';

const SORTS = {
  'Newest first': lines => partition([...lines].reverse(), blocksSubmit).flat(),
  ...BY_NAME,
  ...BY_TOTAL,
};

const DraftEditor = ({ order, query, today }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const missingRole = useMissingRole('buyer');
  const swapCandidates = useSwapCandidates(order);
  const [sheet, setSheet] = useState(null);
  const view = useLines(order.lines, { sorts: SORTS });
  const scanner = useDraftScanner(order.id, {
    onAdded: view.bringIntoView,
    onSearch: () => setSheet('search'),
  });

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

  const details = dotted(order.poNumber && `PO ${order.poNumber}`, order.note);
  const blocked = order.lines.filter(blocksSubmit);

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
    <Screen
      title={order.name}
      subtitle={<Cutoff />}
      hasCart={false}
      scanner={scanner}
      actions={!missingRole && <DraftDetails order={order} />}
    >
      <LinesBar
        view={view}
        label="Find or add"
        action={
          !missingRole && (
            <IconButton
              icon="plus"
              label="Add product"
              color={colors.orangeText}
              fill={colors.tint}
              onPress={() => setSheet('search')}
            />
          )
        }
      />
      <Lines
        view={view}
        columns={DRAFT_COLUMNS}
        onRefresh={query.refresh}
        header={
          <>
            <SetAsideNotice query={orderQuery(order.id)} />
            {missingRole && <Notice title={missingRole} />}
            {details !== '' && (
              <Text variant="detail" numberOfLines={1}>
                {details}
              </Text>
            )}
          </>
        }
        caption={
          <PricesAsOf
            products={order.lines.map(line => line.product)}
            isCurrent={query.isCurrent}
          />
        }
        notFound={{
          message: 'It is not on this order.',
          action: {
            label: 'Search the catalog',
            onPress: () => setSheet('search'),
          },
        }}
        renderLine={line => (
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
          initialText={view.typed}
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
