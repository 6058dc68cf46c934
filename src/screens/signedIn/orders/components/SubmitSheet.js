import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { useState } from 'react';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import Facts from '../../../../components/display/Facts';
import Text from '../../../../components/display/Text';
import ErrorNotice from '../../../../components/feedback/ErrorNotice';
import Notice from '../../../../components/feedback/Notice';
import Sheet from '../../../../components/sheets/Sheet';
import useTask from '../../../../hooks/tasks/useTask';
import { selectIsOnline } from '../../../../redux/slices/connectionSlice';
import { submitDraft } from '../../../../redux/thunks/submit';
import { layout } from '../../../../styles/layout';
import { showToast } from '../../../../utils/toast';
import { describeChange } from './describeChange';

/** Confirms the total, and then any lines that the server found changed. */
const SubmitSheet = ({ order: draft, onClose }) => {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const [review, setReview] = useState(null);
  const order = review?.order ?? draft;

  const caption = `Total, ${countOf(order.lineCount, 'line')}`;

  const submit = useTask(async () => {
    const next = await dispatch(
      submitDraft(order, { confirm: review !== null }),
    );
    setReview(next);
    if (!next) {
      showToast({
        title: 'Order submitted',
        detail: `${order.name}, ${dollars(order.total)}`,
      });
    }
  });

  return (
    <Sheet
      title={review ? 'Some lines have changed' : 'Submit this order?'}
      onClose={onClose}
      actions={
        <>
          <View
            accessible
            aria-label={`${caption}: ${dollars(order.total)}`}
            style={layout.spread}
          >
            <Text variant="strong">{caption}</Text>
            <Text variant="display">{dollars(order.total)}</Text>
          </View>
          <Button
            label={review ? 'Accept changes and submit' : 'Submit order'}
            disabled={!isOnline}
            isBusy={submit.isBusy}
            onPress={submit.run}
          />
          <Button kind="quiet" label="Keep editing" onPress={onClose} />
        </>
      }
    >
      {isOnline ? (
        <ErrorNotice error={submit.error} />
      ) : (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title="Submitting needs a connection"
          detail="The order is saved on this device. Submit it when you're back online."
        />
      )}
      {review ? (
        review.changes.map(change => (
          <Notice
            key={change.productId}
            tone="warning"
            title={change.product.name}
            detail={describeChange(change)}
          />
        ))
      ) : (
        <>
          <Facts
            facts={{
              Order: order.name,
              'PO number': order.poNumber,
              Note: order.note,
            }}
          />
          <Text variant="detail">
            Prices and stock are checked again first. A submitted order can't be
            changed.
          </Text>
        </>
      )}
    </Sheet>
  );
};

export default SubmitSheet;
