import type { ReactNode } from 'react';
import { profileQuery, useSchedule } from '@/features/schedule';
import { accountRecord } from '@/shared/api/account';
import { RowGroup } from '@/shared/design-system/Card';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { useRecord } from '@/shared/storage/useRecord';
import { CardCodes } from '../components/CardCodes';
import { LibraryStatusRow } from '../components/LibraryStatusRow';

export function CardScreen(): ReactNode {
  const { t } = useTranslation();
  const studentId = useRecord(accountRecord)?.studentId;
  const profile = useRecord(profileQuery.record);
  const campusId = useCampusChoice(useSchedule()).value;

  return (
    <Screen title={t('library.card.title')}>
      <GradientCard>
        <Row align="flex-start">
          <Column isFlexible gap={2}>
            <Text variant="title" color="onGradient">
              {profile?.name ?? studentId}
            </Text>
            {profile && <Text color="onGradientSoft">{profile.department}</Text>}
          </Column>
          <Icon name="library-outline" size={28} color="onGradientSoft" />
        </Row>
        {studentId ? <CardCodes studentId={studentId} /> : null}
      </GradientCard>
      <Deferred>
        <Text variant="caption" color="quiet" align="center">
          {t('library.card.hint')}
        </Text>
        <RowGroup>
          <LibraryStatusRow campusId={campusId} />
        </RowGroup>
      </Deferred>
    </Screen>
  );
}
