// A return holds its invoices' rows while it is made, so two tablets can't both have the last pack.
import {
  spreadOver,
  whyNotReturnable,
  whyTooMany,
} from '@amberline/rules/returns';
import sumBy from 'lodash/sumBy.js';
import { v7 as uuid } from 'uuid';
import { loadProducts, unknownProduct } from '../catalog/products.js';
import { badInput, found, Refusal } from '../http/errors.js';
import { storeInvoices, touchInvoice } from '../invoices/queries.js';
import { loadLedger } from './ledger.js';
import { loadClaimedPacks, packKey } from './queries.js';
import { addClaim } from './saveClaim.js';
import { loadBilled, loadSources } from './sources.js';

const loadReturnable = async (trx, store, lines) => {
  const ids = lines.map(line => line.productId);
  const products = await loadProducts(trx, store, ids);
  for (const id of ids) {
    if (!products.has(id)) {
      throw unknownProduct(id);
    }
    const reason = whyNotReturnable(products.get(id));
    if (reason) {
      throw new Refusal(422, reason.code, reason.message);
    }
  }
  return products;
};

const checkQty = (product, qty, unclaimedQty) => {
  const message = whyTooMany(product, qty, unclaimedQty);
  if (message) {
    throw new Refusal(422, 'more_than_billed', message);
  }
};

const checkSerials = async (trx, store, lines) => {
  const taken = await loadClaimedPacks(trx, store, lines);
  for (const line of lines.filter(({ serial }) => serial)) {
    if (line.qty > 1) {
      throw badInput('A serial number is one pack.');
    }
    if (taken.has(packKey(line))) {
      throw new Refusal(
        422,
        'already_claimed',
        `The pack with serial ${line.serial} is already claimed.`,
      );
    }
    taken.add(packKey(line));
  }
};

const claimOnInvoice = async (trx, { lines, ...claim }, products) => {
  const { invoiceId } = claim;
  const ledger = await loadLedger(trx, invoiceId);
  const priced = lines.map(line => {
    const { productId, qty } = line;
    checkQty(products.get(productId), qty, ledger.left(productId).qty);
    return ledger.takeShare(line);
  });
  const { invoiceChecksum } = ledger;
  await addClaim(trx, { ...claim, invoiceChecksum }, priced);
  await touchInvoice(trx, invoiceId);
};

/** Answers with those of the ids that are the store's. */
const lockInvoices = (trx, store, ids) =>
  storeInvoices(trx, store)
    .whereIn('id', ids)
    .orderBy('id')
    .forUpdate()
    .pluck('id');

const isNew = async (trx, id) => !(await trx('claims').where({ id }).first());

/** One claim, against the invoice that the user chose. */
export const returnFromInvoice = async (trx, { store, user }, claim) => {
  const [invoiceId] = await lockInvoices(trx, store, [claim.invoiceId]);
  found(invoiceId, 'invoice');
  if (await isNew(trx, claim.id)) {
    const products = await loadReturnable(trx, store, claim.lines);
    await checkSerials(trx, store, claim.lines);
    await claimOnInvoice(trx, { ...claim, userId: user.id }, products);
  }
};

/** A claim against each of the product's likeliest invoices, until there is enough. The first has the `id`. */
export const returnFromShelf = async (
  trx,
  { store, user },
  { id, note, ...line },
) => {
  const billed = await loadBilled(trx, store, line.productId);
  await lockInvoices(
    trx,
    store,
    billed.map(({ invoiceId }) => invoiceId),
  );
  if (await isNew(trx, id)) {
    const products = await loadReturnable(trx, store, [line]);
    await checkSerials(trx, store, [line]);
    const sources = await loadSources(trx, store, line);
    checkQty(products.get(line.productId), line.qty, sumBy(sources, 'qty'));

    for (const [at, { invoiceId, qty }] of spreadOver(
      sources,
      line.qty,
    ).entries()) {
      await claimOnInvoice(
        trx,
        {
          ...(at === 0 ? { id } : { id: uuid(), madeWithId: id }),
          invoiceId,
          userId: user.id,
          note,
          lines: [{ ...line, qty }],
        },
        products,
      );
    }
  }
};
