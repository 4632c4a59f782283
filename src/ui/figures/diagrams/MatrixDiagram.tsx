import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MatrixCell, MatrixFigure, RiskLevel } from '../../../core/figures/types';
import { AppText } from '../../AppText';
import { Column, Row } from '../../Stack';
import type { Tone } from '../../theme/palettes';
import { SPACING } from '../../theme/tokens';
import { FigureViewport } from '../FigureViewport';
import { useFigureScale } from '../useFigureScale';
import { DiagramBox } from './DiagramBox';

const ROW_LABEL_WIDTH = 60;

const LEVEL_STYLES: Record<RiskLevel, { name: string; tone: Tone }> = {
  low: { name: 'Low', tone: 'success' },
  medium: { name: 'Med', tone: 'warning' },
  high: { name: 'High', tone: 'error' },
};

interface MatrixDiagramProps {
  figure: MatrixFigure;
  tone: Tone;
}

/** A risk level is shown by name as well as by color. */
function Cell({ cell, tone }: { cell: MatrixCell; tone: Tone }): ReactNode {
  const { label, items = [], level, isHighlighted } = cell;
  const levelStyle = level && LEVEL_STYLES[level];
  return (
    <DiagramBox
      label={label}
      items={levelStyle ? [levelStyle.name, ...items] : items}
      tone={levelStyle?.tone ?? tone}
      isHighlighted={isHighlighted}
      style={[styles.cell, items.length === 0 ? styles.centered : styles.list]}
    />
  );
}

export function MatrixDiagram({ figure, tone }: MatrixDiagramProps): ReactNode {
  const { rows, rowLabels, columnLabels, xLabel } = figure;
  const figureScale = useFigureScale();
  const rowLabelWidth = ROW_LABEL_WIDTH * figureScale;
  const columnLabelRow = columnLabels && (
    <Row gap="xs">
      {rowLabels && <View style={{ width: rowLabelWidth }} />}
      {columnLabels.map((label, columnIndex) => (
        <Column key={columnIndex} isFlexible>
          <AppText variant="caption" align="center">
            {label}
          </AppText>
        </Column>
      ))}
    </Row>
  );
  // FigureView puts xLabel under the grid, and the column labels stay next to it.
  const grid = (
    <Column gap="xs">
      {xLabel === undefined && columnLabelRow}
      {rows.map((cells, rowIndex) => (
        <Row key={rowIndex} gap="xs" style={styles.row}>
          {rowLabels && (
            <View style={[styles.centered, { width: rowLabelWidth }]}>
              <AppText variant="caption">{rowLabels[rowIndex]}</AppText>
            </View>
          )}
          {cells.map((cell, columnIndex) => (
            <Cell key={columnIndex} cell={cell} tone={tone} />
          ))}
        </Row>
      ))}
      {xLabel !== undefined && columnLabelRow}
    </Column>
  );
  return <FigureViewport minScale={figureScale} renderContent={() => grid} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  cell: { flex: 1, borderRadius: SPACING.sm },
  list: { gap: SPACING.sm },
  centered: { justifyContent: 'center' },
});
