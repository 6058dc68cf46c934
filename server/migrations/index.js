// In the order they run. A released migration is never edited: a change gets a new one.
import * as accounts from './001_accounts.js';
import * as catalog from './002_catalog.js';
import * as orders from './003_orders.js';
import * as receiving from './004_receiving.js';
import * as labels from './005_labels.js';
import * as articles from './006_articles.js';
import * as sync from './007_sync.js';
import * as retailPrices from './008_retail_prices.js';
import * as drugNames from './009_drug_names.js';
import * as packs from './011_packs.js';
import * as claims from './012_claims.js';
import * as refrigerated from './013_refrigerated.js';
import * as recallAnswers from './014_recall_answers.js';

const MIGRATIONS = {
  '001_accounts': accounts,
  '002_catalog': catalog,
  '003_orders': orders,
  '004_receiving': receiving,
  '005_labels': labels,
  '006_articles': articles,
  '007_sync': sync,
  '008_retail_prices': retailPrices,
  '009_drug_names': drugNames,
  '011_packs': packs,
  '012_claims': claims,
  '013_refrigerated': refrigerated,
  '014_recall_answers': recallAnswers,
};

export const migrationSource = {
  getMigrations: async () => Object.keys(MIGRATIONS),
  getMigrationName: name => name,
  getMigration: async name => MIGRATIONS[name],
};
