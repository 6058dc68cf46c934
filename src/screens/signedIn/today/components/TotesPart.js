import { formatDate } from '@amberline/rules/calendar';
import {
  isReceived,
  recentSince,
  shareContainer,
} from '@amberline/rules/receiving';
import { countOf } from '@amberline/rules/words';
import uniqWith from 'lodash/uniqWith';
import { shippedTotesQuery } from '../../../../api/receiving';
import { REFRIGERATED } from '../../../../components/totes/handling';
import useSavedList from '../../../../hooks/data/useSavedList';
import useToday from '../../../../hooks/device/useToday';
import usePane from '../../../../hooks/screen/usePane';
import { inWorkingOrder } from '../../receiving/components/shipmentsOf';
import Part from './Part';
import Tile from './Tile';

const TotesPart = ({ tileCount }) => {
  const pane = usePane();
  const since = recentSince(useToday());
  const { items = [] } = useSavedList(shippedTotesQuery());
  const totes = uniqWith(
    inWorkingOrder(
      items.filter(tote => !isReceived(tote) && tote.invoiceDate >= since),
    ),
    shareContainer,
  );
  const coldCount = totes.filter(tote => tote.hasRefrigerated).length;

  // A cold tote can't wait, so it shows even where there is no room for others.
  const shown = totes.slice(0, tileCount || Math.min(coldCount, 1));

  return (
    totes.length > 0 && (
      <Part
        icon="truck-outline"
        tone="info"
        title={`${countOf(totes.length, 'tote')} to receive`}
        detail={coldCount > 0 && `${coldCount} with refrigerated items`}
        onPress={() => pane.openInTab('Receiving')}
      >
        {shown.map(tote => (
          <Tile
            key={tote.id}
            name={tote.barcode}
            badges={[
              tote.hasRefrigerated && REFRIGERATED,
              { label: formatDate(tote.invoiceDate, 'MMM d') },
            ]}
            onPress={() => pane.open('Tote', { id: tote.id })}
          />
        ))}
      </Part>
    )
  );
};

export default TotesPart;
