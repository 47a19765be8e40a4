import { getEffectiveAppIconId } from '../domain/access';
import { createSerialSync } from '../utils/createSerialSync';
import { combineCleanups } from '../utils/combineCleanups';

/** Keeps the launcher icon equal to the chosen icon, or to the default one without Pro. */
export function startAppIconSubscriber(stores, { appIcon }) {
  const syncAppIcon = createSerialSync('syncAppIcon', async () => {
    const { isForeground } = stores.device.getState();
    const canChangeIcon = appIcon.changesInBackground ? !isForeground : isForeground;
    if (!canChangeIcon) return;

    const { isPro } = stores.entitlement.getState().entitlement;
    await appIcon.setIcon(
      getEffectiveAppIconId(isPro, stores.settings.getState().settings.appIcon),
    );
  });

  syncAppIcon();
  return combineCleanups([
    stores.settings.subscribe(syncAppIcon),
    stores.entitlement.subscribe(syncAppIcon),
    stores.device.subscribe(syncAppIcon),
  ]);
}
