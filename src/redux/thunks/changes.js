/** Shows the change at once, saves it and sends it. Answers whether it was saved. */
export const queueChange =
  (kind, payload) =>
  (_dispatch, _getState, { workspace }) =>
    workspace.outbox.add(kind, payload);
