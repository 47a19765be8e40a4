import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundle } from '../../scripts/native/checkBundle.mjs';

let exportDirectory;

beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'tidestep-export-'));
});

afterEach(() => rmSync(exportDirectory, { recursive: true }));

function writeExport({ sources = ['/App.js'], bundleBytes = 1, assetBytes = 1 }) {
  const metadata = { fileMetadata: { ios: { bundle: 'index.hbc', assets: [{ path: 'asset' }] } } };
  writeFileSync(path.join(exportDirectory, 'metadata.json'), JSON.stringify(metadata));
  writeFileSync(path.join(exportDirectory, 'index.hbc.map'), JSON.stringify({ sources }));
  writeFileSync(path.join(exportDirectory, 'index.hbc'), Buffer.alloc(bundleBytes));
  writeFileSync(path.join(exportDirectory, 'asset'), Buffer.alloc(assetBytes));
}

test('an export at both size limits passes and reports its sizes', () => {
  writeExport({ bundleBytes: 6_000_000, assetBytes: 4_000_000 });

  expect(checkBundle(exportDirectory, 'ios')).toMatch(/bundle 6\.00 MB.+pictures 4\.00 MB/);
});

test('a library’s own dev directory is allowed', () => {
  writeExport({ sources: ['/App.js', '/node_modules/library/dev/index.js'] });

  expect(() => checkBundle(exportDirectory, 'ios')).not.toThrow();
});

test.each([
  [
    'a source from dev/',
    { sources: ['/App.js', '/dev/fakes/billing.js'] },
    '/dev/fakes/billing.js',
  ],
  ['a source from test/', { sources: ['/App.js', '/test/fakes/widgets.js'] }, '/test/fakes'],
  ['an unknown source path format', { sources: ['../App.js'] }, 'to include /App.js'],
  ['a bundle over 6 MB', { bundleBytes: 6_000_001 }, 'Hermes bundle'],
  ['assets over 4 MB', { assetBytes: 4_000_001 }, 'fonts, sounds and pictures'],
])('an export with %s is rejected', (_description, options, expectedMessage) => {
  writeExport(options);

  expect(() => checkBundle(exportDirectory, 'ios')).toThrow(expectedMessage);
});
