import {
  exportBackup,
  getControl,
  getVisibleText,
  importBackup,
  openApp,
  openTab,
  pressButtons,
} from './app.mjs';

const LONG_NAME = 'Sunday evening reset before a busy week.';

// Each of these returns one step: a function of the page.
const clickButtons =
  (...names) =>
  (page) =>
    pressButtons(page, ...names);
const selectControl = (name, role) => (page) => getControl(page, name, role).click();
const fillField = (name, text) => (page) => getControl(page, name, 'textbox').fill(text);
const showTab = (name) => (page) => openTab(page, name);
const advanceSeconds = (seconds) => (page) => page.clock.fastForward(seconds * 1000);
const scrollToText = (text) => (page) => getVisibleText(page, text).last().scrollIntoViewIfNeeded();
const openLink = (url) => (page) =>
  page.evaluate((link) => window.devServices.links.openUrl(link), url);
const reloadPage = (page) => page.reload();

async function importOwnBackup(page) {
  const text = await exportBackup(page);
  await pressButtons(page, 'Back', 'Delete all data', 'Delete everything', 'Backup');
  await importBackup(page, text);
}

function suspendSessionWrites(page) {
  return page.evaluate(() => {
    const { storage } = window.devServices;
    const { setItem } = storage;
    let writeCount = 0;
    storage.setItem = (key, text) =>
      key.startsWith('sessions:') && ++writeCount > 2 ? new Promise(() => {}) : setItem(key, text);
  });
}

/** Makes the next render that reads the clock throw. */
function injectClockError(page) {
  return page.evaluate(() => {
    window.devServices.clock.getNowMs = () => NaN;
  });
}

function suspendBilling(methodName) {
  return (page) =>
    page.evaluate((name) => {
      window.devServices.billing[name] = () => new Promise(() => {});
    }, methodName);
}

const PAYWALL = [showTab('Settings'), clickButtons('Tidestep Pro')];
const PURCHASE = [...PAYWALL, clickButtons('Start 14-day free trial')];
const BACKUP = [showTab('Settings'), clickButtons('Backup')];

/** Every screen, sheet, toast and state, as `[scenarioName, ...steps]`. */
export const SCREEN_STATES = {
  routines: ['history'],
  'routines-first-launch': ['fresh'],
  'routines-long-names': ['limits'],
  'routines-empty': ['empty'],
  'routines-reorder': ['history', clickButtons('Reorder routines')],
  'routines-session-bar': [
    'history',
    clickButtons('Start Morning'),
    advanceSeconds(234),
    clickButtons('Minimize'),
  ],
  'routines-session-bar-long-names': [
    'limits',
    clickButtons(`Start ${LONG_NAME}`, 'Pause', 'Minimize'),
  ],
  'routines-deleted-toast': ['fresh', clickButtons('Edit Wind-down', 'Delete routine')],
  'routines-unknown-link-toast': ['fresh', openLink('tidestep://run/unknown')],

  'player-full': ['fresh', clickButtons('Start Morning')],
  'player-water': ['history', clickButtons('Start Morning'), advanceSeconds(264)],
  'player-honey': ['history', clickButtons('Start Wind-down'), advanceSeconds(1053)],
  'player-sand': ['history', clickButtons('Start Reset Sprint'), advanceSeconds(408)],
  'player-mercury': ['history', clickButtons('Start Get Out the Door'), advanceSeconds(226)],
  'player-nearly-empty': ['fresh', clickButtons('Start Morning'), advanceSeconds(108)],
  'player-paused': [
    'history',
    clickButtons('Start Wind-down'),
    advanceSeconds(200),
    clickButtons('Pause'),
  ],
  'player-skip-toast': ['fresh', clickButtons('Start Morning', 'Skip')],
  'player-go-back-toast': ['fresh', clickButtons('Start Morning'), advanceSeconds(420)],
  'player-replaced-toast': [
    'fresh',
    clickButtons('Start Morning'),
    advanceSeconds(60),
    clickButtons('Minimize', 'Start Reset Sprint'),
  ],
  'player-long-names': ['limits', clickButtons(`Start ${LONG_NAME}`), advanceSeconds(5000)],
  'player-long-names-toast': ['limits', clickButtons(`Start ${LONG_NAME}`, 'I’m done')],
  'player-100-steps': ['limits', clickButtons('Start Circuit'), advanceSeconds(1820)],
  finish: [
    'fresh',
    clickButtons('Start Morning'),
    advanceSeconds(430),
    clickButtons('Skip'),
    advanceSeconds(920),
  ],
  'finish-ended-early': [
    'history',
    clickButtons('Start Wind-down'),
    advanceSeconds(30),
    clickButtons('End'),
  ],
  'finish-long-names': ['limits', clickButtons(`Start ${LONG_NAME}`), advanceSeconds(28900)],
  'finish-100-steps': ['limits', clickButtons('Start Circuit'), advanceSeconds(4600)],
  'finish-permission-note': [
    'fresh',
    clickButtons('Start Morning'),
    (page) => page.clock.setSystemTime(new Date('2027-01-11T08:10:00-05:00')),
    reloadPage,
    scrollToText('Turn on alerts'),
  ],

  editor: ['history-free', clickButtons('Edit Morning')],
  'editor-schedule': ['history-free', clickButtons('Edit Morning'), scrollToText('Delete routine')],
  'editor-new': ['fresh', clickButtons('New routine')],
  'editor-long-names': [
    'limits',
    clickButtons(`Edit ${LONG_NAME}`),
    fillField('Routine name', `${LONG_NAME}.`),
  ],
  'editor-no-steps': ['limits', clickButtons('Start Someday')],
  'editor-step-limit-toast': ['limits', clickButtons('Edit Circuit', 'Add step')],
  'editor-duration-sheet': ['fresh', clickButtons('Edit Morning', 'Step 2 duration')],
  'editor-duration-limit': [
    'limits',
    clickButtons(`Edit ${LONG_NAME}`, 'Step 1 duration'),
    fillField('Minutes', '300'),
  ],
  'editor-chime-sheet': ['fresh', clickButtons('Edit Morning', 'Chime pack')],
  'editor-time-sheet': ['fresh', clickButtons('Edit Morning', 'Reminder time')],
  'editor-permission-note': [
    'notifications-denied',
    clickButtons('Edit Morning'),
    selectControl('Remind me', 'switch'),
    scrollToText('Open settings'),
  ],

  history: ['history', showTab('History')],
  'history-free': ['history-free', showTab('History')],
  'history-one-session': [
    'pro',
    clickButtons('Start Morning'),
    advanceSeconds(1700),
    clickButtons('Back to routines'),
    showTab('History'),
  ],
  'history-long-names': ['limits', showTab('History')],
  'history-empty': ['fresh', showTab('History')],
  'history-error': ['storage-history-error', showTab('History')],
  'history-details': ['history-free', showTab('History'), clickButtons('Morning')],
  'history-deleted-toast': [
    'history-free',
    showTab('History'),
    clickButtons('Morning', 'Delete session'),
  ],

  settings: ['history-free', showTab('Settings')],
  'settings-pro': ['pro', showTab('Settings'), clickButtons('Restore purchases')],
  'settings-material-sheet': ['fresh', showTab('Settings'), clickButtons('Default material')],
  'settings-icon-sheet': ['pro', showTab('Settings'), clickButtons('App icon')],
  'settings-delete-sheet': ['fresh', showTab('Settings'), clickButtons('Delete all data')],
  backup: ['fresh', ...BACKUP],
  'backup-importing': ['history', ...BACKUP, suspendSessionWrites, importOwnBackup],
  'backup-imported': ['history', ...BACKUP, importOwnBackup, scrollToText('Added')],
  'backup-refused': [
    'fresh',
    ...BACKUP,
    (page) => importBackup(page, '{"format":"tidest'),
    scrollToText('cut off'),
  ],
  privacy: ['fresh', showTab('Settings'), clickButtons('Privacy')],
  terms: ['fresh', ...PAYWALL, clickButtons('Terms')],

  paywall: ['fresh', ...PAYWALL],
  'paywall-loading': ['fresh', suspendBilling('getPlans'), ...PAYWALL],
  'paywall-purchasing': ['fresh', suspendBilling('purchase'), ...PURCHASE],
  'paywall-pending': ['store-pending', ...PURCHASE],
  'paywall-success': ['fresh', ...PURCHASE],
  'paywall-lifetime': ['limits', ...PAYWALL],
  'paywall-unavailable': ['store-unavailable', ...PAYWALL],
  'paywall-nothing-to-restore': ['fresh', ...PAYWALL, clickButtons('Restore')],

  'storage-corrupt-notice': ['storage-corrupt'],
  'storage-write-error': ['storage-write-error'],
  'storage-read-error': ['storage-read-error'],
  'storage-newer-error': ['storage-newer'],
  'render-error': [
    'fresh',
    clickButtons('Reorder routines'),
    injectClockError,
    clickButtons('Done'),
  ],
};

export async function openScreenState(page, stateName) {
  const [scenarioName, ...steps] = SCREEN_STATES[stateName];
  await openApp(page, scenarioName);
  for (const runStep of steps) await runStep(page);
  await page.mouse.move(0, 0);
  // Lets sheet entrances and refills finish.
  await page.waitForTimeout(800);
}
