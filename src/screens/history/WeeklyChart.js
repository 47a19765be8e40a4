import { format } from 'date-fns/format';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { AppText, FixedText } from '../../components/ui';
import { formatCount } from '../../domain/format';
import { useTheme } from '../../hooks/useTheme';
import { useWindowClass } from '../../hooks/useWindowClass';

const MAX_BAR_COUNT = 6;
const NARROW_MAX_BAR_COUNT = 4;
const MAX_BAR_WIDTH = 56;
const BAR_WIDTH_FRACTION = 0.56;
const CHART_HEIGHT = 108;
/** Leaves room for the count above the tallest bar. */
const HEADROOM_FACTOR = 1.25;
const EARLIER_WEEK_ALPHA_HEX = '99';

function formatWeekStart({ weekStartMs }) {
  return format(weekStartMs, 'MMM d');
}

/** Charts the latest of `weeks`, which holds only weeks that have sessions. */
export default function WeeklyChart({ weeks }) {
  const { colors } = useTheme();
  const [chartWidth, setChartWidth] = useState(0);
  const barCount = useWindowClass().isNarrow ? NARROW_MAX_BAR_COUNT : MAX_BAR_COUNT;
  const shownWeeks = weeks.slice(-barCount);
  const columnWidth = chartWidth / shownWeeks.length;
  const barWidth = Math.min(columnWidth * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH);
  const spacing = columnWidth - barWidth;
  const description = shownWeeks
    .map((week) => `Week of ${formatWeekStart(week)}, ${formatCount(week.sessionCount, 'session')}`)
    .join('. ');

  const bars = shownWeeks.map((week) => {
    const alphaHex = week === shownWeeks.at(-1) ? '' : EARLIER_WEEK_ALPHA_HEX;
    return {
      value: week.sessionCount,
      gradientColor: colors.chartTop + alphaHex,
      frontColor: colors.chartBottom + alphaHex,
      topLabelComponent: () => (
        <AppText variant="label" allowFontScaling={false} style={styles.count}>
          {week.sessionCount}
        </AppText>
      ),
    };
  });

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
    >
      <View style={[styles.plot, { marginLeft: spacing / 2 }]}>
        {chartWidth > 0 && (
          <BarChart
            data={bars}
            width={chartWidth}
            height={CHART_HEIGHT}
            maxValue={Math.max(...bars.map((bar) => bar.value)) * HEADROOM_FACTOR}
            minHeight={8}
            barWidth={barWidth}
            barBorderRadius={8}
            spacing={spacing}
            initialSpacing={0}
            endSpacing={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={0}
            yAxisThickness={0}
            xAxisThickness={0}
            showGradient
            hideAxesAndRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View style={styles.labels}>
        {shownWeeks.map((week) => (
          <FixedText
            key={week.weekStartMs}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.label}
          >
            {formatWeekStart(week)}
          </FixedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT + 4, overflow: 'hidden' },
  count: { marginBottom: 3 },
  labels: { flexDirection: 'row', marginTop: 2 },
  label: { flex: 1, paddingHorizontal: 3 },
});
