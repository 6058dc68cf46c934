import { subDays } from 'date-fns/subDays';
import { createFakeZebra, QUICK_TIMING } from '../../../test/fakeZebra';
import { givenBatch, givenPrice } from '../../../test/given';
import { startHeadless } from '../../../test/headlessDevice';
import { products } from '../../../test/products';
import { setUpServer } from '../../../test/server';
import { batchQuery } from '../../api/labels';
import { createZebraPrinter } from '../../printing/zebraPrinter';
import { selectBatch } from '../slices/copiesSlice';
import {
  deleteBatch,
  setCopies,
  setRetailPrice,
  showPriceOnLabels,
} from './batches';
import { printBatch, recordLabel } from './printing';
import { savePrintJobs, saveSettings } from './saved';

const server = setUpServer();
const SIX_PRODUCTS = Object.values(products).slice(0, 6);

let device;
let zebra;
let batch;

beforeEach(async () => {
  batch = await givenBatch(
    server.north,
    SIX_PRODUCTS.map(product => [product, 1]),
  );
  zebra = createFakeZebra();
  device = await startHeadless(server);
  device.services.printer = createZebraPrinter(zebra.bluetooth, QUICK_TIMING);
  await device.dispatch(saveSettings({ printerDeviceId: zebra.id }));
  await device.fetch(batchQuery(batch.id));
});

const print = (isCancelled = () => false) =>
  device.dispatch(printBatch(batch.id, { isCancelled }));

test.each([0, 1, 2, 3, 4, 5])(
  'with paper running out after %i labels, every label comes out exactly once',
  async labels => {
    zebra.labelsOnRoll = labels;
    await expect(print()).rejects.toMatchObject({ code: 'out_of_paper' });
    zebra.loadPaper();
    await device.dispatch(recordLabel(batch.id, false));

    await print();

    expect(zebra.printed).toEqual(
      SIX_PRODUCTS.map(({ itemNumber }) => expect.stringContaining(itemNumber)),
    );
  },
);

test('cancelling stops after the label under way and leaves the batch open', async () => {
  await print(() => zebra.printed.length === 5);

  expect(zebra.printed).toHaveLength(5);
  expect(device.select(selectBatch, batch.id).status).toBe('open');
});

test('a price that changes in mid-run stops the printing, and says so', async () => {
  zebra.onPrint = () => device.dispatch(showPriceOnLabels(batch.id, true));

  await expect(print()).rejects.toThrow('A price has just changed');
});

test("a new retail price on a printed batch prints only that product's label again", async () => {
  await print();
  device.dispatch(setRetailPrice(batch.id, SIX_PRODUCTS[2], '7.99'));

  await print();

  expect(zebra.printed.slice(6)).toEqual([expect.stringContaining('$7.99')]);
});

test('a batch that is deleted in mid-run stops after the label under way', async () => {
  zebra.onPrint = () => device.dispatch(deleteBatch(batch.id));

  expect(await print()).toBe(false);
  expect(zebra.printed).toHaveLength(1);
});

test('finishing a batch clears away the jobs that finished over a week ago', async () => {
  const finishedAt = subDays(Date.now(), 8).getTime();
  await device.dispatch(
    savePrintJobs({
      old: { printed: {}, finishedAt },
      stopped: { printed: {} },
    }),
  );

  await print();

  expect(device.select(state => Object.keys(state.printJobs))).toEqual([
    'stopped',
    batch.id,
  ]);
});

test('the app holds a batch to 500 labels', () => {
  SIX_PRODUCTS.slice(0, 5).forEach(product =>
    device.dispatch(setCopies(batch.id, product, 99)),
  );

  expect(() =>
    device.dispatch(setCopies(batch.id, SIX_PRODUCTS[5], 6)),
  ).toThrow('A batch holds up to 500 labels');
});

describe('with the cost on the labels', () => {
  beforeEach(async () => {
    device.dispatch(showPriceOnLabels(batch.id, true));
    await device.sync();
    await device.sync();
  });

  test('they have the newest price that the device knows, offline too', async () => {
    await givenPrice(server, SIX_PRODUCTS[0], '99.00');
    await device.sync();
    device.goOffline();

    await print();

    expect(zebra.printed[0]).toContain('$99.00');
  });

  test('the batch stays open if a colleague has switched the cost off meanwhile', async () => {
    await server.colleague.patch(`/label-batches/${batch.id}`, {
      showPrice: false,
    });

    await print();
    await device.send();

    expect(device.select(selectBatch, batch.id).status).toBe('open');
  });
});

test('a batch that was deleted offline is deleted, although a label then took its place in a new one', async () => {
  device.goOffline();
  device.dispatch(deleteBatch(batch.id));
  device.dispatch(setCopies(batch.id, SIX_PRODUCTS[0], 2));
  device.goOnline();

  await device.send();

  expect((await server.north.get(`/label-batches/${batch.id}`)).status).toBe(
    404,
  );
});
