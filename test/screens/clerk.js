// What a receiving clerk does and sees.
import { screen, waitFor } from '@testing-library/react-native';
import sortBy from 'lodash/sortBy';
import { bodyOf } from '../client';
import { givenInvoice } from '../given';
import { products } from '../products';
import { openApp } from './device';
import { openTab, pressKeys, scanWithKeyboard, tap, text } from './user';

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

/** `lines` are givenInvoice's, and `options` are openApp's. */
export const openTote = async (server, lines = FIVE_LINES, options) => {
  const invoice = await givenInvoice(server, lines);
  const device = await openApp(server, options);
  await scanToteLabel();
  await tap('Count item by item');
  return { device, tote: invoice.totes[0] };
};

export const lastScan = () => screen.findByTestId('last-scan');

export const finish = async () => {
  await tap('Finish');
  await tap('Save receipt');
};

export const markDamaged = async (product, qty) => {
  await tap(`Mark damaged: ${product.name}`);
  await pressKeys(qty);
  await tap('Save');
};

/** The wholesaler's receipts by invoice number, once there are `count` of them. */
export const receiptsOn = (server, count = 1) =>
  waitFor(async () => {
    const { items } = await bodyOf(server.wholesaler.get('/receipts'));
    expect(items).toHaveLength(count);
    return sortBy(items, 'invoiceNumber');
  });
