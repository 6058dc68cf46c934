import { claimQuery, sendReturn } from '../../api/claims';

export const claimChanges = {
  // `claim` is the return as it shows until the server has priced it.
  returnPacks: {
    query: claimQuery,
    send: (http, { claim }) => sendReturn(http, claim),
    apply: (copy, { claim }) => copy ?? { ...claim, isUnsent: true },
    describe: ({
      claim: {
        lines: [line],
      },
    }) => `Return ${line.qty} as ${line.reason.replace(/_/g, ' ')}`,
    remedies: () => ['retry', 'discard'],
  },
};
