import { claimAmount } from '@amberline/rules/claims';
import { noteInput, problemWith } from '@amberline/rules/inputs';
import { dollars } from '@amberline/rules/money';
import {
  countedLines,
  doubtfulDamage,
  problemLots,
  qtyAlreadyReturned,
  receiptsOf,
} from '@amberline/rules/receipts';
import { hasDiscrepancy } from '@amberline/rules/receiving';
import { EMPTY_COUNT } from '@amberline/rules/toteCount';
import { countOf } from '@amberline/rules/words';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import { useDispatch, useSelector } from 'react-redux';
import { openClaimsQuery } from '../../../../api/claims';
import { describeLosses } from '../../../../components/claims/claimWords';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import ErrorNotice from '../../../../components/feedback/ErrorNotice';
import Notice from '../../../../components/feedback/Notice';
import Field from '../../../../components/fields/Field';
import Sheet from '../../../../components/sheets/Sheet';
import useSavedList from '../../../../hooks/data/useSavedList';
import useToday from '../../../../hooks/device/useToday';
import useAttempt from '../../../../hooks/tasks/useAttempt';
import useTask from '../../../../hooks/tasks/useTask';
import { selectOpenRecalls } from '../../../../redux/slices/copiesSlice';
import {
  changeCount,
  finishCount,
  takeStep,
} from '../../../../redux/thunks/counts';
import { dotted } from '../../../../utils/text';
import { invoicesOf, nameOf } from './containerWords';
import CountedLine from './CountedLine';
import DamageQuestion from './DamageQuestion';
import OthersCounting from './OthersCounting';
import ProblemLot from './ProblemLot';

const LISTED = 50;

const COLUMNS = [{ key: 'progress', width: 0, corner: 'top' }];

const describeSaving = (receipts, openClaims) => {
  const claimed = receipts.flatMap(({ claim }) => claim?.lines ?? []);
  const [recounts, firsts] = partition(receipts, 'isRecount');
  const returnedQty = sumBy(firsts, receipt =>
    qtyAlreadyReturned(receipt, openClaims),
  );
  return [
    receipts.length > 1 &&
      `${invoicesOf({ totes: receipts })} each get a receipt.`,
    recounts.length > 0 &&
      `${invoicesOf({ totes: recounts })} already has this tote's receipt. Yours is a recount, and claims nothing.`,
    claimed.length > 0 &&
      `Saving claims ${dollars(claimAmount(claimed))} for ${describeLosses(claimed)}.`,
    returnedQty > 0 &&
      `${countOf(returnedQty, 'pack is', 'packs are')} already on a return, and can't be claimed again.`,
  ]
    .filter(Boolean)
    .join(' ');
};

const anyOf = (count, ...nouns) => count > 0 && countOf(count, ...nouns);

/** Shows all that is wrong, and saves exactly what it shows. Its children are the unknown codes. */
const FinishSheet = ({ container, count = EMPTY_COUNT, onClose, children }) => {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const checks = {
    openRecalls: useSelector(selectOpenRecalls),
    openClaims: useSavedList(openClaimsQuery()).items ?? [],
    today: useToday(),
  };
  const receipts = receiptsOf(count, container, checks);
  const save = useTask(() => dispatch(finishCount(container, receipts)));
  const change = step => attempt(changeCount(container, step));

  const problems = problemLots(count, checks);
  const doubts = doubtfulDamage(count, receipts);
  const discrepancies = countedLines(count, container).filter(hasDiscrepancy);
  const findings = dotted(
    anyOf(sumBy(problems, 'qty'), 'pack to check', 'packs to check'),
    anyOf(discrepancies.length, 'discrepancy', 'discrepancies'),
    anyOf(count.unknownItems.length, 'unknown code'),
  );
  const saving = describeSaving(receipts, checks.openClaims);
  const isRecount = receipts.every(receipt => receipt.isRecount);
  const noteProblem = problemWith(noteInput, count.note);

  return (
    <Sheet
      title={`Finish ${nameOf(container)}`}
      onClose={onClose}
      actions={
        <>
          <Button
            label={isRecount ? 'Save recount' : 'Save receipt'}
            disabled={Boolean(noteProblem) || doubts.length > 0}
            isBusy={save.isBusy}
            onPress={save.run}
          />
          <Button kind="quiet" label="Keep counting" onPress={onClose} />
        </>
      }
    >
      <ErrorNotice error={save.error} />
      <OthersCounting container={container} />
      {findings ? (
        <Notice
          tone="warning"
          title={findings}
          detail={saving || 'Saving claims nothing.'}
        />
      ) : (
        <Notice
          tone="good"
          title="Every line matches the invoice"
          detail={saving}
        />
      )}
      {!checks.openRecalls && (
        <Notice
          tone="warning"
          title="Not checked for recalls"
          detail="The list of recalls hasn't reached this device yet."
        />
      )}
      {doubts.map(doubt => (
        <DamageQuestion
          key={doubt.product.id}
          doubt={doubt}
          onChange={step => attempt(takeStep(container, step))}
        />
      ))}
      {problems.map(problem => (
        <ProblemLot
          key={problem.key}
          problem={problem}
          count={count}
          container={container}
          checks={checks}
          onChange={change}
        />
      ))}
      {children}
      {discrepancies.slice(0, LISTED).map(line => (
        <CountedLine
          key={line.productId}
          columns={COLUMNS}
          line={line}
          today={checks.today}
          isFinal
          isInSheet
        />
      ))}
      {discrepancies.length > LISTED && (
        <Text variant="detail">{`and ${discrepancies.length - LISTED} more`}</Text>
      )}
      <Field
        label="Note for the wholesaler"
        value={count.note}
        onChangeText={note => change(before => ({ ...before, note }))}
        error={noteProblem}
        multiline
      />
    </Sheet>
  );
};

export default FinishSheet;
