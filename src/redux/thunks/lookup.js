import { matchAmong, withFirstDigitRestored } from '@amberline/rules/barcodes';
import unionBy from 'lodash/unionBy';
import uniqBy from 'lodash/uniqBy';
import { unreachable } from '../../api/errors';
import { fetchByCode } from '../../api/products';
import { selectIsOnline } from '../slices/connectionSlice';

// A UPC that loses its first digit can be another drug's 11-digit NDC.
const withOtherReading = (match, code, catalog) => {
  const upc = match.products.length > 0 && withFirstDigitRestored(code);
  return upc
    ? {
        ...match,
        products: unionBy(match.products, catalog.withCode(upc), 'id'),
      }
    : match;
};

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
      return withOtherReading(match, code, catalog);
    }
    if (selectIsOnline(getState())) {
      return withOtherReading(
        matchAmong(code, await fetchByCode(http, code)),
        code,
        catalog,
      );
    }
    if (!catalog.isComplete()) {
      throw unreachable();
    }
    return match;
  };
