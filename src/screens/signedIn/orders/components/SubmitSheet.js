import { dollars, sum } from '@amberline/rules/money';
import { blocksSubmit } from '@amberline/rules/orders';
import { countOf } from '@amberline/rules/words';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import Facts from '../../../../components/display/Facts';
import Text from '../../../../components/display/Text';
import Notice from '../../../../components/feedback/Notice';
import { toastOutcome } from '../../../../components/orders/toastOutcome';
import Sheet from '../../../../components/sheets/Sheet';
import { selectIsOnline } from '../../../../redux/slices/connectionSlice';
import { submitDraft } from '../../../../redux/thunks/submit';
import { layout } from '../../../../styles/layout';
import SubmitReview from './SubmitReview';
import useLineActions from './useLineActions';
import useSubmitStatus from './useSubmitStatus';

const OFFLINE = {
  tone: 'warning',
  icon: 'cloud-off-outline',
  title: 'Submitting needs a connection',
  detail:
    "The order is saved on this device. Submit it when you're back online.",
};

/** The server also asks about a line that has been short all along. */
const wordsFor = ({ changes, changedDetails }) => {
  if (!changes) {
    return { title: 'Submit this order?', button: 'Submit order' };
  }
  const reasons = changes.flatMap(change => change.reasons);
  const isOnlyShort =
    changedDetails.length === 0 && reasons.every(reason => reason === 'short');
  return isOnlyShort
    ? { title: 'Not enough in stock', button: 'Submit anyway' }
    : { title: 'The order has changed', button: 'Accept changes and submit' };
};

// What is sent is the order as the sheet has shown it, with the buyer's own fixes. Any other change,
// even one that the device has heard of meanwhile, comes back from the server to be reviewed.
const withFixes = ({ order, fixedIds }, draft) => {
  const isFixed = line => fixedIds.includes(line.productId);
  return {
    ...order,
    lines: [
      ...order.lines.filter(line => !isFixed(line)),
      ...draft.lines.filter(isFixed),
    ],
  };
};

/** Confirms the total and the lines to check, and then whatever the server found changed. */
const SubmitSheet = ({ draft, checked, today, onFinished, onClose }) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const status = useSubmitStatus(draft.id);
  const [shown, setShown] = useState({ order: draft, fixedIds: [] });
  const [lastFix, setLastFix] = useState(null);
  const isClosed = useRef(false);

  const actions = useLineActions(draft.id, {
    keep: checked.keep,
    onDone: ({ products, notice }) => {
      setShown({
        ...shown,
        fixedIds: [...shown.fixedIds, ...products.map(({ id }) => id)],
      });
      setLastFix(notice);
    },
  });

  const order = withFixes(shown, draft);
  const isReview = Boolean(shown.changes);

  const submit = async () => {
    setLastFix(null);
    const outcome = await dispatch(submitDraft(order, { confirm: isReview }));
    if (outcome.review && !isClosed.current) {
      status.forget();
      setShown({ ...outcome.review, fixedIds: [] });
      return;
    }
    toastOutcome(order, outcome);
    if (outcome.submitted && !isClosed.current) {
      onFinished();
    }
  };

  const close = () => {
    isClosed.current = true;
    onClose();
  };

  const words = wordsFor(shown);
  const caption = `Total, ${countOf(order.lines.length, 'line')}`;
  const total = dollars(sum(order.lines.map(line => line.extendedPrice)));
  const notice = status.notice || (!isOnline && OFFLINE) || lastFix;
  return (
    <Sheet
      title={words.title}
      onClose={close}
      actions={
        <>
          {notice && <Notice {...notice} />}
          <View
            accessible
            aria-label={`${caption}: ${total}`}
            style={layout.spread}
          >
            <Text variant="strong">{caption}</Text>
            <Text variant="display">{total}</Text>
          </View>
          <Button
            label={words.button}
            disabled={!isOnline || draft.lines.some(blocksSubmit)}
            isBusy={status.isSending}
            onPress={submit}
          />
        </>
      }
    >
      {shown.changedDetails?.length > 0 && (
        <Notice
          tone="warning"
          title="A colleague has changed the PO number or the note"
        />
      )}
      <Facts
        facts={{
          Order: order.name,
          'PO number': order.poNumber,
          Note: order.note,
        }}
      />
      {!isReview && (
        <Text variant="detail">
          Prices and stock are checked again first. A submitted order can't be
          changed.
        </Text>
      )}
      <SubmitReview
        lines={checked.lines}
        changes={shown.changes?.filter(
          ({ productId }) => !shown.fixedIds.includes(productId),
        )}
        today={today}
        actions={actions}
        isLocked={status.isSending}
      />
    </Sheet>
  );
};

export default SubmitSheet;
