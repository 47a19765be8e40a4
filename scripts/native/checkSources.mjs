import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listFiles } from './listFiles.mjs';
import { listAutolinkedModules } from './runExpo.mjs';
import { LANGUAGES_BY_EXTENSION, listSyntaxErrorLines } from './syntax.mjs';

const SOURCE_DIRECTORIES = ['android', 'ios', 'modules', 'targets'];
const SOURCE_EXTENSIONS_BY_PLATFORM = { android: '.kt', apple: '.swift' };

/** Parses the Swift and Kotlin sources, including generated ones. Returns the file count. */
export function checkSyntax(projectDirectory) {
  const sourcePaths = SOURCE_DIRECTORIES.flatMap((name) =>
    listFiles(path.join(projectDirectory, name), Object.keys(LANGUAGES_BY_EXTENSION)),
  );
  const errorLocations = sourcePaths.flatMap((sourcePath) => {
    const language = LANGUAGES_BY_EXTENSION[path.extname(sourcePath)];
    const errorLines = listSyntaxErrorLines(language, readFileSync(sourcePath, 'utf8'));
    return errorLines.map((line) => `${path.relative(projectDirectory, sourcePath)}:${line}`);
  });
  assert.ok(errorLocations.length === 0, `Syntax errors at ${errorLocations.join(', ')}`);
  return sourcePaths.length;
}

/**
 * Autolinking omits a misconfigured module without an error. Asserts that it finds each local
 * module on each platform for which the module has sources, and returns "name (platform)" for each.
 */
export function checkAutolinking(projectDirectory) {
  const modulesDirectory = path.join(projectDirectory, 'modules');
  const moduleNames = readdirSync(modulesDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);

  return Object.entries(SOURCE_EXTENSIONS_BY_PLATFORM).flatMap(([platform, extension]) => {
    const linkedModules = listAutolinkedModules(projectDirectory, platform);
    const expectedNames = moduleNames.filter(
      (name) => listFiles(path.join(modulesDirectory, name), [extension]).length > 0,
    );
    for (const name of expectedNames) {
      const isLinked = linkedModules.some(({ packageName }) => packageName === name);
      assert.ok(isLinked, `Expected autolinking to find modules/${name} for ${platform}`);
    }
    return expectedNames.map((name) => `${name} (${platform})`);
  });
}
