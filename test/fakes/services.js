import { randomUUID } from 'node:crypto';

import { createFakeBilling } from '../../dev/fakes/billing';
import FakeTimePicker from '../../dev/fakes/TimePicker';
import { createEntitlementValues } from '../../dev/scenarios/sampleData';
import { createFakeAppIcon } from './appIcon';
import { createEmitter } from './emitter';
import { createFakeFiles } from './files';
import { createFakeLinks } from './links';
import { createFakeLiveActivity } from './liveActivity';
import { createFakeNotifier } from './notifier';
import { createFakeStorage } from './storage';
import { createFakeWidgets } from './widgets';

function createFakeAppState() {
  const changes = createEmitter();
  return {
    isForeground: () => true,
    addChangeListener: changes.addListener,
    setForeground: changes.emitEvent,
  };
}

function createFakeAccessibility(preferences) {
  return {
    announceMessage: jest.fn(),
    watchPreferences(listener) {
      listener(preferences);
      return () => {};
    },
  };
}

function createFakeKeepAwake() {
  const fake = {
    isLockHeld: false,
    async acquireLock() {
      fake.isLockHeld = true;
    },
    async releaseLock() {
      fake.isLockHeld = false;
    },
  };
  return fake;
}

/**
 * Returns a fake of every service. `storedValues` seeds storage. `plan` is both owned and cached.
 * `notifier` holds the options of createFakeNotifier.
 */
export function createFakeServices({
  storedValues = {},
  plan = 'none',
  billingMode,
  notifier,
  accessibility = {},
} = {}) {
  return {
    accessibility: createFakeAccessibility(accessibility),
    appIcon: createFakeAppIcon(),
    appState: createFakeAppState(),
    audio: { playChime: jest.fn(async () => {}) },
    billing: createFakeBilling({
      storage: createFakeStorage(),
      mode: billingMode,
      initialPlan: plan,
    }),
    clock: { getNowMs: () => Date.now() },
    files: createFakeFiles(),
    haptics: { playHaptic: jest.fn(async () => {}) },
    ids: { createId: () => randomUUID() },
    keepAwake: createFakeKeepAwake(),
    links: createFakeLinks(),
    liveActivity: createFakeLiveActivity(),
    locale: { getPreferences: () => ({ uses24HourClock: false, firstWeekday: 1 }) },
    notifier: createFakeNotifier(notifier),
    splash: { hideSplash: jest.fn() },
    storage: createFakeStorage({ ...createEntitlementValues(plan), ...storedValues }),
    TimePicker: FakeTimePicker,
    widgets: createFakeWidgets(),
  };
}
