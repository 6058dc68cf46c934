import { createKeyBuffer } from './keyBuffer';

const CODE = '369230326015';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const typeAndEnter = (
  code,
  { everyMs, gapMs = 100, before = '', after = '', keysPerEvent = 1 },
) => {
  const keys = createKeyBuffer();
  let value = before + after;
  for (let typed = 0; typed < code.length;) {
    typed += keysPerEvent;
    const text = before + code.slice(0, typed) + after;
    keys.change({ value, text, gapMs });
    value = text;
    jest.advanceTimersByTime(everyMs);
  }
  return keys.enter();
};

test('keys less than 100 ms apart are a scan, however long the whole takes', () => {
  expect(typeAndEnter(CODE, { everyMs: 95 })).toEqual({
    code: CODE,
    original: '',
    isBroken: false,
  });
});

test('slower keys are typing', () => {
  expect(typeAndEnter(CODE, { everyMs: 140 })).toBeNull();
});

test('a slow scanner is recognized once the gap is raised', () => {
  expect(typeAndEnter(CODE, { everyMs: 140, gapMs: 250 }).code).toBe(CODE);
});

test('five quick characters are typing', () => {
  expect(typeAndEnter('12345', { everyMs: 5 })).toBeNull();
});

test('characters may arrive several to an event', () => {
  expect(typeAndEnter(CODE, { everyMs: 20, keysPerEvent: 5 }).code).toBe(CODE);
});

test('a scan into the middle of a text is told from it', () => {
  expect(
    typeAndEnter(CODE, { everyMs: 5, before: 'PO-', after: '35' }),
  ).toMatchObject({ code: CODE, original: 'PO-35' });
});
