import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform, StyleSheet } from 'react-native';
import { useAnimatedRef } from 'react-native-reanimated';

import {
  AppText,
  Card,
  DragHandle,
  MaterialTile,
  ScreenScrollView,
  SortableList,
  TextPair,
} from '../../components/ui';
import { findRoutine, formatRoutineSummary, listRoutineSteps } from '../../domain/routineQueries';
import { useRoutineStore } from '../../hooks/useAppContext';

export default function ReorderList({ routineIds, onClose }) {
  const scrollViewRef = useAnimatedRef();
  const { routines, steps, moveRoutine } = useRoutineStore();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  function renderRow({ item: routineId, index }) {
    const { name, materialId } = findRoutine(routines, routineId);
    return (
      <Card style={styles.row}>
        <MaterialTile materialId={materialId} size={44} />
        <TextPair title={name} detail={formatRoutineSummary(listRoutineSteps(steps, routineId))} />
        <DragHandle
          label={`Reorder ${name}`}
          index={index}
          itemCount={routineIds.length}
          onMove={(toIndex) => moveRoutine(routineId, toIndex)}
        />
      </Card>
    );
  }

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <AppText variant="secondary" color="textSecondary" align="center">
        Drag a routine by its handle.
      </AppText>
      <SortableList
        ids={routineIds}
        renderItem={renderRow}
        rowGap={10}
        scrollViewRef={scrollViewRef}
        onMove={moveRoutine}
      />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingRight: 6 },
});
