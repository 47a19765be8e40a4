import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, ChevronDownIcon, ChevronUpIcon, IconButton } from '../../src/components/ui';
import { padTwoDigits } from '../../src/domain/format';
import { parseTimeLocal } from '../../src/domain/schedules';
import NumberField from '../../src/screens/editor/NumberField';
import ValueButton from '../../src/screens/editor/ValueButton';

function TimeField({ label, text, maximum, onChange, onStep }) {
  const [typedText, setTypedText] = useState(null);

  function handleChangeText(newText) {
    setTypedText(newText);
    if (/^\d{1,2}$/.test(newText) && Number(newText) <= maximum) onChange(Number(newText));
  }

  return (
    <View style={styles.column} onBlur={() => setTypedText(null)}>
      <IconButton
        label={`${label} up`}
        icon={ChevronUpIcon}
        variant="soft"
        onPress={() => onStep(1)}
      />
      <View style={styles.fieldRow}>
        <NumberField
          label={label}
          value={typedText ?? text}
          placeholder={text}
          maxLength={2}
          onChangeText={handleChangeText}
        />
      </View>
      <IconButton
        label={`${label} down`}
        icon={ChevronDownIcon}
        variant="soft"
        onPress={() => onStep(-1)}
      />
    </View>
  );
}

/** Replaces the phone's time picker, which renders nothing in a browser and throws in Jest. */
export default function FakeTimePicker({ title, timeLocal, uses24HourClock, onChange, onClose }) {
  const { hour, minute } = parseTimeLocal(timeLocal);
  const periodStartHour = hour < 12 ? 0 : 12;

  function setTime(newHour, newMinute) {
    onChange(`${padTwoDigits((newHour + 24) % 24)}:${padTwoDigits((newMinute + 60) % 60)}`);
  }

  function renderPeriod(text, startHour) {
    const isSelected = startHour === periodStartHour;
    return (
      <ValueButton
        role="radio"
        aria-checked={isSelected}
        text={text}
        isSelected={isSelected}
        onPress={() => setTime(startHour + (hour % 12), minute)}
      />
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <View style={styles.picker}>
        <TimeField
          label="Hour"
          text={uses24HourClock ? padTwoDigits(hour) : String(hour % 12 || 12)}
          maximum={23}
          onChange={(value) =>
            setTime(uses24HourClock || value > 12 ? value : periodStartHour + (value % 12), minute)
          }
          onStep={(direction) => setTime(hour + direction, minute)}
        />
        <TimeField
          label="Minute"
          text={padTwoDigits(minute)}
          maximum={59}
          onChange={(value) => setTime(hour, value)}
          onStep={(direction) => setTime(hour, minute + direction)}
        />
        {!uses24HourClock && (
          <View role="radiogroup" aria-label="AM or PM" style={styles.periods}>
            {renderPeriod('AM', 0)}
            {renderPeriod('PM', 12)}
          </View>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 10 },
  column: { width: 96, alignItems: 'center', gap: 8 },
  fieldRow: { flexDirection: 'row', width: '100%' },
  periods: { gap: 8 },
});
