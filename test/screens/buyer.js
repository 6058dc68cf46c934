// What a buyer does first.
import { givenDraft } from '../given';
import { openApp } from './device';
import { openDraft, openFromMore, openTab, tap, text } from './user';

/** `lines` are `[product, qty]`, and `options` are openApp's. */
export const openDraftOf = async (server, lines, options) => {
  const draft = await givenDraft(server.north, lines);
  const device = await openApp(server, options);
  await openDraft(draft);
  await text('Current prices and stock');
  return { draft, device };
};

export const openSubmitted = async () => {
  await openTab('Orders');
  await tap('Submitted', 'tab');
  await tap('Restock');
};

export const openInvoice = async () => {
  await openFromMore('Invoices');
  await tap('Invoice 9001');
};
