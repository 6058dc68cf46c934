import { z } from 'zod';

const manifestSchema = z.object({
  asOf: z.string(),
  items: z.array(z.object({ id: z.string(), checksum: z.string() })),
});

const pageSchema = z.object({
  id: z.string(),
  checksum: z.string(),
  fields: z.array(z.string()),
  values: z.array(z.unknown()),
  rows: z.array(z.unknown()),
});

export const fetchManifest = http => http.get('/catalog', manifestSchema);

export const fetchCatalogPage = (http, id) =>
  http.get(`/catalog/${id}`, pageSchema);
