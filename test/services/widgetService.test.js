const snapshot = { routines: [] };

function loadService({ nativeModule = null, isExpoGo = false }) {
  jest.resetModules();
  jest.doMock('expo', () => ({
    isRunningInExpoGo: () => isExpoGo,
    requireOptionalNativeModule: () => nativeModule,
  }));
  return require('../../src/services/widgetService').widgetService;
}

test('the iOS module receives the snapshot as JSON', async () => {
  const nativeModule = { writeSnapshot: jest.fn() };

  await loadService({ nativeModule }).updateWidgets(snapshot, {});

  expect(nativeModule.writeSnapshot).toHaveBeenCalledWith('{"routines":[]}');
});

test('updateWidgets resolves in Expo Go, which has no widget modules', async () => {
  await expect(
    loadService({ isExpoGo: true }).updateWidgets(snapshot, {}),
  ).resolves.toBeUndefined();
});
