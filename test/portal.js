// Writes to the tables as a portal does whose connection checks nothing.
import { connect } from '../server/database';

export const ID = ['char(36)'];
const DATE = ['date', 'datetime(3)'];

const DATED_TABLES = [
  'users',
  'promotions',
  'orders',
  'invoices',
  'articles',
  'article_products',
];

export const asPortal = async (server, statements) => {
  const db = connect(server.settings.DATABASE_URL);
  try {
    await db.transaction(async trx => {
      await trx.raw("SET sql_mode = '', foreign_key_checks = 0");
      for (const statement of statements) {
        await trx.raw(statement);
      }
    });
  } finally {
    await db.destroy();
  }
};

/** Every `{ table, column }` of these types. */
export const columnsOf = ({ db }, types) =>
  db('information_schema.COLUMNS')
    .select({ table: 'TABLE_NAME', column: 'COLUMN_NAME' })
    .whereRaw('TABLE_SCHEMA = DATABASE()')
    .whereIn('COLUMN_TYPE', types);

/** All but a promotion's last day, without which it would not be listed. */
export const setEveryDate = async (server, date) =>
  asPortal(
    server,
    (await columnsOf(server, DATE))
      .filter(
        ({ table, column }) =>
          DATED_TABLES.includes(table) && column !== 'endsAt',
      )
      .map(({ table, column }) => `UPDATE ${table} SET ${column} = '${date}'`),
  );
