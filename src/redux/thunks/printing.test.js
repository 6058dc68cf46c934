import { createFakeZebra, QUICK_TIMING } from '../../../test/fakeZebra';
import { givenBatch } from '../../../test/given';
import { startHeadless } from '../../../test/headlessDevice';
import { products } from '../../../test/products';
import { setUpServer } from '../../../test/server';
import { batchQuery } from '../../api/labels';
import { createZebraPrinter } from '../../printing/zebraPrinter';
import { selectBatch } from '../slices/copiesSlice';
import { setCopies } from './batches';
import { printBatch } from './printing';
import { saveSettings } from './saved';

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

test('the app holds a batch to 500 labels', () => {
  SIX_PRODUCTS.slice(0, 5).forEach(product =>
    device.dispatch(setCopies(batch.id, product, 99)),
  );

  expect(() =>
    device.dispatch(setCopies(batch.id, SIX_PRODUCTS[5], 6)),
  ).toThrow('A batch holds up to 500 labels');
});
