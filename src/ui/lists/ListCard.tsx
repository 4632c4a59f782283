import { Children, type ReactNode } from 'react';

import { Card } from '../Card';
import { Divider } from '../Divider';

/** A card of rows, with a divider between each pair of `children`. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <Card isPadded={false}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider isInset />}
          {row}
        </>
      ))}
    </Card>
  );
}
