import { StyleSheet, View } from 'react-native';

import { FixedText, Touchable } from '../../components/ui';
import { listWeekdays, toggleWeekday, WEEKDAY_NAMES } from '../../domain/schedules';
import { useDeviceStore } from '../../hooks/useAppContext';
import { useStyles } from '../../hooks/useStyles';
import { useWindowClass } from '../../hooks/useWindowClass';

export default function WeekdayPicker({ weekdays, isReminderOn, onChange }) {
  const styles = useStyles(createStyles);
  const firstWeekday = useDeviceStore((state) => state.firstWeekday);
  // Seven 44-point targets do not fit on one line of a narrow phone.
  const targetWidth = useWindowClass().isNarrow ? '25%' : '14.28%';
  const selectedStyle = isReminderOn ? styles.activeCircle : styles.inactiveCircle;
  const selectedColor = isReminderOn ? 'onAccent' : 'link';

  function renderWeekday(weekday) {
    const isSelected = weekdays.includes(weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={WEEKDAY_NAMES[weekday]}
        aria-checked={isSelected}
        onPress={() => onChange(toggleWeekday(weekdays, weekday))}
        style={[styles.target, { width: targetWidth }]}
      >
        <View style={[styles.circle, isSelected && selectedStyle]}>
          <FixedText variant="secondaryStrong" color={isSelected ? selectedColor : 'textSecondary'}>
            {WEEKDAY_NAMES[weekday][0]}
          </FixedText>
        </View>
      </Touchable>
    );
  }

  return <View style={styles.picker}>{listWeekdays(firstWeekday).map(renderWeekday)}</View>;
}

function createStyles({ colors, radius, touchTarget }) {
  const centered = { alignItems: 'center', justifyContent: 'center' };
  return StyleSheet.create({
    picker: {
      ...centered,
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginHorizontal: -8,
      paddingVertical: 10,
    },
    target: { ...centered, height: touchTarget },
    circle: {
      ...centered,
      width: 40,
      height: 40,
      borderRadius: radius.round,
      backgroundColor: colors.inputBackground,
    },
    activeCircle: { backgroundColor: colors.accent },
    inactiveCircle: {
      borderWidth: 1.5,
      borderColor: colors.accent,
      backgroundColor: colors.accentBackground,
    },
  });
}
