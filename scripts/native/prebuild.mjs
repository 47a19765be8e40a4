import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo.mjs';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'modules', 'plugins', 'src', 'targets'];

/**
 * Generates ios/ and android/ in a copy of the project. In the project itself, prebuild would
 * replace a developer's native projects and write to targets/.
 */
export function prebuildCopy(projectDirectory, outputDirectory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(projectDirectory, name), path.join(outputDirectory, name), {
      recursive: true,
      // Assets from an earlier prebuild would hide one that is no longer generated.
      filter: (sourcePath) => !sourcePath.endsWith('.xcassets'),
    });
  }
  symlinkSync(
    path.join(projectDirectory, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  runExpo(outputDirectory, ['prebuild', '--no-install']);
}
