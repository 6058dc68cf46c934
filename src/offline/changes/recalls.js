import { articleQuery, putAcknowledgement } from '../../api/articles';

export const recallChanges = {
  // `recall` is the article with its new acknowledgement.
  acknowledgeRecall: {
    query: articleQuery,
    send: (http, { id, recall }) =>
      putAcknowledgement(http, id, recall.acknowledgement.qtyFound),
    apply: (copy, { recall }) => ({
      ...recall,
      ...copy,
      acknowledgement: recall.acknowledgement,
    }),
    describe: ({ recall }) =>
      `Acknowledge, with ${recall.acknowledgement.qtyFound} found`,
    remedies: ({ code }) =>
      code === 'not_found' ? ['discardAll'] : ['retry', 'discard'],
  },
};
