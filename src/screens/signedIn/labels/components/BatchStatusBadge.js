import Badge from '../../../../components/Badge';

const BatchStatusBadge = ({ status }) =>
  status === 'printed' ? (
    <Badge label="Printed" tone="good" />
  ) : (
    <Badge label="Open" tone="accent" />
  );

export default BatchStatusBadge;
