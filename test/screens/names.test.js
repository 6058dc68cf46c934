import { fonts } from '../../src/styles/type';
import { shownName } from '../../src/utils/text';
import { makeProduct } from '../products';
import { setUpServer } from '../server';
import { openDraftOf } from './buyer';
import { lineOf } from './user';

const server = setUpServer();

test.each([
  ['AMLODIPINE-OLMESARTAN 5-40 MG', '5-40 MG'],
  ['CARBIDOPA-LEVODOPA 25-250 TAB', '25-250'],
  ['OMEPRAZOLE-BICARB 40-1,100 CAP', '40-1,100'],
])('on a line for %s, %s stands out', async (name, strength) => {
  const product = makeProduct('6000100', name, '93000-100-01');
  await server.addProducts([product]);

  await openDraftOf(server, [[product, 1]]);

  expect((await lineOf(product)).getByText(shownName(strength))).toHaveStyle({
    fontFamily: fonts.black,
  });
});
