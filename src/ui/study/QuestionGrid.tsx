import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { chunk } from 'simple-statistics';

import { AppText } from '../AppText';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { useAppTheme } from '../theme/theme';
import {
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../theme/tokens';
import { Touchable } from '../Touchable';

const PAGE_SIZE = 60;
const NO_PAGE_INDEX = -1;
const CELL_PITCH = MIN_TARGET_SIZE + SPACING.xs;
const MARK_SIZE = 14;

const CELL_APPEARANCES = {
  open: { fill: 'surface', border: 'outline', text: 'text', icon: undefined },
  answered: {
    fill: 'primaryContainer',
    border: 'primaryContainer',
    text: 'primary',
    icon: undefined,
  },
  correct: { fill: 'successContainer', border: 'successContainer', text: 'success', icon: 'check' },
  missed: { fill: 'errorContainer', border: 'errorContainer', text: 'error', icon: 'close' },
} as const;

export interface GridCell {
  questionIndex: number;
  status: keyof typeof CELL_APPEARANCES;
  isFlagged: boolean;
}

interface QuestionGridProps {
  cells: GridCell[];
  currentIndex: number;
  onSelect: (questionIndex: number) => void;
}

interface CellButtonProps {
  cell: GridCell;
  width: number;
  isCurrent: boolean;
  onPress: () => void;
}

/** Returns the columns that fill a sheet in a frame of `frameWidth`. */
function getColumnLayout(frameWidth: number): { columnCount: number; cellWidth: number } {
  const rowWidth = Math.min(frameWidth, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN + SPACING.xs;
  const columnCount = Math.floor(rowWidth / CELL_PITCH);
  return { columnCount, cellWidth: Math.floor(rowWidth / columnCount) - SPACING.xs };
}

function formatPageRange(page: GridCell[]): string {
  const questionNumbers = page.map(({ questionIndex }) => questionIndex + 1);
  const firstNumber = Math.min(...questionNumbers);
  return page.length === 1 ? String(firstNumber) : `${firstNumber}–${Math.max(...questionNumbers)}`;
}

function CellButton({ cell, width, isCurrent, onPress }: CellButtonProps): ReactNode {
  const { palette } = useAppTheme();
  const { questionIndex, status, isFlagged } = cell;
  const { fill, border, text, icon } = CELL_APPEARANCES[status];
  const statusBorder = isFlagged ? 'featuredAccent' : border;
  const borderColor = palette[isCurrent ? 'text' : statusBorder];
  return (
    <Touchable
      aria-label={`Question ${questionIndex + 1}, ${status}${isFlagged ? ', flagged' : ''}${isCurrent ? ', current' : ''}`}
      onPress={onPress}
      style={[styles.cell, { width, backgroundColor: palette[fill], borderColor }]}
    >
      <AppText variant="toolbar" color={text}>
        {questionIndex + 1}
      </AppText>
      <View style={styles.marks}>
        {/* A glyph costs five components, and most cells of a page have this mark. */}
        {status === 'answered' && <View style={[styles.dot, { backgroundColor: palette[text] }]} />}
        {icon && <Icon name={icon} color={text} size={MARK_SIZE} />}
        {isFlagged && <Icon name="flag" color="warning" size={MARK_SIZE} />}
      </View>
    </Touchable>
  );
}

/** Splits more than PAGE_SIZE `cells` into pages, and starts on the page of `currentIndex`. */
export function QuestionGrid({ cells, currentIndex, onSelect }: QuestionGridProps): ReactNode {
  const { columnCount, cellWidth } = getColumnLayout(useSafeAreaFrame().width);
  const pages = chunk(cells, PAGE_SIZE);
  const [pageIndex, setPageIndex] = useState(
    pages.findIndex((page) => page.some(({ questionIndex }) => questionIndex === currentIndex)),
  );
  // The sheet paints first, and the cells follow in a background render.
  const renderedPageIndex = useDeferredValue(pageIndex, NO_PAGE_INDEX);
  // Every page is as high as the first, so that a page change does not resize the sheet.
  const rowCount = Math.ceil(Math.min(cells.length, PAGE_SIZE) / columnCount);
  return (
    <Column gap="sm">
      {pages.length > 1 && (
        <SegmentedControl
          label="Questions to show"
          choices={pages.map((page, index) => ({ value: index, label: formatPageRange(page) }))}
          selectedValue={pageIndex}
          onSelect={setPageIndex}
        />
      )}
      <Row canWrap gap="xs" style={[styles.page, { minHeight: rowCount * CELL_PITCH }]}>
        {pages[renderedPageIndex]?.map((cell) => (
          <CellButton
            key={cell.questionIndex}
            cell={cell}
            width={cellWidth}
            isCurrent={cell.questionIndex === currentIndex}
            onPress={() => onSelect(cell.questionIndex)}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { alignContent: 'flex-start' },
  marks: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dot: { width: 6, height: 6, margin: SPACING.xs, borderRadius: RADIUS.pill },
  cell: {
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
