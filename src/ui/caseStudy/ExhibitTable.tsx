import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { useAppTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { useLayoutWidth } from '../useLayoutWidth';
import { HEADING_VARIANT, layOutTable, type Table } from './tableLayout';

function describeRow(columns: string[], cells: string[]): string {
  return columns.map((heading, index) => `${heading}: ${cells[index] || 'blank'}`).join(', ');
}

/** A table that wraps its cells to fit, and scrolls horizontally when a word would have to break. */
export function ExhibitTable({ columns, rows }: Table): ReactNode {
  const { palette, textScale } = useAppTheme();
  const [availableWidth, handleLayout] = useLayoutWidth();
  const borderStyle = { borderColor: palette.outline };
  const isMeasured = availableWidth > 0;
  const { cellVariant, columnWidths, columnGap, isOverflowing } = layOutTable(
    { columns, rows },
    availableWidth,
    textScale,
  );

  return (
    <Column onLayout={handleLayout} style={!isMeasured && styles.unmeasured}>
      {isMeasured && isOverflowing && (
        <Row aria-hidden gap="xs">
          <Icon name="gesture-swipe-horizontal" color="primary" />
          <AppText variant="caption" color="primary">
            Swipe for more columns
          </AppText>
        </Row>
      )}
      <ScrollView
        horizontal
        persistentScrollbar
        scrollEnabled={isOverflowing}
        tabIndex={isOverflowing ? 0 : undefined}
      >
        <View style={[styles.table, borderStyle]}>
          <View aria-hidden style={[styles.row, styles.headingRow, { columnGap }]}>
            {columns.map((heading, index) => (
              <AppText
                key={index}
                variant={HEADING_VARIANT}
                color="secondaryText"
                style={{ width: columnWidths[index] }}
              >
                {heading}
              </AppText>
            ))}
          </View>
          {rows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              accessible
              role="group"
              aria-label={describeRow(columns, cells)}
              style={[styles.row, styles.bodyRow, borderStyle, { columnGap }]}
            >
              {cells.map((cell, index) => (
                <AppText key={index} variant={cellVariant} style={{ width: columnWidths[index] }}>
                  {cell}
                </AppText>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  unmeasured: { opacity: 0 },
  table: { borderBottomWidth: 1 },
  row: { flexDirection: 'row', paddingVertical: SPACING.sm },
  headingRow: { alignItems: 'flex-end' },
  bodyRow: { borderTopWidth: 1 },
});
