// The latest steps of every count, for Undo. They are kept here because two screens may show one
// tote. Each is the `key` of its count, what it held `before`, and the tote it was `madeIn`.
import { createSlice, original } from '@reduxjs/toolkit';

const UNDO_DEPTH = 100;

const slice = createSlice({
  name: 'countSteps',
  initialState: [],
  reducers: {
    // Through Immer's draft, each scan would wrap all the earlier steps.
    stepTaken: (steps, { payload }) =>
      [...original(steps), payload].slice(-UNDO_DEPTH),
    stepUndone: (steps, { payload: key }) => {
      steps.splice(
        steps.findLastIndex(step => step.key === key),
        1,
      );
    },
    countEnded: (steps, { payload: key }) =>
      steps.filter(step => step.key !== key),
  },
});

export const { stepTaken, stepUndone, countEnded } = slice.actions;

/** What Undo takes back in a container. A pack sent to another tote counts until that one moves on. */
export const selectLastStep = ({ countSteps: steps }, { totes }) => {
  const isHere = id => totes.some(tote => tote.id === id);
  const isLatest = step =>
    step === steps.findLast(({ key }) => key === step.key);
  return steps.findLast(
    step => isHere(step.key) || (isHere(step.madeIn) && isLatest(step)),
  );
};

export default slice;
