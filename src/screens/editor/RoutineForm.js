import { useNavigation } from '@react-navigation/native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import {
  ActionRow,
  CopyIcon,
  MaterialPicker,
  RowGroup,
  Section,
  TrashIcon,
} from '../../components/ui';
import { canCreateRoutine } from '../../domain/access';
import { NEW_ROUTINE_NAME } from '../../domain/routineEdits';
import { findRoutine } from '../../domain/routineQueries';
import { useIsPro, useRoutineStore, useStores } from '../../hooks/useAppContext';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useProGate } from '../../hooks/useProGate';
import ChimePackRow from './ChimePackRow';
import NameInput from './NameInput';
import ScheduleSection from './ScheduleSection';
import StepsSection from './StepsSection';

/** The space kept between the focused field and the keyboard, so "Add step" stays in reach. */
const KEYBOARD_CLEARANCE = 84;

function selectFormFields(state, routineId) {
  const { name, materialId, chimePackId } = findRoutine(state.routines, routineId) ?? {};
  return { name, materialId, chimePackId, routineCount: state.routines.length };
}

export default function RoutineForm({ routineId, isNew }) {
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const scrollViewRef = useAnimatedRef();
  const isPro = useIsPro();
  const runGatedAction = useProGate();
  const { deleteRoutine, duplicateRoutine, updateRoutine } = useStores().routines.getState();
  const { name, materialId, chimePackId, routineCount } = useRoutineStore(
    useShallow((state) => selectFormFields(state, routineId)),
  );

  function handleDuplicate() {
    runGatedAction(canCreateRoutine(isPro, routineCount), () =>
      navigation.setParams({ routineId: duplicateRoutine(routineId), isNew: false }),
    );
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      // In the default mode, Android repeats a stale scroll correction when a sheet opens.
      mode="layout"
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <Section title="Name">
        <NameInput
          label="Routine name"
          name={name}
          defaultName={NEW_ROUTINE_NAME}
          autoFocus={isNew}
          isFilled
          onChangeName={(newName) => updateRoutine(routineId, { name: newName })}
        />
      </Section>
      <StepsSection routineId={routineId} scrollViewRef={scrollViewRef} />
      <Section title="Material">
        <MaterialPicker
          selectedId={materialId}
          onSelect={(id) => updateRoutine(routineId, { materialId: id })}
        />
      </Section>
      <ChimePackRow
        chimePackId={chimePackId}
        onSelect={(id) => updateRoutine(routineId, { chimePackId: id })}
      />
      <ScheduleSection routineId={routineId} />
      <RowGroup>
        <ActionRow label="Duplicate routine" icon={CopyIcon} onPress={handleDuplicate} />
        <ActionRow
          label="Delete routine"
          icon={TrashIcon}
          color="danger"
          onPress={() => deleteRoutine(routineId)}
        />
      </RowGroup>
    </KeyboardAwareScrollView>
  );
}
