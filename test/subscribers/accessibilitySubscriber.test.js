import { createFakeServices } from '../fakes/services';
import { installFakeClock } from '../support/clock';
import { launchStores } from '../support/stores';
import { advanceTime } from '../support/time';

installFakeClock();

let app;

beforeEach(async () => {
  app = await launchStores(createFakeServices({ accessibility: { isScreenReaderEnabled: true } }));
  await app.startRoutine('Morning');
  app.sessionActions.skipStep(0);
});

test.each([
  ['a step change', 'Wash, 5 minutes. Step 2 of 4.'],
  ['a toast with its action', 'Skipped Water and meds (Undo available)'],
])('%s is announced', (title, expectedMessage) => {
  expect(app.services.accessibility.announceMessage).toHaveBeenCalledWith(expectedMessage);
});

test('a screen reader user has 30 seconds to undo', async () => {
  await advanceTime(29999);

  expect(app.getToast().actionLabel).toBe('Undo');
});
