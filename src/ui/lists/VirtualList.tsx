import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { useAppTheme } from '../theme/theme';
import { RADIUS, SCREEN_MARGIN, SPACING } from '../theme/tokens';

/** About one row. Each search keystroke renders every row within this distance of the viewport. */
const DRAW_DISTANCE = 100;

export interface VirtualListHandle {
  scrollToHeading: (heading: string) => void;
}

interface VirtualListProps<Row> {
  /** A string is a heading. The rows between two headings are drawn as one card. */
  rows: (Row | string)[];
  getRowKey: (row: Row) => string;
  renderRow: (row: Row) => ReactNode;
  header?: ReactElement;
  /** The list returns to its top when this value changes. */
  scrollResetKey?: string;
  ref?: Ref<VirtualListHandle>;
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const { palette } = useAppTheme();
  const colors = { backgroundColor: palette.surface, borderColor: palette.outline };
  return (
    <View
      style={[styles.segment, colors, isFirst && styles.firstSegment, isLast && styles.lastSegment]}
    >
      {!isFirst && <Divider isInset />}
      {children}
    </View>
  );
}

/** A list that renders only its visible rows. */
export function VirtualList<Row extends object>({
  rows,
  getRowKey,
  renderRow,
  header,
  scrollResetKey,
  ref,
}: VirtualListProps<Row>): ReactNode {
  const listRef = useRef<FlashListRef<Row | string>>(null);
  useImperativeHandle(ref, () => ({
    scrollToHeading: (heading) =>
      void listRef.current?.scrollToIndex({ index: rows.indexOf(heading) }),
  }));
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={rows}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={(row) => (typeof row === 'string' ? row : getRowKey(row))}
      getItemType={(row) => typeof row}
      renderItem={({ item: row, index }) =>
        typeof row === 'string' ? (
          <AppText role="heading" variant="label" color="secondaryText" style={styles.heading}>
            {row}
          </AppText>
        ) : (
          <CardSegment
            isFirst={typeof rows[index - 1] !== 'object'}
            isLast={typeof rows[index + 1] !== 'object'}
          >
            {renderRow(row)}
          </CardSegment>
        )
      }
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  heading: { paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  segment: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
