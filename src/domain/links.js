export const PLAYER_LINK = 'tidestep://player';

// Expo Go puts the app's path after "/--/" in its own URL.
const APP_LINK_PATTERN = /^(?:tidestep:\/*|exps?:\/\/[^/]+\/--\/)([^?#]*)/i;
const RUN_PATH_PATTERN = /^run\/([^/]+)$/;
const LAUNCH_PATHS = ['', 'expo-development-client'];

export function buildRunLink(routineId) {
  return `tidestep://run/${routineId}`;
}

/**
 * Returns `{ type: 'run', routineId }`, `{ type: 'player' }`, `{ type: 'malformed' }`, or
 * `{ type: 'launch' }` for a URL that only opens the app.
 */
export function parseLink(url) {
  const rawPath = APP_LINK_PATTERN.exec(url.trim())?.[1] ?? '';
  const path = rawPath.toLowerCase().replace(/\/+$/, '');
  if (LAUNCH_PATHS.includes(path)) return { type: 'launch' };
  if (path === 'player') return { type: 'player' };

  const routineId = RUN_PATH_PATTERN.exec(path)?.[1];
  return routineId ? { type: 'run', routineId } : { type: 'malformed' };
}
