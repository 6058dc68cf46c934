// What the device has heard of each area of the store's data: its version, and when it first
// heard of that version. A copy that was asked for before then is outdated.
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { fetchAreaVersions } from '../../api/sync';

export const HEARD = { path: '/sync' };

export const createAreas = ({ http, cache }) => {
  let heard = {};

  /** Asks the one cheap question. Answers with a stamp from after the answer. */
  const ask = async () => {
    heard = (await cache.restore(HEARD.path))?.data ?? {};
    const versions = await fetchAreaVersions(http);
    const stamp = cache.nextStamp();
    const changed = pickBy(
      versions,
      (version, area) => version !== heard[area]?.version,
    );

    // A new token comes with the user's roles and the store's details as they now are.
    if (changed.account) {
      await http.renew();
    }
    if (!isEmpty(changed)) {
      heard = {
        ...heard,
        ...mapValues(changed, version => ({ version, stamp })),
      };
      await cache.put(HEARD, heard);
    }
    return stamp;
  };

  const changedAt = ({ changesWith = [] }) =>
    Math.max(1, ...changesWith.map(area => heard[area]?.stamp ?? 0));

  return {
    ask,
    isOutdated: query => cache.stampOf(query.path) < changedAt(query),
  };
};
