// One round of fetching what has changed, the most needed first.
import { awaitsAcknowledgement } from '@amberline/rules/recalls';
import differenceBy from 'lodash/differenceBy';
import { articleQuery, openRecallsQuery } from '../../api/articles';
import { purchaseVersionsQuery, recallVersionsQuery } from '../../api/sync';
import { OPEN_WORK, READING_LISTS, WORK_LISTS } from './kept';
import { updateOpenRecalls } from './openRecalls';

/**
 * A step answers with its jobs, each `{ path, run }`, once the steps before it are done. All that
 * a round fetches gets its `stamp`, so that no thing seems newer than the list it came with.
 */
export const stepsFor = (
  { http, cache, reads, areas, shown },
  { stamp, includesReading },
) => {
  const fetching = (query, version) => ({
    path: query.path,
    run: () => reads.fetch(query, { stamp, version }),
  });
  const itemsOf = async ({ path }) => (await cache.restore(path))?.data?.items;

  const outdated = lists =>
    lists.filter(areas.isOutdated).map(list => fetching(shown.asShown(list)));

  // Open work has versions of its own, so a change to one draft doesn't fetch another.
  const onScreen = () =>
    shown
      .inFront()
      .filter(
        ({ query, since }) =>
          (cache.stampOf(query.path) < since && since < stamp) ||
          (areas.isOutdated(query) && !cache.about(query.path)?.isOpenWork),
      )
      .map(({ query }) => fetching(query));

  /** What is open and differs from its copy, and what was open when the device last saw it. */
  const things = (kind, thing, open) => {
    if (!open) {
      return [];
    }
    const changed = open.filter(
      ({ id, version }) => cache.about(thing(id).path)?.version !== version,
    );
    const closed = differenceBy(
      cache
        .savedThings(kind)
        .filter(about => about.isOpenWork && about.stamp < stamp),
      open,
      'id',
    );
    return [
      ...closed.map(({ id }) => fetching(thing(id), null)),
      ...changed.map(({ id, version }) => fetching(thing(id), version)),
    ];
  };

  const openRecalls = async () => {
    const notices = await itemsOf(recallVersionsQuery());
    const purchases = await itemsOf(purchaseVersionsQuery());
    const run = () =>
      updateOpenRecalls({ http, cache }, { notices, purchases }, stamp);
    return notices ? [{ path: openRecallsQuery().path, run }] : [];
  };

  const recallsToCheck = async () =>
    things(
      'article',
      articleQuery,
      (await itemsOf(openRecallsQuery()))?.filter(awaitsAcknowledgement),
    );

  return [
    () => outdated([recallVersionsQuery(), purchaseVersionsQuery()]),
    openRecalls,
    onScreen,
    () => outdated([...OPEN_WORK.map(work => work.versions), ...WORK_LISTS]),
    ...OPEN_WORK.map(
      ({ kind, thing, versions }) =>
        async () =>
          things(kind, thing, await itemsOf(versions)),
    ),
    recallsToCheck,
    () => outdated(includesReading ? READING_LISTS : []),
  ];
};
