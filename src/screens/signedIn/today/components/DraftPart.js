import { dollars } from '@amberline/rules/money';
import { countOf } from '@amberline/rules/words';
import { useSelector } from 'react-redux';
import { draftsQuery } from '../../../../api/orders';
import useSavedList from '../../../../hooks/data/useSavedList';
import useToday from '../../../../hooks/device/useToday';
import usePane from '../../../../hooks/screen/usePane';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import useMissingRole from '../../../../hooks/tasks/useMissingRole';
import { selectStore } from '../../../../redux/slices/accountSlice';
import { selectActiveDraft } from '../../../../redux/slices/copiesSlice';
import {
  isInUse,
  selectDraftsInUse,
} from '../../../../redux/slices/draftSelectors';
import { startDraft } from '../../../../redux/thunks/drafts';
import { dotted } from '../../../../utils/text';
import Cutoff from '../../orders/components/Cutoff';
import { totalsOf } from '../../orders/components/priceOrder';
import Part from './Part';

/** The cut-off, with the active draft or else the one that the store last worked on. */
const DraftPart = () => {
  const attempt = useAttempt();
  const pane = usePane();
  const today = useToday();
  const { cutoffTime } = useSelector(selectStore);
  const missingRole = useMissingRole('buyer');
  const active = useSelector(selectActiveDraft);
  const inUse = useSelector(state => selectDraftsInUse(state)[0]);
  const listed = useSavedList(draftsQuery()).items;
  const draft = inUse ?? listed?.find(isInUse);
  const open = order =>
    order && pane.openInTab('Orders', 'Order', { id: order.id });

  if (!draft) {
    return (
      Boolean(listed && cutoffTime && !missingRole) && (
        <Part
          icon="cart-plus"
          tone="accent"
          title="Start an order"
          note={<Cutoff />}
          onPress={() => open(attempt(startDraft()))}
        />
      )
    );
  }
  const { lineCount, total } = totalsOf(today, draft);
  return (
    <Part
      icon="cart-outline"
      tone="accent"
      title={`Draft: ${draft.name}`}
      detail={dotted(
        countOf(lineCount, 'line'),
        dollars(total),
        !active && !missingRole && 'Open it to add to it',
      )}
      note={<Cutoff />}
      onPress={() => open(draft)}
    />
  );
};

export default DraftPart;
