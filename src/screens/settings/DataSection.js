import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import {
  ActionRow,
  AppText,
  BottomSheet,
  Button,
  LinkRow,
  RowGroup,
  Section,
} from '../../components/ui';
import {
  useBackupStore,
  useEntitlementStore,
  useServices,
  useStores,
} from '../../hooks/useAppContext';
import { deleteAllData } from '../../stores/dataLifecycle';

export default function DataSection() {
  const navigation = useNavigation();
  const services = useServices();
  const stores = useStores();
  const isRestoring = useEntitlementStore((state) => state.activeOperation === 'restore');
  const isImporting = useBackupStore((state) => state.activeOperation === 'import');
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  useEffect(() => navigation.addListener('blur', () => setIsConfirmationOpen(false)), [navigation]);

  function closeConfirmation() {
    setIsConfirmationOpen(false);
  }

  function handleDeleteConfirm() {
    closeConfirmation();
    deleteAllData(stores, services);
  }

  return (
    <Section title="Your data stays on this phone">
      <RowGroup>
        <LinkRow label="Backup" onPress={() => navigation.navigate('Backup')} />
        <LinkRow label="Privacy" onPress={() => navigation.navigate('Privacy')} />
        <ActionRow
          label="Restore purchases"
          isBusy={isRestoring}
          onPress={stores.entitlement.getState().restorePurchases}
        />
        <ActionRow
          label="Delete all data"
          color="danger"
          isBusy={isImporting}
          onPress={() => setIsConfirmationOpen(true)}
        />
      </RowGroup>
      {isConfirmationOpen && (
        <BottomSheet
          title="Delete all data?"
          onClose={closeConfirmation}
          footer={
            <>
              <Button variant="secondary" label="Keep my data" onPress={closeConfirmation} />
              <Button
                variant="danger"
                ignoresDoubleTap
                label="Delete everything"
                onPress={handleDeleteConfirm}
              />
            </>
          }
        >
          <AppText color="textSecondary" align="center">
            This removes your routines, history, reminders and settings from this phone, and can’t
            be undone. A Pro purchase stays.
          </AppText>
        </BottomSheet>
      )}
    </Section>
  );
}
