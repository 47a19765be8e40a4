import { memo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Divider, DragHandle, FixedText, TrashIcon } from '../../components/ui';
import { formatCompactDuration } from '../../domain/format';
import { NEW_STEP_FIELDS } from '../../domain/routineEdits';
import { useRoutineStore, useStores } from '../../hooks/useAppContext';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import NameInput from './NameInput';
import ValueButton from './ValueButton';

const DELETE_ACTION_WIDTH = 140;
const DELETE_THRESHOLD = 90;

/** Subscribes to its own step, so typing in one row renders no other. */
function StepRow({ stepId, index, stepCount, nameInputRef, onEditDuration }) {
  const styles = useStyles(createStyles);
  const { colors, spacing } = useTheme();
  const { deleteStep, moveStep, updateStep } = useStores().routines.getState();
  const step = useRoutineStore((state) => state.steps.find(({ id }) => id === stepId));
  // The delete action's content mounts at the first swipe, which keeps 100 rows light.
  const [wasSwiped, setWasSwiped] = useState(false);
  // The sortable list unmounts a deleted row one render after the store drops its step.
  if (!step) return null;

  const durationText = formatCompactDuration(step.durationSec);
  const stepLabel = `Step ${index + 1}`;

  function handleDelete() {
    // The keyboard would cover the undo toast.
    Keyboard.dismiss();
    deleteStep(step);
  }

  function renderDeleteAction() {
    if (!wasSwiped) return <View style={styles.deleteAction} />;
    return (
      <View aria-hidden style={styles.deleteAction}>
        <TrashIcon size={19} color={colors.onDanger} />
        <FixedText variant="secondaryStrong" color="onDanger">
          Delete
        </FixedText>
      </View>
    );
  }

  return (
    <View style={styles.container}>
      <ReanimatedSwipeable
        renderRightActions={renderDeleteAction}
        rightThreshold={DELETE_THRESHOLD}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setWasSwiped(true)}
        onSwipeableWillOpen={handleDelete}
      >
        <View style={styles.row}>
          <DragHandle
            label={`Reorder ${step.name}`}
            index={index}
            itemCount={stepCount}
            onMove={(toIndex) => moveStep(step.routineId, step.id, toIndex)}
            onDelete={handleDelete}
          />
          <NameInput
            label={`${stepLabel} name`}
            name={step.name}
            defaultName={NEW_STEP_FIELDS.name}
            ref={nameInputRef}
            onChangeName={(name) => updateStep(step, { name })}
          />
          <ValueButton
            aria-label={`${stepLabel} duration, ${durationText}`}
            text={durationText}
            onPress={() => onEditDuration(step)}
            style={styles.durationButton}
          />
        </View>
      </ReanimatedSwipeable>
      <Divider inset={spacing.gap} />
    </View>
  );
}

export default memo(StepRow);

function createStyles({ colors, row, spacing }) {
  return StyleSheet.create({
    container: { backgroundColor: colors.card },
    row: {
      ...row,
      gap: 0,
      paddingVertical: 5,
      paddingRight: spacing.gap,
      backgroundColor: colors.card,
    },
    durationButton: { minWidth: 68, maxWidth: '42%', marginLeft: 8 },
    deleteAction: {
      ...row,
      width: DELETE_ACTION_WIDTH,
      justifyContent: 'center',
      gap: 6,
      backgroundColor: colors.danger,
    },
  });
}
