// What a receiving clerk does first.
import { givenInvoice } from '../given';
import { products } from '../products';
import { openApp } from './device';
import { openTab, scanWithKeyboard, tap, text } from './user';

const { atorvastatin, brandStatin, lisinopril, ibuprofen, blisters } = products;

export const FIVE_LINES = [
  [atorvastatin, 10],
  [brandStatin, 2],
  [lisinopril, 3],
  [ibuprofen, 4],
  [blisters, 1],
];

export const scanToteLabel = async () => {
  await openTab('Receiving');
  await text('TOTE-A');
  await scanWithKeyboard('TOTE-A');
};

export const openTote = async (server, lines = FIVE_LINES) => {
  const invoice = await givenInvoice(server, lines);
  const device = await openApp(server);
  await scanToteLabel();
  await tap('Count item by item');
  return { device, tote: invoice.totes[0] };
};
