import type { ReactNode } from 'react';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  isWordmark?: boolean;
  /** Round buttons. */
  children?: ReactNode;
}

export function TabHeader({ title, subtitle, isWordmark, children }: TabHeaderProps): ReactNode {
  return (
    <Row>
      <Column isFlexible gap={2}>
        <Text role="heading" variant={isWordmark ? 'wordmark' : 'display'}>
          {title}
        </Text>
        {subtitle ? <Text color="quiet">{subtitle}</Text> : null}
      </Column>
      {children}
    </Row>
  );
}
