import { isReceived } from '@amberline/rules/receiving';
import { EMPTY_COUNT } from '@amberline/rules/toteCount';
import pick from 'lodash/pick';
import { checkRole, selectUser } from '../slices/accountSlice';
import counts, { selectCountIn } from '../slices/countsSlice';
import {
  countEnded,
  selectLastStep,
  stepTaken,
  stepUndone,
} from '../slices/countStepsSlice';
import { queueChange } from './changes';
import { saveCounts } from './saved';

const NOT_BEGUN = { ...EMPTY_COUNT, toteIds: [] };

const keyOf = count => count.toteIds[0];

const subjectOf = ({ id, barcode }) => ({ id, name: barcode });

/** Saves `change(count)`, and answers with it. */
export const changeCount = (container, change) => (dispatch, getState) => {
  checkRole(getState(), 'receiver');
  const before = selectCountIn(getState(), container) ?? NOT_BEGUN;
  const joining = container.totes.filter(
    tote => !before.toteIds.includes(tote.id),
  );
  const count = {
    ...change(before),
    barcode: container.barcode,
    toteIds: [...before.toteIds, ...joining.map(tote => tote.id)],
  };
  dispatch(saveCounts({ [keyOf(count)]: count }));

  const { deviceId } = getState().settings;
  for (const tote of joining.filter(other => !isReceived(other))) {
    dispatch(queueChange('startTote', { ...subjectOf(tote), deviceId }));
  }
  return count;
};

/** A change that Undo can take back. `from` is the container on the screen, if that is another. */
export const takeStep =
  (container, step, from = container) =>
  (dispatch, getState) => {
    const before = selectCountIn(getState(), container);
    const count = dispatch(changeCount(container, step));
    dispatch(
      stepTaken({ key: keyOf(count), madeIn: from.totes[0].id, before }),
    );
    return count;
  };

/** Leaves the note and the choices of what to claim as they are. */
export const undoStep = container => (dispatch, getState) => {
  const step = selectLastStep(getState(), container);
  if (!step) {
    return;
  }
  const { key, before } = step;
  const count = {
    ...getState().counts[key],
    ...pick(before ?? EMPTY_COUNT, 'lines', 'unknownItems'),
  };
  dispatch(stepUndone(key));
  dispatch(saveCounts({ [key]: before || count.note ? count : undefined }));
};

/** Takes the container's count off the screen. Answers with the change that takes it out of storage. */
const endCount = container => (dispatch, getState) => {
  const count = selectCountIn(getState(), container);
  if (!count) {
    return {};
  }
  const removal = { [keyOf(count)]: undefined };
  dispatch(countEnded(keyOf(count)));
  dispatch(counts.actions.changed(removal));
  return removal;
};

export const discardCount = container => dispatch =>
  dispatch(saveCounts(dispatch(endCount(container))));

/** Saves the `receipts` that the clerk was shown, which are what `receiptsOf` answered. */
export const finishCount =
  (container, receipts) => async (dispatch, getState) => {
    checkRole(getState(), 'receiver');
    const signed = {
      receivedBy: selectUser(getState()).displayName,
      receivedAt: new Date().toISOString(),
    };
    const saves = receipts.map(receipt =>
      dispatch(
        queueChange('receiveTote', {
          ...subjectOf(receipt),
          received: { ...receipt, ...signed },
        }),
      ),
    );
    const removal = dispatch(endCount(container));
    // The stored count goes only if the receipts are safely stored in its place.
    if ((await Promise.all(saves)).every(Boolean)) {
      await dispatch(saveCounts(removal));
    }
  };
