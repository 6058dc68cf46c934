import { findLines } from './findLines';

const LINES = [
  'LORAZEPAM 0.5 MG TABLET Leading 69315-904-01',
  'LISINOPRIL 5 MG TABLET Lupin 68180-513-01',
];

const found = typed => findLines(LINES, typed, line => line);

test('the starts of words find a line, in any order', () => {
  expect(found('lupin lisin')).toEqual([LINES[1]]);
});

test('5 does not find 0.5', () => {
  expect(found('5mg')).toEqual([LINES[1]]);
});

test.each(['904-01', '6931590401'])('%s finds its NDC', typed => {
  expect(found(typed)).toEqual([LINES[0]]);
});

test('with nothing typed, every line is there', () => {
  expect(found(' ')).toEqual(LINES);
});
