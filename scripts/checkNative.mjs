// Checks the native projects and production bundles without Xcode or the Android SDK.
// Native sources are parsed, not compiled.
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAndroidProject } from './native/checkAndroidProject.mjs';
import { checkBundle } from './native/checkBundle.mjs';
import { checkIosProject } from './native/checkIosProject.mjs';
import { checkAutolinking, checkSyntax } from './native/checkSources.mjs';
import { prebuildCopy } from './native/prebuild.mjs';
import { runExpo } from './native/runExpo.mjs';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

async function checkProjects(prebuildDirectory) {
  prebuildCopy(PROJECT_DIRECTORY, prebuildDirectory);

  await checkIosProject(prebuildDirectory);
  console.log('ios project: privacy, scenes, notifications, widgets and icons are configured');
  await checkAndroidProject(prebuildDirectory);
  console.log('android project: privacy, notifications, links, widget and storage are configured');
  console.log(`autolinking: ${checkAutolinking(prebuildDirectory).join(', ')}`);
  console.log(`syntax: ${checkSyntax(prebuildDirectory)} Swift and Kotlin files parse`);
}

function checkExport(exportDirectory, platform) {
  const args = ['--platform', platform, '--source-maps', '--output-dir', exportDirectory];
  runExpo(PROJECT_DIRECTORY, ['export', ...args]);
  console.log(`${platform} export: ${checkBundle(exportDirectory, platform)}`);
}

// On macOS the temporary directory is a symbolic link, and Expo resolves the project root.
const outputDirectory = mkdtempSync(path.join(realpathSync(tmpdir()), 'tidestep-native-'));
try {
  await checkProjects(path.join(outputDirectory, 'project'));
  for (const platform of ['ios', 'android']) {
    checkExport(path.join(outputDirectory, platform), platform);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
