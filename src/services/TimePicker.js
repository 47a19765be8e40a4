import DateTimePicker from '@react-native-community/datetimepicker';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '../components/ui';
import { convertDateToTimeLocal, convertTimeLocalToDate } from '../domain/schedules';
import { useTheme } from '../hooks/useTheme';

function AndroidTimeDialog({ timeLocal, uses24HourClock, onChange, onClose }) {
  const isFocused = useIsFocused();
  // The library resets the open dialog to `value` whenever it receives a new callback.
  const [callbacks] = useState({
    onDismiss: onClose,
    onValueChange(event, date) {
      onClose();
      onChange(convertDateToTimeLocal(date));
    },
  });
  // The dialog belongs to the activity, so it would cover a screen that a link opens.
  if (!isFocused) return null;

  return (
    <DateTimePicker
      mode="time"
      value={convertTimeLocalToDate(timeLocal)}
      is24Hour={uses24HourClock}
      {...callbacks}
    />
  );
}

function IosTimeSheet({ title, timeLocal, onChange, onClose }) {
  const { colorScheme } = useTheme();

  return (
    <BottomSheet title={title} onClose={onClose}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={convertTimeLocalToDate(timeLocal)}
        themeVariant={colorScheme}
        onValueChange={(event, date) => onChange(convertDateToTimeLocal(date))}
        style={styles.spinner}
      />
    </BottomSheet>
  );
}

/** The phone's own time picker, open while mounted. Times are "HH:mm". */
export default function TimePicker(props) {
  return Platform.OS === 'android' ? <AndroidTimeDialog {...props} /> : <IosTimeSheet {...props} />;
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
