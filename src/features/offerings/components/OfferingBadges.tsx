import { countSeatsLeft, type Offering } from '@nextbell/contract/offerings';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { Row } from '@/shared/design-system/Layout';
import { isChineseActive } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';

const CATEGORY_TONES = { required: 'green', elective: 'blue', genEd: 'purple' } as const;
const FEW_SEATS_THRESHOLD = 5;

export function OfferingBadges({ offering }: { offering: Offering }): ReactNode {
  const { t } = useTranslation();
  const { category, categoryName, credits, hasKnownCredits, isCancelled } = offering;
  const seatsLeft = isCancelled ? null : countSeatsLeft(offering);
  return (
    <Row wraps gap={6}>
      <Badge
        tone={CATEGORY_TONES[category]}
        label={
          isChineseActive() && categoryName ? categoryName : t(`offerings.category.${category}`)
        }
      />
      {hasKnownCredits && (
        <Badge tone="neutral" label={t('schedule.credits', { count: credits })} />
      )}
      {seatsLeft !== null && (
        <Badge
          tone={seatsLeft <= FEW_SEATS_THRESHOLD ? 'orange' : 'neutral'}
          label={
            seatsLeft === 0 ? t('offerings.full') : t('offerings.seatsLeft', { count: seatsLeft })
          }
        />
      )}
    </Row>
  );
}
