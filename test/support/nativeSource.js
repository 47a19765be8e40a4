import { readFileSync } from 'node:fs';
import path from 'node:path';

/** `relativePath` is relative to the project root. */
export function readSource(relativePath) {
  return readFileSync(path.join(__dirname, '../..', relativePath), 'utf8');
}

/** Returns the function names that an Expo module in Swift or Kotlin declares, in order. */
export function listDeclaredFunctions(source) {
  return [...source.matchAll(/AsyncFunction\("(\w+)"\)/g)].map(([, name]) => name);
}
