import { MS_PER_MINUTE } from '../../src/domain/time';
import { installFakeClock } from '../support/clock';
import { launchStores } from '../support/stores';
import { advanceTime } from '../support/time';

installFakeClock();

test('the screen stays on from the start of a session to its end', async () => {
  const { services, startRoutine } = await launchStores();
  await startRoutine('Morning');
  expect(services.keepAwake.isLockHeld).toBe(true);

  await advanceTime(27 * MS_PER_MINUTE);

  expect(services.keepAwake.isLockHeld).toBe(false);
});
