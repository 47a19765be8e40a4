import { requireNativeModule } from 'expo';
import { getAppIconName, setAlternateAppIcon } from 'expo-alternate-app-icons';
import { Platform } from 'react-native';

import { APP_ICON_IDS, MATERIAL_NAMES } from '../../src/domain/catalog';
import { appIconService } from '../../src/services/appIconService';
import { listDeclaredFunctions, readSource } from '../support/nativeSource';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-alternate-app-icons', () => ({
  getAppIconName: jest.fn(),
  setAlternateAppIcon: jest.fn(),
}));

const KOTLIN_SOURCE_PATH =
  'modules/launcher-alias/android/src/main/java/app/tidestep/launcheralias/LauncherAliasModule.kt';

function createFakeLauncherAliasModule() {
  const enabledNames = new Set(['.MainActivityWater']);
  return {
    getActivityCount: jest.fn(async () => 1),
    listEnabledAliases: async () => [...enabledNames],
    setAliasEnabled: jest.fn(async (aliasName, isEnabled) => {
      if (isEnabled) enabledNames.add(aliasName);
      else enabledNames.delete(aliasName);
    }),
  };
}

test('only Android changes the icon in the background', () => {
  expect(appIconService.changesInBackground).toBe(Platform.select({ ios: false, android: true }));
});

describe('iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    setAlternateAppIcon.mockClear();
  });

  test.each([
    ['sand', 'Sand'],
    ['water', null],
  ])('the %s icon is set as %s', async (appIconId, expectedName) => {
    getAppIconName.mockReturnValue('Honey');

    await appIconService.setIcon(appIconId);

    expect(setAlternateAppIcon).toHaveBeenCalledWith(expectedName);
  });

  test.each([
    ['honey', 'Honey'],
    ['water', null],
  ])('an unchanged %s icon is not set again', async (appIconId, currentName) => {
    getAppIconName.mockReturnValue(currentName);

    await appIconService.setIcon(appIconId);

    expect(setAlternateAppIcon).not.toHaveBeenCalled();
  });
});

describe('Android', () => {
  let nativeModule;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    nativeModule = createFakeLauncherAliasModule();
    requireNativeModule.mockReturnValue(nativeModule);
  });

  test.each(APP_ICON_IDS)('a second change, to %s, leaves only its alias', async (appIconId) => {
    await appIconService.setIcon('honey');
    await appIconService.setIcon(appIconId);

    const expectedName = `.MainActivity${MATERIAL_NAMES[appIconId]}`;
    expect(await nativeModule.listEnabledAliases()).toEqual([expectedName]);
  });

  test('an unchanged icon changes no alias', async () => {
    await appIconService.setIcon('water');

    expect(nativeModule.setAliasEnabled).not.toHaveBeenCalled();
  });

  test('no alias changes while a second activity is in the app’s task', async () => {
    nativeModule.getActivityCount.mockResolvedValue(2);

    await appIconService.setIcon('honey');

    expect(nativeModule.setAliasEnabled).not.toHaveBeenCalled();
  });

  test('the previous alias stays enabled when enabling the new one fails', async () => {
    nativeModule.setAliasEnabled.mockRejectedValueOnce(new Error('DeadObjectException'));

    await expect(appIconService.setIcon('honey')).rejects.toThrow('DeadObjectException');

    expect(await nativeModule.listEnabledAliases()).toEqual(['.MainActivityWater']);
  });

  test('an interrupted change is completed', async () => {
    await nativeModule.setAliasEnabled('.MainActivityHoney', true);

    await appIconService.setIcon('honey');

    expect(await nativeModule.listEnabledAliases()).toEqual(['.MainActivityHoney']);
  });

  describe('the Kotlin source', () => {
    const source = readSource(KOTLIN_SOURCE_PATH);

    test('declares the module name that the service loads', async () => {
      await appIconService.setIcon('water');

      expect(source).toContain(`Name("${requireNativeModule.mock.lastCall[0]}")`);
    });

    test('declares the same functions as the fake', () => {
      expect(listDeclaredFunctions(source)).toEqual(Object.keys(nativeModule));
    });
  });
});
