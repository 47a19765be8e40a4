import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '../components/ui';
import { convertDateToTimeLocal, convertTimeLocalToDate } from '../domain/schedules';
import { useTheme } from '../hooks/useTheme';

/** The phone's own time picker, open while mounted. Times are "HH:mm". */
export default function TimePicker({ title, timeLocal, uses24HourClock, onChange, onClose }) {
  const { colorScheme } = useTheme();
  const value = convertTimeLocalToDate(timeLocal);

  function handleValueChange(event, date) {
    onChange(convertDateToTimeLocal(date));
  }

  function handleDialogConfirm(event, date) {
    onClose();
    handleValueChange(event, date);
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        value={value}
        is24Hour={uses24HourClock}
        onValueChange={handleDialogConfirm}
        onDismiss={onClose}
      />
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={value}
        themeVariant={colorScheme}
        onValueChange={handleValueChange}
        style={styles.spinner}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
