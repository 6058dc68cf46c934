import { program } from 'commander';
import { importRecalls } from './articles/importRecalls.js';
import { importCatalog } from './catalog/importCatalog.js';
import { importDrugNames } from './catalog/importDrugNames.js';
import { connect } from './database.js';
import { explainFailure } from './databaseErrors.js';
import { migrate, refuseOldSchema } from './migrations/migrate.js';
import { oneImportAtATime } from './oneImportAtATime.js';
import { adminSettings, readSettings } from './settings.js';

const withDatabase =
  command =>
  async (...args) => {
    const db = connect(readSettings(adminSettings, process.env).DATABASE_URL);
    try {
      console.log(await command(db, ...args));
    } finally {
      await db.destroy();
    }
  };

const report = progress => console.error(progress);

const asImport = command =>
  withDatabase(async (db, ...args) => {
    await refuseOldSchema(db);
    return oneImportAtATime(db, report, () => command(db, ...args));
  });

program
  .name('npm run admin --')
  .description("Looks after Amberline's database, at DATABASE_URL.");

program
  .command('migrate')
  .description('bring the schema up to date')
  .action(
    withDatabase(async db => {
      const names = await migrate(db);
      return names.length > 0
        ? `Ran ${names.join(', ')}.`
        : 'The schema is up to date.';
    }),
  );

program
  .command('import-catalog')
  .description("add or update products, stock and one tier's prices")
  .argument('<file>', 'CSV, TSV or xlsx, gzipped or not')
  .option('--tier <name>', 'the price tier', 'standard')
  .action(
    asImport(async (db, file, { tier }) => {
      const { rows, added, changed, priced, restocked } = await importCatalog(
        db,
        file,
        { tier, report },
      );
      return `Read ${rows} rows: ${added} products added, ${changed} changed, ${restocked} stock figures and ${priced} ${tier} prices set.`;
    }),
  );

program
  .command('import-drug-names')
  .description('replace the brand and ingredient names that search knows')
  .argument(
    '<file>',
    "the Orange Book's products.txt: plain, gzipped or in FDA's zip",
  )
  .action(
    asImport(async (db, file) => {
      const { brands, ingredients } = await importDrugNames(db, file);
      return `Imported ${brands} brand names and ${ingredients} ingredients.`;
    }),
  );

program
  .command('import-recalls')
  .description("add or update recalls from openFDA's drug enforcement download")
  .argument('<file>', 'JSON, zipped or not')
  .action(
    asImport(async (db, file) => {
      const { recalls, inCatalog } = await importRecalls(db, file, { report });
      return `Imported ${recalls} recalls, of which ${inCatalog} name a product in the catalog.`;
    }),
  );

program.parseAsync().catch(error => {
  console.error(explainFailure(error));
  process.exitCode = 1;
});
