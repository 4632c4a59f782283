import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { useAppTheme } from '../theme/theme';
import {
  MAX_CONTENT_WIDTH,
  MIN_TARGET_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  SPACING,
} from '../theme/tokens';
import { Touchable } from '../Touchable';

const MARK_SIZE = 14;

const CELL_APPEARANCES = {
  open: { fill: 'surface', border: 'outline', text: 'text', icon: undefined },
  answered: {
    fill: 'primaryContainer',
    border: 'primaryContainer',
    text: 'primary',
    icon: 'circle-medium',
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

/** Returns the cell width at which whole columns fill a sheet in a window of `windowWidth`. */
function getCellWidth(windowWidth: number): number {
  const rowWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * SCREEN_MARGIN + SPACING.xs;
  const columnCount = Math.floor(rowWidth / (MIN_TARGET_SIZE + SPACING.xs));
  return Math.floor(rowWidth / columnCount) - SPACING.xs;
}

export function QuestionGrid({ cells, currentIndex, onSelect }: QuestionGridProps): ReactNode {
  const { palette } = useAppTheme();
  const width = getCellWidth(useWindowDimensions().width);
  return (
    <Row canWrap gap="xs">
      {cells.map(({ questionIndex, status, isFlagged }) => {
        const { fill, border, text, icon } = CELL_APPEARANCES[status];
        const isCurrent = questionIndex === currentIndex;
        const statusBorder = isFlagged ? 'featuredAccent' : border;
        const borderColor = palette[isCurrent ? 'text' : statusBorder];
        return (
          <Touchable
            key={questionIndex}
            aria-label={`Question ${questionIndex + 1}, ${status}${isFlagged ? ', flagged' : ''}`}
            aria-selected={isCurrent}
            onPress={() => onSelect(questionIndex)}
            style={[styles.cell, { width, backgroundColor: palette[fill], borderColor }]}
          >
            <AppText variant="toolbar" color={text}>
              {questionIndex + 1}
            </AppText>
            {(icon !== undefined || isFlagged) && (
              <Row gap="xs">
                {icon && <Icon name={icon} color={text} size={MARK_SIZE} />}
                {isFlagged && <Icon name="flag" color="warning" size={MARK_SIZE} />}
              </Row>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
