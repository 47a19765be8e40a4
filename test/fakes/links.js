import { createLaunchEmitter } from './emitter';

/** A linkService that records the system pages that it would open. `openUrl` delivers a link. */
export function createFakeLinks() {
  const urls = createLaunchEmitter();
  const openedPages = [];
  return {
    addUrlListener: urls.addListener,
    openSystemSettings: async () => openedPages.push('settings'),
    openSubscriptionSettings: async () => openedPages.push('subscriptions'),
    openUrl: urls.emitEvent,
    openedPages,
  };
}
