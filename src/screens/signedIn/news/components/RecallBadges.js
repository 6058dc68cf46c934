import { answersDiffer } from '@amberline/rules/recalls';
import uniq from 'lodash/uniq';
import { answersTo } from '../../../../api/articles';
import Badge from '../../../../components/display/Badge';
import { describeFound } from './RecallAnswers';

/** With `isAmongBought`, it goes without saying that the store bought the product. */
const RecallBadges = ({ recall, isAmongBought }) => {
  const { classification, isTerminated, acknowledgement } = recall;
  const lots = uniq(recall.receivedLots?.map(({ lot }) => lot));
  const tone = isTerminated || acknowledgement ? 'neutral' : 'danger';
  return (
    <>
      {lots.map(lot => (
        <Badge key={lot} tone={tone} label={`Received lot ${lot}`} />
      ))}
      {recall.affected && lots.length === 0 && !isAmongBought && (
        <Badge tone={tone} label="You bought this" />
      )}
      {Boolean(classification) && (
        <Badge
          tone={classification === 'Class I' ? tone : 'neutral'}
          label={classification}
        />
      )}
      {recall.gained && <Badge tone="warning" label="Widened" />}
      {acknowledgement && (
        <Badge
          tone="good"
          icon="check"
          label={describeFound(acknowledgement)}
        />
      )}
      {answersDiffer(answersTo(recall)) && (
        <Badge tone="warning" label="Counts differ" />
      )}
      {isTerminated && <Badge label="Terminated" />}
    </>
  );
};

export default RecallBadges;
