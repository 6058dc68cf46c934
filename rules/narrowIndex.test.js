import { hasNarrowIndex } from './narrowIndex.js';

test.each([
  ['LEVOTHYROXINE 50 MCG TABLET', null],
  ['DILANTIN 100 MG CAPSULE', 'Extended Phenytoin Sodium'],
])('%s has a narrow therapeutic index', (name, genericName) => {
  expect(hasNarrowIndex({ name, genericName })).toBe(true);
});

test.each([
  ['LISINOPRIL 10 MG TABLET', 'Lisinopril'],
  ['TACROLIMUS 0.1% OINTMENT', 'Tacrolimus'],
])('%s does not', (name, genericName) => {
  expect(hasNarrowIndex({ name, genericName })).toBe(false);
});
