import { getContinuingAnswer } from '../figureData';
import type {
  CycleFigure,
  FishboneFigure,
  FlowStep,
  MatrixCell,
  MatrixFigure,
  ProcessFlowFigure,
} from '../types';
import { HIGHLIGHT_SUFFIX, markHighlights } from './highlights';

function joinNonEmpty(texts: (string | undefined)[], separator: string): string {
  return texts.filter(Boolean).join(separator);
}

function describeFlowStep({ label, items, branch }: FlowStep): string {
  if (!branch) return joinNonEmpty([label, items?.join('; ')], ': ');
  return `decision: ${label} ${branch.answer}: ${branch.label}. ${getContinuingAnswer(branch)}: next step`;
}

function describeCell({ label, level, items, isHighlighted }: MatrixCell): string {
  const text = joinNonEmpty([joinNonEmpty([label, level], ', '), items?.join('; ')], ': ');
  return (text || 'empty') + (isHighlighted ? HIGHLIGHT_SUFFIX : '');
}

export function describeFishbone({ effect, categories }: FishboneFigure): string[] {
  return [
    `Effect: ${effect}`,
    ...categories.map(
      ({ label, causes }) => `${label}: ${causes.join('; ') || 'no causes listed'}`,
    ),
  ];
}

export function describeProcessFlow({ steps, highlightedIndexes }: ProcessFlowFigure): string[] {
  const texts = steps.map((step, index) => `Step ${index + 1}, ${describeFlowStep(step)}`);
  return markHighlights(texts, highlightedIndexes);
}

export function describeCycle({ steps, highlightedIndexes }: CycleFigure): string[] {
  const texts = steps.map(({ label, detail }, index) =>
    joinNonEmpty([`Step ${index + 1}, ${label}`, detail], ': '),
  );
  return [...markHighlights(texts, highlightedIndexes), 'The last step leads back to step 1'];
}

export function describeMatrix({ rows, rowLabels, columnLabels }: MatrixFigure): string[] {
  return rows.flatMap((cells, rowIndex) =>
    cells.map((cell, columnIndex) => {
      const rowName = rowLabels?.[rowIndex] ?? rowIndex + 1;
      const columnName = columnLabels?.[columnIndex] ?? columnIndex + 1;
      return `Row ${rowName}, column ${columnName}: ${describeCell(cell)}`;
    }),
  );
}
