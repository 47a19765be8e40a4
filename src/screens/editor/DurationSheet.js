import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, BottomSheet, IconButton, MinusIcon, PlusIcon } from '../../components/ui';
import {
  clampDuration,
  decrementDuration,
  getBlankFieldValues,
  getDurationFields,
  incrementDuration,
  parseDurationFields,
} from '../../domain/durationInput';
import { formatDuration, formatSpokenDuration } from '../../domain/format';
import { MAX_STEP_DURATION_SEC, MIN_STEP_DURATION_SEC } from '../../domain/limits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStores } from '../../hooks/useAppContext';
import NumberField from './NumberField';
import ValueButton from './ValueButton';

const PRESET_DURATIONS_SEC = [30, 60, 120, 180, 300, 600, 900, 1800];

const ISSUE_NOTES = {
  belowMinimum: `A step lasts at least ${formatSpokenDuration(MIN_STEP_DURATION_SEC)}.`,
  aboveMaximum: `A step lasts up to ${formatSpokenDuration(MAX_STEP_DURATION_SEC)}.`,
  notNumeric: 'That isn’t a number, so the time stays as it was.',
};

/** Every change applies to the step at once. Done only closes the sheet. */
export default function DurationSheet({ step, onClose }) {
  const stores = useStores();
  // The duration from before any typing, which blank fields fall back on.
  const [lastDurationSec, setLastDurationSec] = useState(step.durationSec);
  const [fields, setFields] = useState(getDurationFields(step.durationSec));
  const [{ durationSec, issue }, setResult] = useState(clampDuration(step.durationSec));
  const placeholders = getBlankFieldValues(fields, lastDurationSec);
  useAnnouncement(ISSUE_NOTES[issue] ?? formatSpokenDuration(durationSec));

  function applyResult(result) {
    setResult(result);
    stores.routines.getState().updateStep(step, { durationSec: result.durationSec });
  }

  function handleFieldChange(changedField) {
    const changedFields = { ...fields, ...changedField };
    setFields(changedFields);
    applyResult(parseDurationFields(changedFields, lastDurationSec));
  }

  function selectDuration(requestedSec) {
    const result = clampDuration(requestedSec);
    setFields(getDurationFields(result.durationSec));
    setLastDurationSec(result.durationSec);
    applyResult(result);
  }

  function handleClose() {
    if (issue) stores.toast.getState().showToast({ message: ISSUE_NOTES[issue] });
    onClose();
  }

  return (
    <BottomSheet title={`How long for ${step.name}?`} onClose={handleClose}>
      <View style={styles.fields}>
        <IconButton
          label="Shorter"
          icon={MinusIcon}
          variant="soft"
          size={48}
          onPress={() => selectDuration(decrementDuration(durationSec))}
          style={styles.stepper}
        />
        <NumberField
          label="Minutes"
          unit="min"
          value={fields.minutesText}
          placeholder={placeholders.minutesText}
          onChangeText={(minutesText) => handleFieldChange({ minutesText })}
        />
        <NumberField
          label="Seconds"
          unit="sec"
          value={fields.secondsText}
          placeholder={placeholders.secondsText}
          onChangeText={(secondsText) => handleFieldChange({ secondsText })}
        />
        <IconButton
          label="Longer"
          icon={PlusIcon}
          variant="soft"
          size={48}
          onPress={() => selectDuration(incrementDuration(durationSec))}
          style={styles.stepper}
        />
      </View>
      {issue && (
        <AppText variant="secondaryStrong" color="link" align="center">
          {ISSUE_NOTES[issue]}
        </AppText>
      )}
      <View style={styles.presets}>
        {PRESET_DURATIONS_SEC.map((presetSec) => (
          <ValueButton
            key={presetSec}
            text={formatDuration(presetSec)}
            isSelected={presetSec === durationSec}
            onPress={() => selectDuration(presetSec)}
            style={styles.preset}
          />
        ))}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'center', gap: 10 },
  stepper: { marginTop: 14 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginVertical: 4 },
  preset: { flexBasis: '22%', flexGrow: 1, paddingHorizontal: 0 },
});
