import { DAY_MS, HOUR_MS, toSchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column, Row } from '@/shared/design-system/Layout';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Text } from '@/shared/design-system/Text';
import { formatDuration, formatInterval } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/runtime/useNow';
import type { Phase } from '../model/phases';

export function PhaseCountdown({ phase }: { phase: Phase }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isOpen = phase.start <= now;
  const remainingMs = (isOpen ? phase.end : phase.start) - now;
  const title = t(`enrolment.phase.${phase.kind}`);
  const duration =
    remainingMs < DAY_MS
      ? formatDuration(remainingMs)
      : t('enrolment.daysHours', {
          count: Math.floor(remainingMs / DAY_MS),
          hours: Math.floor((remainingMs % DAY_MS) / HOUR_MS),
        });

  return (
    <GradientCard>
      <Row>
        <Badge tone="onGradient" label={title} />
      </Row>
      <Column gap={2}>
        <Text variant="strong" color="onGradientSoft">
          {t(isOpen ? 'enrolment.closesIn' : 'enrolment.opensIn')}
        </Text>
        <Text variant="display" color="onGradient" isTabular>
          {duration}
        </Text>
      </Column>
      {isOpen && (
        <ProgressBar
          tone="onGradient"
          label={title}
          fraction={(now - phase.start) / (phase.end - phase.start)}
        />
      )}
      <Text color="onGradientSoft">{formatInterval(phase, toSchoolDate(now))}</Text>
    </GradientCard>
  );
}
