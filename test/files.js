import { randomUUID } from 'node:crypto';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const paths = [];

afterAll(() => paths.forEach(path => rmSync(path)));

/** The path of a new file, which is deleted after the tests. */
export const fileWith = content => {
  const path = join(tmpdir(), `amberline-${randomUUID()}`);
  writeFileSync(path, content);
  paths.push(path);
  return path;
};
