import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import configPlugins from 'expo/config-plugins.js';

import { ALTERNATE_ICON_NAMES, DEFAULT_ICON_NAME, SOUND_FILE_NAMES } from './expectedResources.mjs';
import { assertFileExcludes, assertFileExists, assertFileIncludes } from './fileAssertions.mjs';

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

const INTERNET = 'android.permission.INTERNET';

/** Libraries add theirs when Gradle merges the manifests. */
const EXPECTED_PERMISSIONS = [
  INTERNET,
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.SCHEDULE_EXACT_ALARM',
  'android.permission.USE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

const EXPECTED_REMOVED_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.gms.permission.AD_ID',
];

function getName(element) {
  return element.$['android:name'];
}

function getScheme(element) {
  return element.$['android:scheme'];
}

function getElement(elements, name) {
  const element = elements?.find((candidate) => getName(candidate) === name);
  assert.ok(element, `Expected AndroidManifest.xml to declare ${name}`);
  return element;
}

function checkPrivacy({ manifest, application, appDirectory }) {
  const permissions = manifest['uses-permission'];
  const requestedNames = permissions.filter(({ $ }) => $['tools:node'] !== 'remove').map(getName);
  assert.deepEqual(requestedNames.sort(), EXPECTED_PERMISSIONS);
  for (const name of EXPECTED_REMOVED_PERMISSIONS) {
    assert.equal(getElement(permissions, name).$['tools:node'], 'remove');
  }
  const releaseManifestPath = path.join(appDirectory, 'src/release/AndroidManifest.xml');
  assertFileIncludes(releaseManifestPath, `"${INTERNET}" tools:node="remove"`);

  assert.equal(application.$['android:allowBackup'], 'false', 'Expected allowBackup="false"');
  assertFileExcludes(path.join(appDirectory, 'build.gradle'), 'google-services');

  const imageProvider = getElement(
    application.provider,
    'com.reactnativeandroidwidget.RNWidgetImageProvider',
  );
  assert.equal(imageProvider.$['android:exported'], 'false', 'Expected private widget images');
}

function checkNotifications({ manifest, mainDirectory }) {
  const { $ } = getElement(manifest['uses-permission'], 'android.permission.SCHEDULE_EXACT_ALARM');
  assert.equal($['android:maxSdkVersion'], '32', 'Expected SCHEDULE_EXACT_ALARM up to API 32');

  assertFileExists(path.join(mainDirectory, 'res/drawable-xhdpi/notification_icon.png'));
  for (const name of SOUND_FILE_NAMES) assertFileExists(path.join(mainDirectory, 'res/raw', name));
}

function describeEntryPoint({ $, 'intent-filter': intentFilters = [] }) {
  const schemes = intentFilters.flatMap(({ data = [] }) => data.map(getScheme));
  const categories = intentFilters.flatMap(({ category = [] }) => category.map(getName));
  return {
    name: $['android:name'],
    isEnabled: $['android:enabled'] !== 'false',
    handlesLinks: schemes.includes('tidestep'),
    isLauncher: categories.includes('android.intent.category.LAUNCHER'),
  };
}

/** Links go to MainActivity, which is never disabled. Each icon is a launcher alias of it. */
function checkEntryPoints({ application }) {
  const activity = getElement(application.activity, '.MainActivity');
  const expectedAliases = [DEFAULT_ICON_NAME, ...ALTERNATE_ICON_NAMES].map((iconName) => ({
    name: `.MainActivity${iconName}`,
    isEnabled: iconName === DEFAULT_ICON_NAME,
    handlesLinks: false,
    isLauncher: true,
  }));
  assert.deepEqual([activity, ...application['activity-alias']].map(describeEntryPoint), [
    { name: '.MainActivity', isEnabled: true, handlesLinks: true, isLauncher: false },
    ...expectedAliases,
  ]);
}

function checkLinkReplay({ mainDirectory }) {
  const source = readFileSync(
    path.join(mainDirectory, 'java/app/tidestep/MainActivity.kt'),
    'utf8',
  );
  assert.match(
    source,
    /FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY.+intent\.data = null.+super\.onCreate\(/s,
    'Expected MainActivity to clear intent.data before super.onCreate',
  );
}

function checkWidget({ application, mainDirectory }) {
  const { $ } = getElement(application.receiver, '.widget.Routine')['meta-data'][0];
  const providerPath = path.join(
    mainDirectory,
    `${$['android:resource'].replace('@', 'res/')}.xml`,
  );
  assertFileIncludes(providerPath, 'android:configure="app.tidestep.WidgetConfigurationActivity"');
  assertFileExists(path.join(mainDirectory, 'java/app/tidestep/WidgetConfigurationActivity.java'));
  assertFileExists(path.join(mainDirectory, 'java/app/tidestep/widget/Routine.java'));
}

/** Asserts the settings of the project that prebuild generated in `projectDirectory`. */
export async function checkAndroidProject(projectDirectory) {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const mainDirectory = path.join(appDirectory, 'src/main');
  const { manifest } = await readAndroidManifestAsync(
    path.join(mainDirectory, 'AndroidManifest.xml'),
  );
  const project = { appDirectory, mainDirectory, manifest, application: manifest.application[0] };

  checkPrivacy(project);
  checkNotifications(project);
  checkEntryPoints(project);
  checkLinkReplay(project);
  checkWidget(project);
  const gradlePropertiesPath = path.join(projectDirectory, 'android/gradle.properties');
  assertFileIncludes(gradlePropertiesPath, 'AsyncStorage_db_size_in_MB=64');
}
