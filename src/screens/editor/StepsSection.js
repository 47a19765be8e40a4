import { useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { ActionRow, AppText, Card, PlusIcon, Section, SortableList } from '../../components/ui';
import { formatDuration } from '../../domain/format';
import { getTotalDurationSec, listRoutineSteps } from '../../domain/routineQueries';
import { useRoutineStore, useStores } from '../../hooks/useAppContext';
import DurationSheet from './DurationSheet';
import StepRow from './StepRow';

export default function StepsSection({ routineId, scrollViewRef }) {
  const { addStep, moveStep } = useStores().routines.getState();
  const stepIds = useRoutineStore(
    useShallow((state) => listRoutineSteps(state.steps, routineId).map((step) => step.id)),
  );
  const totalSec = useRoutineStore((state) =>
    getTotalDurationSec(listRoutineSteps(state.steps, routineId)),
  );
  const lastNameInputRef = useRef(null);
  const isFocusPendingRef = useRef(false);
  const [durationStep, setDurationStep] = useState(null);
  const stepCount = stepIds.length;

  const handleEditDuration = useCallback((step) => {
    Keyboard.dismiss();
    setDurationStep(step);
  }, []);

  function renderStep({ item: stepId, index }) {
    return (
      <StepRow
        stepId={stepId}
        index={index}
        stepCount={stepCount}
        nameInputRef={index === stepCount - 1 ? lastNameInputRef : null}
        onEditDuration={handleEditDuration}
      />
    );
  }

  function handleAddStep() {
    const wasAdded = addStep(routineId);
    isFocusPendingRef.current = wasAdded;
    // At the step limit the keyboard would cover the toast that says so.
    if (!wasAdded) Keyboard.dismiss();
  }

  // A new row has its position only once the card has grown. An earlier focus would scroll wrongly.
  function handleCardLayout() {
    if (isFocusPendingRef.current) lastNameInputRef.current?.focus();
    isFocusPendingRef.current = false;
  }

  return (
    <Section title="Steps" detail={stepCount > 0 && formatDuration(totalSec)}>
      <Card onLayout={handleCardLayout} style={styles.card}>
        {stepCount === 0 ? (
          <AppText color="textSecondary" style={styles.placeholder}>
            Add a step to start.
          </AppText>
        ) : (
          <SortableList
            ids={stepIds}
            renderItem={renderStep}
            scrollViewRef={scrollViewRef}
            onMove={(stepId, toIndex) => moveStep(routineId, stepId, toIndex)}
          />
        )}
        <ActionRow
          label="Add step"
          icon={PlusIcon}
          onPress={handleAddStep}
          style={styles.addButton}
        />
      </Card>
      {stepCount > 1 && (
        <AppText aria-hidden variant="secondary" color="textSecondary" style={styles.hint}>
          Swipe a step left to delete it.
        </AppText>
      )}
      {durationStep && <DurationSheet step={durationStep} onClose={() => setDurationStep(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  placeholder: { paddingHorizontal: 14, paddingTop: 16, paddingBottom: 4 },
  hint: { paddingHorizontal: 2 },
  addButton: { gap: 18, paddingHorizontal: 12 },
});
