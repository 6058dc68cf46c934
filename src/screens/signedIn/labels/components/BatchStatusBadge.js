import StatusBadge from '../../../../components/display/StatusBadge';

const TONES = { open: 'accent', printed: 'good' };

const BatchStatusBadge = ({ status }) => (
  <StatusBadge status={status} tones={TONES} />
);

export default BatchStatusBadge;
