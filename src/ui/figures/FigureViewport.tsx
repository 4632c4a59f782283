import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { MIN_FIGURE_WIDTH } from '../../core/figures/layout/marks';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { useLayoutWidth } from '../useLayoutWidth';

interface FigureViewportProps {
  /** The content is at least MIN_FIGURE_WIDTH × `minScale` wide. */
  minScale: number;
  renderContent: (contentWidth: number) => ReactNode;
}

/** Gives its content the available width, or scrolls horizontally if enlarged text needs more. */
export function FigureViewport({ minScale, renderContent }: FigureViewportProps): ReactNode {
  const [measuredWidth, handleLayout] = useLayoutWidth();
  const availableWidth = Math.max(measuredWidth, MIN_FIGURE_WIDTH);
  const requiredWidth = MIN_FIGURE_WIDTH * minScale;

  if (requiredWidth <= availableWidth) {
    return <Column onLayout={handleLayout}>{renderContent(availableWidth)}</Column>;
  }
  return (
    <Column gap="xs" onLayout={handleLayout}>
      <ScrollView horizontal tabIndex={0}>
        <View style={{ width: requiredWidth }}>{renderContent(requiredWidth)}</View>
      </ScrollView>
      <Row justify="center">
        <Icon name="gesture-swipe-horizontal" color="secondaryText" />
        <AppText variant="caption" color="secondaryText">
          Swipe for more
        </AppText>
      </Row>
    </Column>
  );
}
