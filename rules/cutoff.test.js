import { nextDelivery } from './cutoff.js';

const store = {
  timeZone: 'America/Chicago',
  cutoffTime: '17:30',
  deliveryDays: ['mon', 'fri'],
};

test.each([
  [
    'a minute before the cut-off',
    '2027-01-07T23:29Z',
    '2027-01-07T23:30Z',
    '2027-01-08',
  ],
  ['at the cut-off', '2027-01-07T23:30Z', '2027-01-10T23:30Z', '2027-01-11'],
  [
    'across the change to summer time',
    '2027-03-13T12:00Z',
    '2027-03-14T22:30Z',
    '2027-03-15',
  ],
])('the next delivery %s', (_when, now, cutoffAt, deliveryDate) => {
  expect(nextDelivery(store, new Date(now))).toEqual({
    cutoffAt: new Date(cutoffAt),
    deliveryDate,
  });
});

test('a store with one delivery a week that has just missed it waits a week', () => {
  expect(
    nextDelivery(
      { ...store, deliveryDays: ['fri'] },
      new Date('2027-01-08T01:00Z'),
    ).deliveryDate,
  ).toBe('2027-01-15');
});

test('a store with no cut-off has no countdown', () => {
  expect(nextDelivery({ ...store, cutoffTime: null }, new Date())).toBeNull();
});
