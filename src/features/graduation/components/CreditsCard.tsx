import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Card } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column, Row } from '@/shared/design-system/Layout';
import { ProgressRing } from '@/shared/design-system/ProgressRing';
import { Text } from '@/shared/design-system/Text';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Audit } from '../model/audit';

const RING_SIZE = 120;

/** The ring of all credits beside the projected graduation. */
export function CreditsCard({ audit: { total, projection } }: { audit: Audit }): ReactNode {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();
  const Container = isStacked ? Column : Row;
  const { lateTermCount } = projection;
  const pendingCredits = joinDetails(
    total.inProgress > 0 && t('graduation.inProgress', { credits: total.inProgress }),
    total.trial > 0 && t('graduation.inTrial', { credits: total.trial }),
  );

  return (
    <Card
      role="group"
      aria-label={t('graduation.creditsOf', { earned: total.earned, target: total.target })}
    >
      <Container gap={20}>
        <ProgressRing
          size={RING_SIZE}
          fraction={total.earned / total.target}
          pendingFraction={total.inProgress / total.target}
        >
          <Text variant="display">{total.earned}</Text>
          <Text variant="caption" color="quiet" maxFontSizeMultiplier={1.3}>
            {t('graduation.ofTarget', { target: total.target })}
          </Text>
        </ProgressRing>
        <Column isFlexible={!isStacked} align="flex-start" gap={6}>
          <Column>
            <Footnote>{t('graduation.projected')}</Footnote>
            <Text variant="headline">{formatDate(projection.endDate, 'monthYear')}</Text>
          </Column>
          {lateTermCount === 0 && <Badge label={t('graduation.onTrack')} />}
          {lateTermCount ? (
            <Badge tone="orange" label={t('graduation.late', { count: lateTermCount })} />
          ) : null}
          {pendingCredits ? <Footnote>{pendingCredits}</Footnote> : null}
        </Column>
      </Container>
    </Card>
  );
}
