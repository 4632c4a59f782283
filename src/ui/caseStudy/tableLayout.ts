import { sum } from 'simple-statistics';

import { sortBy } from '../../core/collections';
import { estimateTextWidth, LABEL_FONT_SIZE } from '../../core/figures/layout/labelPlacement';
import { getFontStyle } from '../theme/theme';
import { SPACING } from '../theme/tokens';

export const HEADING_VARIANT = 'badge';

const MIN_COLUMN_GAP = SPACING.sm;
const MAX_COLUMN_GAP = SPACING.lg;
/** The share of the spare width that may widen the gaps instead of the columns. */
const GAP_SHARE = 0.35;

/** A cell of up to this width, such as a date, never wraps. */
const MAX_UNWRAPPED_WIDTH_EM = 4;
/** A longer cell keeps this share of its width, which gives two lines, up to PARAGRAPH_WIDTH_EM. */
const TWO_LINE_WIDTH_SHARE = 0.6;
const PARAGRAPH_WIDTH_EM = 6.5;

type CellVariant = 'secondary' | 'caption';

export interface Table {
  columns: string[];
  rows: string[][];
}

interface TableLayout {
  cellVariant: CellVariant;
  columnWidths: number[];
  columnGap: number;
  isOverflowing: boolean;
}

interface ColumnSize {
  /** The width below which a word would break, or a cell would need too many lines. */
  minWidth: number;
  /** The additional width at which no cell wraps. */
  deficit: number;
}

function getMaxTextWidth(texts: string[], fontSize: number): number {
  return (Math.max(0, ...texts.map(estimateTextWidth)) * fontSize) / LABEL_FONT_SIZE;
}

function measureColumns(
  { columns, rows }: Table,
  cellVariant: CellVariant,
  textScale: number,
): ColumnSize[] {
  const { fontSize } = getFontStyle(cellVariant, textScale);
  const headingFontSize = getFontStyle(HEADING_VARIANT, textScale).fontSize;
  return columns.map((heading, index) => {
    const cells = rows.map((row) => row[index] ?? '');
    const words = cells.flatMap((cell) => cell.split(' '));
    const cellWidth = getMaxTextWidth(cells, fontSize);
    const minWidth = Math.max(
      getMaxTextWidth(heading.split(' '), headingFontSize),
      getMaxTextWidth(words, fontSize),
      Math.min(cellWidth, MAX_UNWRAPPED_WIDTH_EM * fontSize),
      Math.min(cellWidth * TWO_LINE_WIDTH_SHARE, PARAGRAPH_WIDTH_EM * fontSize),
    );
    return { minWidth: Math.ceil(minWidth), deficit: Math.max(0, cellWidth - minWidth) };
  });
}

function getSpareWidth(sizes: ColumnSize[], availableWidth: number): number {
  const gapWidth = MIN_COLUMN_GAP * (sizes.length - 1);
  return availableWidth - gapWidth - sum(sizes.map(({ minWidth }) => minWidth));
}

/**
 * Covers the deficits that `spareWidth` allows, smallest first. The columns that still wrap share
 * the remainder; when none wraps, all columns share it.
 */
function distributeWidth(sizes: ColumnSize[], spareWidth: number): number[] {
  const columns = sizes.map(({ minWidth, deficit }) => ({ width: minWidth, deficit }));
  let remainingWidth = spareWidth;
  for (const column of sortBy(columns, ({ deficit }) => deficit)) {
    if (column.deficit > remainingWidth) break;
    remainingWidth -= column.deficit;
    column.width += column.deficit;
    column.deficit = 0;
  }
  const wrappingColumns = columns.filter(({ deficit }) => deficit > 0);
  const growingColumns = wrappingColumns.length > 0 ? wrappingColumns : columns;
  for (const column of growingColumns) column.width += remainingWidth / growingColumns.length;
  return columns.map(({ width }) => width);
}

/** Uses the `secondary` text variant when `table` fits `availableWidth` with it, otherwise `caption`. */
export function layOutTable(table: Table, availableWidth: number, textScale: number): TableLayout {
  const fitsSecondaryText =
    getSpareWidth(measureColumns(table, 'secondary', textScale), availableWidth) >= 0;
  const cellVariant = fitsSecondaryText ? 'secondary' : 'caption';
  const sizes = measureColumns(table, cellVariant, textScale);
  const spareWidth = getSpareWidth(sizes, availableWidth);
  const isOverflowing = spareWidth < 0;
  const freeWidth = isOverflowing ? 0 : spareWidth;
  const gapCount = sizes.length - 1;
  const gapIncrease = Math.min(
    MAX_COLUMN_GAP - MIN_COLUMN_GAP,
    (freeWidth * GAP_SHARE) / Math.max(1, gapCount),
  );
  return {
    cellVariant,
    columnWidths: distributeWidth(sizes, freeWidth - gapIncrease * gapCount),
    columnGap: MIN_COLUMN_GAP + gapIncrease,
    isOverflowing,
  };
}
