import type { ReactNode } from 'react';
import { profileQuery } from '@/features/schedule';
import { accountRecord } from '@/shared/api/account';
import { Button } from '@/shared/design-system/Button';
import { Card } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import type { Schedule } from '@/shared/schedule/types';
import { useRecord } from '@/shared/storage/useRecord';
import type { LeaveDraft } from '../model/draft';
import { draftTeacherMessages } from '../model/format';

/** A message for each class up to today, which the school may no longer take online leave for. */
export function TeacherMessages({
  schedule,
  draft,
}: {
  schedule: Schedule;
  draft: LeaveDraft;
}): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useRuntime().device;
  const today = useToday();
  const profile = useRecord(profileQuery.record);
  const signature = joinDetails(
    profile?.name,
    profile?.className,
    useRecord(accountRecord)?.studentId,
  );
  const days = draft.days.filter(({ date }) => date <= today);
  const messages = draftTeacherMessages(schedule, { ...draft, days }, signature);
  if (messages.length === 0) return null;

  return (
    <Section title={t('leave.teacher.title')}>
      <Footnote>{t('leave.teacher.hint')}</Footnote>
      {messages.map(({ id, recipient, text }) => (
        <Card key={id}>
          <Text variant="strong">{recipient}</Text>
          <Text color="soft" selectable>
            {text}
          </Text>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('leave.teacher.share')}
            onPress={() => runAction(sharing.shareText(text))}
          />
        </Card>
      ))}
    </Section>
  );
}
