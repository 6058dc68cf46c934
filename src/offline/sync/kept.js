// What is fetched ahead, so that it is there when the Wi-Fi goes.
import { LATEST_ARTICLES } from '../../api/articles';
import { purchasesQuery } from '../../api/buying';
import { openClaimsQuery } from '../../api/claims';
import { invoicesQuery } from '../../api/invoices';
import {
  batchQuery,
  openBatchesQuery,
  retailPricesQuery,
} from '../../api/labels';
import { notificationsQuery } from '../../api/notifications';
import { draftsQuery, orderQuery } from '../../api/orders';
import { promotionsQuery } from '../../api/promotions';
import { shippedTotesQuery, toteQuery } from '../../api/receiving';
import { shortsQuery } from '../../api/shorts';
import {
  batchVersionsQuery,
  draftVersionsQuery,
  toteVersionsQuery,
} from '../../api/sync';

/** What a store has not finished with. `versions` lists it, and `thing(id)` reads one. */
export const OPEN_WORK = [
  { kind: 'order', versions: draftVersionsQuery(), thing: orderQuery },
  { kind: 'batch', versions: batchVersionsQuery(), thing: batchQuery },
  { kind: 'tote', versions: toteVersionsQuery(), thing: toteQuery },
];

/** Fetched as soon as they change. */
export const WORK_LISTS = [
  draftsQuery(),
  openBatchesQuery(),
  retailPricesQuery(),
  shippedTotesQuery(),
  shortsQuery(),
  openClaimsQuery(),
  notificationsQuery(),
];

/** Fetched within minutes of a change, or at once while a screen shows them. */
export const READING_LISTS = [
  invoicesQuery(),
  promotionsQuery(),
  purchasesQuery(),
  ...LATEST_ARTICLES,
];
