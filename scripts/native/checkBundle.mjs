import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const BYTES_PER_MB = 1_000_000;
const MAX_BUNDLE_MB = 6;
const MAX_ASSETS_MB = 4;

// Source map paths start with a slash and are relative to the project root.
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|e2e|scripts|test)\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkSources(platform, sources) {
  // Without this, a change in the path format would make the next assertion pass on any bundle.
  assert.ok(sources.includes('/App.js'), `Expected the ${platform} bundle to include /App.js`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  assert.ok(
    developmentSources.length === 0,
    `Expected the ${platform} bundle to exclude ${developmentSources.join(', ')}`,
  );
}

/** Returns the measured size as text. */
function checkSize(label, filePaths, maxSizeMb) {
  const byteCount = filePaths.reduce((sum, filePath) => sum + statSync(filePath).size, 0);
  const sizeText = `${label} ${(byteCount / BYTES_PER_MB).toFixed(2)} MB (limit ${maxSizeMb} MB)`;
  assert.ok(byteCount <= maxSizeMb * BYTES_PER_MB, `Size limit exceeded: ${sizeText}`);
  return sizeText;
}

/** Asserts the sources and sizes of one platform's `expo export` output. Returns the sizes as text. */
export function checkBundle(exportDirectory, platform) {
  const metadata = readJson(path.join(exportDirectory, 'metadata.json')).fileMetadata[platform];
  const bundlePath = path.join(exportDirectory, metadata.bundle);
  const assetPaths = metadata.assets.map((asset) => path.join(exportDirectory, asset.path));

  checkSources(platform, readJson(`${bundlePath}.map`).sources);
  return [
    checkSize('Hermes bundle', [bundlePath], MAX_BUNDLE_MB),
    checkSize('fonts, sounds and pictures', assetPaths, MAX_ASSETS_MB),
  ].join('; ');
}
