import { addSeconds } from 'date-fns/addSeconds';
import express from 'express';
import { createDecoder } from 'fast-jwt';
import { communitySite } from '../../dev/communitySite';
import { apiClient, bodyOf } from '../../test/client';
import { listen } from '../../test/listen';
import { setUpServer } from '../../test/server';
import { travelTo } from '../../test/time';

const server = setUpServer();

let site;
let ticket;

beforeEach(async () => {
  site = await listen(
    express().use(communitySite(server.settings.COMMUNITY_SECRET)),
  );
  ticket = new URL(
    (await bodyOf(server.north.post('/community/sso'))).url,
  ).searchParams.get('ticket');
});

afterEach(() => site.close());

const isAdmitted = async given =>
  (await fetch(`${site.url}/?ticket=${given}`, { redirect: 'manual' }))
    .status === 302;

test('a ticket admits once', async () => {
  expect([await isAdmitted(ticket), await isAdmitted(ticket)]).toEqual([
    true,
    false,
  ]);
});

test('a ticket lasts a minute', async () => {
  travelTo(addSeconds(Date.now(), 62));

  expect(await isAdmitted(ticket)).toBe(false);
});

test('a ticket with a changed signature is refused', async () => {
  expect(await isAdmitted(`${ticket.slice(0, -6)}AAAAAA`)).toBe(false);
});

test('a ticket says who the user is and no more', () => {
  expect(Object.keys(createDecoder()(ticket)).sort()).toEqual([
    'accountNumber',
    'aud',
    'exp',
    'iat',
    'jti',
    'name',
    'sub',
  ]);
});

test('a ticket is no key to the API', async () => {
  expect((await apiClient(server.url, ticket).get('/orders')).status).toBe(401);
});
