import type { ReactNode } from 'react';
import { GradientCard } from './GradientCard';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface SummaryCardProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Opens a screen whose answer is one statement. */
export function SummaryCard({ icon, title, message }: SummaryCardProps): ReactNode {
  return (
    <GradientCard>
      <Icon name={icon} size={32} color="onGradient" />
      <Column gap={4}>
        <Text variant="title" color="onGradient">
          {title}
        </Text>
        <Text color="onGradientSoft">{message}</Text>
      </Column>
    </GradientCard>
  );
}
