import { parseSource } from '../../scripts/native/syntax.mjs';
import { buildLiveActivityContent } from '../../src/domain/liveActivityContent';
import { pauseSession } from '../../src/domain/session';
import { buildWidgetSnapshot } from '../../src/domain/widgetSnapshot';
import { buildRoutine, buildRunningSession, buildSteps, NOW_MS } from '../support/builders';
import { listDeclaredFunctions, readSource } from '../support/nativeSource';

const ATTRIBUTES_PATH = 'modules/live-activity/ios/SessionAttributes.swift';
const SNAPSHOT_PATH = 'targets/widgets/Routine/WidgetSnapshot.swift';
const JAVASCRIPT_TYPES = { Bool: 'boolean', Double: 'number', String: 'string' };

/** Returns `{ fieldName: swiftType }` for the struct `structName`. */
function getStructFields(root, structName) {
  const declaration = root
    .findAll({ rule: { kind: 'class_declaration' } })
    .find((node) => node.field('name').text() === structName);
  const properties = declaration
    .field('body')
    .children()
    .filter((node) => node.kind() === 'property_declaration');
  return Object.fromEntries(properties.map((node) => /(\w+): (.+)/.exec(node.text()).slice(1)));
}

/** Returns the key path of each value that is missing, undeclared or not of its Swift type. */
function listMismatches(root, swiftType, value, keyPath = swiftType) {
  if (swiftType === undefined || value === undefined) return [keyPath];
  if (value === null) return swiftType.endsWith('?') ? [] : [keyPath];

  const type = swiftType.replace(/\?$/, '');
  if (type in JAVASCRIPT_TYPES) return JAVASCRIPT_TYPES[type] === typeof value ? [] : [keyPath];
  if (type.startsWith('[')) {
    return value.flatMap((element) => listMismatches(root, type.slice(1, -1), element, keyPath));
  }

  const fields = getStructFields(root, type);
  return Object.keys({ ...fields, ...value }).flatMap((key) =>
    listMismatches(root, fields[key], value[key], `${keyPath}.${key}`),
  );
}

describe('SessionAttributes.ContentState', () => {
  const root = parseSource('swift', readSource(ATTRIBUTES_PATH));
  const session = buildRunningSession();

  test.each([
    ['running', session],
    ['paused', pauseSession(session, NOW_MS)],
  ])('has the keys and types of a %s session’s content', (_state, activeSession) => {
    const { state } = buildLiveActivityContent(activeSession, NOW_MS);

    expect(listMismatches(root, 'ContentState', state)).toEqual([]);
  });

  test.each([
    ['a missing key', 'link', undefined],
    ['an undeclared key', 'title', 'Wash'],
    ['a different type', 'endsAtMs', '7:57'],
    ['null in a required field', 'currentStep', null],
  ])('differs from content with %s', (_description, key, value) => {
    const state = { ...buildLiveActivityContent(session, NOW_MS).state, [key]: value };

    expect(listMismatches(root, 'ContentState', state)).toEqual([`ContentState.${key}`]);
  });
});

test('WidgetSnapshot has the keys and types of the JavaScript snapshot', () => {
  const root = parseSource('swift', readSource(SNAPSHOT_PATH));
  const routine = buildRoutine();

  const snapshot = buildWidgetSnapshot({ routines: [routine], steps: buildSteps(routine) });

  expect(listMismatches(root, 'WidgetSnapshot', snapshot)).toEqual([]);
});

test.each([
  ['targets/widgets/Session/SessionAttributes.swift', ATTRIBUTES_PATH],
  ['targets/widgets/Routine/SnapshotFile.swift', 'modules/widget-snapshot/ios/SnapshotFile.swift'],
])('%s is identical to %s', (extensionPath, modulePath) => {
  expect(readSource(extensionPath)).toBe(readSource(modulePath));
});

describe.each([
  ['src/services/liveActivityService.js', 'modules/live-activity/ios/LiveActivityModule.swift'],
  ['src/services/widgetService.js', 'modules/widget-snapshot/ios/WidgetSnapshotModule.swift'],
])('%s', (servicePath, modulePath) => {
  function listCaptures(relativePath, pattern) {
    return [...readSource(relativePath).matchAll(pattern)].map(([, name]) => name).sort();
  }

  test('requires its native module by the name that Swift declares', () => {
    const [moduleName] = listCaptures(modulePath, /\bName\("(\w+)"\)/g);

    expect(readSource(servicePath)).toContain(`requireOptionalNativeModule('${moduleName}')`);
  });

  test('calls exactly the functions that Swift declares', () => {
    expect(listCaptures(servicePath, /Module\??\.(\w+)\(/g)).toEqual(
      listDeclaredFunctions(readSource(modulePath)).sort(),
    );
  });
});
