import { matchAmong } from '@amberline/rules/barcodes';
import uniqBy from 'lodash/uniqBy';
import { unreachable } from '../../api/errors';
import { fetchByCode } from '../../api/products';
import { selectIsOnline } from '../slices/connectionSlice';
/**
 * Matches a code on the device, among the catalog and the `known` products, and asks the
 * server only after a miss. Answers as `matchCode` does.
 */
export const lookUpCode =
  (code, known = []) =>
  async (_dispatch, getState, { workspace: { catalog, http } }) => {
    await catalog.load();
    const candidates = [...catalog.withCode(code), ...known];
    const match = matchAmong(code, uniqBy(candidates, 'id'));
    // In half a catalog, a looser match may yet lose to a product that is still to come.
    const isCertain =
      catalog.isComplete() || match.field === 'upc' || match.field === 'gtin';
    if (match.products.length > 0 && (isCertain || known.length > 0)) {
      return match;
    }
    if (selectIsOnline(getState())) {
      return matchAmong(code, await fetchByCode(http, code));
    }
    if (!catalog.isComplete()) {
      throw unreachable();
    }
    return match;
  };
