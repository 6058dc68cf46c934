import { standingAnswers } from '@amberline/rules/recalls';
import {
  answersTo,
  articleQuery,
  putAcknowledgement,
} from '../../api/articles';

export const recallChanges = {
  // `recall` is what the user saw, with their answer as its `acknowledgement`.
  acknowledgeRecall: {
    query: articleQuery,
    send: (http, { recall }) =>
      putAcknowledgement(http, recall, recall.acknowledgement.qtyFound),
    apply: (copy, { recall: { acknowledgement, ...shown } }) => {
      const recall = { ...copy, ...shown };
      const acknowledgements = [acknowledgement, ...answersTo(recall)];
      return {
        ...recall,
        acknowledgements,
        acknowledgement: standingAnswers(acknowledgements)[0],
        gained: null,
      };
    },
    describe: ({ recall }) =>
      `Acknowledge, with ${recall.acknowledgement.qtyFound} found`,
    remedies: ({ code }) =>
      code === 'not_found' ? ['discardAll'] : ['retry', 'discard'],
  },
};
