import { toSchoolDate, type Instant } from '@nextbell/contract';
import type { CampusEvent } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { formatInterval } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import { findDisplayedSession } from '../model/events';

interface EventHeroProps {
  event: CampusEvent;
  /** Defaults to the event's category. */
  label?: string;
  now: Instant;
}

export function EventHero({ event, label, now }: EventHeroProps): ReactNode {
  const { t } = useTranslation();
  const session = findDisplayedSession(event, now);
  return (
    <GradientCard>
      <Row>
        <Badge label={label ?? t(`events.category.${event.category}`)} tone="onGradient" />
      </Row>
      <Column gap={4}>
        <TranslatedText variant="title" color="onGradient">
          {event.title}
        </TranslatedText>
        <Text variant="strong" color="onGradientSoft">
          {session ? formatInterval(session, toSchoolDate(now)) : t('events.undated')}
        </Text>
      </Column>
    </GradientCard>
  );
}
