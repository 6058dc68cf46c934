// A throwaway MySQL server, for CI and for the benchmark that has to kill one.
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import getPort from 'get-port';
import pRetry from 'p-retry';
import { createDatabase } from './database.js';

/** Runs the MySQL 8 that MYSQLD names, or else the `mysqld` on the path. */
export const startOwnMysql = async () => {
  const program = process.env.MYSQLD ?? 'mysqld';
  const folder = mkdtempSync(join(tmpdir(), 'amberline-mysql-'));
  const port = await getPort();
  const url = `mysql://root@127.0.0.1:${port}/amberline`;
  const options = [
    '--no-defaults',
    `--user=${userInfo().username}`,
    `--datadir=${folder}/data`,
    `--log-error=${folder}/error.log`,
  ];
  const network = [
    `--port=${port}`,
    `--socket=${folder}/socket`,
    '--bind-address=127.0.0.1',
    '--mysqlx=OFF',
  ];
  let child;

  const start = () => {
    child = spawn(
      program,
      [...options, ...network, '--innodb-buffer-pool-size=4G'],
      { stdio: 'ignore' },
    );
    return pRetry(() => createDatabase(url), {
      retries: 240,
      factor: 1,
      minTimeout: 250,
    });
  };

  const kill = async () => {
    if (child.kill('SIGKILL')) {
      await once(child, 'exit');
    }
  };

  execFileSync(program, [...options, '--initialize-insecure']);
  await start();
  return {
    url,
    pid: () => child.pid,
    start,
    kill,
    remove: async () => {
      await kill();
      rmSync(folder, { recursive: true });
    },
  };
};
