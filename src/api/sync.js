import { z } from 'zod';
import { listOf } from './query';

const areasSchema = z.object({ versions: z.record(z.string(), z.string()) });

const openWorkSchema = listOf(
  z.object({ id: z.string(), version: z.string() }),
);

/** The version of each area of what the store sees, by name. */
export const fetchAreaVersions = async http =>
  (await http.get('/sync', areasSchema)).versions;

const versionsOf = (name, changesWith) => () => ({
  path: `/sync/${name}`,
  schema: openWorkSchema,
  changesWith,
});

export const draftVersionsQuery = versionsOf('drafts', ['drafts']);
export const batchVersionsQuery = versionsOf('batches', ['batches']);
export const toteVersionsQuery = versionsOf('totes', ['deliveries']);
export const recallVersionsQuery = versionsOf('recalls', ['recalls']);
export const purchaseVersionsQuery = versionsOf('purchases', ['deliveries']);
