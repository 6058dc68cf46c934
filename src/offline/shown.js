// The queries that screens are showing. Their copies are not dropped, and a sync keeps those in front current.
import orderBy from 'lodash/orderBy';
import uniqBy from 'lodash/uniqBy';

export const createShown = () => {
  const showings = new Set();
  const all = () => [...showings];

  return {
    /** `showing` is `{ query, isInFront, since }`, where a copy from before the stamp `since` won't do. Answers with its undoing. */
    add: showing => {
      showings.add(showing);
      return () => {
        showings.delete(showing);
      };
    },
    /** For when prices have changed, which any screen may be showing. */
    outdate: stamp =>
      showings.forEach(showing => {
        showing.since = stamp;
      }),
    paths: () => all().map(({ query }) => query.path),
    inFront: () =>
      uniqBy(
        orderBy(all(), 'since', 'desc').filter(({ isInFront }) => isInFront),
        'query.path',
      ),
    /** The list with as many pages as a screen shows of it. */
    asShown: list =>
      all().find(({ query }) => query.path === list.path)?.query ?? list,
  };
};
