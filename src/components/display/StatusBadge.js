import { statusLabel } from '../../utils/text';
import Badge from './Badge';

/** `tones` is by status. Any other status is neutral. */
const StatusBadge = ({ status, tones, ...badge }) => (
  <Badge label={statusLabel(status)} tone={tones[status]} {...badge} />
);

export default StatusBadge;
