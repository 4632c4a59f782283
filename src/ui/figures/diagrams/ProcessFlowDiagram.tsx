import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getContinuingAnswer } from '../../../core/figures/figureData';
import type { FlowStep, ProcessFlowFigure } from '../../../core/figures/types';
import { AppText } from '../../AppText';
import { Icon } from '../../Icon';
import { Column, Row } from '../../Stack';
import type { Tone } from '../../theme/palettes';
import { useAppTheme } from '../../theme/theme';
import { FigureViewport } from '../FigureViewport';
import { useFigureScale } from '../useFigureScale';
import { DiagramBox } from './DiagramBox';
import { ARROW_SIZE, FlowDecision, MAIN_COLUMN_WIDTH } from './FlowDecision';

interface ProcessFlowDiagramProps {
  figure: ProcessFlowFigure;
  tone: Tone;
}

function DownArrow({ label }: { label?: string }): ReactNode {
  return (
    <Row gap="xs">
      <Column isFlexible />
      <Icon name="arrow-down" color="secondaryText" size={ARROW_SIZE} />
      <Column isFlexible>
        {label !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
        )}
      </Column>
    </Row>
  );
}

/** Branches have their own column. With large text, each is a line in the box of its decision. */
export function ProcessFlowDiagram({ figure, tone }: ProcessFlowDiagramProps): ReactNode {
  const { hasLargeText } = useAppTheme();
  const figureScale = useFigureScale();
  const { steps, highlightedIndexes = [] } = figure;
  const hasBranchColumn = !hasLargeText && steps.some(({ branch }) => branch !== undefined);
  const mainColumnStyle = hasBranchColumn && styles.mainColumn;

  function renderShape({ label, items, branch }: FlowStep, index: number): ReactNode {
    const shapeProps = { label, tone, isHighlighted: highlightedIndexes.includes(index) };
    if (branch && hasBranchColumn) return <FlowDecision {...shapeProps} branch={branch} />;
    const boxItems = branch ? [`${branch.answer} → ${branch.label}`] : items;
    return <DiagramBox {...shapeProps} items={boxItems} style={mainColumnStyle} />;
  }

  const content = steps.map((step, index) => (
    <Fragment key={index}>
      {renderShape(step, index)}
      {index < steps.length - 1 && (
        <View style={mainColumnStyle}>
          <DownArrow label={step.branch && getContinuingAnswer(step.branch)} />
        </View>
      )}
    </Fragment>
  ));
  return (
    <FigureViewport minScale={hasBranchColumn ? figureScale : 1} renderContent={() => content} />
  );
}

const styles = StyleSheet.create({
  mainColumn: { width: MAIN_COLUMN_WIDTH },
});
