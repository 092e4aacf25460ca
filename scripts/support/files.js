import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

/** The file at `path`, or every file under it, in a fixed order. */
export const filesIn = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesIn(join(path, name)))
    : [path];
