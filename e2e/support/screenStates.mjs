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
const press =
  (...names) =>
  (page) =>
    pressButtons(page, ...names);
const select = (name, role) => (page) => getControl(page, name, role).click();
const fill = (name, text) => (page) => getControl(page, name, 'textbox').fill(text);
const showTab = (name) => (page) => openTab(page, name);
const advance = (seconds) => (page) => page.clock.fastForward(seconds * 1000);
const reveal = (text) => (page) => getVisibleText(page, text).last().scrollIntoViewIfNeeded();
const openLink = (url) => (page) =>
  page.evaluate((link) => window.devServices.links.openUrl(link), url);
const reload = (page) => page.reload();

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
function breakClock(page) {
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

const PAYWALL = [showTab('Settings'), press('Tidestep Pro')];
const PURCHASE = [...PAYWALL, press('Start 14-day free trial')];
const BACKUP = [showTab('Settings'), press('Backup')];

/** Every screen, sheet, toast and state, as `[scenarioName, ...steps]`. */
export const SCREEN_STATES = {
  routines: ['history'],
  'routines-first-launch': ['fresh'],
  'routines-long-names': ['limits'],
  'routines-empty': ['empty'],
  'routines-reorder': ['history', press('Reorder routines')],
  'routines-session-bar': ['history', press('Start Morning'), advance(234), press('Minimize')],
  'routines-session-bar-long-names': ['limits', press(`Start ${LONG_NAME}`, 'Pause', 'Minimize')],
  'routines-deleted-toast': ['fresh', press('Edit Wind-down', 'Delete routine')],
  'routines-unknown-link-toast': ['fresh', openLink('tidestep://run/unknown')],

  'player-full': ['fresh', press('Start Morning')],
  'player-water': ['history', press('Start Morning'), advance(264)],
  'player-honey': ['history', press('Start Wind-down'), advance(1053)],
  'player-sand': ['history', press('Start Reset Sprint'), advance(408)],
  'player-mercury': ['history', press('Start Get Out the Door'), advance(226)],
  'player-nearly-empty': ['fresh', press('Start Morning'), advance(108)],
  'player-paused': ['history', press('Start Wind-down'), advance(200), press('Pause')],
  'player-skip-toast': ['fresh', press('Start Morning', 'Skip')],
  'player-go-back-toast': ['fresh', press('Start Morning'), advance(420)],
  'player-replaced-toast': [
    'fresh',
    press('Start Morning'),
    advance(60),
    press('Minimize', 'Start Reset Sprint'),
  ],
  'player-long-names': ['limits', press(`Start ${LONG_NAME}`), advance(5000)],
  'player-long-names-toast': ['limits', press(`Start ${LONG_NAME}`, 'I’m done')],
  'player-100-steps': ['limits', press('Start Circuit'), advance(1820)],
  finish: ['fresh', press('Start Morning'), advance(430), press('Skip'), advance(920)],
  'finish-ended-early': ['history', press('Start Wind-down'), advance(30), press('End')],
  'finish-long-names': ['limits', press(`Start ${LONG_NAME}`), advance(28900)],
  'finish-100-steps': ['limits', press('Start Circuit'), advance(4600)],
  'finish-permission-note': [
    'fresh',
    press('Start Morning'),
    (page) => page.clock.setSystemTime(new Date('2027-01-11T08:10:00-05:00')),
    reload,
    reveal('Turn on alerts'),
  ],

  editor: ['history-free', press('Edit Morning')],
  'editor-schedule': ['history-free', press('Edit Morning'), reveal('Delete routine')],
  'editor-new': ['fresh', press('New routine')],
  'editor-long-names': [
    'limits',
    press(`Edit ${LONG_NAME}`),
    fill('Routine name', `${LONG_NAME}.`),
  ],
  'editor-no-steps': ['limits', press('Start Someday')],
  'editor-step-limit-toast': ['limits', press('Edit Circuit', 'Add step')],
  'editor-duration-sheet': ['fresh', press('Edit Morning', 'Step 2 duration')],
  'editor-duration-limit': [
    'limits',
    press(`Edit ${LONG_NAME}`, 'Step 1 duration'),
    fill('Minutes', '300'),
  ],
  'editor-chime-sheet': ['fresh', press('Edit Morning', 'Chime pack')],
  'editor-time-sheet': ['fresh', press('Edit Morning', 'Reminder time')],
  'editor-permission-note': [
    'notifications-denied',
    press('Edit Morning'),
    select('Remind me', 'switch'),
    reveal('Open settings'),
  ],

  history: ['history', showTab('History')],
  'history-free': ['history-free', showTab('History')],
  'history-one-session': [
    'pro',
    press('Start Morning'),
    advance(1700),
    press('Back to routines'),
    showTab('History'),
  ],
  'history-long-names': ['limits', showTab('History')],
  'history-empty': ['fresh', showTab('History')],
  'history-error': ['storage-history-error', showTab('History')],
  'history-details': ['history-free', showTab('History'), press('Morning')],
  'history-deleted-toast': ['history-free', showTab('History'), press('Morning', 'Delete session')],

  settings: ['history-free', showTab('Settings')],
  'settings-pro': ['pro', showTab('Settings'), press('Restore purchases')],
  'settings-material-sheet': ['fresh', showTab('Settings'), press('Default material')],
  'settings-icon-sheet': ['pro', showTab('Settings'), press('App icon')],
  'settings-delete-sheet': ['fresh', showTab('Settings'), press('Delete all data')],
  backup: ['fresh', ...BACKUP],
  'backup-importing': ['history', ...BACKUP, suspendSessionWrites, importOwnBackup],
  'backup-imported': ['history', ...BACKUP, importOwnBackup, reveal('Added')],
  'backup-refused': [
    'fresh',
    ...BACKUP,
    (page) => importBackup(page, '{"format":"tidest'),
    reveal('cut off'),
  ],
  privacy: ['fresh', showTab('Settings'), press('Privacy')],
  terms: ['fresh', ...PAYWALL, press('Terms')],

  paywall: ['fresh', ...PAYWALL],
  'paywall-loading': ['fresh', suspendBilling('getPlans'), ...PAYWALL],
  'paywall-purchasing': ['fresh', suspendBilling('purchase'), ...PURCHASE],
  'paywall-pending': ['store-pending', ...PURCHASE],
  'paywall-success': ['fresh', ...PURCHASE],
  'paywall-lifetime': ['limits', ...PAYWALL],
  'paywall-unavailable': ['store-unavailable', ...PAYWALL],
  'paywall-nothing-to-restore': ['fresh', ...PAYWALL, press('Restore')],

  'storage-corrupt-notice': ['storage-corrupt'],
  'storage-write-error': ['storage-write-error'],
  'storage-read-error': ['storage-read-error'],
  'storage-newer-error': ['storage-newer'],
  'render-error': ['fresh', press('Reorder routines'), breakClock, press('Done')],
};

export async function openScreenState(page, stateName) {
  const [scenarioName, ...steps] = SCREEN_STATES[stateName];
  await openApp(page, scenarioName);
  for (const runStep of steps) await runStep(page);
  await page.mouse.move(0, 0);
  // Lets sheet entrances and refills finish.
  await page.waitForTimeout(800);
}
