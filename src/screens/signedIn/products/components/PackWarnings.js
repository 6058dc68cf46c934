import { useSelector } from 'react-redux';
import Notice from '../../../../components/feedback/Notice';
import usePane from '../../../../hooks/screen/usePane';
import { selectOpenRecalls } from '../../../../redux/slices/copiesSlice';
import {
  describeLot,
  describeLots,
  packAlerts,
  PARTLY_READ,
} from '../../../../scanning/packWarnings';
import { dotted } from '../../../../utils/text';

const LOTS_NAMED = 12;

const SEVERAL_READINGS = {
  tone: 'warning',
  label: 'The code reads more than one way: check the lot on the pack',
};

/** The product's open recalls, and what the scanned pack's lot and expiry mean. */
const PackWarnings = ({ productId, scan, today }) => {
  const pane = usePane();
  const openRecalls = useSelector(selectOpenRecalls);
  const recalls =
    openRecalls?.filter(recall => recall.productIds.includes(productId)) ?? [];

  const readings = scan?.readings.filter(describeLot) ?? [];
  const warnings = [
    ...packAlerts({ openRecalls: recalls, today }, productId, readings),
    readings.length > 1 && SEVERAL_READINGS,
    scan?.isPartlyRead && PARTLY_READ,
  ].filter(Boolean);
  return (
    <>
      {(readings.length > 0 || warnings.length > 0) && (
        <Notice
          tone={warnings[0]?.tone ?? 'neutral'}
          icon="barcode-scan"
          title={
            dotted(...warnings.map(warning => warning.label)) ||
            'The pack you scanned'
          }
          detail={readings.map(describeLot).join(', or ')}
        />
      )}
      {!openRecalls && (
        <Notice
          tone="warning"
          title="Not checked for recalls"
          detail="The list of recalls hasn't reached this device yet."
        />
      )}
      {recalls.map(recall => (
        <Notice
          key={recall.id}
          tone="warning"
          title={dotted('Open recall', recall.recallNumber)}
          detail={describeLots(recall, LOTS_NAMED)}
          action={{
            label: 'View recall',
            onPress: () => pane.open('Article', { id: recall.id }),
          }}
        />
      ))}
    </>
  );
};

export default PackWarnings;
