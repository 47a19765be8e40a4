import { createFakeBilling } from '../fakes/billing';
import { SCENARIOS } from './index';
import { createEntitlementValues } from './sampleData';

function createPrefixedStorage(storage, prefix) {
  return {
    getItem: (key) => storage.getItem(prefix + key),
    setItem: (key, text) => storage.setItem(prefix + key, text),
    removeItem: (key) => storage.removeItem(prefix + key),
    async getAllKeys() {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

async function seedStorageOnce({ createValues, plan }, appStorage, fakeStorage) {
  if (await fakeStorage.getItem('isSeeded')) return;

  const values = { ...createValues?.(), ...createEntitlementValues(plan) };
  for (const [key, value] of Object.entries(values)) {
    await appStorage.setItem(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  await fakeStorage.setItem('isSeeded', 'true');
}

/** The app reads before it writes, so only `getItem` waits for `seedPromise`. */
function createScenarioStorage({ readErrorKeyPrefix, hasWriteError }, appStorage, seedPromise) {
  return {
    ...appStorage,
    async getItem(key) {
      await seedPromise;
      if (readErrorKeyPrefix && key.startsWith(readErrorKeyPrefix)) {
        throw new Error(`Simulated read error for key "${key}"`);
      }
      return appStorage.getItem(key);
    },
    async setItem(key, text) {
      if (hasWriteError) throw new Error(`Simulated write error for key "${key}"`);
      await appStorage.setItem(key, text);
    },
  };
}

/** Returns the `storage` and `billing` services of a scenario, under its own key prefix. */
export function createScenarioServices(scenarioName, deviceStorage) {
  const scenario = SCENARIOS[scenarioName];
  if (!scenario) {
    throw new Error(
      `Unknown scenario "${scenarioName}". Expected one of: ${Object.keys(SCENARIOS).join(', ')}`,
    );
  }

  const appStorage = createPrefixedStorage(deviceStorage, `${scenarioName}:`);
  // The fakes' own state has another prefix, so "Delete all data" leaves it alone.
  const fakeStorage = createPrefixedStorage(deviceStorage, `fakes/${scenarioName}:`);
  const seedPromise = seedStorageOnce(scenario, appStorage, fakeStorage);
  return {
    storage: createScenarioStorage(scenario, appStorage, seedPromise),
    billing: createFakeBilling({
      storage: fakeStorage,
      mode: scenario.billingMode,
      initialPlan: scenario.plan,
    }),
  };
}
