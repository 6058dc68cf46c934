// Runs the server and the admin's commands as an operator does.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Answers the `child`, its `stderr` so far, and `ended`, a promise of its `{ status, stderr }`. */
export const startNode = (args, settings) => {
  const child = spawn(process.execPath, args, {
    env: { ...settings, PORT: 0 },
    timeout: 50_000,
    killSignal: 'SIGKILL',
  });
  const run = {
    child,
    stderr: '',
    ended: once(child, 'close').then(([status]) => ({
      status,
      stderr: run.stderr,
    })),
  };
  child.stderr.on('data', text => {
    run.stderr += text;
  });
  return run;
};

/** Answers its `url`, and `stop`, which sends SIGTERM and answers as `ended` does. */
export const startServerProcess = async settings => {
  const { child, ended } = startNode(['server/main.js'], settings);
  const { port } = JSON.parse((await once(child.stdout, 'data'))[0]);
  return {
    url: `http://127.0.0.1:${port}`,
    stop: () => {
      child.kill('SIGTERM');
      return ended;
    },
  };
};
