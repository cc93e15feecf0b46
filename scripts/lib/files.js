import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

/** The files at or below each path, relative to the project, in a steady order. */
export const filesIn = (...paths) =>
  paths
    .filter((path) => existsSync(join(ROOT, path)))
    .flatMap((path) =>
      statSync(join(ROOT, path)).isDirectory()
        ? filesIn(
            ...readdirSync(join(ROOT, path))
              .sort()
              .map((name) => join(path, name)),
          )
        : [path],
    );

export function fingerprint(files, salt = '') {
  const hash = createHash('sha256').update(salt);
  for (const file of files) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex');
}
