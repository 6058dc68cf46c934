import { isReceived } from '@amberline/rules/receiving';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Notice from '../../../../components/feedback/Notice';
import ConfirmSheet from '../../../../components/sheets/ConfirmSheet';
import { selectCountIn } from '../../../../redux/slices/countsSlice';
import { discardCount } from '../../../../redux/thunks/counts';

const wordsFor = ({ totes, lines }) => {
  const received = totes.find(isReceived);
  if (received) {
    const part =
      totes.length > 1 ? `invoice ${received.invoiceNumber}` : 'this tote';
    return {
      title: `${received.receivedBy ?? 'Someone'} has already received ${part}`,
      detail:
        'If you finish, your count of it goes to the wholesaler as a recount, which claims nothing.',
    };
  }
  return (
    lines.length === 0 && {
      title: 'The invoice no longer lists anything in this tote',
      detail: 'If you finish, all that you counted is an overage.',
    }
  );
};

/** Says so if the container is no longer expected, and offers to drop the count in hand. */
const ClosedNotice = ({ container }) => {
  const dispatch = useDispatch();
  const hasCount = useSelector(state =>
    Boolean(selectCountIn(state, container)),
  );
  const [isAsking, setIsAsking] = useState(false);
  const words = wordsFor(container);

  return (
    words && (
      <>
        <Notice
          tone="warning"
          {...words}
          action={
            hasCount && {
              label: 'Discard my count',
              onPress: () => setIsAsking(true),
            }
          }
        />
        {isAsking && (
          <ConfirmSheet
            title="Discard your count?"
            message="What you counted here will be on no receipt, and its lots and serials are not kept."
            confirmLabel="Discard for good"
            onConfirm={() => dispatch(discardCount(container))}
            onClose={() => setIsAsking(false)}
          />
        )}
      </>
    )
  );
};

export default ClosedNotice;
