import { noteInput, problemWith } from '@amberline/rules/inputs';
import { dollars } from '@amberline/rules/money';
import { hasDiscrepancy } from '@amberline/rules/receiving';
import { asReceived, EMPTY_COUNT } from '@amberline/rules/toteCount';
import { countOf } from '@amberline/rules/words';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../../components/controls/Button';
import Text from '../../../../components/display/Text';
import ErrorNotice from '../../../../components/feedback/ErrorNotice';
import Notice from '../../../../components/feedback/Notice';
import Field from '../../../../components/fields/Field';
import Sheet from '../../../../components/sheets/Sheet';
import useToday from '../../../../hooks/device/useToday';
import useTask from '../../../../hooks/tasks/useTask';
import { selectCount } from '../../../../redux/slices/countsSlice';
import { changeCount, finishTote } from '../../../../redux/thunks/counts';
import { colors } from '../../../../styles/colors';
import CountedLine from './CountedLine';
import UnknownItems from './UnknownItems';

const LISTED = 50;

const FinishSheet = ({ tote, onClose }) => {
  const dispatch = useDispatch();
  const today = useToday();
  const count =
    useSelector(state => selectCount(state, tote.id)) ?? EMPTY_COUNT;
  const save = useTask(() => dispatch(finishTote(tote)));

  const { lines, claim } = asReceived(count, tote);
  const discrepancies = lines.filter(hasDiscrepancy);
  const noteProblem = problemWith(noteInput, count.note);

  return (
    <Sheet
      title={`Finish ${tote.barcode}`}
      onClose={onClose}
      actions={
        <>
          <Button
            label="Save receipt"
            disabled={Boolean(noteProblem)}
            isBusy={save.isBusy}
            onPress={save.run}
          />
          <Button kind="quiet" label="Keep counting" onPress={onClose} />
        </>
      }
    >
      <ErrorNotice error={save.error} />
      {discrepancies.length === 0 ? (
        <Notice tone="good" title="Every line matches the invoice" />
      ) : (
        <Notice
          tone="warning"
          title={countOf(discrepancies.length, 'discrepancy', 'discrepancies')}
          detail={
            claim &&
            `Saving claims ${dollars(claim.amount)} for what is short or damaged.`
          }
        />
      )}
      <Field
        label="Note for the wholesaler"
        value={count.note}
        onChangeText={note =>
          dispatch(changeCount(tote, before => ({ ...before, note })))
        }
        error={noteProblem}
        multiline
      />
      <UnknownItems items={count.unknownItems} />
      {discrepancies.slice(0, LISTED).map(line => (
        <CountedLine
          key={line.productId}
          line={line}
          today={today}
          isFinal
          style={styles.outlined}
        />
      ))}
      {discrepancies.length > LISTED && (
        <Text variant="detail">{`and ${discrepancies.length - LISTED} more`}</Text>
      )}
    </Sheet>
  );
};

export default FinishSheet;

const styles = StyleSheet.create({
  outlined: { borderColor: colors.line },
});
