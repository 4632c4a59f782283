import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sum } from 'simple-statistics';

import { AppText } from '../AppText';
import { Column } from '../Stack';
import { getFontStyle, useAppTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';
import { useLayoutWidth } from '../useLayoutWidth';

/** A generous average glyph width, as a share of the font size. */
const CHARACTER_WIDTH_SHARE = 0.62;
/** A cell that is longer than this wraps. */
const MAX_LINE_LENGTH = 12;
const TARGET_LINE_COUNT = 3;

interface ExhibitTableProps {
  columns: string[];
  rows: string[][];
}

/** Returns the line length, in characters, at which no word breaks and long cells need few lines. */
function getColumnLength(heading: string, cells: string[]): number {
  const wordLengths = [heading, ...cells]
    .flatMap((text) => text.split(' '))
    .map((word) => word.length);
  const cellLength = Math.max(...cells.map((cell) => cell.length));
  return Math.max(
    ...wordLengths,
    Math.min(cellLength, MAX_LINE_LENGTH),
    cellLength / TARGET_LINE_COUNT,
  );
}

/** A table that keeps its text size, and scrolls sideways when the screen is too narrow. */
export function ExhibitTable({ columns, rows }: ExhibitTableProps): ReactNode {
  const { palette, textScale } = useAppTheme();
  const [availableWidth, handleLayout] = useLayoutWidth();
  const characterWidth = getFontStyle('caption', textScale).fontSize * CHARACTER_WIDTH_SHARE;
  const columnWidths = columns.map(
    (heading, index) =>
      SPACING.md +
      characterWidth *
        getColumnLength(
          heading,
          rows.map((row) => row[index] ?? ''),
        ),
  );
  const tableWidth = sum(columnWidths);

  function renderCells(cells: string[], variant: 'badge' | 'caption'): ReactNode {
    return cells.map((cell, index) => (
      <AppText
        key={index}
        variant={variant}
        color={variant === 'badge' ? 'secondaryText' : 'text'}
        style={[styles.cell, { width: columnWidths[index] }]}
      >
        {cell}
      </AppText>
    ));
  }

  return (
    <Column gap="xs" onLayout={handleLayout}>
      {availableWidth > 0 && tableWidth > availableWidth && (
        <AppText aria-hidden variant="caption" color="primary" align="right">
          Scroll sideways for more →
        </AppText>
      )}
      <ScrollView horizontal persistentScrollbar tabIndex={0}>
        <View style={{ width: Math.max(tableWidth, availableWidth) }}>
          <View aria-hidden style={styles.row}>
            {renderCells(columns, 'badge')}
          </View>
          {rows.map((cells, rowIndex) => (
            <View
              key={rowIndex}
              accessible
              role="group"
              aria-label={columns
                .map((heading, index) => `${heading}: ${cells[index] || 'blank'}`)
                .join(', ')}
              style={[styles.row, styles.bodyRow, { borderColor: palette.outline }]}
            >
              {renderCells(cells, 'caption')}
            </View>
          ))}
        </View>
      </ScrollView>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingVertical: SPACING.sm },
  bodyRow: { borderTopWidth: 1 },
  cell: { flexGrow: 1, paddingRight: SPACING.sm },
});
