import { TIMINGS } from '@amberline/rules/timings';
import { createRepeater } from './repeater';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const runTimes = async (ms, answer, whileRunning = () => {}) => {
  const startedAt = Date.now();
  const moments = [];
  const repeater = createRepeater(
    async () => {
      moments.push(Date.now() - startedAt);
      whileRunning(repeater);
      return answer;
    },
    TIMINGS.syncMs,
    TIMINGS,
  );
  repeater.start();
  repeater.run();
  await jest.advanceTimersByTimeAsync(ms);
  repeater.stop();
  return moments;
};

test('a task that succeeds runs at an even pace', async () => {
  expect(await runTimes(60_000, null)).toEqual([0, 28_000, 56_000]);
});

test('a task that keeps failing runs a handful of times in 20 seconds, however often it is urged', async () => {
  const moments = await runTimes(20_000, 'failure', repeater =>
    repeater.retrySoon(),
  );

  expect(moments.length).toBeLessThanOrEqual(6);
});

test('two devices that fail together do not retry together', async () => {
  expect(await runTimes(60_000, 'failure')).not.toEqual(
    await runTimes(60_000, 'failure'),
  );
});
