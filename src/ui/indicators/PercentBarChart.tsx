import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { formatPercent } from '../../core/format';
import { AppText } from '../AppText';
import { Column, Row } from '../Stack';
import type { Tone } from '../theme/palettes';
import { getFontStyle, useAppTheme } from '../theme/theme';
import { FONT_FAMILIES } from '../theme/tokens';
import { useLayoutWidth } from '../useLayoutWidth';
import { ProgressBar } from './ProgressBar';

const CHART_HEIGHT = 150;
const MIN_VERTICAL_CHART_WIDTH = 290;
const BAR_WIDTH_SHARE = 0.64;
/** The width of the label `100%`. The chart clips what extends beyond its first bar. */
const MIN_BAR_WIDTH = 34;
/** Leaves room above a 100% bar for its label. */
const MAX_CHART_VALUE = 116;
/** A label may be this much wider than its slot, because its neighbors are shorter. */
const LABEL_OVERFLOW = 16;

export interface PercentBar {
  label: string;
  part: number;
  total: number;
  tone: Tone;
}

function VerticalBars({ bars, width }: { bars: PercentBar[]; width: number }): ReactNode {
  const { palette } = useAppTheme();
  const slotWidth = width / bars.length;
  const barWidth = Math.max(MIN_BAR_WIDTH, slotWidth * BAR_WIDTH_SHARE);
  const spacing = slotWidth - barWidth;
  const data = bars.map(({ part, total, tone }) => ({
    value: total === 0 ? 0 : (100 * part) / total,
    frontColor: total === 0 ? palette.outline : palette[tone],
    topLabelComponent: () => (
      <AppText
        align="center"
        style={[getFontStyle('badge', 1), styles.value, { width: slotWidth }]}
      >
        {formatPercent(part, total)}
      </AppText>
    ),
  }));
  return (
    <>
      <View style={{ marginLeft: spacing / 2 }}>
        <BarChart
          data={data}
          width={width - spacing / 2}
          height={CHART_HEIGHT}
          maxValue={MAX_CHART_VALUE}
          barWidth={barWidth}
          minHeight={4}
          spacing={spacing}
          initialSpacing={0}
          endSpacing={0}
          barBorderRadius={8}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          xAxisLabelsHeight={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
      <View style={styles.labels}>
        {bars.map(({ label }) => (
          <AppText
            key={label}
            variant="tabBar"
            color="secondaryText"
            align="center"
            style={[styles.label, { width: slotWidth + 2 * LABEL_OVERFLOW }]}
          >
            {label}
          </AppText>
        ))}
      </View>
    </>
  );
}

function HorizontalBars({ bars }: { bars: PercentBar[] }): ReactNode {
  return (
    <Column gap="md">
      {bars.map(({ label, part, total, tone }) => (
        <Column key={label} gap="xs">
          <Row canWrap justify="space-between">
            <AppText variant="secondary">{label}</AppText>
            <AppText variant="label">{formatPercent(part, total)}</AppText>
          </Row>
          <ProgressBar part={part} total={total} tone={tone} />
        </Column>
      ))}
    </Column>
  );
}

/** A bar per percentage. The bars turn horizontal when their labels would not fit under them. */
export function PercentBarChart({ title, bars }: { title: string; bars: PercentBar[] }): ReactNode {
  const { hasLargeText } = useAppTheme();
  const [width, handleLayout] = useLayoutWidth();
  const isNarrow = width > 0 && width < MIN_VERTICAL_CHART_WIDTH;
  const values = bars.map(
    ({ label, part, total }) =>
      `${label} ${total === 0 ? 'no answers' : formatPercent(part, total)}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`${title}: ${values.join(', ')}`}
      onLayout={handleLayout}
      style={styles.chart}
    >
      {hasLargeText || isNarrow ? (
        <HorizontalBars bars={bars} />
      ) : (
        width > 0 && <VerticalBars bars={bars} width={width} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { minHeight: CHART_HEIGHT + 24 },
  value: { flexShrink: 0, marginBottom: 4 },
  labels: { flexDirection: 'row' },
  label: { flexShrink: 0, marginHorizontal: -LABEL_OVERFLOW, fontFamily: FONT_FAMILIES.regular },
});
