import { until } from '../../test/time';
import { Refusal } from '../http/errors.js';
import { createWorkers } from './pool.js';

const JOBS = new URL('../../test/workerJobs.mjs', import.meta.url);
const CELLS = new URL('../files/cells.js', import.meta.url);

const closedGate = () => new Int32Array(new SharedArrayBuffer(8));

let workers;
beforeEach(() => {
  workers = createWorkers();
});
afterEach(() => workers.stop());

test("a job that holds its thread holds up neither the main thread nor another module's job", async () => {
  const gate = closedGate();
  const held = workers.run(JOBS, 'holdUntilOpen', gate);

  expect(await workers.run(CELLS, 'numberOf', '1,200')).toBe(1200);

  Atomics.store(gate, 0, 1);
  Atomics.notify(gate, 0);
  expect(await held).toBe('through');
});

test('a refusal comes back whole', async () => {
  const refusal = await workers.run(JOBS, 'refuse').catch(error => error);

  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal).toMatchObject({
    status: 422,
    code: 'no',
    message: 'No.',
    details: { why: 'because' },
  });
});

test('a job that runs out of memory fails alone', async () => {
  const outcomes = await Promise.allSettled([
    workers.run(JOBS, 'fillMemory'),
    workers.run(JOBS, 'double', 2),
  ]);

  expect(outcomes).toMatchObject([
    { reason: { code: 'ERR_WORKER_OUT_OF_MEMORY' } },
    { value: 4 },
  ]);
});

test('stopping does not wait for a job that never ends', async () => {
  const gate = closedGate();
  const outcomes = Promise.allSettled([
    workers.run(JOBS, 'holdUntilOpen', gate),
  ]);
  await until(() => Atomics.load(gate, 1));

  await workers.stop();

  expect(await outcomes).toMatchObject([{ status: 'rejected' }]);
});
