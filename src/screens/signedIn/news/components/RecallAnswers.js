import { answersDiffer, standingAnswers } from '@amberline/rules/recalls';
import { countOf } from '@amberline/rules/words';
import { answersTo } from '../../../../api/articles';
import Notice from '../../../../components/feedback/Notice';
import { describeLots } from '../../../../scanning/packWarnings';
import { dotted } from '../../../../utils/text';
import { formatMoment } from '../../../../utils/time';

export const describeFound = ({ qtyFound }) => `${qtyFound || 'None'} found`;

const describeGained = ({ lotNumbers, productIds, checkAllLots }) =>
  dotted(
    (checkAllLots || lotNumbers.length > 0) &&
      describeLots({ lotNumbers, checkAllLots }, Infinity),
    productIds.length > 0 && countOf(productIds.length, 'more product'),
  );

/** Every answer that the store has given, and why it may need to look again. */
const RecallAnswers = ({ recall }) => {
  const answers = answersTo(recall);
  const standing = standingAnswers(answers);
  return (
    <>
      {recall.gained && (
        <Notice
          tone="warning"
          title="Added since your store checked"
          detail={describeGained(recall.gained)}
        />
      )}
      {answersDiffer(answers) && (
        <Notice
          tone="warning"
          title="Colleagues gave different counts"
          detail="Each is kept. The highest stands until whoever gave it changes it."
        />
      )}
      {answers.map((answer, index) => {
        const stands = standing.includes(answer);
        return (
          <Notice
            key={index}
            tone={stands ? 'good' : 'neutral'}
            icon={stands ? undefined : 'history'}
            title={`${stands ? '' : 'Earlier: '}${describeFound(answer)}`}
            detail={`${answer.acknowledgedBy}, ${formatMoment(answer.acknowledgedAt)}`}
          />
        );
      })}
    </>
  );
};

export default RecallAnswers;
