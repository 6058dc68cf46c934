import Badge from '../../../../components/display/Badge';

const RecallBadges = ({
  recall: { affected, isTerminated, acknowledgement },
}) => (
  <>
    {affected && (
      <Badge
        tone={isTerminated ? 'neutral' : 'danger'}
        label="You bought this"
      />
    )}
    {acknowledgement && <Badge tone="good" icon="check" label="Acknowledged" />}
    {isTerminated && <Badge label="Terminated" />}
  </>
);

export default RecallBadges;
