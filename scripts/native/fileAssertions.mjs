import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';

function readWithoutWhitespace(filePath) {
  return readFileSync(filePath, 'utf8').replace(/\s/g, '');
}

export function assertFileExists(filePath) {
  assert.ok(existsSync(filePath), `Expected prebuild to generate ${filePath}`);
}

/** Whitespace is ignored in the file and in `expectedText`. */
export function assertFileIncludes(filePath, expectedText) {
  const isIncluded = readWithoutWhitespace(filePath).includes(expectedText.replace(/\s/g, ''));
  assert.ok(isIncluded, `Expected ${filePath} to include ${expectedText}`);
}

export function assertFileExcludes(filePath, forbiddenText) {
  const isIncluded = readFileSync(filePath, 'utf8').includes(forbiddenText);
  assert.ok(!isIncluded, `Expected ${filePath} not to include ${forbiddenText}`);
}
