// Serves the dev entry to phones and to the browser preview. Arguments are passed to `expo start`.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const hasDisplay =
  process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);

const environment = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without a display, the CLI would still download the desktop DevTools app.
  ...(!hasDisplay && { EXPO_UNSTABLE_HEADLESS: '1' }),
  ...process.env,
};

const server = spawn(process.execPath, [expoCliPath, 'start', 'dev', ...process.argv.slice(2)], {
  env: environment,
  stdio: 'inherit',
});
process.on('SIGTERM', () => server.kill());
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
