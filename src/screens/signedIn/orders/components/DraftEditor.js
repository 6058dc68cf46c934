import { dollars } from '@amberline/rules/money';
import { blocksSubmit } from '@amberline/rules/orders';
import { countOf } from '@amberline/rules/words';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import Button from '../../../../components/controls/Button';
import Segments from '../../../../components/controls/Segments';
import Lines from '../../../../components/documents/Lines';
import useLines from '../../../../components/documents/useLines';
import Footer from '../../../../components/frame/Footer';
import Screen from '../../../../components/frame/Screen';
import PricesAsOf from '../../../../components/products/PricesAsOf';
import ProductPicker from '../../../../components/products/ProductPicker';
import useIsCramped from '../../../../hooks/device/useIsCramped';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import { chooseDraft } from '../../../../redux/thunks/drafts';
import Cutoff from './Cutoff';
import DraftDetails from './DraftDetails';
import DraftLine, { DRAFT_COLUMNS } from './DraftLine';
import DraftNotices from './DraftNotices';
import { SORTS, SORTS_TO_CHECK } from './draftSorts';
import SubmitSheet from './SubmitSheet';
import SwapsSheet, { swapsToFill, swapsToSave } from './SwapsSheet';
import useCheckedLines from './useCheckedLines';
import useDraftScanner from './useDraftScanner';
import useLineActions from './useLineActions';
import useSubmitStatus from './useSubmitStatus';

const SEGMENTS = {
  all: {
    sorts: SORTS,
    swapsOf: swapsToSave,
    empty: {
      icon: 'barcode-scan',
      title: 'Nothing on this order yet',
      message: 'Scan a product, or add one by name. Each scan adds one.',
    },
  },
  toCheck: {
    sorts: SORTS_TO_CHECK,
    swapsOf: swapsToFill,
    filter: line => line.isToCheck,
    empty: {
      icon: 'check-circle-outline',
      title: 'Nothing to check',
      message: 'A line that needs a decision shows here.',
    },
  },
};

const DraftEditor = ({ order, query, today, onFinished }) => {
  const dispatch = useDispatch();
  const isCramped = useIsCramped();
  const missingRole = useMissingRole('buyer');
  const submitStatus = useSubmitStatus(order.id);
  const [sheet, setSheet] = useState(null);
  const [segment, setSegment] = useState('all');
  const checked = useCheckedLines(order, today);
  const view = useLines(checked.lines, SEGMENTS[segment]);
  const search = () => setSheet('search');
  const scanner = useDraftScanner(order, {
    onAdded: view.bringIntoView,
    onSearch: search,
  });
  const actions = useLineActions(order.id, {
    keep: checked.keep,
    onDone: ({ isQuantity = false, notice = {} }) => {
      view.holdStill(isQuantity);
      scanner.report(notice);
    },
  });

  useFocusEffect(
    useCallback(() => {
      dispatch(chooseDraft(order.id));
    }, [dispatch, order.id]),
  );

  const show = name => {
    setSegment(name);
    view.find('');
  };

  const submit = () => {
    if (!order.lines.some(blocksSubmit)) {
      submitStatus.forget();
      scanner.dismiss();
      setSheet('submit');
    } else {
      show('toCheck');
      view.sortBy('Most pressing first');
      scanner.report({
        tone: 'danger',
        title: "This order can't be submitted yet",
        detail: 'Remove or swap what is highlighted at the top.',
      });
    }
  };

  const renderLine = useCallback(
    line => (
      <DraftLine
        line={line}
        today={today}
        actions={missingRole ? null : actions}
        offersFixes={segment === 'toCheck'}
      />
    ),
    [today, actions, missingRole, segment],
  );

  const segments = (
    <Segments
      isSmall
      options={{
        all: `All ${order.lineCount}`,
        toCheck: `To check ${checked.lines.filter(SEGMENTS.toCheck.filter).length}`,
      }}
      value={segment}
      onChange={show}
    />
  );

  const swaps = SEGMENTS[segment].swapsOf(checked.lines);
  const swapsButton = !missingRole && swaps.lines.length > 0 && (
    <Button
      kind="quiet"
      isSmall
      label={swaps.label}
      onPress={() => setSheet('swaps')}
      style={isCramped ? styles.swapsInBar : styles.swapsInFooter}
    />
  );

  const footer = (
    <Footer
      caption={`Subtotal, ${countOf(order.lineCount, 'line')}`}
      figure={dollars(order.total)}
    >
      {!isCramped && swapsButton}
      <Button
        label="Submit"
        isBusy={submitStatus.isSending}
        disabled={order.lineCount === 0 || Boolean(missingRole)}
        onPress={submit}
      />
    </Footer>
  );

  return (
    <Screen
      title={order.name}
      subtitle={<Cutoff otherwise="Draft" />}
      actions={!missingRole && <DraftDetails order={order} />}
      hasCart={false}
      scanner={scanner}
      footer={footer}
    >
      <Lines
        view={view}
        bar={{
          onAdd: !missingRole && search,
          extras: (
            <>
              {segments}
              {isCramped && swapsButton}
            </>
          ),
        }}
        columns={DRAFT_COLUMNS}
        onRefresh={query.refresh}
        header={<DraftNotices order={order} missingRole={missingRole} />}
        caption={
          <PricesAsOf
            products={order.lines.map(line => line.product)}
            isCurrent={query.isCurrent}
          />
        }
        renderLine={renderLine}
        empty={SEGMENTS[segment].empty}
        notFound={{ action: { label: 'Search the catalog', onPress: search } }}
      />
      {sheet === 'search' && (
        <ProductPicker
          title="Add a product"
          initialText={view.typed}
          onPick={product => scanner.accept({ product })}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'swaps' && (
        <SwapsSheet
          title={swaps.title}
          lines={swaps.lines}
          onSwap={actions.swap}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === 'submit' && (
        <SubmitSheet
          draft={order}
          checked={checked}
          today={today}
          onFinished={onFinished}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
};

export default DraftEditor;

const styles = StyleSheet.create({
  swapsInBar: { width: '100%' },
  // It takes what room the footer has left, so that nothing moves when it appears.
  swapsInFooter: {
    flex: 1,
    minWidth: 64,
    justifyContent: 'flex-end',
    paddingHorizontal: 0,
  },
});
