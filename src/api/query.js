// A query names something to read: `{ path, schema }`. Its path is also its key in the read cache.
import { z } from 'zod';

export const withParams = (path, params) => {
  const pairs = Object.entries(params)
    .filter(
      ([, value]) => value !== undefined && value !== null && value !== '',
    )
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0
    ? `${path}${path.includes('?') ? '&' : '?'}${pairs.join('&')}`
    : path;
};

export const query = (path, schema) => ({ path, schema });

/** For what is not worth storing, mostly because the catalog copy answers it offline. */
export const unsavedQuery = (path, schema) => ({
  path,
  schema,
  isUnsaved: true,
});

export const pageAfter = (first, cursor) => ({
  ...first,
  path: withParams(first.path, { cursor }),
});

export const listOf = item =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const money = z.string().regex(/^-?\d+\.\d\d$/);

export const textOrNull = z.string().nullable();
