// For an answer that can run to many megabytes. It is loaded and sent a batch at a time, as fast as
// its reader takes it, so that it is never all in memory and other requests get their turns.
import { once } from 'node:events';
import { finished, Readable } from 'node:stream';
import { setImmediate as othersTurn } from 'node:timers/promises';
import { stringifyChunked } from '@discoveryjs/json-ext';
import { groupsUpTo } from '../manyLines.js';

const CHARACTERS_PER_BATCH = 250_000;
const LINES_AT_ONCE = 1000;

/** Yields the items that `load` makes of `rows`, in order. `sizeOf` says about how many characters a row comes to. */
export async function* inBatches(rows, sizeOf, load) {
  for (const batch of groupsUpTo(CHARACTERS_PER_BATCH, rows, sizeOf)) {
    yield load(batch);
  }
}

/** Sends the texts that `parts` yields, and stops quietly if the reader leaves. */
export const sendParts = async (res, parts) => {
  const source = Readable.from(parts, { objectMode: false });
  finished(res, () => source.destroy());
  source.pipe(res);
  await once(source, 'close');
};

const toJson = items => items.map(item => JSON.stringify(item));

async function* partsOf(firstItems, batches, nextCursor) {
  yield `{"items":[${toJson(firstItems).join()}`;
  let count = firstItems.length;
  for await (const items of batches) {
    yield (count > 0 && items.length > 0 ? ',' : '') + toJson(items).join();
    count += items.length;
  }
  yield `],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

/** Answers `{ items, nextCursor }`. `batches` is an async generator of arrays of items. */
export const sendList = async (res, { batches, nextCursor = null }) => {
  // Before the reply starts, so that a failure can still be answered as one.
  const { value: firstItems = [] } = await batches.next();
  await sendParts(res.type('json'), partsOf(firstItems, batches, nextCursor));
};

async function* inTurns(document) {
  for (const part of stringifyChunked(document)) {
    await othersTurn();
    yield part;
  }
}

/** Answers with one order, invoice or tote, which may have thousands of lines. */
export const sendDocument = (res, document) =>
  document.lines?.length > LINES_AT_ONCE
    ? sendParts(res.type('json'), inTurns(document))
    : res.json(document);
