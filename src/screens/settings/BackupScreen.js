import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  BellIcon,
  Button,
  Card,
  CheckIcon,
  DownloadIcon,
  IconCircle,
  InfoIcon,
  Notice,
  Screen,
  ScreenScrollView,
  ShareIcon,
  TextPair,
} from '../../components/ui';
import { isReminderOn } from '../../domain/schedules';
import { useBackupStore, usePermissionStore, useRoutineStore } from '../../hooks/useAppContext';
import { useStyles } from '../../hooks/useStyles';
import { formatBackupResult } from './backupMessages';

export default function BackupScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const { activeOperation, importProgress, result, clearResult, exportBackup, importBackup } =
    useBackupStore();
  const { permission, managePermission } = usePermissionStore();
  const hasBlockedReminder = useRoutineStore((state) =>
    state.schedules.some((schedule) => schedule.enabled && !isReminderOn(schedule, permission)),
  );
  const scrollViewRef = useRef(null);
  const progressPercent = Math.round(importProgress * 100);

  useEffect(() => clearResult, [clearResult]);

  function scrollToResult() {
    if (result) scrollViewRef.current.scrollToEnd();
  }

  return (
    <Screen title="Backup" onBack={navigation.goBack}>
      <ScreenScrollView ref={scrollViewRef} onContentSizeChange={scrollToResult}>
        <Card>
          <View style={styles.summary}>
            <IconCircle icon={ShareIcon} variant="soft" />
            <TextPair
              title="Keep a copy"
              detail="One file with your routines, reminders, settings and history. Save it, or send it to a new phone."
            />
          </View>
          <Button
            label="Export backup"
            isBusy={activeOperation === 'export'}
            disabled={activeOperation !== null}
            onPress={exportBackup}
          />
        </Card>
        <Card>
          <View style={styles.summary}>
            <IconCircle icon={DownloadIcon} variant="soft" />
            <TextPair
              title="Bring it back"
              detail="Adds a backup to what’s here and applies its settings. Pro moves with Restore purchases."
            />
          </View>
          <Button
            variant="secondary"
            label="Import backup"
            isBusy={activeOperation === 'import'}
            disabled={activeOperation !== null}
            onPress={importBackup}
          />
          {activeOperation === 'import' && (
            <View
              accessible
              role="progressbar"
              aria-label="Importing"
              aria-valuemin={0}
              aria-valuemax={100}
              aria-valuenow={progressPercent}
              style={styles.progressTrack}
            >
              <View style={[styles.progressFill, { width: `${progressPercent}%` }]} />
            </View>
          )}
        </Card>
        {result && (
          <Notice icon={result.issue ? InfoIcon : CheckIcon} message={formatBackupResult(result)} />
        )}
        {result && !result.issue && hasBlockedReminder && (
          <Notice
            icon={BellIcon}
            message="Your reminders stay off until notifications are allowed."
            actionLabel="Allow notifications"
            onAction={managePermission}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

function createStyles({ colors, radius }) {
  return StyleSheet.create({
    summary: { flexDirection: 'row', gap: 12, marginBottom: 4 },
    progressTrack: {
      height: 8,
      overflow: 'hidden',
      borderRadius: radius.round,
      backgroundColor: colors.inputBackground,
    },
    progressFill: { height: '100%', backgroundColor: colors.accent },
  });
}
