import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { useAppTheme } from '../theme/theme';
import { MIN_TARGET_SIZE, RADIUS } from '../theme/tokens';
import { Touchable } from '../Touchable';

const CELL_APPEARANCES = {
  open: { fill: 'surface', border: 'outline', text: 'secondaryText', icon: undefined },
  answered: { fill: 'primary', border: 'primary', text: 'onTone', icon: undefined },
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

export function QuestionGrid({ cells, currentIndex, onSelect }: QuestionGridProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <Row canWrap>
      {cells.map(({ questionIndex, status, isFlagged }) => {
        const { fill, border, text, icon } = CELL_APPEARANCES[status];
        const borderColor = palette[questionIndex === currentIndex ? 'text' : border];
        return (
          <Touchable
            key={questionIndex}
            aria-label={`Question ${questionIndex + 1}, ${status}${isFlagged ? ', flagged' : ''}`}
            onPress={() => onSelect(questionIndex)}
            style={[styles.cell, { backgroundColor: palette[fill], borderColor }]}
          >
            <AppText variant="toolbar" color={text}>
              {questionIndex + 1}
            </AppText>
            {icon && <Icon name={icon} color={text} size={14} />}
            {isFlagged && (
              <View style={[styles.flag, { backgroundColor: palette.featuredAccent }]}>
                <Icon name="flag" color="featured" size={12} />
              </View>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: {
    width: 51,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.tile,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  flag: { position: 'absolute', top: 0, right: 0, padding: 1, borderBottomLeftRadius: 6 },
});
