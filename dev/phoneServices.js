import { isRunningInExpoGo } from 'expo';
import { File, Paths } from 'expo-file-system';
import { DevSettings } from 'react-native';

import { deviceServices } from '../src/services';
import { createFakeAppIcon } from '../test/fakes/appIcon';
import { createFakeNotifier } from '../test/fakes/notifier';
import { DEFAULT_SCENARIO_NAME, SCENARIOS } from './scenarios';
import { createScenarioServices } from './scenarios/scenarioServices';

/** Adds each scenario to the dev menu, and returns the name of the chosen one. */
function registerScenarioMenu() {
  const selectionFile = new File(Paths.document, 'scenario.txt');
  for (const scenarioName of Object.keys(SCENARIOS)) {
    DevSettings.addMenuItem(`Scenario: ${scenarioName}`, () => {
      selectionFile.write(scenarioName);
      DevSettings.reload();
    });
  }
  // Expo Go on iOS hides this menu, so the environment can choose too.
  const selectedName =
    process.env.EXPO_PUBLIC_SCENARIO ?? (selectionFile.exists && selectionFile.textSync());
  return selectedName in SCENARIOS ? selectedName : DEFAULT_SCENARIO_NAME;
}

/** Keeps every real service that the client has, and replaces billing. */
export function createDevServices() {
  const scenarioName = registerScenarioMenu();
  const { permission } = SCENARIOS[scenarioName];
  const { storage, billing } = createScenarioServices(scenarioName, deviceServices.storage);
  DevSettings.addMenuItem('Billing: approve pending purchase', billing.approvePendingPurchase);
  DevSettings.addMenuItem('Billing: expire entitlement', billing.expireEntitlement);

  return {
    ...deviceServices,
    storage,
    billing,
    notifier: permission ? createFakeNotifier({ permission }) : deviceServices.notifier,
    appIcon: isRunningInExpoGo()
      ? createFakeAppIcon()
      : require('../src/services/appIconService').appIconService,
  };
}
