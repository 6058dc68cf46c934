import { z } from 'zod';
import { withParams } from './query';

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

// Each page is the quantities of its rows, in order.
const stockSchema = z.object({
  asOf: z.string(),
  pages: z.record(z.string(), z.custom(Array.isArray)),
});

export const fetchManifest = http =>
  http.get('/catalog?stock=false', manifestSchema);

export const fetchCatalogPage = (http, { id, checksum }) =>
  http.get(withParams(`/catalog/${id}`, { checksum }), pageSchema);

export const fetchStock = http => http.get('/stock', stockSchema);
