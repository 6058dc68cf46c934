import { Refusal } from '../server/http/errors.js';

/** Sets `gate[1]`, and holds its thread until someone sets `gate[0]`. */
export const holdUntilOpen = gate => {
  Atomics.store(gate, 1, 1);
  Atomics.wait(gate, 0, 0);
  return 'through';
};

export const refuse = () => {
  throw new Refusal(422, 'no', 'No.', { why: 'because' });
};

export const fillMemory = () => {
  const kept = [];
  for (;;) {
    kept.push(Array(1000).fill(0));
  }
};

export const double = number => number * 2;
