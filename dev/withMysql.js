// usage: node dev/withMysql.js COMMAND...   Runs it with DATABASE_URL set to a throwaway MySQL.
import { spawnSync } from 'node:child_process';
import { startOwnMysql } from './ownMysql.js';

const [program, ...args] = process.argv.slice(2);

startOwnMysql().then(async mysql => {
  const { status } = spawnSync(program, args, {
    stdio: 'inherit',
    env: { ...process.env, DATABASE_URL: mysql.url },
  });
  await mysql.remove();
  process.exitCode = status ?? 1;
});
