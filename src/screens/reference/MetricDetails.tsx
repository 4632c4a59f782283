import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { MetricItem } from '../../core/content/contentItem';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { ListCard } from '../../ui/lists/ListCard';
import { Column, Row } from '../../ui/Stack';
import { useAppTheme } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';

/** A longer symbol, such as the name of a step, goes above its meaning. */
const MAX_INLINE_SYMBOL_LENGTH = 9;
const SYMBOL_CHARACTER_WIDTH = 9;

/** The variables and the worked example of a model or metric. */
export function MetricDetails({ metric }: { metric: MetricItem }): ReactNode {
  const { hasLargeText, textScale } = useAppTheme();
  const symbolLength = Math.max(...metric.variables.map(({ symbol }) => symbol.length));
  const isInline = !hasLargeText && symbolLength <= MAX_INLINE_SYMBOL_LENGTH;
  const symbolStyle = isInline && {
    flexShrink: 0,
    width: symbolLength * SYMBOL_CHARACTER_WIDTH * textScale + SPACING.xs,
  };
  const Layout = isInline ? Row : Column;
  return (
    <>
      <ListCard>
        {metric.variables.map(({ symbol, meaning }, index) => (
          <Layout key={index} accessible style={styles.variable}>
            <AppText variant="formula" color={metric.domainId} style={symbolStyle}>
              {symbol}
            </AppText>
            <AppText variant="secondary">{meaning}</AppText>
          </Layout>
        ))}
      </ListCard>
      <Card>
        <AppText role="heading" variant="label">
          Worked example
        </AppText>
        <AppText variant="secondary" color="secondaryText">
          {metric.example}
        </AppText>
        {metric.exampleEquations?.map((equation) => (
          <AppText key={equation} variant="formula">
            {equation}
          </AppText>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  variable: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
