import { useEffect, useState } from 'react';

import { BellIcon, Notice } from '../../components/ui';
import { usePermissionStore, useSessionStore, useStores } from '../../hooks/useAppContext';

/** Offers notifications once, after a step has changed in the background without them. */
export default function PermissionNote() {
  const { settings, updateSettings } = useStores().settings.getState();
  const { permission, managePermission } = usePermissionStore();
  const hadBackgroundTimeout = useSessionStore((state) => state.hadBackgroundTimeout);
  const [isDismissed, setIsDismissed] = useState(settings.permissionNoteShown);

  const lacksPermission = permission === 'undetermined' || permission === 'denied';
  const isShown = hadBackgroundTimeout && lacksPermission && !isDismissed;

  useEffect(() => {
    if (isShown) updateSettings({ permissionNoteShown: true });
  }, [isShown, updateSettings]);

  if (!isShown) return null;

  return (
    <Notice
      icon={BellIcon}
      message="Want to hear each step change while your phone is locked?"
      actionLabel="Turn on alerts"
      onAction={managePermission}
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
