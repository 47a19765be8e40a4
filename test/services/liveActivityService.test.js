function loadService(nativeModule) {
  jest.resetModules();
  jest.doMock('expo', () => ({ requireOptionalNativeModule: () => nativeModule }));
  return require('../../src/services/liveActivityService').liveActivityService;
}

test('isEnabled is false without the native module', async () => {
  expect(await loadService(null).isEnabled()).toBe(false);
});

test.each([true, false])('isEnabled returns the system setting %s', async (isEnabled) => {
  expect(await loadService({ isEnabled: async () => isEnabled }).isEnabled()).toBe(isEnabled);
});

test.each(['startActivity', 'updateActivity'])(
  '%s passes the id, the state as JSON and the stale time',
  async (functionName) => {
    const nativeModule = { [functionName]: jest.fn() };

    await loadService(nativeModule)[functionName]('id', { state: { pause: null }, staleAtMs: 5 });

    expect(nativeModule[functionName]).toHaveBeenCalledWith('id', '{"pause":null}', 5);
  },
);
