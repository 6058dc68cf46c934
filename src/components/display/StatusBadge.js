import { statusLabel } from '../../utils/text';
import Badge from './Badge';

/** `tones` is by status. Any other status is neutral. */
const StatusBadge = ({ status, tones }) => (
  <Badge label={statusLabel(status)} tone={tones[status]} />
);

export default StatusBadge;
