import type { ReactNode } from 'react';

import { AppText } from '../AppText';
import { Column } from '../Stack';

/** A visible label above a control. */
export function Field({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <AppText variant="label">{label}</AppText>
      {children}
    </Column>
  );
}
