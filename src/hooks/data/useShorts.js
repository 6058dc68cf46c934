import { drugKey, reorderFor } from '@amberline/rules/shorts';
import compact from 'lodash/compact';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { shortsQuery } from '../../api/shorts';
import { withNewestPrices } from '../../offline/newest';
import { selectData } from '../../redux/slices/copiesSlice';
import {
  selectTodaysDrafts,
  selectRecalledIds,
} from '../../redux/slices/draftSelectors';
import useToday from '../device/useToday';
import useDeviceCatalog from './useDeviceCatalog';
import useSaved from './useSaved';

const withNewestStock = (catalog, shorts) => {
  const newest = product => product && withNewestPrices(catalog, [product])[0];
  return shorts.map(short => ({
    ...short,
    product: newest(short.product),
    equivalent: newest(short.equivalent),
  }));
};

/** For each short, the name of a draft that makes up for it, if one does. */
const selectDraftNames = (state, shorts = []) => {
  const drafts = shorts.length > 0 ? selectTodaysDrafts(state) : [];
  return shorts.map(
    ({ product }) =>
      drafts.find(({ lines }) =>
        lines.some(line => drugKey(line.product) === drugKey(product)),
      )?.name,
  );
};

/**
 * The store's shorts as the device knows them, or undefined. Each has the `offer` that `reorderFor`
 * makes, or instead the `draftName` of the draft that it is already in.
 */
const useShorts = () => {
  useSaved(shortsQuery());
  const today = useToday();
  const saved = useSelector(state => selectData(state, shortsQuery())?.items);
  const shorts = useDeviceCatalog(withNewestStock, saved) ?? saved;
  const recalledIds = useSelector(selectRecalledIds);
  const draftNames = useSelector(
    state => selectDraftNames(state, saved),
    shallowEqual,
  );

  return useMemo(
    () =>
      shorts?.map((short, at) => ({
        ...short,
        draftName: draftNames[at],
        offer: draftNames[at]
          ? null
          : reorderFor(today, short, compact([short.equivalent]), recalledIds),
      })),
    [shorts, draftNames, today, recalledIds],
  );
};

export default useShorts;
