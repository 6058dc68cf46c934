import Badge from '../../../../components/display/Badge';

const BatchStatusBadge = ({ status }) =>
  status === 'printed' ? (
    <Badge label="Printed" tone="good" />
  ) : (
    <Badge label="Open" tone="accent" />
  );

export default BatchStatusBadge;
