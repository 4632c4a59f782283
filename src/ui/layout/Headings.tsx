import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../AppText';
import { Row } from '../Stack';
import { MIN_TARGET_SIZE, SPACING } from '../theme/tokens';

/** The large title of a tab, with an optional accessory as `children`. */
export function TabTitle({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <Row canWrap justify="space-between" style={styles.tabTitle}>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {children}
    </Row>
  );
}

/** The large title of a pushed screen, with an optional sentence under it. */
export function PageTitle({
  title,
  description,
}: {
  title: string;
  description?: string;
}): ReactNode {
  return (
    <>
      <AppText role="heading" variant="display">
        {title}
      </AppText>
      {description !== undefined && <AppText color="secondaryText">{description}</AppText>}
    </>
  );
}

export function SectionHeading({ title, caption }: { title: string; caption?: string }): ReactNode {
  return (
    <Row canWrap justify="space-between" style={styles.section}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tabTitle: { minHeight: MIN_TARGET_SIZE, marginTop: SPACING.xs, alignContent: 'center' },
  section: { marginTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
