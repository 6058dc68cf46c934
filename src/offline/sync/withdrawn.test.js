import { bodyOf } from '../../../test/client';
import { givenArticle, givenInvoice, givenRecall } from '../../../test/given';
import { startHeadless } from '../../../test/headlessDevice';
import { products } from '../../../test/products';
import { setUpServer } from '../../../test/server';
import { articleQuery, articlesQuery } from '../../api/articles';
import { selectOpenRecalls } from '../../redux/slices/copiesSlice';

const server = setUpServer();
const { atorvastatin } = products;

/** A device that had opened the article, and has synced since it was withdrawn. */
const deviceAfterWithdrawing = async ({ id }) => {
  const device = await startHeadless(server);
  await device.sync();
  await device.fetch(articleQuery(id));
  await bodyOf(server.wholesaler.delete(`/articles/${id}`));
  await device.sync();
  return device;
};

test('a device drops withdrawn news from its list', async () => {
  await givenArticle(server, { title: 'Still true' });

  const device = await deviceAfterWithdrawing(await givenArticle(server));

  expect((await device.read(articlesQuery('news'))).items).toMatchObject([
    { title: 'Still true' },
  ]);
});

test('a device drops a withdrawn recall that it had yet to answer', async () => {
  await givenInvoice(server, [[atorvastatin, 3]]);
  const recall = await givenRecall(server, atorvastatin);

  const device = await deviceAfterWithdrawing(recall);

  expect(device.select(selectOpenRecalls)).toEqual([]);
  expect(await device.read(articleQuery(recall.id))).toBeNull();
});
