// Holds a count against its invoices. A tote is one invoice's part of a container: most containers
// hold one, but two invoices may share a container, which is then counted once.
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import {
  claimAmount,
  isSerialClaimed,
  lossesOf,
  PACK_REASONS,
  priceLosses,
  upToQty,
} from './claims.js';
import { isReceived, problemOfPack } from './receiving.js';
import { leftAfter } from './returns.js';
import { countedLine, isMarked, packsOf, receivedQtyOf } from './toteCount.js';

const expectedLinesOf = totes =>
  Object.values(
    groupBy(
      totes.flatMap(tote => tote.lines).filter(line => line.expectedQty > 0),
      'productId',
    ),
  ).map(lines => ({
    productId: lines[0].productId,
    product: lines[0].product,
    expectedQty: sumBy(lines, 'expectedQty'),
  }));

/** What the totes should hold between them. Those still to be received come first. */
export const containerOf = totes => {
  const lines = expectedLinesOf(totes);
  return {
    barcode: totes[0].barcode,
    totes: sortBy(totes, isReceived, 'invoiceNumber'),
    lines,
    lineOf: keyBy(lines, 'productId'),
  };
};

export const expectedIn = ({ lineOf }, productId) =>
  lineOf[productId]?.expectedQty ?? 0;

/** The products that were counted though the container shouldn't hold them. */
export const unexpectedProducts = (count, { lineOf }) =>
  Object.values(count?.lines ?? {})
    .filter(line => !lineOf[line.product.id] && receivedQtyOf(line) > 0)
    .map(line => line.product);

export const withUnexpected = (container, products) => [
  ...products.map(product => ({
    productId: product.id,
    product,
    expectedQty: 0,
  })),
  ...container.lines,
];

/** An expected line with what was counted of it, in the shape of a receipt's line. */
export const asCounted = (line, counted) => ({
  ...line,
  receivedQty: receivedQtyOf(counted),
  damagedQty: counted.damagedQty,
  units: counted.packs.filter(isMarked),
});

export const countedLines = (count, container) =>
  withUnexpected(container, unexpectedProducts(count, container)).map(line =>
    asCounted(line, countedLine(count, line.productId)),
  );

// An unfit pack is claimed unless the clerk says not to, and any other only if they say so.
const judge = (count, checks, productId, pack) => {
  const problem = problemOfPack(checks, productId, pack);
  const key = [productId, pack.lot, pack.expiry].join();
  return (
    problem && {
      key,
      reason: problem.reason,
      isClaimed: count.claimChoices[key] ?? problem.isUnfit,
    }
  );
};

/**
 * The counted lots that are recalled, expired or short-dated, by `checks`: `{ openRecalls, today }`.
 * Each is `{ key, product, lot, expiry, qty, reason, isClaimed }`.
 */
export const problemLots = (count, checks) =>
  Object.values(count.lines).flatMap(({ product, ...line }) => {
    const judged = packsOf(line)
      .map(({ lot, expiry, qty }) => ({
        product,
        lot,
        expiry,
        qty,
        ...judge(count, checks, product.id, { lot, expiry }),
      }))
      .filter(pack => pack.reason);
    return Object.values(groupBy(judged, 'key')).map(packs => ({
      ...packs[0],
      qty: sumBy(packs, 'qty'),
    }));
  });

export const chooseClaim = (count, { key }, isClaimed) => ({
  ...count,
  claimChoices: { ...count.claimChoices, [key]: isClaimed },
});

/**
 * Damage is counted by line, so where `receipts` claim a product both as damaged and for its lot, one
 * pack may be in both. Each such line that the clerk has yet to settle is `{ product, damagedQty, lotLosses }`.
 */
export const doubtfulDamage = (count, receipts) => {
  const claimed = groupBy(
    receipts.flatMap(({ claim }) => claim?.lines ?? []),
    'productId',
  );
  return Object.values(count.lines).flatMap(line => {
    const { product, damagedQty } = line;
    const losses = claimed[product.id] ?? [];
    const lotLosses = losses.filter(loss => PACK_REASONS.includes(loss.reason));
    const isInDoubt =
      lotLosses.length > 0 &&
      damagedQty < receivedQtyOf(line) &&
      losses.some(loss => loss.reason === 'damaged') &&
      line.damagedApartQty !== damagedQty;
    return isInDoubt ? [{ product, damagedQty, lotLosses }] : [];
  });
};

const afterQty = (packs, qty) =>
  upToQty([...packs].reverse(), sumBy(packs, 'qty') - qty).reverse();

/**
 * Deals a product's packs to totes that expect `expectedQtys` of it. The fit ones are dealt first,
 * so that no tote claims a bad pack while another holds a good one too many.
 */
const deal = (packs, damagedQty, expectedQtys) => {
  const [claimed, kept] = partition(packs, 'claimReason');
  const total = sumBy(packs, 'qty');
  const damagedFrom = Math.max(sumBy(kept, 'qty') - damagedQty, 0);
  const damagedAmongFirst = qty =>
    Math.min(Math.max(qty - damagedFrom, 0), damagedQty);
  const takesTheRest = Math.max(
    expectedQtys.findLastIndex(qty => qty > 0),
    0,
  );

  let dealt = 0;
  return expectedQtys.map((expectedQty, at) => {
    const from = dealt;
    dealt = at === takesTheRest ? total : Math.min(from + expectedQty, total);
    return {
      receivedQty: dealt - from,
      damagedQty: damagedAmongFirst(dealt) - damagedAmongFirst(from),
      units: upToQty(
        afterQty([...kept, ...claimed], from),
        dealt - from,
      ).filter(pack => isMarked(pack) || pack.claimReason),
    };
  });
};

/** The line as the server takes it, which claims no serial twice. */
const withoutClaimedSerials = (line, openClaims) => {
  const claimedSerials = new Set(line.claimedSerials);
  const isClaimed = ({ serial }) =>
    claimedSerials.has(serial) ||
    isSerialClaimed(openClaims, line.productId, serial);
  return { ...line, units: line.units.filter(unit => !isClaimed(unit)) };
};

/** The returns that wait on this device will reach the server before the receipt does. */
const claimLinesOf = ({ lines, invoiceId }, openClaims) => {
  const waiting = openClaims
    .filter(claim => claim.isUnsent && claim.invoiceId === invoiceId)
    .flatMap(claim => claim.lines);
  return lines.flatMap(line => {
    const returned = waiting.filter(
      ({ productId }) => productId === line.productId,
    );
    const unclaimed = line.unclaimed && leftAfter(line.unclaimed, returned);
    const losses = lossesOf(withoutClaimedSerials(line, openClaims));
    return priceLosses(losses, { ...line, unclaimed });
  });
};

const claimOf = (receipt, openClaims) => {
  const lines = claimLinesOf(receipt, openClaims);
  const amount = claimAmount(lines);
  return amount === '0.00' ? null : { amount, status: 'open', lines };
};

/** How many of a receipt's losses its claim leaves out, because a return has them. */
export const qtyAlreadyReturned = (receipt, openClaims) =>
  sumBy(receipt.lines.flatMap(lossesOf), 'qty') -
  sumBy(claimLinesOf(receipt, openClaims), 'qty');

/**
 * Each of the container's totes as it will be once this count is saved. A recount claims nothing.
 * `checks` are those of `problemLots`, and the store's `openClaims`.
 */
export const receiptsOf = (count, container, checks) => {
  const invoiced = container.totes.map(tote => keyBy(tote.lines, 'productId'));

  const linesByProduct = countedLines(count, container).map(
    ({ productId, product, damagedQty }) => {
      const packs = packsOf(countedLine(count, productId)).map(pack => {
        const { isClaimed, reason } =
          judge(count, checks, productId, pack) ?? {};
        return isClaimed ? { ...pack, claimReason: reason } : pack;
      });
      const expected = invoiced.map(
        lines => lines[productId]?.expectedQty ?? 0,
      );
      return deal(packs, damagedQty, expected).map((share, at) => ({
        productId,
        product,
        expectedQty: expected[at],
        ...pick(
          invoiced[at][productId],
          'billed',
          'unclaimed',
          'claimedSerials',
        ),
        ...share,
      }));
    },
  );

  return container.totes.map((tote, at) => {
    const lines = linesByProduct
      .map(shares => shares[at])
      .filter(line => line.expectedQty > 0 || line.receivedQty > 0);
    return {
      ...tote,
      status: 'received',
      isRecount: isReceived(tote),
      note: count.note,
      unknownItems: at === 0 ? count.unknownItems : [],
      lines,
      claim: isReceived(tote)
        ? null
        : claimOf({ ...tote, lines }, checks.openClaims),
    };
  });
};
