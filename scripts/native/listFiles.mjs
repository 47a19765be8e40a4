import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Returns the paths, at any depth in `directory`, that end with one of `extensions`. */
export function listFiles(directory, extensions) {
  return readdirSync(directory, { recursive: true })
    .filter((relativePath) => extensions.includes(path.extname(relativePath)))
    .map((relativePath) => path.join(directory, relativePath));
}
