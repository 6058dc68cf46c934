import { answersDiffer } from './recalls.js';

export const NOTIFICATION_DAYS = 30;

const DAY_MS = 24 * 60 * 60 * 1000;

const aboutRecall = recall => {
  const { id, title, announcedAt, gained, acknowledgements } = recall;
  return [
    {
      id,
      title: `Recall: ${title}`,
      createdAt: announcedAt,
      isSettled: acknowledgements.length > 0,
    },
    gained && {
      id: `${id}:gained:${gained.version}`,
      title: `Recall widened: ${title}`,
      createdAt: gained.at,
    },
    answersDiffer(acknowledgements) && {
      id: `${id}:answers:${acknowledgements.length}`,
      title: `Counts differ for a recall: ${title}`,
      createdAt: acknowledgements[0].acknowledgedAt,
    },
  ]
    .filter(Boolean)
    .map(message => ({ ...message, topic: 'recalls', subjectId: id }));
};

/** What a store is told about the open recalls. A device holds those, so it need not ask. */
export const recallNotifications = openRecalls =>
  openRecalls
    .filter(recall => recall.announcedAt)
    .flatMap(aboutRecall)
    .filter(
      ({ createdAt }) =>
        Date.now() - new Date(createdAt) < NOTIFICATION_DAYS * DAY_MS,
    );
