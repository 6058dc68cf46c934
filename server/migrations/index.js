// In the order they run. What a released migration does never changes: a change gets a new one.
// A migration is a list of steps. A step is one CREATE, ALTER or DROP TABLE statement, or else it
// changes only rows, as a statement or as a function of a transaction.
import accounts from './001_accounts.js';
import catalog from './002_catalog.js';
import orders from './003_orders.js';
import receiving from './004_receiving.js';
import labels from './005_labels.js';
import articles from './006_articles.js';
import sync from './007_sync.js';
import retailPrices from './008_retail_prices.js';
import drugNames from './009_drug_names.js';
import packs from './010_packs.js';
import claims from './011_claims.js';
import catalogDetails from './012_catalog_details.js';
import recalls from './013_recalls.js';
import outcomes from './014_outcomes.js';
import countingAndCollecting from './015_counting_and_collecting.js';
import fingerprints from './016_fingerprints.js';
import serialLocks from './017_serial_locks.js';

export const MIGRATIONS = {
  '001_accounts': accounts,
  '002_catalog': catalog,
  '003_orders': orders,
  '004_receiving': receiving,
  '005_labels': labels,
  '006_articles': articles,
  '007_sync': sync,
  '008_retail_prices': retailPrices,
  '009_drug_names': drugNames,
  '010_packs': packs,
  '011_claims': claims,
  '012_catalog_details': catalogDetails,
  '013_recalls': recalls,
  '014_outcomes': outcomes,
  '015_counting_and_collecting': countingAndCollecting,
  '016_fingerprints': fingerprints,
  '017_serial_locks': serialLocks,
};
