import { isReceived } from '@amberline/rules/receiving';
import {
  sendReceipt,
  sendRecount,
  startTote,
  toteQuery,
} from '../../api/receiving';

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
    send: (http, { received }) =>
      (received.isRecount ? sendRecount : sendReceipt)(http, received),
    apply: (tote, { received }) => {
      const unsent = { ...received, isUnsent: true };
      return tote && isReceived(tote)
        ? { ...tote, recounts: [...tote.recounts, unsent] }
        : unsent;
    },
    describe: ({ received }) =>
      received.isRecount ? 'Save the recount' : 'Save the receipt',
    // The server keeps a second receipt as a recount.
    remedies: ({ code }) =>
      code === 'tote_received' ? ['accept'] : ['retry', 'discard'],
  },
};
