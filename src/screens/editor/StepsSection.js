import { useCallback, useState } from 'react';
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
  const newStepId = useRoutineStore((state) => state.newStepId);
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
        isNew={stepId === newStepId}
        onEditDuration={handleEditDuration}
      />
    );
  }

  function handleAddStep() {
    // At the step limit the keyboard would cover the toast that says so.
    if (!addStep(routineId)) Keyboard.dismiss();
  }

  return (
    <Section title="Steps" detail={stepCount > 0 && formatDuration(totalSec)}>
      <Card style={styles.card}>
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
      {durationStep && <DurationSheet step={durationStep} onClose={() => setDurationStep(null)} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: 'hidden', padding: 0 },
  placeholder: { paddingHorizontal: 14, paddingTop: 16, paddingBottom: 4 },
  addButton: { gap: 18, paddingHorizontal: 12 },
});
