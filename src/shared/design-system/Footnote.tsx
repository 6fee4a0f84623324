import type { ReactNode } from 'react';
import { Text } from './Text';

/** Small print that explains the content above it. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="quiet">
      {children}
    </Text>
  );
}
