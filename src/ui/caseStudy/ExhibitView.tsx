import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Exhibit, ExhibitBlock } from '../../core/content/types';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Column, Row } from '../Stack';
import { useAppTheme } from '../theme/theme';
import { SCREEN_MARGIN, SPACING } from '../theme/tokens';
import { EXHIBIT_BADGES } from './exhibitBadges';
import { ExhibitTable } from './ExhibitTable';

/** A field whose label and value are both this short shares its line with another. */
const MAX_HALF_WIDTH_LENGTH = 22;
/** In a window narrower than this, an exhibit takes half of each screen margin for its tables. */
const NARROW_WINDOW_WIDTH = 360;

function FieldGrid({ fields }: { fields: { label: string; value: string }[] }): ReactNode {
  const { palette, hasLargeText } = useAppTheme();
  const borderStyle = { borderColor: palette.outline };
  return (
    <View style={[styles.fieldGrid, borderStyle]}>
      {fields.map(({ label, value }, index) => {
        const isHalfWidth =
          !hasLargeText && Math.max(label.length, value.length) <= MAX_HALF_WIDTH_LENGTH;
        return (
          <View
            key={index}
            accessible
            style={[styles.field, borderStyle, { width: isHalfWidth ? '50%' : '100%' }]}
          >
            <AppText variant="badge" color="secondaryText">
              {label}
            </AppText>
            <AppText variant="secondary">{value}</AppText>
          </View>
        );
      })}
    </View>
  );
}

function BlockView({ block }: { block: ExhibitBlock }): ReactNode {
  const { hasLargeText } = useAppTheme();
  const ItemLayout = hasLargeText ? Column : Row;
  switch (block.type) {
    case 'heading':
      return (
        <AppText role="heading" variant="label">
          {block.text}
        </AppText>
      );
    case 'paragraph':
      return <AppText variant="secondary">{block.text}</AppText>;
    case 'fields':
      return <FieldGrid fields={block.fields} />;
    case 'table':
      return <ExhibitTable columns={block.columns} rows={block.rows} />;
    case 'list':
      return block.items.map(({ marker, text }, index) => (
        <ItemLayout key={index} accessible style={styles.listItem}>
          <AppText variant="label" color="secondaryText" style={styles.marker}>
            {marker}
          </AppText>
          <AppText variant="secondary">{text}</AppText>
        </ItemLayout>
      ));
  }
}

export function ExhibitView({ exhibit }: { exhibit: Exhibit }): ReactNode {
  const { palette } = useAppTheme();
  const isWindowNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View style={isWindowNarrow && styles.widened}>
      <Card gap="md">
        <Column gap="sm" style={[styles.header, { borderColor: palette.text }]}>
          <Row canWrap justify="space-between">
            <Badge {...EXHIBIT_BADGES[exhibit.type]} />
            <AppText variant="formula" color="secondaryText">
              {exhibit.documentNumber}
            </AppText>
          </Row>
          <AppText role="heading" variant="heading">
            {exhibit.title}
          </AppText>
        </Column>
        {exhibit.blocks.map((block, index) => (
          <BlockView key={index} block={block} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  widened: { marginHorizontal: -SCREEN_MARGIN / 2 },
  header: { borderBottomWidth: 2, paddingBottom: SPACING.md },
  fieldGrid: { flexDirection: 'row', flexWrap: 'wrap', borderTopWidth: 1, borderLeftWidth: 1 },
  field: { flexGrow: 1, borderRightWidth: 1, borderBottomWidth: 1, padding: SPACING.sm },
  listItem: { alignItems: 'flex-start' },
  marker: { flexShrink: 0, minWidth: SPACING.xl, maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
