import { sendReceipt, startTote, toteQuery } from '../../api/receiving';

export const toteChanges = {
  startTote: {
    query: toteQuery,
    send: startTote,
    apply: tote =>
      tote?.status === 'expected' ? { ...tote, status: 'in_progress' } : tote,
    describe: () => 'Start counting',
  },

  // `received` is the tote as this clerk counted it.
  receiveTote: {
    query: toteQuery,
    send: (http, { received }) => sendReceipt(http, received),
    apply: (tote, { received }) =>
      tote?.status === 'received' ? tote : received,
    describe: () => 'Save the receipt',
  },
};
