import type { ReactNode } from 'react';
import { profileQuery } from '@/features/schedule';
import { accountRecord } from '@/shared/api/account';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Badge } from '@/shared/design-system/Badge';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const account = useRecord(accountRecord);
  const profile = useCachedQuery(profileQuery).data;

  return (
    <GradientCard>
      <Row wraps justify="space-between">
        <Text variant="strong" color="onGradientSoft">
          {localizeText(campusData.schoolName)}
        </Text>
        {account && <Badge tone="onGradient" label={account.studentId} />}
      </Row>
      <Column gap={2}>
        <Text variant="title" color="onGradient">
          {profile?.name ?? t('settings.student')}
        </Text>
        <Text color="onGradientSoft">
          {profile
            ? joinDetails(profile.department, profile.className, profile.program)
            : t('settings.profileUnavailable')}
        </Text>
      </Column>
    </GradientCard>
  );
}
