import { sendReceipt, startTote, toteQuery } from '../../api/receiving';

export const toteChanges = {
  startTote: {
    query: toteQuery,
    send: startTote,
    apply: tote =>
      tote?.status === 'expected' ? { ...tote, status: 'in_progress' } : tote,
    describe: () => 'Start counting',
    remedies: () => ['accept'],
  },

  // `received` is the tote as this clerk counted it.
  receiveTote: {
    query: toteQuery,
    send: (http, { received }) => sendReceipt(http, received),
    apply: (tote, { received }) =>
      tote?.status === 'received' ? tote : received,
    describe: () => 'Save the receipt',
    // The server keeps a second receipt as a recount.
    remedies: ({ code }) =>
      code === 'tote_received' ? ['accept'] : ['retry', 'discard'],
  },
};
