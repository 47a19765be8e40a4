import { NOW_MS } from './builders';

/** Call once in a test file: each test then starts with fake timers at NOW_MS. */
export function installFakeClock() {
  beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
}
