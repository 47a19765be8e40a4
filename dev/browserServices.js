import { appStateService } from '../src/services/appStateService';
import { clockService } from '../src/services/clockService';
import { idService } from '../src/services/idService';
import { localeService } from '../src/services/localeService';
import { splashService } from '../src/services/splashService';
import { createFakeAppIcon } from '../test/fakes/appIcon';
import { createFakeLinks } from '../test/fakes/links';
import { createFakeLiveActivity } from '../test/fakes/liveActivity';
import { createFakeNotifier } from '../test/fakes/notifier';
import { createFakeWidgets } from '../test/fakes/widgets';
import { browserAccessibility } from './fakes/browserAccessibility';
import { browserAudio } from './fakes/browserAudio';
import { browserFiles } from './fakes/browserFiles';
import { browserStorage } from './fakes/browserStorage';
import FakeTimePicker from './fakes/TimePicker';
import { DEFAULT_SCENARIO_NAME, SCENARIOS } from './scenarios';
import { createScenarioServices } from './scenarios/scenarioServices';

async function ignoreCall() {}

/** The answer to the permission prompt survives a reload, as it does on a phone. */
function createBrowserNotifier(scenarioName) {
  const storageKey = `fakes/${scenarioName}:permission`;
  const permission = localStorage.getItem(storageKey) ?? SCENARIOS[scenarioName].permission;
  const notifier = createFakeNotifier({ permission });
  return {
    ...notifier,
    async requestPermission() {
      const answer = await notifier.requestPermission();
      localStorage.setItem(storageKey, answer);
      return answer;
    },
  };
}

/** The page path acts once as the launch link: /run/<routineId>. */
function createBrowserLinks() {
  const links = createFakeLinks();
  if (location.pathname.startsWith('/run/')) {
    links.openUrl(`tidestep:/${location.pathname}`);
    history.replaceState(null, '', `/${location.search}`);
  }
  return links;
}

export function createDevServices() {
  const scenarioName =
    new URLSearchParams(location.search).get('scenario') ?? DEFAULT_SCENARIO_NAME;
  return {
    ...createScenarioServices(scenarioName, browserStorage),
    accessibility: browserAccessibility,
    appIcon: createFakeAppIcon(),
    appState: appStateService,
    audio: browserAudio,
    clock: clockService,
    files: browserFiles,
    haptics: { playHaptic: ignoreCall },
    ids: idService,
    keepAwake: { acquireLock: ignoreCall, releaseLock: ignoreCall },
    links: createBrowserLinks(),
    liveActivity: createFakeLiveActivity(),
    locale: localeService,
    notifier: createBrowserNotifier(scenarioName),
    splash: splashService,
    TimePicker: FakeTimePicker,
    widgets: createFakeWidgets(),
  };
}
