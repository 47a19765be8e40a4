import { execFileSync } from 'node:child_process';
import path from 'node:path';

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function runExecutable(executableName, projectDirectory, args) {
  const executablePath = path.join(projectDirectory, 'node_modules/expo/bin', executableName);
  return execFileSync(process.execPath, [executablePath, ...args], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs the Expo CLI. Throws an error with its stderr when it exits with a nonzero status. */
export function runExpo(projectDirectory, args) {
  runExecutable('cli', projectDirectory, args);
}

/** `platform` is "apple" or "android". */
export function listAutolinkedModules(projectDirectory, platform) {
  const args = ['resolve', '--platform', platform, '--json'];
  return JSON.parse(runExecutable('autolinking', projectDirectory, args)).modules;
}
