import { z } from 'zod';

/**
 * A query names something to read: one thing, or a list.
 *
 * @typedef {object} Query
 * @property {string} path - Where it is read, and its key on the device.
 * @property {z.ZodType} schema
 * @property {string[]} [changesWith] - The areas of `GET /sync` whose change outdates it.
 * @property {boolean} [isUnsaved] - It is not worth storing, mostly because the catalog copy answers it offline.
 * @property {string} [kind] - What it is, or is a list of, where the two must agree: 'order', 'tote'.
 * @property {string} [id] - Of one thing.
 * @property {(thing: object) => boolean} [isOpenWork] - Of one thing. While this holds, it stays on the device.
 * @property {Query[]} [listedIn] - Of one thing. Lists whose items are enough to show it.
 * @property {(thing: object) => boolean} [holds] - Of a list that things join and leave on this device.
 * @property {number} [pageCount] - Of a list. How many pages to fetch, if not one.
 */

export const EVERY_PAGE = Infinity;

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

export const listOf = item =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });

export const money = z.string().regex(/^-?\d+\.\d\d$/);

export const textOrNull = z.string().nullable();

/** A status, kind or topic. A newer server may have more of them, so any is read. */
export const keyword = z.string();
