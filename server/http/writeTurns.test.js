import { EventEmitter, once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import times from 'lodash/times';
import { POOL_SIZE } from '../database.js';
import { createWriteTurns } from './writeTurns.js';

test("many stores' writes that have found their rows held leave turns for others", async () => {
  const inWriteTurn = createWriteTurns();
  const portal = new EventEmitter();
  const letGo = once(portal, 'commit');
  const held = times(2 * POOL_SIZE, at =>
    inWriteTurn(
      { sender: `store ${at}`, rows: [`order ${at}`] },
      jest
        .fn(() => letGo)
        .mockRejectedValueOnce({ code: 'ER_LOCK_WAIT_TIMEOUT' }),
    ),
  );
  await setImmediate();

  const answer = await inWriteTurn(
    { sender: 'another store', rows: [] },
    () => 'Unhindered',
  );
  portal.emit('commit');
  await Promise.all(held);

  expect(answer).toBe('Unhindered');
});
