import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';

export function FormulaCard({ formula }: { formula: string }): ReactNode {
  return (
    <Card isFeatured>
      <AppText variant="formula" color="onFeatured">
        {formula}
      </AppText>
    </Card>
  );
}
