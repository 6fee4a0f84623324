import type { ReactNode } from 'react';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';

interface AnswerCardProps {
  label: string;
  answer: string;
  detail: string;
}

/** A calculator's result, announced whenever it changes. */
export function AnswerCard({ label, answer, detail }: AnswerCardProps): ReactNode {
  return (
    <GradientCard role="region" aria-label={label} aria-live="polite">
      <Column gap={4}>
        <Text variant="label" color="onGradientSoft">
          {label}
        </Text>
        <Text variant="display" color="onGradient">
          {answer}
        </Text>
        <Text color="onGradientSoft">{detail}</Text>
      </Column>
    </GradientCard>
  );
}
