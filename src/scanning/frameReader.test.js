import { dataMatrix, products } from '../../test/products';
import { createFrameReader } from './frameReader';

const { atorvastatin, lisinopril } = products;
const matrix = dataMatrix(atorvastatin, { serial: 'S1' });

let counted;
let reader;

beforeEach(() => {
  jest.useFakeTimers();
  counted = [];
  reader = createFrameReader({
    goneAfterMs: 1000,
    waitFor2dMs: 200,
    onCode: code => counted.push(code),
    onLateCode: () => {},
    onCrowded: () => {},
  });
});
afterEach(() => jest.useRealTimers());

const show = (codes, frames) => {
  for (let frame = 0; frame < frames; frame++) {
    reader.read(codes);
    jest.advanceTimersByTime(33);
  }
};

test('a code seen on 60 frames counts once', () => {
  show([atorvastatin.upc], 60);

  expect(counted).toHaveLength(1);
});

test('a code counts again after two seconds out of view', () => {
  show([atorvastatin.upc], 60);
  jest.advanceTimersByTime(2000);
  show([atorvastatin.upc], 10);

  expect(counted).toHaveLength(2);
});

test('a few blurred frames do not count it again', () => {
  show([matrix], 10);
  show([], 10);
  show([matrix], 10);

  expect(counted).toHaveLength(1);
});

test('a pack with a UPC and a DataMatrix counts once, by its DataMatrix', () => {
  show([atorvastatin.upc], 3);
  show([atorvastatin.upc, matrix], 30);

  expect(counted).toEqual([matrix]);
});

test('the next pack of the same product counts at once if its serial differs', () => {
  show([matrix], 5);
  show([dataMatrix(atorvastatin, { serial: 'S2' })], 5);

  expect(counted).toHaveLength(2);
});

test('with two products in view, neither is counted', () => {
  show([atorvastatin.upc, lisinopril.upc], 30);

  expect(counted).toEqual([]);
});

test('a UPC that was seen just before the camera closed is counted', () => {
  show([atorvastatin.upc], 1);

  reader.stop();
  jest.runAllTimers();

  expect(counted).toEqual([atorvastatin.upc]);
});

test('a closed camera stops watching what it has counted', () => {
  show([matrix], 10);

  reader.stop();

  expect(jest.getTimerCount()).toBe(0);
});
