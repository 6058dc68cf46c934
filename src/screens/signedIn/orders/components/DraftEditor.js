import { dollars } from '@amberline/rules/money';
import { blocksSubmit } from '@amberline/rules/orders';
import { countOf } from '@amberline/rules/words';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../../../../components/controls/Button';
import Segments from '../../../../components/controls/Segments';
import Lines from '../../../../components/documents/Lines';
import LinesBar from '../../../../components/documents/LinesBar';
import useLines from '../../../../components/documents/useLines';
import Footer from '../../../../components/frame/Footer';
import Screen from '../../../../components/frame/Screen';
import PricesAsOf from '../../../../components/products/PricesAsOf';
import ProductPicker from '../../../../components/products/ProductPicker';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import { chooseDraft } from '../../../../redux/thunks/drafts';
import Cutoff from './Cutoff';
import DraftDetails from './DraftDetails';
import DraftLine, { DRAFT_COLUMNS } from './DraftLine';
import DraftNotices from './DraftNotices';
import { SORTS, SORTS_TO_CHECK } from './draftSorts';
import SubmitSheet from './SubmitSheet';
import SwapsButton from './SwapsButton';
import useCheckedLines from './useCheckedLines';
import useDraftScanner from './useDraftScanner';
import useLineActions from './useLineActions';
import useSubmitStatus from './useSubmitStatus';

const SEGMENTS = {
  all: {
    sorts: SORTS,
    empty: {
      icon: 'barcode-scan',
      title: 'Nothing on this order yet',
      message: 'Scan a product, or add one by name. Each scan adds one.',
    },
  },
  toCheck: {
    sorts: SORTS_TO_CHECK,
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
    const blocked = order.lines.filter(blocksSubmit);
    if (blocked.length === 0) {
      submitStatus.forget();
      scanner.dismiss();
      setSheet('submit');
    } else {
      show('toCheck');
      view.sortBy('Most pressing first');
      scanner.report({
        tone: 'danger',
        title: "This order can't be submitted yet",
        detail: `Remove or swap the ${countOf(blocked.length, 'highlighted line')} at the top.`,
      });
    }
  };

  const offersFixes = segment === 'toCheck' && !missingRole;
  const renderLine = useCallback(
    line => (
      <DraftLine
        line={line}
        today={today}
        actions={actions}
        offersFixes={offersFixes}
      />
    ),
    [today, actions, offersFixes],
  );

  const footer = (
    <Footer
      caption={`Subtotal, ${countOf(order.lineCount, 'line')}`}
      figure={dollars(order.total)}
    >
      {!missingRole && (
        <SwapsButton
          lines={checked.lines}
          isForShortages={segment === 'toCheck'}
          onSwap={actions.swap}
        />
      )}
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
      subtitle={<Cutoff />}
      actions={!missingRole && <DraftDetails order={order} />}
      hasCart={false}
      scanner={scanner}
      footer={footer}
    >
      <LinesBar view={view} onAdd={!missingRole && search}>
        <Segments
          isSmall
          options={{
            all: `All ${order.lineCount}`,
            toCheck: `To check ${checked.lines.filter(SEGMENTS.toCheck.filter).length}`,
          }}
          value={segment}
          onChange={show}
        />
      </LinesBar>
      <Lines
        view={view}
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
