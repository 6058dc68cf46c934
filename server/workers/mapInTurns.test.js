import { mapInTurns } from './mapInTurns.js';

const holdThread = ms =>
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, ms);

test('other work runs between slow items', async () => {
  let hasOtherRun = false;
  setImmediate(() => {
    hasOtherRun = true;
  });

  const results = await mapInTurns(['a', 'b'], item => {
    holdThread(10);
    return [item, hasOtherRun];
  });

  expect(results).toEqual([
    ['a', false],
    ['b', true],
  ]);
});
