import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import {
  ALTERNATE_ICON_NAMES,
  listWidgetAssetNames,
  SOUND_FILE_NAMES,
} from './expectedResources.mjs';
import { assertFileExcludes, assertFileExists, assertFileIncludes } from './fileAssertions.mjs';
import { listFiles } from './listFiles.mjs';

const APP_GROUP_ID = 'group.app.tidestep';

const FORBIDDEN_INFO_PLIST_KEYS = [
  'NSMicrophoneUsageDescription',
  'NSUserTrackingUsageDescription',
  'UIBackgroundModes',
];

function checkPrivacy({ entitlements, infoPlist, privacyManifest, xcodeProject }) {
  assertFileExcludes(entitlements, 'aps-environment');
  assertFileExcludes(entitlements, 'com.apple.developer.icloud');
  for (const key of FORBIDDEN_INFO_PLIST_KEYS) assertFileExcludes(infoPlist, key);
  assertFileIncludes(infoPlist, '<key>RCTAsyncStorageExcludeFromBackup</key><true/>');

  assertFileIncludes(xcodeProject, 'PrivacyInfo.xcprivacy in Resources');
  assertFileIncludes(privacyManifest, '<key>NSPrivacyTracking</key><false/>');
  assertFileIncludes(privacyManifest, '<key>NSPrivacyCollectedDataTypes</key><array/>');
  // The reason code for an app group's UserDefaults, whose API @bacons/apple-targets links.
  assertFileIncludes(privacyManifest, '<string>1C8F.1</string>');
}

function checkSceneLifecycle({ appDelegate, infoPlist }) {
  assertFileIncludes(infoPlist, '<string>EXExpoAppSceneDelegate</string>');
  assertFileIncludes(appDelegate, 'ExpoAppDelegate, ExpoReactNativeFactoryProvider {');
  assertFileExcludes(appDelegate, 'startReactNative');
}

function checkNotifications({ entitlements, xcodeProject }) {
  const timeSensitiveKey = 'com.apple.developer.usernotifications.time-sensitive';
  assertFileIncludes(entitlements, `<key>${timeSensitiveKey}</key><true/>`);
  for (const name of SOUND_FILE_NAMES) assertFileIncludes(xcodeProject, `${name} in Resources`);
}

function checkWidgetExtension(paths) {
  assertFileIncludes(paths.xcodeProject, 'TidestepWidgets.appex in Embed Foundation Extensions');
  assertFileIncludes(paths.xcodeProject, 'IPHONEOS_DEPLOYMENT_TARGET = 17.0;');
  assertFileIncludes(paths.infoPlist, '<key>NSSupportsLiveActivities</key><true/>');
  assertFileIncludes(paths.infoPlist, '<key>CFBundleURLSchemes</key><array><string>tidestep<');

  assertFileIncludes(paths.entitlements, `<string>${APP_GROUP_ID}</string>`);
  assertFileIncludes(paths.widgetEntitlements, `<string>${APP_GROUP_ID}</string>`);
  assertFileIncludes(path.join(paths.widgets, 'Routine/SnapshotFile.swift'), `"${APP_GROUP_ID}"`);
}

function checkWidgetAssets({ widgets }) {
  const themeSource = readFileSync(path.join(widgets, 'Theme.swift'), 'utf8');
  for (const name of listWidgetAssetNames(themeSource)) {
    const assetPath = name.endsWith('Tile') ? `${name}.imageset/3x.png` : `${name}.colorset`;
    assertFileExists(path.join(widgets, 'Assets.xcassets', assetPath));
  }
}

async function checkAppIcons({ images, xcodeProject }) {
  assertFileIncludes(xcodeProject, `ALTERNATE_APPICON_NAMES = (${ALTERNATE_ICON_NAMES.join(',')}`);
  for (const name of ['AppIcon', ...ALTERNATE_ICON_NAMES]) {
    const [iconPath] = listFiles(path.join(images, `${name}.appiconset`), ['.png']);
    const { hasAlpha } = await sharp(iconPath).metadata();
    assert.ok(!hasAlpha, `Expected ${iconPath} to have no alpha channel`);
  }
}

/** Asserts the settings of the project that prebuild generated in `projectDirectory`. */
export async function checkIosProject(projectDirectory) {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const paths = {
    appDelegate: path.join(iosDirectory, 'Tidestep/AppDelegate.swift'),
    entitlements: path.join(iosDirectory, 'Tidestep/Tidestep.entitlements'),
    images: path.join(iosDirectory, 'Tidestep/Images.xcassets'),
    infoPlist: path.join(iosDirectory, 'Tidestep/Info.plist'),
    privacyManifest: path.join(iosDirectory, 'Tidestep/PrivacyInfo.xcprivacy'),
    widgetEntitlements: path.join(iosDirectory, '.targets/TidestepWidgets/generated.entitlements'),
    widgets: path.join(projectDirectory, 'targets/widgets'),
    xcodeProject: path.join(iosDirectory, 'Tidestep.xcodeproj/project.pbxproj'),
  };

  checkPrivacy(paths);
  checkSceneLifecycle(paths);
  checkNotifications(paths);
  checkWidgetExtension(paths);
  checkWidgetAssets(paths);
  await checkAppIcons(paths);
}
