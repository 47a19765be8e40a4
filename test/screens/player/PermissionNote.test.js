import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../src/domain/time';
import { createFakeServices } from '../../fakes/services';
import { launchApp, pressButtons, queryControl } from '../../support/app';
import { installFakeClock } from '../../support/clock';
import { advanceTime, suspendApp } from '../../support/time';

installFakeClock();

const launchWithPermission = (permission) =>
  launchApp(createFakeServices({ notifier: { permission } }));

async function finishMorningInBackground(services) {
  await pressButtons('Start Morning');
  await suspendApp(services, 27 * MS_PER_MINUTE);
  expect(screen.getByText('That counts.')).toBeVisible();
}

describe('the permission note on the Finish card', () => {
  test('requests permission only when it is tapped', async () => {
    const { services } = await launchWithPermission('undetermined');
    await finishMorningInBackground(services);
    expect(services.notifier.permissionRequestCount).toBe(0);

    await pressButtons('Turn on alerts');

    expect(services.notifier.permissionRequestCount).toBe(1);
  });

  test('can be dismissed', async () => {
    const { services } = await launchWithPermission('denied');
    await finishMorningInBackground(services);

    await pressButtons('Dismiss');

    expect(queryControl('Turn on alerts')).toBeNull();
  });

  test('appears once', async () => {
    const { services } = await launchWithPermission('undetermined');
    await finishMorningInBackground(services);
    await pressButtons('Back to routines');

    await finishMorningInBackground(services);

    expect(queryControl('Turn on alerts')).toBeNull();
  });

  test('does not appear with permission', async () => {
    const { services } = await launchWithPermission('granted');

    await finishMorningInBackground(services);

    expect(queryControl('Turn on alerts')).toBeNull();
  });

  test('does not appear when steps changed only in the foreground', async () => {
    await launchWithPermission('undetermined');
    await pressButtons('Start Wind-down');
    await advanceTime(MS_PER_MINUTE);

    await pressButtons('End');

    expect(screen.getByText('That counts.')).toBeVisible();
    expect(queryControl('Turn on alerts')).toBeNull();
  });
});
