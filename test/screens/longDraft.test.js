import uniq from 'lodash/uniq';
import Line from '../../src/components/documents/Line';
import { makeProduct } from '../products';
import { setUpServer } from '../server';
import { openDraftOf } from './buyer';
import { quantity, scanWithKeyboard } from './user';

jest.mock('../../src/components/documents/Line', () => ({
  __esModule: true,
  default: jest.fn(
    jest.requireActual('../../src/components/documents/Line').default,
  ),
}));

const server = setUpServer();

const MANY = Array.from({ length: 500 }, (_, at) =>
  makeProduct(`6000${100 + at}`, `DRUG ${100 + at} MG`, `93000-${100 + at}-01`),
);

test('a scan into a 500-line draft shows its line and draws no other, even once the server has answered', async () => {
  await server.addProducts(MANY);
  const { device } = await openDraftOf(
    server,
    MANY.map(product => [product, 1]),
  );
  Line.mockClear();

  await scanWithKeyboard(MANY[250].upc);
  await quantity(MANY[250], 2);
  await device.untilStored('"total":"5010.00"');

  expect(uniq(Line.mock.calls.map(([{ product }]) => product.name))).toEqual([
    MANY[250].name,
  ]);
});
